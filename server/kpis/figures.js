import { dayAt, dayFromNumber, dayNumber, daysEnding, groupDays } from '../../domain/calendar.js';
import { KINDS, kpiChange, kpiValue, scoresOf } from '../../domain/kpi.js';
import { range } from '../../domain/range.js';
import { rowById } from '../db/rows.js';
import { sitesInView } from '../sites/scopes.js';
import { ALL_SITES, countsIn, localDay, scoreColumn, sumsBy } from './counts.js';

const sum = (rows, column) => rows.reduce((total, row) => total + row[column], 0);

function figureOf(rows) {
  const count = sum(rows, 'count');
  return { value: kpiValue({ count, points: sum(rows, 'points') }), count };
}

/** Maps a kind to the source that it is counted under. A survey has nothing of other kinds. */
export async function sourcesFor(db, surveyId) {
  if (!surveyId) return (kind) => kind;
  const survey = await rowById(db, 'surveys', surveyId);
  return (kind) => (survey?.kind === kind ? surveyId : 'none');
}

// Days are listed, not given as a range, so that each row is one step in the index.
const dailyCounts = (db, sources, days, siteIds = [ALL_SITES]) =>
  countsIn(db, 'day_counts', siteIds).where('source', 'in', sources).where('period', 'in', days);

export async function readKpis(db, organisation, { period, surveyId, ...where }, now) {
  const siteIds = await sitesInView(db, where);
  const last = localDay(now, organisation);
  const first = last - period + 1;
  const sourceOf = await sourcesFor(db, surveyId);
  const totalsOver = (days) =>
    sumsBy(dailyCounts(db, KINDS.map(sourceOf), days, siteIds), 'source');
  const [current, earlier] = await Promise.all([
    totalsOver(range(first, last)),
    totalsOver(range(first - period, first - 1)),
  ]);

  function cardOf(kind) {
    const figureIn = (rows) => figureOf(rows.filter((row) => row.source === sourceOf(kind)));
    const { value, count } = figureIn(current);
    const previous = figureIn(earlier).value;
    return [kind, { value, count, previous, change: kpiChange(value, previous) }];
  }
  return {
    from: dayFromNumber(first),
    to: dayFromNumber(last),
    ...Object.fromEntries(KINDS.map(cardOf)),
  };
}

export async function readTrend(db, organisation, query, now) {
  const { kind, period, interval, surveyId } = query;
  const siteIds = await sitesInView(db, query);
  const days = daysEnding(dayAt(now, organisation.timeZone), period);
  const source = (await sourcesFor(db, surveyId))(kind);
  const totals = ['count', 'points', ...scoresOf(kind).map(scoreColumn)];
  const rows = await dailyCounts(db, [source], days.map(dayNumber), siteIds)
    .select(({ fn }) => ['period', ...totals.map((total) => fn.sum(total).as(total))])
    .groupBy('period')
    .execute();
  const rowOf = new Map(rows.map((row) => [dayFromNumber(row.period), row]));
  return {
    points: groupDays(days, interval).map((group) => ({
      date: group[0],
      ...figureOf(group.flatMap((day) => rowOf.get(day) ?? [])),
    })),
    distribution: scoresOf(kind).map((score) => ({ score, count: sum(rows, scoreColumn(score)) })),
  };
}
