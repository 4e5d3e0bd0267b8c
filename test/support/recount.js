import assert from 'node:assert/strict';
import { addDays, dayAt, daysEnding, groupDays } from '../../domain/calendar.js';
import { KINDS, scoresOf } from '../../domain/kpi.js';
import { matchesResponseFilter } from '../../domain/responses.js';
import { exactKpi } from './exact-kpi.js';

/** Holds the cards, trend and site rows to a plain count of what was `posted`. */
export async function expectRecount({ server, admin, sites, posted }, timeZone, period, filter) {
  const today = dayAt(server.clock.now(), timeZone);
  const days = daysEnding(today, period);
  const query = { period, ...filter };
  const context = JSON.stringify({ timeZone, ...query });
  const dated = posted
    .filter((response) => matchesResponseFilter(response, filter))
    .map((response) => ({ ...response, day: dayAt(response.answeredAt, timeZone) }));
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
