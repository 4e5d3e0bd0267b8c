import { setTimeout as sleep } from 'node:timers/promises';

export const isoTime = (ms) => (ms === null ? null : new Date(ms).toISOString());

/** Waits, but not beyond the signal. */
export const pause = (ms, signal) => sleep(ms, undefined, { signal }).catch(() => {});
