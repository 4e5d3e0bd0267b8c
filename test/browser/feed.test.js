import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { addSite, answerAll, together } from '../support/fixtures.js';
import { button, openTab, pick } from './support/controls.js';
import { COMMENT, openFeed } from './support/feed.js';
import { screenshot } from './support/inspect.js';
import { applyFilters, expectRows, rowsOf, scrollBy } from './support/lists.js';
import { networkOf, testAtBothSpeeds } from './support/network.js';

const SCORE = /^Score (\d+)/;
const ROWS_IN_A_TALL_WINDOW = 22;

const search = (page, words) => applyFilters(page, () => page.getByLabel('Keyword').fill(words));

test('check 2: five answers appear in the feed without a refresh, and NPS shows 20', async (t) => {
  const { server, survey, page, feed } = await openFeed(t);
  await answerAll(server, survey, [10, 10, 9, 5, 3]);
  await expectRows(feed, SCORE, ['3', '5', '9', '10', '10']);
  await openTab(page, 'Dashboard');
  await button(page, /^NPS/).getByText('20', { exact: true }).waitFor();
});

test('check 6: site, score range and has comment leave only matching rows', async (t) => {
  const { admin, page, feed, say } = await openFeed(t);
  const lobby = { siteId: (await addSite(admin, 'Lobby')).id };
  const pool = { siteId: (await addSite(admin, 'Pool')).id };
  await say('Zero', 0, lobby);
  await say('Six', 6, lobby);
  await say('Too high', 7, lobby);
  await say(null, 2, lobby);
  await say('Elsewhere', 2, pool);
  await expectRows(feed, SCORE, ['2', '2', '7', '6', '0']);

  await applyFilters(page, async () => {
    await pick(page, 'Site', 'Lobby');
    await pick(page, 'Lowest score', /^0$/);
    await pick(page, 'Highest score', '6');
    await page.getByRole('radio', { name: 'Has comment' }).click();
  });
  await expectRows(feed, COMMENT, ['Six', 'Zero']);

  await say('Live but elsewhere', 1, pool);
  await say('Live', 1, lobby);
  await expectRows(feed, COMMENT, ['Live', 'Six', 'Zero']);

  await button(page, 'Remove filter: Score 0–6').click();
  await expectRows(feed, COMMENT, ['Live', 'Too high', 'Six', 'Zero']);
  await search(page, 'nothing says this');
  await page.getByText('None has all of: Lobby · Has comment · “nothing says this”').waitFor();
  await button(page, 'Clear all').click();
  await expectRows(feed, SCORE, ['1', '1', '2', '2', '7', '6', '0']);
});

test('a picker finds a site beyond its first page by asking the server', async (t) => {
  const { admin, page, feed, say } = await openFeed(t);
  await together(80, (index) => addSite(admin, `Branch ${index}`));
  await say('Far away', 3, { siteId: (await addSite(admin, 'Zürich')).id });
  await say('Nowhere');
  await applyFilters(page, async () => {
    await button(page, /^Site:/).click();
    await page.getByLabel('Search', { exact: true }).fill('zurich');
    await page.getByRole('radio', { name: 'Zürich' }).click();
  });
  await expectRows(feed, COMMENT, ['Far away']);
});

test('a slow reply for an old filter never replaces a newer one', async (t) => {
  const { page, feed, say } = await openFeed(t);
  await say('soap');
  await say('towels');
  const held = [];
  await page.route(/\/responses\?.*q=soap/, (route) => held.push(route));
  await search(page, 'soap');
  await page.getByRole('progressbar', { name: 'Loading', exact: true }).waitFor();
  assert.equal(await button(page, /^Score/).count(), 0);
  await search(page, 'towels');
  await expectRows(feed, COMMENT, ['towels']);

  const late = page.waitForResponse(/q=soap/);
  await held[0].continue();
  await (await late).finished();
  await say('more towels');
  await expectRows(feed, COMMENT, ['more towels', 'towels']);
});

testAtBothSpeeds(
  'a new filter starts at the top, and the same again moves nothing',
  async (t, speed) => {
    const { page, feed, say } = await openFeed(t);
    await together(60, (index) => say(`Soap ${index}`));
    await say('Soap at last');
    const network = await networkOf(page, speed);
    await button(page, /Soap at last$/).waitFor();
    await scrollBy(feed, 1500);
    // Catching up marks the rows as out of date, which must not be taken as a reason to fetch them.
    await network.cut({ api: false });
    await say('Towels');
    network.mend();
    await network.caughtUp();
    await button(page, /^\d+ new$/).waitFor();
    const reading = await rowsOf(feed);

    const asked = [];
    page.on('request', (request) => request.url().endsWith('/responses') && asked.push(request));
    await search(page, '');
    assert.deepEqual(await rowsOf(feed), reading);
    assert.equal(asked.length, 0);

    await search(page, 'soap');
    await eventually(async () => assert.match((await rowsOf(feed))[0], /Soap at last$/));
    assert.equal(await feed.evaluate(({ scrollTop }) => scrollTop), 0);
  },
);

