import { create } from 'zustand';

const SLOW_AFTER_MS = 1_500;

export const useConnection = create(() => ({
  /** Decided by our own server's last answer: a phone can have Wi-Fi and still not reach it. */
  online: true,
  slowRequests: 0,
  /** Reads that the server answered with a fault of its own, and that no retry has made good. */
  failedReads: 0,
  isRetrying: false,
  /** When the data on the screen in front was fetched. */
  shownAt: null,
}));

export function setOnline(online) {
  if (online !== useConnection.getState().online) useConnection.setState({ online });
}

const countSlow = (step) =>
  useConnection.setState(({ slowRequests }) => ({ slowRequests: slowRequests + step }));

export const readsUnderWay = new Set();

// A 503 counts as being offline.
const isFault = ({ status }) => (status >= 500 && status !== 503) || [408, 429].includes(status);

/** Every read passes through here. `request` resolves to `{ status }`. */
export async function trackRequest(request) {
  readsUnderWay.add(request);
  let slow = false;
  const timer = setTimeout(() => {
    slow = true;
    countSlow(1);
  }, SLOW_AFTER_MS);
  try {
    const answer = await request;
    if (isFault(answer))
      useConnection.setState(({ failedReads }) => ({ failedReads: failedReads + 1 }));
    return answer;
  } finally {
    readsUnderWay.delete(request);
    clearTimeout(timer);
    if (slow) countSlow(-1);
  }
}
