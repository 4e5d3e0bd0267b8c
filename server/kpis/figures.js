import { dayAt, dayFromNumber, dayNumber, daysEnding, groupDays } from '../../domain/calendar.js';
import { fold } from '../../domain/keywords.js';
import { KINDS, kpiChange, kpiValue, scoresOf } from '../../domain/kpi.js';
import { nameOf, rowById } from '../db/names.js';
import { NUMBER, readCursor, TEXT, toPage } from '../db/paging.js';
import { ALL_SITES, BLOCK_DAYS, scoreColumn } from './counts.js';

const NO_VALUE_RANK = 101;

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, n) => first + n);
const sum = (rows, column) => rows.reduce((total, row) => total + row[column], 0);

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
    .select(['source', 'day', 'count', 'points'])
    .where('source', 'in', sources)
    .where('span', '=', 1)
    .where('day', 'in', days)
    .where('siteId', '=', siteId);

export async function readKpis(db, organisation, { period, surveyId, siteId }, now) {
  const last = dayNumber(dayAt(now, organisation.timeZone));
  const first = last - period + 1;
  const sourceOf = await sourcesFor(db, surveyId);
  const days = range(first - period, last);
  const rows = await dailyCounts(db, organisation, KINDS.map(sourceOf), days, siteId).execute();

  function cardOf(kind) {
    const own = rows.filter((row) => row.source === sourceOf(kind));
    const { value, count } = figureOf(own.filter((row) => row.day >= first));
    const previous = figureOf(own.filter((row) => row.day < first)).value;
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
    .select(scoresOf(kind).map(scoreColumn))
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
  const blockOf = (day) => day - (day % BLOCK_DAYS);
  const inWholeBlock = (day) => blockOf(day) >= first && blockOf(day) + BLOCK_DAYS - 1 <= last;
  const days = range(first, last);
  const daysBySpan = [
    [1, days.filter((day) => !inWholeBlock(day))],
    [BLOCK_DAYS, days.filter((day) => inWholeBlock(day) && day === blockOf(day))],
  ];
  const rowsBySite = new Map();
  for (const [span, starts] of daysBySpan.filter(([, some]) => some.length > 0)) {
    const rows = await countsOf(db, organisation)
      .select(({ fn }) => ['siteId', fn.sum('count').as('count'), fn.sum('points').as('points')])
      .select(nameOf(db, 'sites', 'score_counts.siteId').as('siteName'))
      .where((eb) => eb.and({ source, span }))
      .where('day', 'in', starts)
      .where('siteId', '!=', ALL_SITES)
      .groupBy('siteId')
      .execute();
    for (const row of rows)
      rowsBySite.set(row.siteId, [...(rowsBySite.get(row.siteId) ?? []), row]);
  }
  return [...rowsBySite].map(([siteId, rows]) => ({
    siteId,
    siteName: rows[0].siteName,
    ...figureOf(rows),
  }));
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
    .map((site) => ({
      site,
      position: [site.value ?? NO_VALUE_RANK, fold(site.siteName), site.siteId],
    }))
    .filter(({ position }) => !after || comparePositions(position, after) > 0)
    .sort((a, b) => comparePositions(a.position, b.position));
  return toPage(
    ranked,
    query.limit,
    (row) => row.position,
    (row) => row.site,
  );
}
