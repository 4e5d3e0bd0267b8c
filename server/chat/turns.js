import { pause } from '../time.js';

/**
 * Shares one bot's rate limit. Work runs at once until the platform asks for a wait. From then
 * until the line is empty, callers go one at a time in the order they came, so an organisation with
 * a long backlog sends one message and rejoins at the back.
 */
export function createTurns(signal) {
  let line = Promise.resolve();
  let waiting = 0;
  let openAt = 0;

  async function attempt(work) {
    try {
      return { result: await work() };
    } catch (error) {
      if (!error.retryAfterMs) throw error;
      openAt = Math.max(openAt, performance.now() + error.retryAfterMs);
      return null;
    }
  }

  async function atTheFront(work) {
    try {
      for (;;) {
        while (performance.now() < openAt && !signal.aborted) {
          await pause(openAt - performance.now(), signal);
        }
        signal.throwIfAborted();
        const done = await attempt(work);
        if (done) return done.result;
      }
    } finally {
      waiting -= 1;
    }
  }

  return async function inTurn(work) {
    const done = waiting === 0 && (await attempt(work));
    if (done) return done.result;
    waiting += 1;
    const turn = line.then(() => atTheFront(work));
    line = turn.catch(() => {});
    return turn;
  };
}
