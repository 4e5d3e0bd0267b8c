import { pause } from '../time.js';

/**
 * Shares one bot's rate limit. Work runs at once until the platform asks for a wait. From then until
 * nobody waits, lanes go one at a time. Turns go alternately to the lane with the most pressing post
 * and to the organisation that has waited longest, so that neither can be starved by the other.
 * `readRanks()` gives a map from each lane to the rank of its next post.
 */
export function createTurns(readRanks, signal) {
  const waiting = new Set();
  const lastTurnOf = new Map();
  let turns = 0;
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

  async function whoIsNext() {
    // If the database cannot say, the work itself will meet the failure and report it.
    const ranks = await readRanks().catch(() => new Map());
    const byRank = (a, b) => (ranks.get(a.lane) ?? 0) - (ranks.get(b.lane) ?? 0);
    const byWait = (a, b) => (lastTurnOf.get(a.orgId) ?? 0) - (lastTurnOf.get(b.orgId) ?? 0);
    const [first, second] = turns % 2 === 0 ? [byRank, byWait] : [byWait, byRank];
    return [...waiting].sort((a, b) => first(a, b) || second(a, b))[0];
  }

  async function serve() {
    while (waiting.size > 0) {
      while (performance.now() < openAt && !signal.aborted) {
        await pause(openAt - performance.now(), signal);
      }
      const next = await whoIsNext();
      try {
        signal.throwIfAborted();
        const done = await attempt(next.work);
        if (!done) continue;
        next.resolve(done.result);
      } catch (error) {
        next.reject(error);
      }
      waiting.delete(next);
      lastTurnOf.set(next.orgId, (turns += 1));
    }
  }

  return async function inTurn({ orgId, lane }, work) {
    const done = waiting.size === 0 && (await attempt(work));
    if (done) return done.result;
    return new Promise((resolve, reject) => {
      if (waiting.add({ orgId, lane, work, resolve, reject }).size === 1) serve();
    });
  };
}
