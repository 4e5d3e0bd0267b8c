import { kpiValue } from '../../domain/kpi.js';
import { range } from '../../domain/range.js';
import { NUMBER, readCursor, TEXT, toPage } from '../db/paging.js';
import { sitesInView } from '../sites/scopes.js';
import { ALL_SITES, BLOCK_DAYS, blockOf, countsIn, localDay, sumsBy } from './counts.js';
import { sourcesFor } from './figures.js';

const NO_VALUE_RANK = 101;

/** Adds the rows of `table` on these days to `totals`, which maps a site to its count and points. */
async function addCounts(totals, { db, source, siteIds }, table, days) {
  if (days.length === 0) return totals;
  const counts = countsIn(db, table, siteIds)
    .where('period', 'in', days)
    .where('source', '=', source)
    .where('siteId', '!=', ALL_SITES);
  for (const { siteId, count, points } of await sumsBy(counts, 'siteId')) {
    const earlier = totals.get(siteId) ?? { count: 0, points: 0 };
    totals.set(siteId, { count: earlier.count + count, points: earlier.points + points });
  }
  return totals;
}

/** Whole blocks where they fit, and single days at the ends. */
async function totalsBySite(series, days) {
  const [first, last] = [days[0], days.at(-1)];
  const inWholeBlock = (day) => blockOf(day) >= first && blockOf(day) + BLOCK_DAYS - 1 <= last;
  const singleDays = days.filter((day) => !inWholeBlock(day));
  const blocks = days.filter((day) => inWholeBlock(day) && day === blockOf(day));
  const totals = new Map();
  await Promise.all([
    addCounts(totals, series, 'day_counts', singleDays),
    addCounts(totals, series, 'block_counts', blocks),
  ]);
  // Erasing leaves counts of nought behind.
  return [...totals].filter(([, { count }]) => count > 0);
}

/** The sites that can be on the page, whatever their names: only those names are then read. */
function contenders(totals, afterRank = -Infinity, limit) {
  const sites = totals.map(([id, site]) => {
    const value = kpiValue(site);
    return { id, value, count: site.count, rank: value ?? NO_VALUE_RANK };
  });
  const laterRanks = sites.map(({ rank }) => rank).filter((rank) => rank > afterRank);
  const lastRank = Int8Array.from(laterRanks).sort()[limit] ?? NO_VALUE_RANK;
  return sites.filter(({ rank }) => rank >= afterRank && rank <= lastRank);
}

function comparePositions(a, b) {
  const index = a.findIndex((value, place) => value !== b[place]);
  if (index === -1) return 0;
  return a[index] < b[index] ? -1 : 1;
}

/** Lowest value first, and sites with too few answers last. */
export async function listSiteKpis(db, organisation, query, now) {
  const after = readCursor(query.cursor, [NUMBER, TEXT, TEXT]);
  const today = localDay(now, organisation);
  const source = (await sourcesFor(db, query.surveyId))(query.kind);
  const days = range(today - query.period + 1, today);
  const totals = await totalsBySite({ db, source, siteIds: await sitesInView(db, query) }, days);
  const figureOf = new Map(contenders(totals, after?.[0], query.limit).map((one) => [one.id, one]));
  const sites = await db
    .select('sites')
    .select(['id', 'name', 'sortKey'])
    .where('id', 'in', [...figureOf.keys()])
    .execute();
  const ranked = sites
    .map(({ id, name, sortKey }) => {
      const { value, count, rank } = figureOf.get(id);
      return { position: [rank, sortKey, id], item: { siteId: id, siteName: name, value, count } };
    })
    .filter(({ position }) => !after || comparePositions(position, after) > 0)
    .sort((a, b) => comparePositions(a.position, b.position));
  return toPage(
    ranked,
    query.limit,
    (row) => row.position,
    (row) => row.item,
  );
}
