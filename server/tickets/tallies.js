// Counting tickets from their indexes alone. A ticket's wait is from its creation to its resolution.
import { MINUTE_MS } from '../../domain/calendar.js';

const within =
  (column, { start, end }) =>
  (eb) =>
    eb(column, '>=', start).and(column, '<', end);

// A ticket opened in a period that ends today is still unresolved, or was resolved in that period.
const opened =
  (times) =>
  ({ fn }) =>
    fn.countAll().filterWhere(within('createdAt', times)).as('opened');

export const tallyUnresolved = (tickets, times) =>
  tickets
    .where('resolvedAt', 'is', null)
    .select(opened(times))
    .select(({ fn }) => [
      fn.countAll().as('open'),
      fn.countAll().filterWhere('assigneeId', 'is', null).as('unassigned'),
      fn.sum('overdue').as('overdue'),
    ]);

export const tallyResolved = (tickets, times) =>
  tickets
    .where(within('resolvedAt', times))
    .select(opened(times))
    .select(({ fn }) => fn.countAll().as('resolved'));

export const totalOf = (tallies, column) =>
  tallies.reduce((sum, row) => sum + (row[column] ?? 0), 0);

const wait = (eb) => eb('resolvedAt', '-', eb.ref('createdAt'));

/** SQLite has no median, and one text of all the waits is read far faster than a row for each. */
export const tallyWithWaits = (tickets, times) =>
  tallyResolved(tickets, times).select((eb) =>
    eb.fn.agg('string_agg', [eb.cast(wait(eb), 'text'), eb.val(',')]).as('waits'),
  );

/** Where the one or two middle values are, among `count` in order. */
const middleOf = (count) => ({
  skip: Math.max(0, Math.ceil(count / 2) - 1),
  take: 2 - (count % 2),
});

function middleWaitsOf(tallies) {
  const waits = new Float64Array(JSON.parse(`[${tallies.flatMap((row) => row.waits ?? [])}]`));
  const { skip, take } = middleOf(waits.length);
  return waits.sort().slice(skip, skip + take);
}

/** A whole organisation has too many waits to gather, so an index keeps them in order. */
export async function findMiddleWaits(db, times, count) {
  if (count === 0) return [];
  const { skip, take } = middleOf(count);
  const rows = await db
    .select('tickets')
    .select((eb) => wait(eb).as('wait'))
    .where(within('resolvedAt', times))
    .orderBy(wait)
    .offset(skip)
    .limit(take)
    .execute();
  return rows.map((row) => row.wait);
}

/** Adds up rows of any of the tallies. */
export function toSummary(tallies, middleWaits = middleWaitsOf(tallies)) {
  const counts = ['open', 'unassigned', 'overdue', 'opened', 'resolved'];
  // A clock that was set back can make a wait negative.
  const median = Math.max(0, (middleWaits[0] + middleWaits.at(-1)) / 2);
  return {
    ...Object.fromEntries(counts.map((column) => [column, totalOf(tallies, column)])),
    medianMinutesToResolve: middleWaits.length > 0 ? Math.round(median / MINUTE_MS) : null,
  };
}
