import { create } from 'zustand';

const SLOW_AFTER_MS = 1_500;

export const useConnection = create(() => ({
  /** Decided by our own server's last answer: a phone can have Wi-Fi and still not reach it. */
  online: true,
  slowRequests: 0,
  /** When the data on the screen in front was fetched. */
  shownAt: null,
}));

export function setOnline(online) {
  if (online !== useConnection.getState().online) useConnection.setState({ online });
}

const countSlow = (step) =>
  useConnection.setState(({ slowRequests }) => ({ slowRequests: slowRequests + step }));

export async function trackRequest(request) {
  let slow = false;
  const timer = setTimeout(() => {
    slow = true;
    countSlow(1);
  }, SLOW_AFTER_MS);
  try {
    return await request;
  } finally {
    clearTimeout(timer);
    if (slow) countSlow(-1);
  }
}
