/** Like Promise.all, but none of the work is still using a transaction when a failure ends it. */
export async function allFinished(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
