// The counts of several sites, added up period by period. A live Dashboard asks for the same sums
// again and again, so they are remembered, and only periods that have changed are read afresh.
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { digest } from '../digest.js';
import { groupBy } from '../group-by.js';
import { keyOf, readTogether, rowsAtPlace, selectTerms, TOTALS, widened } from './count-rows.js';
import { monthOf } from './counts.js';
import { DAY, MONTH } from './spans.js';

const ROWS_A_STEP = 2500;

const remembered = new LRUCache({ max: 30_000 });

// Between erasures and recounts a count only rises. So if the organisation's count for a period is
// what it was, then so is every site's, whichever process has written meanwhile.
const stateOf = ({ generation, erasures, count }) => `${generation} ${erasures} ${count}`;

const selectSums = (series, source, unit, periods) =>
  selectTerms(series, [source], unit, periods)
    .select((eb) => [eb.lit(unit).as('unit'), 'period'])
    .select(({ fn }) => TOTALS.map((total) => fn.sum(total).as(total)))
    .groupBy('period');

async function sumsInSteps(series, source, unit, periods) {
  const own = periods.filter((one) => one.source === source && one.unit === unit);
  const size = Math.ceil(ROWS_A_STEP / series.siteIds.length);
  const sums = [];
  for (let at = 0; at < own.length; at += size) {
    if (at > 0) await yieldToOthers();
    const rows = await selectSums(series, source, unit, own.slice(at, at + size)).execute();
    sums.push(...rows.map((row) => ({ ...row, source })));
  }
  return sums;
}

function readStates(series, terms) {
  const erasures = series.db.organisationColumn('erasures').as('erasures');
  return rowsAtPlace(widened(series), terms, ['generation', 'count', erasures]);
}

const rowKey = (row) => keyOf(row, row.source);

/**
 * A month and the days taken off it must be of one moment. They are, if those days still have the
 * `states` that they had before any of `rows` was read. Otherwise they are read again, together.
 */
async function withWholeMonths(series, terms, states, rows) {
  const takenOff = terms.filter(({ sign }) => sign < 0);
  if (takenOff.length === 0) return rows;
  const stateAt = (days) => new Map(days.map((day) => [rowKey(day), stateOf(day)]));
  const [before, after] = [stateAt(states), stateAt(await readStates(series, takenOff))];

  const rowAt = new Map(rows.map((row) => [rowKey(row), row]));
  for (const source of Object.values(series.sourceOf)) {
    const hasChanged = (day) => before.get(keyOf(day, source)) !== after.get(keyOf(day, source));
    for (const [month, days] of groupBy(takenOff, ({ period }) => monthOf(period))) {
      if (!days.some(hasChanged)) continue;
      const periods = [{ unit: MONTH, period: month }, ...days];
      for (const period of periods) rowAt.delete(keyOf(period, source));
      const sums = [DAY, MONTH].map((unit) => selectSums(series, source, unit, periods));
      for (const row of await readTogether(sums)) rowAt.set(keyOf(row, source), { ...row, source });
    }
  }
  return [...rowAt.values()];
}

/** Rows like those of `rowsAtPlace`, for any number of sites. */
export async function rowsAtSites(series, terms) {
  const { db, sourceOf, siteIds } = series;
  const sites = digest(`${db.orgId} ${siteIds}`);
  const nameOf = (row) => `${sites} ${rowKey(row)}`;
  // States are read before sums, so a sum is never older than the state that it is kept under.
  const periods = await readStates(series, terms);

  const [known, changed] = [[], []];
  for (const period of periods) {
    const entry = remembered.get(nameOf(period));
    if (entry?.state !== stateOf(period)) changed.push(period);
    else if (entry.row) known.push(entry.row);
  }
  const reads = Object.values(sourceOf).flatMap((source) =>
    [DAY, MONTH].map((unit) => sumsInSteps(series, source, unit, changed)),
  );
  const fresh = new Map((await Promise.all(reads)).flat().map((row) => [nameOf(row), row]));
  for (const period of changed) {
    remembered.set(nameOf(period), { state: stateOf(period), row: fresh.get(nameOf(period)) });
  }
  return withWholeMonths(series, terms, periods, [...known, ...fresh.values()]);
}
