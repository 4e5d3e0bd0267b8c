/* global workbox */
// Keeps the web app's own files, so that it opens offline, and handles taps on its notifications.
// Any other request, to the API or a public form, goes to the network untouched.
// scripts/web/service-worker.js puts Workbox above this and fills in the list of files.
const { scope } = self.registration;
const PAGE = 'index.html';

const files = new workbox.precaching.PrecacheController();
files.addToCacheList(self.__WB_MANIFEST);

/**
 * A build is in use once its page is stored, which comes last. So the earlier worker serves it until
 * every tab has closed. With `skipWaiting`, a reload during the handover can hang in Chromium.
 */
async function install(event) {
  await files.install(event);
  const newest = await caches.open('newest-page');
  await newest.put(PAGE, await files.matchPrecache(PAGE));
}

// From any build that is kept: a tab that runs an earlier one needs files that the server has dropped.
workbox.routing.registerRoute(
  ({ url }) => url.href.startsWith(scope),
  async ({ request }) =>
    (await caches.match(request.mode === 'navigate' ? PAGE : request, { ignoreVary: true })) ??
    fetch(request),
);

async function openTabs() {
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  return tabs.filter(({ url }) => url.startsWith(scope));
}

/** Workbox would do this on activation. Here it waits until no tab or newer worker needs them. */
async function dropOtherBuilds(event) {
  const isOnlyTab = (await openTabs()).length === 1;
  const runsThisBuild = files.getCacheKeyForURL(event.data.runs);
  const { installing, waiting } = self.registration;
  if (isOnlyTab && runsThisBuild && !installing && !waiting) await files.activate(event);
}

async function showTapped({ notice, address }) {
  // The tab that was used last comes first.
  const [tab] = await openTabs();
  (tab ?? (await self.clients.openWindow(address)))?.postMessage({ tapped: notice });
  await tab?.focus();
}

self.addEventListener('install', (event) => event.waitUntil(install(event)));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', (event) => event.waitUntil(dropOtherBuilds(event)));
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(showTapped(event.notification.data));
});
