// What a live list asks the server for, and what it makes of each page. A page is the whole truth
// about a span of ranks. There are three tasks: `above` and `below` widen the list, and `check`
// goes over what is new above it and then over its own span. Cursors only lead downwards, so each
// starts from the nearest one above its goal and takes as many pages as it needs.
import { LIMITS } from '@domain/limits';
import {
  arranged,
  compareRanks,
  END,
  isAbove,
  isWithin,
  lower,
  TOP,
  topOf,
} from '@/data/live-list/ranks';
import {
  FIRST_MARK,
  hasAbove,
  idsOfRows,
  isBehind,
  recount,
  startList,
  withoutTask,
  withTask,
} from '@/data/live-list/state';

const markAtOrAbove = ({ marks }, rank) => marks.findLast((mark) => !isAbove(rank, mark.rank));

const upperEdge = (list) => (hasAbove(list) ? list.from : topOf(list));

/** In order of urgency. `advance` gives the list with its new span, and the ranks that `join` it. */
const TASKS = {
  above: {
    start: (list) => list.marks.findLast(({ rank }) => isAbove(rank, upperEdge(list))),
    advance(list, read) {
      const edge = upperEdge(list);
      if (isAbove(read.to, edge)) return { list };
      return {
        list: withoutTask({ ...list, from: read.from }, 'above'),
        join: { from: read.from, to: edge },
      };
    },
  },

  below: {
    start: (list) => markAtOrAbove(list, list.to),
    advance(list, read) {
      if (!isAbove(list.to, read.to)) return { list };
      const to = lower(list.to, read.lastRank);
      return { list: withoutTask({ ...list, to }, 'below'), join: { from: list.to, to } };
    },
  },

  check: {
    start(list) {
      const { reached, uncountedBefore } = list.tasks.check;
      const hasCounted = !isAbove(reached, list.seenFrom) || list.uncounted > uncountedBefore;
      return markAtOrAbove(list, hasCounted ? lower(reached, list.from) : reached);
    },
    advance(list, read) {
      const { check } = list.tasks;
      if (isAbove(read.to, list.to)) {
        return { list: withTask(list, 'check', { ...check, reached: read.to }) };
      }
      const uncounted = list.uncounted - check.uncountedBefore;
      return { list: withoutTask({ ...list, uncounted }, 'check') };
    },
  },
};

function withDueCheck(list, mayFollow) {
  if (list.tasks.check || !(list.isStale || (mayFollow && isBehind(list)))) return list;
  const check = { steps: 0, reached: TOP, uncountedBefore: list.uncounted };
  return withTask({ ...list, isStale: false }, 'check', check);
}

/** Sets `request`, if a read is due. With `mayFollow`, arrivals at the top are reason enough. */
export function withNextRequest(before, { mayFollow }) {
  if (before.request || before.isStalled) return before;
  const list = withDueCheck(before, mayFollow);
  const name = Object.keys(TASKS).find((task) => list.tasks[task]);
  if (!name) return list;
  const mark = TASKS[name].start(list);
  const position = {
    cursor: mark.cursor,
    ...(list.tasks[name].steps > 0 && { limit: LIMITS.page }),
  };
  return { ...list, request: { name, mark, position, overtakers: new Map() } };
}

/** Socket events that came while the page was on its way may be newer than it. */
function describePage({ request: { mark, overtakers }, rankOf }, { items, nextCursor }) {
  const lastRank = items.length > 0 ? rankOf(items.at(-1)) : mark.rank;
  return {
    rows: items
      .map((row) => (overtakers.has(row.id) ? overtakers.get(row.id) : row))
      .filter(Boolean),
    from: mark.rank,
    to: nextCursor ? lastRank : END,
    lastRank,
    nextCursor,
    overtakers,
  };
}

function withMark(list, { nextCursor: cursor, lastRank: rank }) {
  if (!cursor || list.marks.some((mark) => mark.cursor === cursor)) return list;
  const marks = [...list.marks, { cursor, rank }].sort((a, b) => compareRanks(a.rank, b.rank));
  return { ...list, marks };
}

function showFirstPage(before, read) {
  const { isAtTop, isStale } = before;
  const list = { ...startList(before), isAtTop, isStale, to: read.lastRank };
  const rows = arranged(read.rows, list);
  const shown = idsOfRows(rows);
  return recount(
    { ...list, rows, hasMore: Boolean(read.nextCursor) },
    { rows: [...read.overtakers.values()].filter((row) => row && !shown.has(row.id)) },
  );
}

/** Rows that the list has are updated or removed. Others enter it only in `join`, or else wait. */
function merge({ list, join }, read) {
  const { rankOf, waiting } = list;
  const speaksOf = (id, rank) => isWithin(rank, read) && !read.overtakers.has(id);
  const known = idsOfRows(list.rows);
  const given = idsOfRows(read.rows);
  const untouched = list.rows.filter((row) => !given.has(row.id) && !speaksOf(row.id, rankOf(row)));
  const taken = read.rows.filter(
    (row) => known.has(row.id) || (join && isWithin(rankOf(row), join)),
  );
  const rows = arranged([...untouched, ...taken], list);

  const shown = idsOfRows(rows);
  const waits = (row) =>
    waiting.has(row.id) ||
    isAbove(rankOf(row), list.seenFrom) ||
    (isWithin(rankOf(row), list) && !shown.has(row.id));
  const goesOn = Boolean(read.nextCursor) || isAbove(list.to, read.lastRank);
  return recount(
    {
      ...list,
      rows,
      hasMore: isAbove(read.to, list.to) ? list.hasMore : goesOn,
      // The scroller keeps its place under rows added above, and reports no scroll for that.
      isAtTop: list.isAtTop && !(list.isHeld && rows.length > 0 && !known.has(rows[0].id)),
    },
    {
      gone: [...waiting.keys()].filter((id) => speaksOf(id, waiting.get(id))),
      rows: read.rows.filter(waits),
    },
  );
}

export function withPage(before, { page }) {
  if (!before.request) return before;
  const { name, mark } = before.request;
  const read = describePage(before, page);
  if (!before.isHeld && name === 'check' && mark === FIRST_MARK) {
    return withMark(showFirstPage(before, read), read);
  }
  const task = { ...before.tasks[name], steps: before.tasks[name].steps + 1 };
  if (task.steps > before.limits.steps) return startList(before);
  const list = withTask({ ...before, request: null, error: null }, name, task);
  return withMark(merge(TASKS[name].advance(list, read), read), read);
}
