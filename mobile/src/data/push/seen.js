// What this device has already told its member of. It holds only ids and times, and is kept apart
// from the cache: that can be wiped at any time, and this cannot be fetched again.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { LIMITS } from '@domain/limits';
import { parseRecord } from '@/data/storage/records';

const KEY = 'news/seen';
/** Twice what catching up fetches, so that nothing it finds has been forgotten. */
const REMEMBERED = 2 * LIMITS.page;

/** As release 0.1.0 stored them. */
const fromFirstFormat = ({ assignments, hasCaughtUp, newestAlert, caughtUpAt }) => ({
  events: assignments,
  mark: hasCaughtUp && { alert: newestAlert, since: caughtUpAt, events: [] },
});

/** `alerts` and `events` are ids already told of. `mark` is where the last catch-up ended, if any. */
export async function readSeen(owner) {
  const record = parseRecord(await AsyncStorage.getItem(KEY));
  const stored = record?.owner === owner ? record : {};
  const { alerts, events, mark } = { ...fromFirstFormat(stored), ...stored };
  return { owner, alerts: new Set(alerts), events: new Set(events), mark };
}

function keepNewest(ids) {
  for (const id of [...ids].slice(0, -REMEMBERED)) ids.delete(id);
  return [...ids];
}

export async function saveSeen(seen) {
  const record = { ...seen, alerts: keepNewest(seen.alerts), events: keepNewest(seen.events) };
  // A full device costs at most a repeated notification.
  await AsyncStorage.setItem(KEY, JSON.stringify(record)).catch(() => {});
}

export const forgetSeen = () => AsyncStorage.removeItem(KEY);
