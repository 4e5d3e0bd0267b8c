/** Makes each call of an async job wait for the one before, and gives each caller its own result. */
export function oneAtATime(job) {
  let last = Promise.resolve();
  const run = () => job();
  return () => (last = last.then(run, run));
}
