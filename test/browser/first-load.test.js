import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { iconsInUse } from '../../scripts/web/icons.js';
import { appSources } from '../../scripts/web/sources.js';
import { eventually } from '../support/eventually.js';
import { addTicket } from '../support/fixtures.js';
import { startApp } from './support/app.js';
import { button, openTab, see } from './support/controls.js';

const BUDGET_BYTES = 700_000;

const downloadsOf = (page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    const files = ['navigation', 'resource'].flatMap((type) => performance.getEntriesByType(type));
    return files.map(({ name, transferSize }) => ({ name, bytes: transferSize }));
  });

test('a first visit stays within its budget, with no charts, admin screens or other alphabets', async (t) => {
  const page = await (await startApp(t)).open();
  await button(page, 'Sign in').waitFor();
  const files = await downloadsOf(page);
  const total = files.reduce((sum, { bytes }) => sum + bytes, 0);
  assert.ok(total > 0 && total <= BUDGET_BYTES, `${total} bytes`);
  const names = files.map(({ name }) => name).join('\n');
  assert.equal(names.match(/\.woff2$/gm).length, 4);
  assert.doesNotMatch(names, /-screens-|\.ttf|extended|cyrillic/);
});

// An icon that is missing when drawn also logs an error, which fails whichever test drew it.
test('every icon that the source names is in the build', () => {
  const icons = iconsInUse();
  const named = /(?:\bicon(?:=\{?|: | = )|<Icon(?:Tile)?\s+name=\{?)(['"`])(.*?)\1/g;
  const names = appSources()
    .filter((file) => /\.jsx?$/.test(file) && !file.endsWith('device-notifications.web.js'))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(named)].map((found) => found[2]));
  assert.ok(names.includes('arrow-left'));
  assert.deepEqual(
    names.filter((name) => !(name in icons)),
    [],
  );
});

test('other alphabets are drawn in Inter once needed, and other scripts by the system', async (t) => {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  const isInter = { Łódź: true, Việt: true, Σπίτι: true, Київ: true, שלום: false, 温泉: false };
  for (const title of Object.keys(isInter)) await addTicket(admin, { title });
  const page = await open({ as: admin, viewport: { width: 390, height: 1400 } });
  await openTab(page, 'Tickets');
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('DOM.enable');
  await devtools.send('CSS.enable');

  async function fontsDrawing(words) {
    await devtools.send('DOM.getDocument', { depth: -1 });
    const query = `//*[text()="${words}"]`;
    const { searchId } = await devtools.send('DOM.performSearch', { query });
    const found = { searchId, fromIndex: 0, toIndex: 1 };
    const [nodeId] = (await devtools.send('DOM.getSearchResults', found)).nodeIds;
    return (await devtools.send('CSS.getPlatformFontsForNode', { nodeId })).fonts;
  }

  for (const [title, expected] of Object.entries(isInter)) {
    await see(page, title);
    await eventually(async () => {
      const kinds = new Set((await fontsDrawing(title)).map(({ isCustomFont }) => isCustomFont));
      assert.deepEqual([...kinds], [expected], title);
    });
  }
});
