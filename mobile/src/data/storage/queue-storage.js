// Each item has a key of its own, so two browser tabs never overwrite each other's.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keysUnder, parseRecord, readUnder, removeKeys } from '@/data/storage/records';

export const QUEUE_ROOT = 'queue/';
/** Items in another format are left for the release that wrote them. */
const FORMAT = 1;

const prefixOf = (owner) => `${QUEUE_ROOT}${owner}/`;
const keyOf = (owner, item) => prefixOf(owner) + item.requestId;

export const queueStorage = {
  async read(owner) {
    return (await readUnder(prefixOf(owner)))
      .map(([, text]) => parseRecord(text))
      .filter((item) => item?.format === FORMAT)
      .sort((a, b) => a.position - b.position);
  },
  write: (owner, item) =>
    AsyncStorage.setItem(keyOf(owner, item), JSON.stringify({ ...item, format: FORMAT })),
  remove: (owner, item) => AsyncStorage.removeItem(keyOf(owner, item)),
  wipe: async (owner) => removeKeys(await keysUnder(prefixOf(owner))),
};
