/**
 * Runs the tasks of one key in turn. When one fails, `isOutage(error)` says whether those waiting
 * would fare no better. They then fail with it, rather than each after a long wait of its own.
 */
export function createQueues(isOutage) {
  // Each of these settles when the next task's turn comes, and rejects in an outage.
  const lastOf = new Map();

  async function passOnOutage(error) {
    if (await isOutage(error)) throw error;
  }

  function add(key, task) {
    const turn = lastOf.get(key) ?? Promise.resolve();
    const result = turn.then(() => task());
    const nextTurn = turn.then(() => result.catch(passOnOutage));
    const forget = () => lastOf.get(key) === nextTurn && lastOf.delete(key);
    nextTurn.then(forget, forget);
    lastOf.set(key, nextTurn);
    return result;
  }

  return { add, finished: () => Promise.allSettled(lastOf.values()) };
}
