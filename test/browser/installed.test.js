// The web app with the browser's own service worker and notifications.
/* global NotificationEvent */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { addComment, addTicket, createTeam, timelineOf } from '../support/fixtures.js';
import { banner, pending } from './offline-support.js';
import { startApp } from './support/app.js';
import { buildOn, keptFiles, startUpgradableApp, untilInstalled } from './support/builds.js';
import { LAN_HOST } from './support/chromium.js';
import { button, field, openSetting, see, tap } from './support/controls.js';
import { assertAccessible, screenshot } from './support/inspect.js';
import { comment, openTicket } from './support/lists.js';
import { untilStored } from './support/network.js';

const OFFER = 'A new version is ready';

async function openTabAt(context, address) {
  const page = await context.newPage();
  await page.goto(address);
  return page;
}

async function update(page) {
  const before = await buildOn(page);
  await see(page, OFFER);
  await Promise.all([page.waitForEvent('load'), tap(page, 'Update')]);
  assert.notEqual(await buildOn(page), before);
}

test('offline it reopens to its tickets and queues a comment, which outlasts an update', async (t) => {
  const { server, open, upgrade } = await startUpgradableApp(t);
  const { admin, staff } = await createTeam(server);
  const ticket = await addTicket(admin, { assigneeId: staff.userId });
  const first = await open({ as: staff, worker: true });
  const context = first.context();
  await untilInstalled(first);
  await untilStored(first, ticket.title, 'timeline');
  await first.close();

  await context.setOffline(true);
  await server.stop();
  const page = await openTabAt(context, `${server.url}/app/`);
  await openTicket(page, ticket);
  await banner(page).waitFor();
  await comment(page, 'Written in the cellar');
  await pending(page).waitFor();

  // While the server is still stopped, so that the network does not change under an installing worker.
  await context.route(/\/comments$/, (route) => route.abort());
  await context.setOffline(false);
  await upgrade();
  // A look for a new build can fail while the network is coming back. Returning to the tab looks again.
  await eventually(
    async () => {
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await page.getByText(OFFER).waitFor({ timeout: 10_000 });
    },
    { timeout: 60_000 },
  );
  await update(page);
  await pending(page).waitFor();
  await context.unrouteAll();
  await pending(page).waitFor({ state: 'hidden' });
  const comments = (await timelineOf(admin, ticket)).filter(({ kind }) => kind === 'comment');
  assert.deepEqual(
    comments.map(({ text }) => text),
    ['Written in the cellar'],
  );
});

test('it can be installed, loads nothing from elsewhere, and keeps only its own files', async (t) => {
  const { server, open } = await startApp(t);
  const page = await open({ as: await server.signUp(), worker: true });
  const origins = new Set();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  await untilInstalled(page);
  assert.ok((await page.reload()).fromServiceWorker());
  await openSetting(page, 'Sites');
  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  // A test's browser is a private window, which installs nothing.
  assert.deepEqual(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
    [],
  );

  for (const route of ['/f/any-form', '/health']) {
    assert.ok(!(await page.goto(server.url + route)).fromServiceWorker(), route);
  }
  const isOwn = (file) => /^\/app\/(index\.html$|_expo\/|assets\/)/.test(file);
  assert.deepEqual(
    (await keptFiles(page)).filter((file) => !isOwn(file)),
    [],
  );
  assert.deepEqual([...origins], [server.url]);
});

test('an update in one tab leaves another its typed text and its own build’s screens', async (t) => {
  const { server, open, upgrade } = await startUpgradableApp(t);
  const admin = await server.signUp();
  const ticket = await addTicket(admin);
  const first = await open({ as: admin, worker: true });
  await untilInstalled(first);
  const second = await openTabAt(first.context(), `${server.url}/app/`);
  await openTicket(second, ticket);
  await field(second, 'Comment').fill('Half a thought');
  const oldBuild = await buildOn(second);
  const devtools = await first.context().newCDPSession(first);
  await devtools.send('Network.clearBrowserCache');

  await upgrade();
  await see(first, OFFER);
  await assertAccessible(first);
  await screenshot(first, 'update-offered');
  await update(first);
  await see(second, 'Finish your edit first');
  await screenshot(second, 'update-waiting');
  assert.ok(await button(second, 'Update').isDisabled());
  assert.equal(await field(second, 'Comment').inputValue(), 'Half a thought');

  await tap(second, 'Send');
  await see(second, 'It takes a moment');
  await tap(second, 'Back');
  await openSetting(second, 'Sites');
  await second.getByRole('heading', { name: 'Sites', exact: true }).waitFor();
  assert.equal(await buildOn(second), oldBuild);

  await first.close();
  await update(second);

  // The new worker takes over once no tab has the app open, and then drops the old build.
  const third = await openTabAt(second.context(), `${server.url}/health`);
  await second.close();
  await eventually(() =>
    third.evaluate(async () => {
      const { waiting, active } = await navigator.serviceWorker.getRegistration('/app/');
      return !waiting && active.state === 'activated';
    }),
  );
  await third.goto(`${server.url}/app/`);
  await eventually(async () => !(await keptFiles(third)).includes(oldBuild));
});

