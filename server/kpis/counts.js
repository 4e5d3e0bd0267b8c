// KPIs and rule windows are read from counts, never from all the responses. A row counts one source
// (a survey, or a whole kind) at one site or all, over one period: a local day, a month or an hour.
import { DAY_MS, dayAt, dayNumber, HOUR_MS } from '../../domain/calendar.js';
import { pointsFor, scoresOf } from '../../domain/kpi.js';
import { tableNamed } from '../db/tables.js';

export const ALL_SITES = '';

export const localDay = (time, { timeZone }) => dayNumber(dayAt(time, timeZone));
/** A month goes by the number of its first day. */
export const monthOf = (day) => day + 1 - new Date(day * DAY_MS).getUTCDate();
export const hourOf = (time) => Math.floor(time / HOUR_MS);
export const scoreColumn = (score) => `score${score}`;

/** The live generation is looked up by the query itself, as a recount may end at any moment. */
export const countsIn = (db, table, siteIds) =>
  db
    .select(table, { siteId: siteIds })
    .where('generation', '=', db.organisationColumn('countsGeneration'));

export const sumsBy = (counts, ...columns) =>
  counts
    .select(({ fn }) => [...columns, fn.sum('count').as('count'), fn.sum('points').as('points')])
    .groupBy(columns)
    .execute();

const SCORE_COLUMNS = scoresOf('nps').map(scoreColumn);
const NO_SCORES = Object.fromEntries(SCORE_COLUMNS.map((column) => [column, 0]));

const FOR_FIGURES = {
  placesOf: (siteId) => (siteId === null ? [ALL_SITES] : [ALL_SITES, siteId]),
  sources: ['surveyId', 'kind'],
  scores: NO_SCORES,
};
const TALLIES = {
  day_counts: { ...FOR_FIGURES, periodOf: (day) => day },
  month_counts: { ...FOR_FIGURES, periodOf: monthOf },
  hour_counts: {
    periodOf: (_day, time) => hourOf(time),
    placesOf: () => [ALL_SITES],
    sources: ['surveyId'],
  },
};
export const COUNT_TABLES = Object.keys(TALLIES).map(tableNamed);

function tally({ periodOf, placesOf, sources, scores }, generation, dated, times) {
  const blank = { generation, period: 0, source: '', siteId: '', count: 0, points: 0, ...scores };
  const rows = new Map();
  for (const { response, day } of dated) {
    const { kind, score, answeredAt } = response;
    const period = periodOf(day, answeredAt);
    const points = times * pointsFor(kind, score);
    for (const siteId of placesOf(response.siteId)) {
      for (const field of sources) {
        const source = response[field];
        const key = `${period} ${source} ${siteId}`;
        let row = rows.get(key);
        if (!row) rows.set(key, (row = { ...blank, period, source, siteId }));
        row.count += times;
        row.points += points;
        if (scores) row[SCORE_COLUMNS[score]] += times;
      }
    }
  }
  return [...rows.values()];
}

// Built once for each table, as every batch of intake needs them.
const clauses = {};

const addingTo =
  ({ name, key }) =>
  (clash) => {
    const totals = ['count', 'points', ...Object.keys(TALLIES[name].scores ?? {})];
    const sum = (eb, total) => [total, eb(`${name}.${total}`, '+', eb.ref(`excluded.${total}`))];
    return (clauses[name] ??= clash
      .columns(['orgId', ...key])
      .doUpdateSet((eb) => Object.fromEntries(totals.map((total) => sum(eb, total)))));
  };

/** Counts each response `times` more, in any order, in one generation of the counts. */
export async function countInto(tx, calendar, responses, times) {
  const dated = responses.map((response) => ({
    response,
    day: localDay(response.answeredAt, calendar),
  }));
  for (const table of COUNT_TABLES) {
    const rows = tally(TALLIES[table.name], calendar.countsGeneration, dated, times);
    await tx.insert(table.name, rows, addingTo(table));
  }
}

/** Adds responses to the counts, or with `times` −1 takes them off. */
export async function countResponses(tx, responses, times) {
  await countInto(tx, tx.organisation, responses, times);
  // A recount under way will not come back to the times that it has passed.
  const recount = JSON.parse(tx.organisation.recount);
  if (!recount?.position) return;
  const [time, seq] = recount.position;
  const isPassed = (response) => (response.answeredAt - time || response.seq - seq) <= 0;
  await countInto(tx, recount, responses.filter(isPassed), times);
}
