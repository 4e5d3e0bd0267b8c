// Counting tickets from two indexes alone: one of the unresolved and one of the resolved.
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

/** SQLite has no median, and one text of all the waits is read far faster than a row for each. */
function waits(eb) {
  const wait = eb.cast(eb('resolvedAt', '-', eb.ref('createdAt')), 'text');
  return eb.fn.agg('string_agg', [wait, eb.val(',')]).as('waits');
}

export const tallyResolved = (tickets, times) =>
  tickets.where(within('resolvedAt', times)).select(opened(times)).select(waits);

function medianMinutes(milliseconds) {
  if (milliseconds.length === 0) return null;
  const sorted = new Float64Array(milliseconds).sort();
  const middle = (sorted.length - 1) / 2;
  const median = (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
  // A clock that was set back can make a wait negative.
  return Math.max(0, Math.round(median / MINUTE_MS));
}

/** Adds up rows of either tally. */
export function toSummary(tallies) {
  const total = (column) => tallies.reduce((sum, row) => sum + (row[column] ?? 0), 0);
  const allWaits = JSON.parse(`[${tallies.flatMap((row) => row.waits ?? [])}]`);
  return {
    open: total('open'),
    unassigned: total('unassigned'),
    overdue: total('overdue'),
    opened: total('opened'),
    resolved: allWaits.length,
    medianMinutesToResolve: medianMinutes(allWaits),
  };
}
