// What a window is made of: tallies of `{ surveyId, siteId, count, points }`.
import { HOUR_MS } from '../../domain/calendar.js';
import { pointsFor } from '../../domain/kpi.js';
import { range } from '../../domain/range.js';
import { kindOf } from '../db/rows.js';
import { ALL_SITES, countsIn, hourOf, sumsBy } from '../kpis/counts.js';

export const tallyOf = ({ surveyId, siteId, kind, score, count = 1 }) => ({
  surveyId,
  siteId,
  count,
  points: count * pointsFor(kind, score),
});

const selectScores = (tx) =>
  tx.select('responses').select(['surveyId', 'siteId', 'score', kindOf(tx, 'responses')]);

/** Of the answers in `after < answeredAt <= through` that `narrow` leaves. */
export async function talliesBetween(tx, after, through, narrow = (all) => all) {
  const scores = await narrow(selectScores(tx))
    .select((eb) => eb.fn.countAll().as('count'))
    .where('answeredAt', '>', after)
    .where('answeredAt', '<=', through)
    .groupBy(['score', 'surveyId', 'siteId'])
    .execute();
  return scores.map(tallyOf);
}

/** Whole hours, the oldest part-hour, and less whatever this hour has after now. */
export async function talliesOfAllSites(tx, start) {
  const [first, last] = [hourOf(start) + 1, hourOf(tx.now)];
  const wholeHours = countsIn(tx, 'hour_counts')
    .where('period', 'in', range(first, last))
    .where('siteId', '=', ALL_SITES);
  const sums = await sumsBy(wholeHours, 'source');
  const ahead = await talliesBetween(tx, tx.now, (last + 1) * HOUR_MS - 1);
  return [
    ...sums.map(({ source, count, points }) => ({ surveyId: source, count, points })),
    ...(await talliesBetween(tx, start, first * HOUR_MS - 1)),
    ...ahead.map(({ surveyId, count, points }) => ({ surveyId, count: -count, points: -points })),
  ];
}

/** One site has about as many answers as hours with any, so it is read from its own index. */
export async function talliesOfSites(tx, start, siteIds) {
  const read = (...condition) =>
    talliesBetween(tx, start, tx.now, (all) => all.where('siteId', ...condition));
  const named = siteIds.filter(Boolean);
  return [
    ...(named.length > 0 ? await read('in', named) : []),
    ...(siteIds.includes(null) ? await read('is', null) : []),
  ];
}

export const answersRecordedAfter = (tx, seq) =>
  selectScores(tx).select('answeredAt').where('seq', '>', seq).orderBy('seq').execute();

export async function firstAnswerTimeAfter(tx, time) {
  const later = tx.select('responses').select('answeredAt').where('answeredAt', '>', time);
  return (await later.orderBy('answeredAt').limit(1).executeTakeFirst())?.answeredAt ?? Infinity;
}
