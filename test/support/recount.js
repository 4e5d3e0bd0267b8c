import assert from 'node:assert/strict';
import { addDays, dayAt, groupDays } from '../../domain/calendar.js';
import { KINDS, scoresOf } from '../../domain/kpi.js';
import { matchesResponseFilter } from '../../domain/responses.js';
import { daysEnding } from './days.js';
import { exactKpi } from './exact-kpi.js';
import { plainClearChange, plainMargin } from './plain-margins.js';

const INTERVALS_OF = { 7: ['day'], 30: ['day'], 90: ['week'], 365: ['week', 'month'] };

const scoresIn = (rows) => rows.map(({ score }) => score);
const figureOf = (kind, rows) => ({ value: exactKpi(kind, scoresIn(rows)), count: rows.length });

function cardOf(kind, rows, earlier) {
  const { value, count } = figureOf(kind, rows);
  const previous = figureOf(kind, earlier).value;
  return {
    value,
    count,
    previous,
    change: value === null || previous === null ? null : value - previous,
    margin: plainMargin(kind, scoresIn(rows)),
    clearChange: plainClearChange(kind, scoresIn(rows), scoresIn(earlier)),
  };
}

/** `place` is "site" or "region", and `records` are all of them. */
const rankingOf = (kind, rows, place, records) =>
  records
    .toSorted((a, b) => a.name.localeCompare(b.name))
    .map(({ id, name }) => {
      const own = rows.filter((row) => row[`${place}Id`] === id);
      return { [`${place}Id`]: id, [`${place}Name`]: name, ...figureOf(kind, own) };
    })
    .filter(({ count }) => count > 0)
    .sort((a, b) => (a.value ?? 999) - (b.value ?? 999));

/** Holds the cards, trend and rankings that `reader` gets to a plain count of what was `posted`. */
export async function expectRecount(world, timeZone, period, filter) {
  const { server, admin, reader = admin, sites, regions = [], posted } = world;
  const today = dayAt(server.clock.now(), timeZone);
  const days = daysEnding(today, period);
  const regionOf = new Map(sites.map(({ id, regionId }) => [id, regionId]));
  const dated = posted
    .map((response) => ({ ...response, regionId: regionOf.get(response.siteId) }))
    .filter((response) => matchesResponseFilter(response, filter))
    .map((response) => ({ ...response, day: dayAt(response.answeredAt, timeZone) }));
  const cards = await reader.read('/kpis', { period, ...filter });

  for (const kind of KINDS) {
    const query = { kind, period, ...filter };
    const expectSame = (got, wanted) => assert.deepEqual([query, got], [query, wanted]);
    const within = (span) => dated.filter((row) => row.kind === kind && span.includes(row.day));
    const rows = within(days);
    expectSame(
      cards[kind],
      cardOf(kind, rows, within(daysEnding(addDays(today, -period), period))),
    );

    for (const interval of INTERVALS_OF[period]) {
      expectSame(await reader.read('/kpis/trend', { ...query, interval }), {
        points: groupDays(days, interval).map((span) => ({
          date: span[0],
          ...figureOf(kind, within(span)),
        })),
        distribution: scoresOf(kind).map((score) => ({
          score,
          count: rows.filter((row) => row.score === score).length,
        })),
      });
    }

    if (filter.siteId) continue;
    expectSame(await reader.all('/kpis/sites', query), rankingOf(kind, rows, 'site', sites));
    expectSame(
      await reader.all('/kpis/regions', { ...query, limit: 2 }),
      rankingOf(kind, rows, 'region', regions),
    );
  }
}
