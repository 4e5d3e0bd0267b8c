// KPIs are read from score counts that intake keeps up to date, never from the responses.
// A row counts one source (a survey, or a whole kind) at one site or all, over `span` local days.
import { dayAt, dayNumber } from '../../domain/calendar.js';
import { pointsFor, scoresOf } from '../../domain/kpi.js';

export const ALL_SITES = '';
/** Sites are also counted in blocks of this many days, which keeps their breakdown short. */
export const BLOCK_DAYS = 10;
export const blockOf = (day) => day - (day % BLOCK_DAYS);

export const scoreColumn = (score) => `score${score}`;

const KEY = ['orgId', 'generation', 'source', 'span', 'day', 'siteId'];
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

export function countScores(tx, { countsGeneration: generation, timeZone }, responses) {
  const rows = new Map();
  let time, today;

  function add({ kind, score }, source, span, day, siteId) {
    const key = `${source} ${span} ${day} ${siteId}`;
    if (!rows.has(key)) rows.set(key, { generation, source, span, day, siteId, ...NO_TOTALS });
    const row = rows.get(key);
    row.count += 1;
    row.points += pointsFor(kind, score);
    row[scoreColumn(score)] += 1;
  }

  for (const response of responses) {
    if (response.receivedAt !== time) {
      time = response.receivedAt;
      today = dayNumber(dayAt(time, timeZone));
    }
    for (const source of [response.surveyId, response.kind]) {
      add(response, source, 1, today, ALL_SITES);
      if (response.siteId === null) continue;
      add(response, source, 1, today, response.siteId);
      add(response, source, BLOCK_DAYS, blockOf(today), response.siteId);
    }
  }
  return tx.insert('score_counts', [...rows.values()], addToExisting);
}
