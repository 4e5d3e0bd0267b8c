import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '../../domain/calendar.js';
import { range } from '../../domain/range.js';
import { eventually } from '../support/eventually.js';
import { addSite } from '../support/fixtures.js';
import { addForm, pathOf } from '../support/form.js';
import { startTestServer } from '../support/server.js';
import { launchChromium } from './support/chromium.js';
import { button, choose, see, tap } from './support/controls.js';

const browser = await launchChromium();
after(() => browser.close());

async function startKiosk(t, details) {
  const tablet = await browser.newContext({ viewport: { width: 1024, height: 768 } });
  t.after(() => tablet.close());
  const server = await startTestServer(t);
  const admin = await server.signUp();
  const [site, survey] = [await addSite(admin), await addForm(admin, details)];
  const link = server.url + pathOf(survey, `?site=${site.id}&kiosk=1`);
  await tablet.clock.install();
  const page = await tablet.newPage();
  await page.goto(link);
  await page.evaluate(() => navigator.serviceWorker.ready);
  return { server, admin, site, survey, tablet, link, page };
}

async function give(page, score) {
  await choose(page, String(score));
  await tap(page, 'Send');
  await page.getByRole('link', { name: 'New answer' }).click();
}

/* global outbox */
const keptBy = (page) => page.evaluate(() => outbox((kept) => kept.getAll()));

const allSent = (page) =>
  eventually(async () => {
    await page.evaluate(() => dispatchEvent(new Event('online')));
    return (await keptBy(page)).length === 0;
  });

test('ten answers given offline, across a restart, are each stored once at their own time', async (t) => {
  const { server, admin, site, tablet, link, page: before } = await startKiosk(t);
  const start = Date.now() - 11 * HOUR_MS;
  const times = range(1, 10).map((hour) => new Date(start + hour * HOUR_MS).toISOString());
  async function giveAt(page, someTimes) {
    for (const time of someTimes) {
      await tablet.clock.setFixedTime(time);
      await give(page, 7);
    }
  }

  await server.stop();
  await giveAt(before, times.slice(0, 5));
  await before.close();
  const page = await tablet.newPage();
  await page.goto(link);
  await page.reload();
  await giveAt(page, times.slice(5));
  assert.equal((await keptBy(page)).length, 10);

  // The first to be sent arrives, but its reply is lost.
  const loseReply = (route) => route.fetch().finally(() => route.abort());
  await server.start();
  await page.route(link.split('?')[0], loseReply, { times: 1 });
  await allSent(page);
  const stored = (await admin.all('/responses')).reverse();
  assert.deepEqual(
    stored.map(({ answeredAt, siteId }) => [answeredAt, siteId]),
    times.map((time) => [time, site.id]),
  );
});

test('it asks for a score, takes a double tap once, and resets itself', async (t) => {
  const { admin, tablet, page } = await startKiosk(t);
  await tap(page, 'Send');
  await see(page, 'Choose a score.');
  await choose(page, '9');
  await button(page, 'Send').dblclick();
  await see(page, 'Thank you for your feedback.');
  await allSent(page);
  await tablet.clock.runFor(4000);
  assert.equal(await page.getByRole('radio', { checked: false }).count(), 11);

  await page.getByRole('textbox').fill('Walked away');
  await tablet.clock.runFor(60_000);
  assert.equal(await page.getByRole('textbox').inputValue(), '');
  assert.equal((await admin.all('/responses')).length, 1);
});

test('a wrong clock and a reason withdrawn meanwhile do not cost the answer', async (t) => {
  const { admin, survey, tablet, page } = await startKiosk(t, { form: { reasons: ['Noise'] } });
  await tablet.clock.setFixedTime('2010-01-01');
  await tablet.setOffline(true);
  await page.getByRole('checkbox').check();
  await give(page, 3);
  await admin.change(`/surveys/${survey.id}`, { form: { reasons: [] } });
  await tablet.setOffline(false);
  const stored = await eventually(async () => (await admin.all('/responses'))[0] ?? false);
  assert.deepEqual([stored.score, stored.answers, stored.answeredAt], [3, {}, stored.receivedAt]);
});

test('it keeps no time for an anonymous answer, and sends it from a replaced link', async (t) => {
  const { server, admin, survey, tablet, page } = await startKiosk(t, { anonymous: true });
  await tablet.setOffline(true);
  await give(page, 3);
  assert.doesNotMatch((await keptBy(page))[0], /answeredAt/);
  const { body: replaced } = await admin.post(`/surveys/${survey.id}/rotate-form`);
  await tablet.setOffline(false);
  await page.goto(server.url + pathOf(replaced, '?kiosk=1'));
  await allSent(page);
  assert.equal((await server.storage.rows('held_answers')).length, 1);
});
