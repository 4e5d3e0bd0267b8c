import { dayAt, dayFromNumber, dayNumber, daysEnding, groupDays } from '../../domain/calendar.js';
import { KINDS, kpiChange, kpiValue, scoresOf } from '../../domain/kpi.js';
import { range } from '../../domain/range.js';
import { rowById } from '../db/names.js';
import { NUMBER, readCursor, TEXT, toPage } from '../db/paging.js';
import { ALL_SITES, BLOCK_DAYS, blockOf, scoreColumn } from './counts.js';

const NO_VALUE_RANK = 101;

const sum = (rows, column) => rows.reduce((total, row) => total + row[column], 0);

const sumsBy =
  (column) =>
  ({ fn }) => [column, fn.sum('count').as('count'), fn.sum('points').as('points')];

function figureOf(rows) {
  const count = sum(rows, 'count');
  return { value: kpiValue({ count, points: sum(rows, 'points') }), count };
}

/** Maps a kind to the source that it is counted under. A survey has nothing of other kinds. */
async function sourcesFor(db, surveyId) {
  if (!surveyId) return (kind) => kind;
  const survey = await rowById(db, 'surveys', surveyId);
  return (kind) => (survey?.kind === kind ? surveyId : 'none');
}

const countsOf = (db, { countsGeneration }) =>
  db.select('score_counts').where('generation', '=', countsGeneration);

// Days are listed, not given as a range, so that each row is one step in the index.
const dailyCounts = (db, organisation, sources, days, siteId = ALL_SITES) =>
  countsOf(db, organisation)
    .where('source', 'in', sources)
    .where('span', '=', 1)
    .where('day', 'in', days)
    .where('siteId', '=', siteId);

export async function readKpis(db, organisation, { period, surveyId, siteId }, now) {
  const last = dayNumber(dayAt(now, organisation.timeZone));
  const first = last - period + 1;
  const sourceOf = await sourcesFor(db, surveyId);
  const totalsOver = (days) =>
    dailyCounts(db, organisation, KINDS.map(sourceOf), days, siteId)
      .select(sumsBy('source'))
      .groupBy('source')
      .execute();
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
  const { kind, period, interval, surveyId, siteId } = query;
  const days = daysEnding(dayAt(now, organisation.timeZone), period);
  const source = (await sourcesFor(db, surveyId))(kind);
  const rows = await dailyCounts(db, organisation, [source], days.map(dayNumber), siteId)
    .select(['day', 'count', 'points', ...scoresOf(kind).map(scoreColumn)])
    .execute();
  const rowOf = new Map(rows.map((row) => [dayFromNumber(row.day), row]));
  return {
    points: groupDays(days, interval).map((group) => ({
      date: group[0],
      ...figureOf(group.flatMap((day) => rowOf.get(day) ?? [])),
    })),
    distribution: scoresOf(kind).map((score) => ({ score, count: sum(rows, scoreColumn(score)) })),
  };
}

/** Each site's totals over the days: whole blocks where they fit, and single days at the ends. */
async function totalsBySite(db, organisation, source, first, last) {
  const inWholeBlock = (day) => blockOf(day) >= first && blockOf(day) + BLOCK_DAYS - 1 <= last;
  const days = range(first, last);
  const daysBySpan = [
    [1, days.filter((day) => !inWholeBlock(day))],
    [BLOCK_DAYS, days.filter((day) => inWholeBlock(day) && day === blockOf(day))],
  ];
  const sumsOver = ([span, starts]) =>
    countsOf(db, organisation)
      .select(sumsBy('siteId'))
      .where((eb) => eb.and({ source, span }))
      .where('day', 'in', starts)
      .groupBy('siteId')
      .execute();
  const [sites, ...sums] = await Promise.all([
    db.select('sites').select(['id', 'name', 'nameKey']).execute(),
    ...daysBySpan.map(sumsOver),
  ]);
  const rowsOf = new Map(sites.map(({ id }) => [id, []]));
  for (const row of sums.flat()) rowsOf.get(row.siteId)?.push(row);
  return sites
    .map((site) => ({ site, ...figureOf(rowsOf.get(site.id)) }))
    .filter(({ count }) => count > 0);
}

function comparePositions(a, b) {
  const index = a.findIndex((value, place) => value !== b[place]);
  if (index === -1) return 0;
  return a[index] < b[index] ? -1 : 1;
}

/** Lowest value first, and sites with too few answers last. */
export async function listSiteKpis(db, organisation, query, now) {
  const after = readCursor(query.cursor, [NUMBER, TEXT, TEXT]);
  const last = dayNumber(dayAt(now, organisation.timeZone));
  const source = (await sourcesFor(db, query.surveyId))(query.kind);
  const sites = await totalsBySite(db, organisation, source, last - query.period + 1, last);
  const ranked = sites
    .map((row) => ({
      ...row,
      position: [row.value ?? NO_VALUE_RANK, row.site.nameKey, row.site.id],
    }))
    .filter(({ position }) => !after || comparePositions(position, after) > 0)
    .sort((a, b) => comparePositions(a.position, b.position));
  return toPage(
    ranked,
    query.limit,
    (row) => row.position,
    ({ site, value, count }) => ({ siteId: site.id, siteName: site.name, value, count }),
  );
}
