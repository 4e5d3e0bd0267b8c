// The counts of several sites, added up period by period. A live Dashboard asks for the same sums
// again and again, so they are remembered, and only periods that have changed are read afresh.
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { digest } from '../digest.js';
import { keyOf, rowsAtPlace, selectTerms, TOTALS, widened } from './count-rows.js';
import { DAY, MONTH } from './spans.js';

const ROWS_A_STEP = 2500;

const remembered = new LRUCache({ max: 30_000 });

// Between erasures and recounts a count only rises. So if the organisation's count for a period is
// what it was, then so is every site's, whichever process has written meanwhile.
const stateOf = ({ generation, erasures, count }) => `${generation} ${erasures} ${count}`;

async function sumsInSteps(series, source, unit, periods) {
  const own = periods.filter((one) => one.source === source && one.unit === unit);
  const size = Math.ceil(ROWS_A_STEP / series.siteIds.length);
  const sums = [];
  for (let at = 0; at < own.length; at += size) {
    if (at > 0) await yieldToOthers();
    const rows = await selectTerms(series, [source], unit, own.slice(at, at + size))
      .select(({ fn }) => ['period', ...TOTALS.map((total) => fn.sum(total).as(total))])
      .groupBy('period')
      .execute();
    sums.push(...rows.map((row) => ({ ...row, unit, source })));
  }
  return sums;
}

/** Rows like those of `rowsAtPlace`, for any number of sites. */
export async function rowsAtSites(series, terms) {
  const { db, sourceOf, siteIds } = series;
  const sites = digest(`${db.orgId} ${siteIds}`);
  const nameOf = (row) => `${sites} ${keyOf(row, row.source)}`;
  // States are read before sums, so a sum is never older than the state that it is kept under.
  const erasures = db.organisationColumn('erasures').as('erasures');
  const periods = await rowsAtPlace(widened(series), terms, ['generation', 'count', erasures]);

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
  return [...known, ...fresh.values()];
}
