import { pause } from '../time.js';

const FIRST_DELAY_MS = 50;
const LONGEST_DELAY_MS = 30_000;

/** As long as the platform asked for, or twice as long after each failure in a row. */
export function backOff(error, failures, signal) {
  const doubled = Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS);
  return pause(error.retryAfterMs ?? doubled * (1 - Math.random() / 4), signal);
}

/**
 * Independent queues of work, so that a key that keeps failing holds up no other. After
 * `wake(key)`, `step(key, failures)` runs for as long as it answers true or throws, and never twice
 * at once for one key.
 */
export function createLanes({ step, signal, log }) {
  const lanes = new Map();

  async function run(key, lane) {
    for (let failures = 0; lane.due && !signal.aborted;) {
      lane.due = false;
      try {
        if (await step(key, failures)) lane.due = true;
        failures = 0;
      } catch (error) {
        if (!signal.aborted) log.warn({ err: error, key }, 'Chat sync will try again');
        lane.due = true;
        await backOff(error, ++failures, signal);
      }
    }
    lanes.delete(key);
  }

  return {
    wake(key) {
      if (signal.aborted) return;
      if (lanes.has(key)) {
        lanes.get(key).due = true;
        return;
      }
      const lane = { due: true };
      lanes.set(key, lane);
      lane.done = run(key, lane);
    },
    stopped: () => Promise.all([...lanes.values()].map((lane) => lane.done)),
  };
}
