import { lower, TOP } from '@/data/live-list/ranks';

export const LIST_LIMITS = {
  /** The pill counts this far. */
  waiting: 1000,
  /** Scrolling on drops the furthest rows beyond these, and scrolling back reads them again. */
  rows: 400,
  /** After this many pages in search of the reader's place, the list starts again from its top. */
  steps: 30,
};

export const FIRST_MARK = { cursor: null, rank: TOP };

export const NO_TASKS = { above: null, below: null, check: null };

/** A list at its top, which may start from a first page of any age. */
export const startList = ({ rankOf, onlyGrows, limits = LIST_LIMITS }, page) => ({
  rankOf,
  onlyGrows,
  limits,

  rows: page?.items ?? null,
  /** The span of ranks that the rows cover: below `from`, down to and with `to`. */
  from: TOP,
  to: page?.items.map(rankOf).reduce(lower, TOP) ?? TOP,
  hasMore: Boolean(page?.nextCursor),
  /** The cursors that the server has given, in order, each with the rank that it starts below. */
  marks: [FIRST_MARK],

  isAtTop: true,
  /** Whether rows stay where they are for the reader, who has seen nothing above `seenFrom`. */
  isHeld: false,
  seenFrom: TOP,
  /** What the pill counts, from id to rank, and how often that had no room for another. */
  waiting: new Map(),
  uncounted: 0,

  /** Whether something may have changed unheard, so that a check of the list is due. */
  isStale: true,
  tasks: NO_TASKS,
  request: null,
  error: null,
  /** After a failure nothing is read until somebody asks again. */
  isStalled: false,
});

export const hasAbove = (list) => list.from !== TOP;

/** Every loaded row has left, as after a change to many, and the rest have yet to be read. */
export const isDrained = (list) => list.rows?.length === 0 && list.hasMore;

export const isBehind = (list) =>
  !list.isHeld && (isDrained(list) || list.waiting.size + list.uncounted > 0);

/** At its top a list is about to show what waits, unless it can't be read. */
export function pillCount({ isHeld, error, waiting, uncounted, limits }) {
  if (!isHeld && !error) return 0;
  return uncounted > 0 ? limits.waiting : waiting.size;
}

/** Takes the ids in `gone` out of the pill, and then puts `rows` in. */
export function recount(list, { gone = [], rows = [] }) {
  const waiting = new Map(list.waiting);
  let { uncounted } = list;
  for (const id of gone) waiting.delete(id);
  for (const row of rows) {
    if (waiting.has(row.id) || waiting.size < list.limits.waiting) {
      waiting.set(row.id, list.rankOf(row));
    } else uncounted += 1;
  }
  return { ...list, waiting, uncounted };
}

export const withTask = (list, name, task) => ({ ...list, tasks: { ...list.tasks, [name]: task } });

/** The reply to a request that the task has under way will be ignored. */
export const withoutTask = (list, name) => ({
  ...withTask(list, name, null),
  request: list.request?.name === name ? null : list.request,
});

export const idsOfRows = (rows) => new Set(rows?.map(({ id }) => id));
