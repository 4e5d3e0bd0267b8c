// The page's side of public/service-worker.js.
export const APP_PATH = process.env.EXPO_BASE_URL;

/** Undefined over plain HTTP, except on localhost. */
export const workers = navigator.serviceWorker;

/** These give nothing where the browser has no workers, forbids them, or cannot reach the server. */
export const findWorker = () => workers?.getRegistration().catch(() => {});

export const installWorker = () =>
  workers?.register(`${APP_PATH}/service-worker.js`).catch(() => {});
