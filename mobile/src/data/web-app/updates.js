// Keeps the web app on the device, and notices when there is a new build.
import { create } from 'zustand';
import { onHint } from '@/data/realtime/hints';
import { APP_PATH, installWorker, workers } from '@/data/web-app/worker';
import { throttle } from '@/utils/throttle';

/** On a first visit, the first screen and its data have the connection to themselves for this long. */
const HEAD_START_MS = 3_000;
const REST_MS = 5_000;

export const useIsOutdated = create(() => false);

/** A build is known by its page's last script, which has a hash in its name. */
const buildOf = (page) =>
  [...page.querySelectorAll('body > script[src*="/_expo/"]')].pop()?.getAttribute('src');

/** Looks at the page that reloading would open: the worker's newest, or else the server's. */
async function compareBuilds() {
  const html = await (await fetch(`${APP_PATH}/index.html`)).text();
  // An error page, or a Wi-Fi sign-in, has no script of ours.
  const newest = buildOf(new DOMParser().parseFromString(html, 'text/html'));
  if (newest) useIsOutdated.setState(newest !== buildOf(document));
}

// With no connection, the next check finds out.
const noteNewBuild = () => compareBuilds().catch(() => {});

const followInstallation = ({ target: registration }) =>
  registration.installing?.addEventListener('statechange', noteNewBuild);

/** Also installs the worker, or tries again if that failed. */
export const checkForUpdate = throttle(async () => {
  const registration = await installWorker();
  if (registration) {
    registration.addEventListener('updatefound', followInstallation);
    followInstallation({ target: registration });
    await registration.update().catch(() => {});
  }
  await noteNewBuild();
}, REST_MS);

/** Runs for as long as the page is open. */
export async function keepUpToDate(fetchAllScreens) {
  if (workers?.controller) {
    workers.controller.postMessage({ runs: buildOf(document) });
  } else {
    await new Promise((resolve) => setTimeout(resolve, HEAD_START_MS));
    // No worker keeps this build's files, and the server drops them when it is upgraded.
    await fetchAllScreens();
  }
  // An upgrade restarts the server, so the socket reconnects.
  onHint('resync', checkForUpdate);
  checkForUpdate();
}
