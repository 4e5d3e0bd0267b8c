import { cpSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { hashOf, write } from '../../../scripts/web/files.js';
import { renameScripts } from '../../../scripts/web/script-names.js';
import { completeServiceWorker } from '../../../scripts/web/service-worker.js';
import { startApp, webRoot } from './app.js';

/** As Expo builds a change to only the screens that load on demand: the main script keeps its name. */
function changeOnDemandScripts(root) {
  const at = (name = '') => path.join(root, '_expo/static/js/web', name);
  const names = readdirSync(at());
  const main = names.find((name) => name.startsWith('index-'));
  for (const name of names.filter((script) => script.includes('-screens-'))) {
    const renamed = name.replace(/[0-9a-f]{32}/, hashOf);
    renameSync(at(name), at(renamed));
    write(at(main), readFileSync(at(main), 'utf8').replaceAll(name, renamed));
  }
}

/** `startApp` on a copy of the web build, which `upgrade` turns into another build. */
export async function startUpgradableApp(t) {
  const root = mkdtempSync(path.join(tmpdir(), 'web-build-'));
  cpSync(webRoot, root, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const app = await startApp(t, { webRoot: root });
  t.after(() => rmSync(root, { recursive: true }));

  async function upgrade() {
    await app.server.stop();
    changeOnDemandScripts(root);
    renameScripts(root);
    await completeServiceWorker(root);
    await app.server.start();
  }

  return { ...app, upgrade };
}

export const buildOn = (page) => page.locator('script[src*="/index-"]').getAttribute('src');

export const untilInstalled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

/** The path of every file that the service worker keeps. */
export const keptFiles = (page) =>
  page.evaluate(async () => {
    const lists = (await caches.keys()).map(async (name) => (await caches.open(name)).keys());
    return (await Promise.all(lists)).flat().map(({ url }) => new URL(url).pathname);
  });
