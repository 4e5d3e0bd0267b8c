// One KPI for each site or region: lowest first, and those with too few answers last.
import { kpiValue } from '../../domain/kpi.js';
import { addTo } from '../../domain/totals.js';
import { readTogether, rowsAtPlace, selectTerms, seriesFor, widened } from './count-rows.js';
import { ALL_SITES } from './counts.js';
import { rankedPage } from './ranked-page.js';
import { DAY, MONTH, spanEnding, termsOf } from './spans.js';

const NO_VALUE_RANK = 101;
// Looking a site up costs as much as walking past five, so for more than these all sites are read.
const MOST_LOOKED_UP = 100;

/** Leaves out periods with no answers, which would be looked for at every site. */
async function termsWithAnswers(series, span) {
  const terms = termsOf(span, span.last);
  const rows = await rowsAtPlace(widened(series), terms, []);
  return terms.filter((term) =>
    rows.some(({ unit, period }) => unit === term.unit && period === term.period),
  );
}

function sumsBySite(series, terms) {
  function sums(unit, sign) {
    const signed = terms.filter((term) => term.sign === sign);
    return selectTerms(series, Object.values(series.sourceOf), unit, signed)
      .select((eb) => ['siteId', eb.lit(sign).as('sign')])
      .select(({ fn }) => [fn.sum('count').as('count'), fn.sum('points').as('points')])
      .groupBy('siteId');
  }
  return readTogether([sums(MONTH, 1), sums(DAY, 1), sums(DAY, -1)]);
}

async function totalsBySite(db, organisation, { kind, period, ...filter }, now) {
  const series = await seriesFor(db, [kind], filter);
  const terms = await termsWithAnswers(series, spanEnding(now, organisation, period));
  const inView = series.siteIds && new Set(series.siteIds);
  const rows = await sumsBySite(inView?.size > MOST_LOOKED_UP ? widened(series) : series, terms);
  const totals = new Map();
  for (const { siteId, sign, ...sums } of rows) {
    if (inView?.has(siteId) ?? siteId !== ALL_SITES) addTo(totals, siteId, sums, sign);
  }
  return totals;
}

/** `place` is "site" or "region", and `totals` maps their ids to a count and points. */
async function rank(db, place, totals, query) {
  const entries = [...totals]
    .filter(([, { count }]) => count > 0)
    .map(([id, total]) => {
      const value = kpiValue(total);
      return { id, value, count: total.count, rank: value ?? NO_VALUE_RANK };
    });
  const { items, nextCursor } = await rankedPage(db, `${place}s`, entries, query);
  const toRecord = ({ id, name, value, count }) => ({
    [`${place}Id`]: id,
    [`${place}Name`]: name,
    value,
    count,
  });
  return { items: items.map(toRecord), nextCursor };
}

export const rankSites = async (db, organisation, query, now) =>
  rank(db, 'site', await totalsBySite(db, organisation, query, now), query);

/** A region has the answers of the sites that are in it now, as far as the viewer sees them. */
export async function rankRegions(db, organisation, query, now) {
  const [atSite, sites] = await Promise.all([
    totalsBySite(db, organisation, query, now),
    db.unscoped
      .select('sites')
      .select(['id', 'regionId'])
      .where('regionId', 'is not', null)
      .execute(),
  ]);
  const totals = new Map();
  for (const { id, regionId } of sites) {
    if (atSite.has(id)) addTo(totals, regionId, atSite.get(id));
  }
  return rank(db, 'region', totals, query);
}
