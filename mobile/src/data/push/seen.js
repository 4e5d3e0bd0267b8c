// What this device has already told its member of. It holds only ids and times, and is kept apart
// from the cache: that can be wiped at any time, and this cannot be fetched again.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { LIMITS } from '@domain/limits';
import { parseRecord } from '@/data/storage/records';

const KEY = 'news/seen';
/** Twice what catching up fetches, so that nothing it finds has been forgotten. */
const REMEMBERED = 2 * LIMITS.page;

/**
 * `alerts` and `assignments` are ids already told of. The rest is how the last catch-up left things,
 * if `hasCaughtUp`: its time by the server's clock, the newest alert, and each of the member's
 * tickets' `updatedAt`.
 */
export async function readSeen(owner) {
  const record = parseRecord(await AsyncStorage.getItem(KEY));
  const stored = record?.owner === owner ? record : { owner };
  return {
    ...stored,
    alerts: new Set(stored.alerts),
    assignments: new Set(stored.assignments),
    tickets: new Map(stored.tickets),
  };
}

function keepNewest(collection) {
  for (const key of [...collection.keys()].slice(0, -REMEMBERED)) collection.delete(key);
  return [...collection];
}

export async function saveSeen(seen) {
  const record = {
    ...seen,
    alerts: keepNewest(seen.alerts),
    assignments: keepNewest(seen.assignments),
    tickets: keepNewest(seen.tickets),
  };
  // A full device costs at most a repeated notification.
  await AsyncStorage.setItem(KEY, JSON.stringify(record)).catch(() => {});
}

export const forgetSeen = () => AsyncStorage.removeItem(KEY);
