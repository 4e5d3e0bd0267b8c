// KPIs are read from score counts that intake keeps up to date, never from the responses.
// A row counts one source (a survey, or a whole kind) at one site or all, over one local day.
import { dayAt, dayNumber } from '../../domain/calendar.js';
import { pointsFor, scoresOf } from '../../domain/kpi.js';

export const ALL_SITES = '';
/** Once a block of this many days is over it is summed, which keeps a site breakdown short. */
export const BLOCK_DAYS = 10;
export const COUNT_TABLES = ['score_counts', 'block_counts'];

export const localDay = (time, { timeZone }) => dayNumber(dayAt(time, timeZone));
export const blockOf = (day) => day - (day % BLOCK_DAYS);
export const scoreColumn = (score) => `score${score}`;

export const countsIn = (db, table, { countsGeneration }) =>
  db.select(table).where('generation', '=', countsGeneration);

export const sumsBy = (counts, ...columns) =>
  counts
    .select(({ fn }) => [...columns, fn.sum('count').as('count'), fn.sum('points').as('points')])
    .groupBy(columns)
    .execute();

const KEY = ['orgId', 'generation', 'day', 'source', 'siteId'];
const TOTALS = ['count', 'points', ...scoresOf('nps').map(scoreColumn)];
const NO_TOTALS = Object.fromEntries(TOTALS.map((column) => [column, 0]));

const addToExisting = (clash) =>
  clash
    .columns(KEY)
    .doUpdateSet((eb) =>
      Object.fromEntries(
        TOTALS.map((total) => [
          total,
          eb(`score_counts.${total}`, '+', eb.ref(`excluded.${total}`)),
        ]),
      ),
    );

async function sumBlock(tx, calendar, day) {
  const days = countsIn(tx, 'score_counts', calendar)
    .where('day', '>=', day)
    .where('day', '<', day + BLOCK_DAYS)
    .where('siteId', '!=', ALL_SITES);
  const sums = await sumsBy(days, 'source', 'siteId');
  const generation = calendar.countsGeneration;
  await tx.insert(
    'block_counts',
    sums.map((row) => ({ ...row, generation, day })),
  );
}

/**
 * Adds responses, oldest first, to the counts of a `{ countsGeneration, timeZone }` calendar.
 * `countedUntil` is the time of the last one that it has counted, or 0.
 */
export async function countScores(tx, calendar, countedUntil, responses) {
  const generation = calendar.countsGeneration;
  const rows = new Map();
  const endedBlocks = [];
  let time = countedUntil;
  let day = localDay(time, calendar);

  function add({ kind, score }, source, siteId) {
    const key = `${day} ${source} ${siteId}`;
    if (!rows.has(key)) rows.set(key, { generation, day, source, siteId, ...NO_TOTALS });
    const row = rows.get(key);
    row.count += 1;
    row.points += pointsFor(kind, score);
    row[scoreColumn(score)] += 1;
  }

  for (const response of responses) {
    if (response.receivedAt !== time) {
      const block = blockOf(day);
      time = response.receivedAt;
      day = localDay(time, calendar);
      if (blockOf(day) > block) endedBlocks.push(block);
    }
    for (const source of [response.surveyId, response.kind]) {
      add(response, source, ALL_SITES);
      if (response.siteId !== null) add(response, source, response.siteId);
    }
  }
  await tx.insert('score_counts', [...rows.values()], addToExisting);
  for (const block of endedBlocks) await sumBlock(tx, calendar, block);
}
