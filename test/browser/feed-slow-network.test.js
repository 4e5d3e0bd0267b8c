import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { erase } from '../support/fixtures.js';
import { button, openTab, see, tap, text } from './support/controls.js';
import { COMMENT, openFeed } from './support/feed.js';
import { assertAccessible, screenshot } from './support/inspect.js';
import { applyFilters, rowsOf, scrollBy } from './support/lists.js';
import { networkOf, SLOW_MS } from './support/network.js';

const TO_THE_TOP = -1e6;
const FAILING = 'Server problem — this may be out of date';

async function openSlowFeed(t, count) {
  const opened = await openFeed(t);
  const { page, feed, sayMany } = opened;
  await sayMany(count, 'Old');
  const network = await networkOf(page, { latency: SLOW_MS });
  const topRow = async () => (await rowsOf(feed))[0]?.match(COMMENT)[1];
  const expectTop = (comment) => eventually(async () => assert.equal(await topRow(), comment));
  await expectTop(`Old ${count}`);
  const scrollUpTo = (comment) =>
    eventually(
      async () => {
        await scrollBy(feed, -3000);
        assert.equal(await topRow(), comment);
      },
      { timeout: 90_000 },
    );
  return { ...opened, network, topRow, expectTop, scrollUpTo };
}

const heightOf = async (page, words) => (await text(page, words).boundingBox()).y;

test('a scroll while the first page is on its way loses no row', async (t) => {
  const { page, feed, sayMany, expectTop } = await openSlowFeed(t, 60);
  let scrolled;
  await page.route(/\/responses$/, async (route) => {
    await scrolled;
    await route.fallback();
  });

  async function scrollDuring(action) {
    let letThrough;
    scrolled = new Promise((resolve) => (letThrough = resolve));
    await action();
    await eventually(async () => {
      await scrollBy(feed, 90);
      return feed.evaluate(({ scrollTop }) => scrollTop > 0);
    });
    letThrough();
    await button(page, '20 new').waitFor();
  }

  async function showNew(word) {
    await tap(page, '20 new');
    await expectTop(`${word} 20`);
  }

  await openTab(page, 'Dashboard');
  await scrollDuring(() => sayMany(20, 'Tab').then(() => openTab(page, 'Feed')));
  await scrollDuring(() => tap(page, '20 new'));
  await showNew('Tab');

  await tap(page, /Tab 20$/);
  await button(page, 'Create ticket').waitFor();
  await scrollDuring(() => sayMany(20, 'Back').then(() => tap(page, 'Back')));
  await showNew('Back');

  await applyFilters(page, () => page.getByLabel('Keyword').fill('Old'));
  await expectTop('Old 60');
  await sayMany(20, 'Clear');
  await scrollDuring(async () => {
    await tap(page, 'Clear all');
    await expectTop('Back 20');
  });
  await showNew('Clear');
});

test('the pill counts all that came while offline or late, and nothing erased', async (t) => {
  const { admin, page, feed, say, sayMany, network } = await openSlowFeed(t, 60);
  await scrollBy(feed, 1500);
  await sayMany(5, 'Heard');
  await button(page, '5 new').waitFor();
  const reading = await rowsOf(feed);
  const expectSamePlace = () =>
    eventually(async () => assert.deepEqual(await rowsOf(feed), reading));

  await network.cut();
  await sayMany(120, 'Missed');
  network.mend();
  await button(page, '125 new').waitFor();
  await say('Late', 8, { answeredAt: new Date(Date.now() - 3_600_000).toISOString() });
  await button(page, '126 new').waitFor();
  await expectSamePlace();

  // The late answer is below the rows that have been read, where scrolling on finds it.
  await erase(admin, { q: 'Missed' });
  await button(page, '5 new').waitFor();
  await expectSamePlace();
  await eventually(async () => {
    await scrollBy(feed, 3000);
    assert.match((await rowsOf(feed)).at(-1), /Late$/);
  });
});

test('offline, the top of what is loaded offers the rows above, which come by themselves', async (t) => {
  const { admin, page, feed, network, topRow, scrollUpTo } = await openSlowFeed(t, 650);
  const comments = (await admin.all('/responses')).map(({ comment }) => comment);
  network.setLatency(0);
  await eventually(
    async () => {
      await scrollBy(feed, 3000);
      return comments.indexOf(await topRow()) > 600;
    },
    { timeout: 90_000 },
  );
  await network.cut();
  const retry = button(page, 'Rows above didn’t load. Try again');
  await eventually(async () => {
    await scrollBy(feed, -3000);
    return retry.isVisible();
  });
  await screenshot(page, 'feed-rows-above');
  const reading = await topRow();

  network.setLatency(SLOW_MS);
  network.mend();
  await eventually(() => feed.evaluate(({ scrollTop }) => scrollTop > 1000));
  await eventually(async () => assert.equal(await topRow(), reading));
  await scrollUpTo('Old 650');
});

test('scrolling up by hand keeps the place, and goes on into the new rows', async (t) => {
  const { page, feed, say, sayMany, expectTop, scrollUpTo } = await openSlowFeed(t, 60);
  const place = await heightOf(page, 'Old 60');
  await scrollBy(feed, 1500);
  await sayMany(271, 'New');
  await button(page, '271 new').waitFor();

  await scrollBy(feed, TO_THE_TOP);
  // New rows join a page at a time, and the nearest page may have only one of them.
  await eventually(() => feed.evaluate(({ scrollTop }) => scrollTop > 0));
  await eventually(async () => assert.equal(await heightOf(page, 'Old 60'), place));
  await button(page, /^27[01] new$/).waitFor();

  await scrollUpTo('New 271');
  await button(page, /^\d+ new$/).waitFor({ state: 'hidden' });
  await say('Live again');
  await expectTop('Live again');
});

test('“Updating…” moves no row', async (t) => {
  const { page, say } = await openSlowFeed(t, 10);
  let isHeld = false;
  await page.route(/\/responses$/, () => (isHeld = true));
  // A read that was already on its way may bring the first of these.
  await eventually(async () => isHeld || say('Awaited').then(() => false), { interval: 500 });
  const place = await heightOf(page, 'Old 10');
  await see(page, 'Updating…');
  assert.equal(await heightOf(page, 'Old 10'), place);
  await screenshot(page, 'feed-updating');
});

test('reads that answer 500 bring a notice, and are tried again by a tap or by themselves', async (t) => {
  const { page, say, network, expectTop } = await openSlowFeed(t, 5);
  network.failReads();
  await say('Unread', 10);
  await see(page, FAILING);
  await button(page, '1 new').waitFor();
  await assertAccessible(page);
  await screenshot(page, 'feed-failing');
  await tap(page, 'Retry');
  network.mend();
  await expectTop('Unread');
  await text(page, FAILING).waitFor({ state: 'hidden' });

  await openTab(page, 'Dashboard');
  await see(button(page, /^NPS/), '17');
  network.failReads(/\/kpis/);
  await say('Uncounted', 10);
  await see(page, FAILING);
  await screenshot(page, 'dashboard-failing');
  network.mend();
  await see(button(page, /^NPS/), '29');
  await text(page, FAILING).waitFor({ state: 'hidden' });
});
