// From a figure on the Dashboard to the tickets or answers behind it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../domain/calendar.js';
import {
  addRegion,
  addRule,
  addSite,
  addSurvey,
  addTicket,
  answer,
  answerAll,
  repeat,
} from '../support/fixtures.js';
import { startApp } from './support/app.js';
import { button, choose, openRow, openTab, pick, see, tap, text } from './support/controls.js';
import { COMMENT } from './support/feed.js';
import { assertAccessible } from './support/inspect.js';
import { expectRows, listOn } from './support/lists.js';
import { networkOf, testAtBothSpeeds } from './support/network.js';

const CHANCE = 'This could be chance';
const cardOf = (page, label) => button(page, new RegExp(`^${label} `));

async function twoRegions(t, now) {
  const { server, open } = await startApp(t, { now });
  const admin = await server.signUp();
  const [north, south] = [await addRegion(admin, 'North'), await addRegion(admin, 'South')];
  const york = await addSite(admin, 'York', { regionId: north.id });
  const leeds = await addSite(admin, 'Leeds', { regionId: north.id });
  const dover = await addSite(admin, 'Dover', { regionId: south.id });
  return { server, open, admin, york, leeds, dover, survey: await addSurvey(admin) };
}

test('a café with one survey sees one card, and nothing of regions', async (t) => {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  await answerAll(server, await addSurvey(admin, { kind: 'csat' }), repeat(5, 5));
  const page = await open({ as: admin });
  for (const words of ['No open tickets', 'No NPS survey yet', 'No eNPS survey yet'])
    await see(page, words);
  assert.equal(await button(page, /^(NPS |eNPS |Region: )/).count(), 0);

  await addSurvey(admin, { name: 'Recommend us', kind: 'nps' });
  await see(cardOf(page, 'NPS'), 'Needs 5 more responses to show');
  await openRow(page, 'No eNPS survey yet');
  await page.getByRole('radio', { name: /^eNPS/, checked: true }).waitFor();
});

test('only a clear change is coloured, and one within the margin says so', async (t) => {
  const { server, open } = await startApp(t, { now: '2026-03-01T12:00:00Z' });
  const admin = await server.signUp();
  const [nps, csat] = [await addSurvey(admin), await addSurvey(admin, { kind: 'csat' })];
  await answerAll(server, nps, [10, 10, 10, 7, 0]);
  await answerAll(server, csat, repeat(5, 8));
  server.clock.advance(30 * DAY_MS);
  await answerAll(server, nps, [10, 10, 7, 7, 0]);
  await answerAll(server, csat, repeat(1, 8));
  const page = await open({ as: admin });

  const colourOf = (label, words) =>
    text(cardOf(page, label), words).evaluate((node) => getComputedStyle(node).color);
  assert.equal(await colourOf('NPS', /^Down 20 points/), await colourOf('NPS', '5 responses'));
  assert.equal(await colourOf('CSAT', /^Down 100 points/), 'rgb(185, 28, 28)');
  await see(cardOf(page, 'NPS'), CHANCE);
  assert.equal(await text(page, CHANCE).count(), 1);
  await cardOf(page, 'NPS').click();
  await see(page, 'give or take 51 points');
});

testAtBothSpeeds('ticket counts move live, and each opens its list', async (t, { latency }) => {
  const { server, open, admin, york, dover } = await twoRegions(t, '2026-03-16T08:00:00Z');
  const own = { siteId: york.id, assigneeId: admin.userId };
  await addRule(admin, { type: 'unresolved_ticket_over', threshold: 2 });
  const late = await addTicket(admin, { title: 'Late', ...own });
  const page = await open({ as: admin });
  await networkOf(page, { latency });
  await button(page, '1 Open tickets').waitFor();

  server.clock.advance(3.5 * HOUR_MS);
  await addTicket(admin, { title: 'Waiting', siteId: york.id });
  await addTicket(admin, { title: 'Southern', siteId: dover.id });
  await button(page, '2 Unassigned').waitFor();
  await server.sweepRules();
  await button(page, '1 Overdue').waitFor();
  await assertAccessible(page);

  await pick(page, 'Region', 'North');
  const expectTickets = (numbers) => expectRows(listOn(page, 'Tickets'), /^(#\d+)/, numbers);
  for (const [count, numbers] of [
    ['1 Overdue', ['#1']],
    ['1 Unassigned', ['#2']],
    ['2 Open tickets', ['#1', '#2']],
  ]) {
    await tap(page, count);
    await expectTickets(numbers);
    await openTab(page, 'Dashboard');
  }

  await button(page, 'Ticket figures').dblclick();
  await see(page, '2 open · 1 unassigned · 1 overdue');
  await admin.change(`/tickets/${late.id}`, { status: 'resolved' });
  await button(page, /^York 1 open · 1 unassigned 2 Opened 1 Resolved 3.5 h/).waitFor();
  assert.equal(await text(page, 'Dover').count(), 0);
  await assertAccessible(page);
  await openRow(page, 'York');
  await expectTickets(['#2']);
});

testAtBothSpeeds(
  'a region, site, point or bar leads to exactly its answers',
  async (t, { latency }) => {
    const { server, open, admin, survey, york, leeds, dover } = await twoRegions(
      t,
      '2026-01-31T23:00:00Z',
    );
    const say = (comment, score, { id }, to = survey) =>
      answer(server, to, score, { comment, siteId: id });
    await say('January', 2, york);
    server.clock.set('2026-02-28T23:00:00Z');
    for (const score of [2, 6, 7, 9, 10]) await say(`February ${score}`, score, york);
    await say('Next door', 2, leeds);
    await say('Far away', 2, dover);
    await say('An employee', 2, york, await addSurvey(admin, { name: 'Staff', kind: 'enps' }));
    server.clock.set('2026-03-01T00:00:00Z');
    await say('March', 3, york);
    const page = await open({ as: admin });
    await networkOf(page, { latency });
    const expectComments = (comments) => expectRows(listOn(page, 'Responses'), COMMENT, comments);

    await choose(page, '12 months');
    await see(page, '2 Mar 2025 – 1 Mar 2026');
    await cardOf(page, 'NPS').click();
    await see(page, 'Regions, lowest first');
    await tap(page, /^North 8 responses/);
    await see(page, 'Sites in North, lowest first');
    await tap(page, /^York 7 responses/);
    await see(page, 'from 7 responses');
    await see(page, '0 · 5 responses');
    await see(page, 'February 2026');
    await assertAccessible(page);
    await tap(page, 'See that month’s responses');
    await expectComments([10, 9, 7, 6, 2].map((score) => `February ${score}`));
    assert.equal(await page.getByRole('tablist', { includeHidden: true }).count(), 1);

    await openTab(page, 'Dashboard');
    await pick(page, 'Region', 'North');
    for (const [bars, comments] of [
      ['Score 2: 3 responses', ['Next door', 'February 2', 'January']],
      ['Detractors 63%', ['March', 'Next door', 'February 6', 'February 2', 'January']],
    ]) {
      await cardOf(page, 'NPS').click();
      await tap(page, bars);
      await expectComments(comments);
      await openTab(page, 'Dashboard');
    }
  },
);
