import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { onCleanup } from '../../support/cleanup.js';
import { eventually } from '../../support/eventually.js';
import { startTestServer } from '../../support/server.js';
import { launchChromium } from './chromium.js';
import { watchSocket } from './network.js';
import { standInForWorker } from './notifications.js';

export const webRoot = path.resolve(
  process.env.WEB_BUILD ?? path.join(import.meta.dirname, '../../../mobile/dist'),
);

// Chromium logs every refused or failed request, and tests cause those on purpose. Over plain HTTP
// it also logs that it ignores one of the security headers.
const EXPECTED =
  /^(Failed to load resource|WebSocket connection to|The Cross-Origin-Opener-Policy)/;

export async function signIn(page, { email, password }) {
  const button = page.getByRole('button', { name: 'Sign in', exact: true });
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button.click();
  await page.getByLabel('Password', { exact: true }).waitFor({ state: 'hidden' });
}

/**
 * A real server with the web build, and `open` for phone-sized pages on it, each with its own
 * storage. The test fails if any page throws or logs an error.
 */
export async function startApp(t, serverOptions = {}) {
  assert.ok(existsSync(path.join(webRoot, 'index.html')), `There is no web build in ${webRoot}`);
  const server = await startTestServer(t, { webRoot, ...serverOptions });
  const browser = await launchChromium();
  // First, or the server would wait for connections that the browser has opened ahead of need.
  onCleanup(t, () => browser.close());
  const errors = [];
  t.after(() => assert.deepEqual(errors, []));

  function watchErrors(page) {
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const text = message.text();
      if (message.type() === 'error' && !EXPECTED.test(text)) errors.push(text);
    });
  }

  /** With `worker`, the service worker and its notifications are the browser's own. */
  async function open(options = {}) {
    const { as, url = server.url, notifications = 'granted', worker = false, ...device } = options;
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'UTC',
      reducedMotion: 'reduce',
      ...device,
    });
    context.on('page', watchErrors);
    if (!worker) await context.addInitScript(standInForWorker, notifications);
    const page = await context.newPage();
    const isConnected = watchSocket(page);
    await page.goto(`${url}/app/`);
    if (as) {
      await signIn(page, as);
      // What a test does before this would reach the page by catching up, and not as an event.
      await eventually(isConnected);
    }
    return page;
  }

  return { server, open };
}
