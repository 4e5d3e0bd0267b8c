// Whichever read the server failed, the app has missed something, so it catches up as after a break.
import { hint, RETRY } from '@/data/realtime/hints';
import { readsUnderWay, useConnection } from '@/stores/connection';
import { throttle } from '@/utils/throttle';

const FIRST_WAIT_MS = 2_000;
const LONGEST_WAIT_MS = 15_000;
/** Waits shorten only after this long: a retry can seem to work before it gets to what fails. */
const QUIET_MS = 60_000;
/** Longer than hints are batched and refetches rest, so that every read has been sent. */
const START_MS = 700;

/** Reads everything in use again, and takes the notice down if none of that fails. */
export const retryReads = throttle(async () => {
  const { failedReads } = useConnection.getState();
  useConnection.setState({ isRetrying: true });
  hint('resync', RETRY);
  await new Promise((resolve) => setTimeout(resolve, START_MS));
  await Promise.all(readsUnderWay);
  useConnection.setState((now) => ({
    isRetrying: false,
    failedReads: Math.max(0, now.failedReads - failedReads),
  }));
}, 0);

export function retryFailedReads() {
  let waitMs = FIRST_WAIT_MS;
  let failedAt = 0;
  let timer = null;

  function cancel() {
    clearTimeout(timer);
    timer = null;
  }

  const stop = useConnection.subscribe(({ failedReads, isRetrying }) => {
    if (failedReads === 0 || isRetrying) return cancel();
    if (timer) return;
    if (Date.now() - failedAt > QUIET_MS) waitMs = FIRST_WAIT_MS;
    failedAt = Date.now();
    timer = setTimeout(retryReads, waitMs);
    waitMs = Math.min(2 * waitMs, LONGEST_WAIT_MS);
  });
  return () => {
    stop();
    cancel();
    useConnection.setState({ failedReads: 0 });
  };
}
