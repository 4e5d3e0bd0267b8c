import { HOUR_MS } from '../../domain/calendar.js';
import { pointsFor } from '../../domain/kpi.js';
import { range } from '../../domain/range.js';
import { kindOf } from '../db/rows.js';
import { ALL_SITES, countsIn, hourOf, sumsBy } from './counts.js';

/** The responses in `after < answeredAt < before`, counted `sign` times as rows of counts. */
async function countsBetween(tx, after, before, sign) {
  const scores = await tx
    .select('responses')
    .select(['surveyId', 'siteId', 'score', (eb) => eb.fn.countAll().as('times')])
    .select(kindOf(tx, 'responses'))
    .where('answeredAt', '>', after)
    .where('answeredAt', '<', before)
    .groupBy(['score', 'surveyId', 'siteId'])
    .execute();
  return scores.flatMap(({ surveyId: source, siteId, kind, score, times }) => {
    const count = sign * times;
    const points = count * pointsFor(kind, score);
    return [ALL_SITES, siteId].map((place) => ({ source, siteId: place, count, points }));
  });
}

/**
 * What each survey (`source`) has at these sites in the `hours` that end now, as rows of counts to
 * be added up: whole hours, the oldest part-hour, and less whatever this hour has after now.
 */
export async function countsOfWindow(tx, hours, siteIds) {
  const start = tx.now - hours * HOUR_MS;
  const [first, last] = [hourOf(start) + 1, hourOf(tx.now)];
  const wholeHours = countsIn(tx, 'hour_counts', tx.organisation)
    .where('period', 'in', range(first, last))
    .where('siteId', 'in', siteIds);
  return [
    ...(await sumsBy(wholeHours, 'source', 'siteId')),
    ...(await countsBetween(tx, start, first * HOUR_MS, 1)),
    ...(await countsBetween(tx, tx.now, (last + 1) * HOUR_MS, -1)),
  ].filter(({ siteId }) => siteIds.includes(siteId));
}
