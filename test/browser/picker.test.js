import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addSite } from '../support/fixtures.js';
import { startApp } from './support/app.js';
import { button, choose } from './support/controls.js';

const LONG = 'Grand Harbour Hotel and Conference Centre, Meeting Room ';

test('on a tablet, a picker low on the screen gets its full height', async (t) => {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  for (let room = 1; room <= 12; room += 1) await addSite(admin, LONG + room);
  const viewport = { width: 1024, height: 600 };
  const page = await open({ as: admin, viewport });
  await page.goto(`${server.url}/app/ticket/new`);
  await button(page, /^Site: /).click();

  const list = page.getByRole('group', { name: 'Site' });
  await list.getByRole('radio', { name: `${LONG}9` }).waitFor();
  const { x, y, width, height } = await list.boundingBox();
  assert.ok(height > 200 && y > 0 && y + height < viewport.height, `${height} high at ${y}`);
  assert.equal(Math.round(x + width / 2), viewport.width / 2);
  await choose(list, `${LONG}12`);
  await button(page, `Site: ${LONG}12`).waitFor();
});