test('whose midnight: the feed uses the organisation’s day, whatever the phone’s', async (t) => {
  const { server, page, feed, say } = await openFeed(t, {
    now: '2025-05-31T14:30:00Z',
    timeZone: 'Asia/Tokyo',
    device: { timezoneId: 'America/Los_Angeles' },
  });
  await say('Before');
  server.clock.set('2025-05-31T15:30:00Z');
  await say('After');
  await expectRows(feed, /stay, (.*), NPS/, ['1 Jun 2025 00:30', '31 May 2025 23:30']);
  await applyFilters(page, () => page.getByLabel('From', { exact: true }).fill('2025-06-01'));
  await expectRows(feed, COMMENT, ['After']);
});

testAtBothSpeeds('scrolled down, new and missed answers wait behind a pill', async (t, speed) => {
  const { page, feed, say } = await openFeed(t);
  await together(60, (index) => say(`Old ${index}`));
  await say('Last of the old');
  const network = await networkOf(page, speed);
  // The page opens on what it had stored, which may be only some of them.
  await button(page, /Last of the old$/).waitFor();
  await scrollBy(feed, 1500);
  const reading = await eventually(async () => {
    const rows = await rowsOf(feed);
    return rows.length > 5 && rows;
  });

  await together(12, (index) => say(`New ${index}`));
  await button(page, '12 new').waitFor();
  await network.cut({ api: false });
  await say('Missed');
  network.mend();
  await button(page, '13 new').waitFor();
  assert.deepEqual(await rowsOf(feed), reading);
  await screenshot(page, 'feed-pill');

  await button(page, reading[2]).click();
  await button(page, 'Back').click();
  await eventually(async () => assert.deepEqual(await rowsOf(feed), reading));

  await button(page, '13 new').click();
  await eventually(async () => assert.match((await rowsOf(feed))[0], /Missed$/));
  // The Tab key and screen readers follow the document, which must match what is drawn.
  await eventually(async () => {
    const drawn = await rowsOf(feed);
    const inDocument = await feed
      .getByRole('button')
      .evaluateAll((rows) => rows.map((row) => row.ariaLabel));
    assert.deepEqual(inDocument.slice(0, drawn.length), drawn);
  });
});

test('from far down a list, its tab leads back to the newest rows, also offline', async (t) => {
  const { admin, page, feed, sayMany } = await openFeed(t);
  await sayMany(700, 'Row');
  const comments = (await admin.all('/responses')).map(({ comment }) => comment);
  const position = async () => comments.indexOf((await rowsOf(feed))[0]?.match(COMMENT)[1]);
  await eventually(async () => (await position()) === 0);
  await eventually(async () => {
    await scrollBy(feed, 3000);
    return (await position()) > 550;
  });
  await page.context().setOffline(true);
  await openTab(page, 'Feed');
  await eventually(async () => assert.equal(await position(), 0));
});

testAtBothSpeeds(
  'rows scroll by while answers arrive, none missing or repeated',
  async (t, speed) => {
    const { admin, page, feed, say, sayMany } = await openFeed(t, {
      device: { viewport: { width: 390, height: 2400 } },
    });
    // Either is more than a list holds at once.
    await sayMany(speed.latency ? 600 : 2000, 'Row');
    await networkOf(page, speed);
    const expected = (await admin.all('/responses')).map(({ comment }) => comment);
    const inView = async () =>
      (await rowsOf(feed)).map((name) => name.match(COMMENT)?.[1]).filter(Boolean);
    await eventually(async () => (await inView())[0] === expected[0]);

    /** Each view must be an unbroken run of the rows, and overlap the view before it. */
    async function scrollThrough(order, step, arrange) {
      let reached = 0;
      await eventually(
        async () => {
          const drawn = await inView();
          if (drawn.length < ROWS_IN_A_TALL_WINDOW) return false;
          const rows = arrange(drawn);
          const start = order.indexOf(rows[0]);
          assert.ok(start !== -1 && start <= reached, `Rows were skipped before ${rows[0]}`);
          assert.deepEqual(rows, order.slice(start, start + rows.length));
          reached = start + rows.length;
          if (reached === order.length) return true;
          await scrollBy(feed, step);
          await say('Arrived meanwhile');
          return false;
        },
        { timeout: 180_000, interval: 0 },
      );
    }

    await scrollThrough(expected, 1800, (rows) => rows);
    const rowsHeld = await feed.evaluate(({ scrollHeight }) => scrollHeight / 80);
    assert.ok(rowsHeld < 700, `The list still holds about ${rowsHeld} rows`);
    await button(page, /^\d+ new$/).waitFor();

    // Dropped pages come back on the way up. The very top is left out, as it lets the new rows in.
    const upwards = expected.slice(30).reverse();
    const belowTop = new Set(upwards);
    await scrollThrough(upwards, -1800, (rows) =>
      rows.filter((row) => belowTop.has(row)).reverse(),
    );
  },
);
