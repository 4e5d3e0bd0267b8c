// What each survey (`source`) has had in the last so many hours, at some sites or at all.
import { LRUCache } from 'lru-cache';
import { HOUR_MS } from '../../domain/calendar.js';
import { pointsFor } from '../../domain/kpi.js';
import { range } from '../../domain/range.js';
import { kindOf } from '../db/rows.js';
import { ALL_SITES, countsIn, hourOf, sumsBy } from './counts.js';

// Reading every window afresh would take a quarter of intake's time. So a window is moved on from
// the last write's, if that was in this process and no answer has come or gone in between.
const lastWindows = new LRUCache({
  maxSize: 50_000,
  sizeCalculation: ({ counts }) => counts.length + 10,
});

const asCounts = (scores, sign) =>
  scores.flatMap(({ surveyId: source, siteId, kind, score, times = 1 }) => {
    const count = sign * times;
    const points = count * pointsFor(kind, score);
    return [ALL_SITES, siteId].map((place) => ({ source, siteId: place, count, points }));
  });

/** The scores in `after < answeredAt <= through`, at these sites if any are given. */
const scoresBetween = (tx, after, through, siteIds) =>
  tx
    .select('responses')
    .select(['surveyId', 'siteId', 'score', (eb) => eb.fn.countAll().as('times')])
    .select(kindOf(tx, 'responses'))
    .where('answeredAt', '>', after)
    .where('answeredAt', '<=', through)
    .$if(Boolean(siteIds), (query) => query.where('siteId', 'in', siteIds))
    .groupBy(['score', 'surveyId', 'siteId'])
    .execute();

/** One row for each survey at each of these places. */
function addUp(counts, places) {
  const sums = new Map();
  for (const row of counts.filter(({ siteId }) => places.includes(siteId))) {
    const key = `${row.source} ${row.siteId}`;
    const { count = 0, points = 0 } = sums.get(key) ?? {};
    sums.set(key, { ...row, count: count + row.count, points: points + row.points });
  }
  return [...sums.values()];
}

/** Whole hours, the oldest part-hour, and less whatever this hour has after now. */
async function readAllSites(tx, start) {
  const [first, last] = [hourOf(start) + 1, hourOf(tx.now)];
  const wholeHours = countsIn(tx, 'hour_counts')
    .where('period', 'in', range(first, last))
    .where('siteId', '=', ALL_SITES);
  const counts = [
    ...(await sumsBy(wholeHours, 'source', 'siteId')),
    ...asCounts(await scoresBetween(tx, start, first * HOUR_MS - 1), 1),
    ...asCounts(await scoresBetween(tx, tx.now, (last + 1) * HOUR_MS - 1), -1),
  ];
  return addUp(counts, [ALL_SITES]);
}

async function readAfresh(tx, start, places) {
  // One site has about as many answers as hours with any, so it is read from its own index.
  const sites = places.filter((place) => place !== ALL_SITES);
  const atSites = sites.length > 0 ? await scoresBetween(tx, start, tx.now, sites) : [];
  const atAll = places.includes(ALL_SITES) ? await readAllSites(tx, start) : [];
  return [...addUp(asCounts(atSites, 1), sites), ...atAll];
}

/** The time of the next answer that a wrong clock has dated ahead, when it enters every window. */
async function nextEntry(tx) {
  const ahead = tx.select('responses').select('answeredAt').where('answeredAt', '>', tx.now);
  return (await ahead.orderBy('answeredAt').limit(1).executeTakeFirst())?.answeredAt ?? Infinity;
}

async function moveOn(tx, last, start, arrivals) {
  const entered = arrivals.filter(({ answeredAt }) => answeredAt > last.start);
  const left = await scoresBetween(tx, last.start, start);
  return addUp([...last.counts, ...asCounts(entered, 1), ...asCounts(left, -1)], last.places);
}

/** Rows of counts for the `hours` that end now. `arrivals` are all that this write has recorded. */
export async function countsOfWindow(tx, hours, wanted, arrivals) {
  const { lastResponseSeq, erasures } = tx.organisation;
  const [key, start] = [`${tx.orgId} ${hours}`, tx.now - hours * HOUR_MS];
  const last = lastWindows.get(key);
  const follows =
    last?.lastResponseSeq === lastResponseSeq - arrivals.length &&
    last.erasures === erasures &&
    last.start <= start &&
    tx.now < last.goodUntil;
  const places = [...new Set([...(follows ? last.places : []), ...wanted])];
  const window =
    follows && places.length === last.places.length
      ? { counts: await moveOn(tx, last, start, arrivals), goodUntil: last.goodUntil }
      : { counts: await readAfresh(tx, start, places), goodUntil: await nextEntry(tx) };
  tx.afterCommit(() =>
    lastWindows.set(key, { ...window, places, start, lastResponseSeq, erasures }),
  );
  return window.counts;
}
