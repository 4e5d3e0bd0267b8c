// The feed is ordered by answer time, then arrival. A span, `{ from, before }`, lies between two
// positions in that order. A query blocks the process on SQLite, so each covers a bounded span.
import { unindexedNumber } from '../db/filters.js';
import { inOrderAfter, positionAtRow, positionOf, wherePosition } from '../db/positions.js';

const FEED_ORDER = ['answeredAt', 'seq'];
// One response in this many is also in a small index of its own, which measures spans cheaply.
const MILESTONE_EVERY = 251;

export const feedPosition = (row) => positionOf(row, FEED_ORDER);

/** Negative if position `a` is older than `b`. */
export const compareInFeed = (a, b) => a[0] - b[0] || a[1] - b[1];

/** The span of `start <= answeredAt < end`, less what is not older than `position`. */
export function spanOf(
  { start = Number.MIN_SAFE_INTEGER, end = Number.MAX_SAFE_INTEGER },
  position,
) {
  const before = position && compareInFeed(position, [end, 0]) < 0 ? position : [end, 0];
  return { from: [start, 0], before };
}

export const within = (query, { from, before }) =>
  wherePosition(wherePosition(query, FEED_ORDER, '>=', from), FEED_ORDER, '<', before);

export const newestIn = (query, span) => inOrderAfter(within(query, span), FEED_ORDER, 'desc');

/** The same order, by sorting what another index finds. */
export const sortedIn = (query, span) =>
  inOrderAfter(within(query, span), FEED_ORDER.map(unindexedNumber), 'desc');

export const oldestIn = (db, span) =>
  positionAtRow(
    inOrderAfter(within(db.unscoped.select('responses'), span), FEED_ORDER, 'asc'),
    FEED_ORDER,
    1,
  );

/** Splits off about the newest `count` responses as `part`. `rest` is null if that is all. */
export async function splitSpan(db, span, count) {
  const milestones = db.unscoped
    .select('responses')
    .where((eb) => eb(eb('seq', '%', eb.lit(MILESTONE_EVERY)), '=', eb.lit(0)));
  const cut = await positionAtRow(
    newestIn(milestones, span),
    FEED_ORDER,
    Math.ceil(count / MILESTONE_EVERY),
  );
  if (!cut) return { part: span, rest: null };
  return { part: { ...span, from: cut }, rest: { ...span, before: cut } };
}
