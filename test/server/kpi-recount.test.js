import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, dayAt, daysEnding, groupDays, HOUR_MS, PERIODS } from '../../domain/calendar.js';
import { KINDS, scoresOf } from '../../domain/kpi.js';
import { matchesResponseFilter } from '../../domain/responses.js';
import { exactKpi } from '../support/exact-kpi.js';
import { together } from '../support/fixtures.js';
import { createHistory } from '../support/history.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-01-20T00:07:00Z' });
const admin = await server.signUp({ timeZone: 'Europe/London' });
const { sites, surveys, posted, postOne } = await createHistory(server, admin, 1000);

// About 75 days, across a clock change, in steps that land all round the clock.
for (let step = 0; step < 160; step++) {
  await together(5, postOne);
  server.clock.advance(11.23 * HOUR_MS);
}

async function expectRecount(timeZone, period, filter) {
  const today = dayAt(server.clock.now(), timeZone);
  const days = daysEnding(today, period);
  const query = { period, ...filter };
  const context = JSON.stringify({ timeZone, ...query });
  const dated = posted
    .filter((response) => matchesResponseFilter(response, filter))
    .map((response) => ({ ...response, day: dayAt(response.receivedAt, timeZone) }));
  const cards = await admin.read('/kpis', query);

  for (const kind of KINDS) {
    const within = (span) => dated.filter((row) => row.kind === kind && span.includes(row.day));
    const figure = (rows) => ({
      value: exactKpi(
        kind,
        rows.map(({ score }) => score),
      ),
      count: rows.length,
    });
    const rows = within(days);
    const { value, count } = figure(rows);
    const previous = figure(within(daysEnding(addDays(today, -period), period))).value;
    const change = value === null || previous === null ? null : value - previous;
    assert.deepEqual(cards[kind], { value, count, previous, change }, `${kind} ${context}`);

    const interval = period === 90 ? 'week' : 'day';
    const trend = await admin.read('/kpis/trend', { ...query, kind, interval });
    const points = groupDays(days, interval).map((span) => ({
      date: span[0],
      ...figure(within(span)),
    }));
    assert.deepEqual(trend.points, points, `${kind} ${context}`);
    const distribution = scoresOf(kind).map((score) => ({
      score,
      count: rows.filter((row) => row.score === score).length,
    }));
    assert.deepEqual(trend.distribution, distribution, `${kind} ${context}`);

    if (filter.siteId) continue;
    const listed = await admin.all('/kpis/sites', { ...query, kind });
    assert.deepEqual(
      listed.sort((a, b) => a.siteName.localeCompare(b.siteName)),
      sites
        .map(({ id, name }) => ({
          siteId: id,
          siteName: name,
          ...figure(rows.filter(({ siteId }) => siteId === id)),
        }))
        .filter((row) => row.count > 0),
      `${kind} ${context}`,
    );
  }
}

async function expectEveryFigure(timeZone) {
  for (const period of PERIODS) {
    for (const surveyId of [undefined, surveys[0].id, surveys[2].id]) {
      for (const siteId of [undefined, sites[0].id])
        await expectRecount(timeZone, period, { surveyId, siteId });
    }
  }
}

test('every card, chart and site row equals a recount of the answers', () =>
  expectEveryFigure('Europe/London'));

for (const timeZone of ['Pacific/Kiritimati', 'Asia/Kathmandu', 'America/St_Johns']) {
  test(`and still does after moving to ${timeZone} while answers arrive`, async () => {
    let moved = false;
    await Promise.all([
      together(6, async () => {
        while (!moved) await postOne();
        await postOne();
      }),
      postOne()
        .then(() => admin.change('/organisation', { timeZone }))
        .finally(() => (moved = true)),
    ]);
    await expectEveryFigure(timeZone);
    server.clock.advance(7 * HOUR_MS);
  });
}

test('and after two changes of zone at once, and a restart', async () => {
  await Promise.all(
    ['Asia/Tokyo', 'Pacific/Pago_Pago'].map((timeZone) =>
      admin.patch('/organisation', { timeZone }),
    ),
  );
  await server.restart();
  await expectEveryFigure((await admin.read('/me')).organisation.timeZone);
});
