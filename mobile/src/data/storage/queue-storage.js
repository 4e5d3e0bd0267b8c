// Each item has a key of its own, so two browser tabs never overwrite each other's.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keysUnder, parseRecord, readUnder, removeKeys } from '@/data/storage/records';

export const QUEUE_ROOT = 'queue/';
const FORMAT = 2;
/** Format 1 lacks only `seenVersion` and read alerts. Others wait for the release that wrote them. */
const READABLE_FORMATS = [1, FORMAT];

const prefixOf = (owner) => `${QUEUE_ROOT}${owner}/`;
const keyOf = (owner, item) => prefixOf(owner) + item.requestId;

export const queueStorage = {
  async read(owner) {
    return (await readUnder(prefixOf(owner)))
      .map(([, text]) => parseRecord(text))
      .filter((item) => READABLE_FORMATS.includes(item?.format))
      .sort((a, b) => a.position - b.position);
  },
  write: (owner, item) =>
    AsyncStorage.setItem(keyOf(owner, item), JSON.stringify({ ...item, format: FORMAT })),
  remove: (owner, item) => AsyncStorage.removeItem(keyOf(owner, item)),
  wipe: async (owner) => removeKeys(await keysUnder(prefixOf(owner))),
};