test('a new build is used only once all of it is on the device', async (t) => {
  const { server, open, upgrade } = await startUpgradableApp(t);
  const page = await open({ as: await server.signUp(), worker: true });
  const context = page.context();
  await untilInstalled(page);
  const oldBuild = await buildOn(page);
  await context.route(/chart-screens/, (route) => route.abort());
  const failure = context.waitForEvent('requestfailed', (sent) => /chart-screens/.test(sent.url()));
  await Promise.all([failure, upgrade()]);
  await page.reload();
  assert.equal(await buildOn(page), oldBuild);

  await context.unrouteAll();
  await eventually(async () => {
    await page.reload();
    await page.getByRole('heading', { name: 'Dashboard' }).waitFor();
    assert.notEqual(await buildOn(page), oldBuild);
  });
});

test('over plain HTTP, with no worker, an open tab outlasts an upgrade and is offered it', async (t) => {
  const { server, open, upgrade } = await startUpgradableApp(t);
  const url = server.url.replace('127.0.0.1', LAN_HOST);
  const page = await open({ as: await server.signUp(), url, worker: true });
  assert.equal(await page.evaluate(() => 'serviceWorker' in navigator), false);
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('admin-screens')),
  );

  await upgrade();
  await openSetting(page, 'Sites');
  await page.getByRole('heading', { name: 'Sites', exact: true }).waitFor();
  await tap(page, 'Back');
  await page.getByText(/^This browser can’t show notifications here/).waitFor();
  await update(page);
});

test('a screen that could not be fetched says so, and can be tried again', async (t) => {
  const { server, open } = await startApp(t);
  const page = await open({ as: await server.signUp() });
  await page.route(/admin-screens/, (route) => route.abort(), { times: 1 });
  await openSetting(page, 'Sites');
  await see(page, 'This didn’t load');
  await screenshot(page, 'screen-not-fetched');
  await tap(page, 'Try again');
  await page.getByRole('heading', { name: 'Sites', exact: true }).waitFor();
});

function noteLastShown() {
  const { showNotification } = ServiceWorkerRegistration.prototype;
  ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
    await showNotification.call(this, title, options);
    window.lastShown = options.body;
  };
}

/** Runs in the worker. Only a real tap may open or focus a window, so this gives the address asked. */
async function tapInWorker() {
  const [notification] = await self.registration.getNotifications();
  const event = new NotificationEvent('notificationclick', { notification });
  let opened;
  self.clients.openWindow = async (address) => void (opened = address);
  self.WindowClient.prototype.focus = async () => {};
  await new Promise((resolve) => self.dispatchEvent(Object.assign(event, { waitUntil: resolve })));
  return opened;
}

test('the worker shows a notification, and a tap opens its ticket with or without a tab', async (t) => {
  const { server, open } = await startApp(t);
  const { admin, staff } = await createTeam(server);
  const userAgent = 'Mozilla/5.0 (Linux; Android 14) Chrome/130.0.0.0 Mobile Safari/537.36';
  const page = await open({ as: staff, worker: true, permissions: ['notifications'], userAgent });
  await page.evaluate(noteLastShown);
  // Perhaps before the worker is there, which must only delay it.
  const ticket = await addTicket(admin, { title: 'Mop the lobby', assigneeId: staff.userId });
  await untilInstalled(page);
  const [worker] = page.context().serviceWorkers();
  // Chromium forgets a notification if they are listed while it is being put up.
  async function untilShowing(body) {
    await page.waitForFunction((last) => window.lastShown === last, body);
    const bodies = async () =>
      (await self.registration.getNotifications()).map((each) => each.body);
    assert.deepEqual(await worker.evaluate(bodies), [body]);
  }

  await untilShowing('#1 Mop the lobby');
  assert.equal(await worker.evaluate(tapInWorker), undefined);
  await page.getByRole('heading', { name: 'Ticket #1' }).waitFor();

  await addComment(admin, ticket, 'Before noon');
  await untilShowing('Ada Admin: Before noon');
  await page.goto(`${server.url}/health`);
  const address = await worker.evaluate(tapInWorker);
  await page.goto(server.url + address);
  await page.getByRole('heading', { name: 'Ticket #1' }).waitFor();
});
