// A list that follows its records, with one promise: whatever the order of scrolls, arrivals,
// replies and failures, each matching row is either in the list or counted in the pill.
// At its top the list shows what arrives. Scrolled down it is held, and arrivals wait.
import { arranged, higher, isAbove, isWithin, justAbove, TOP, topOf } from '@/data/live-list/ranks';
import { withNextRequest, withPage } from '@/data/live-list/reads';
import {
  hasAbove,
  idsOfRows,
  NO_TASKS,
  recount,
  startList,
  withoutTask,
  withTask,
} from '@/data/live-list/state';

const released = (list) => ({ ...list, isHeld: false, seenFrom: TOP });

const asking = (list, name) => (list.tasks[name] ? list : withTask(list, name, { steps: 0 }));

/** New rows that have joined the list leave the pill as the reader scrolls up to them. */
function seenUpTo(list, rank) {
  const seen = { from: higher(rank, list.seenFrom), to: list.seenFrom };
  if (seen.from === seen.to) return list;
  const gone = idsOfRows(list.rows.filter((row) => isWithin(list.rankOf(row), seen)));
  return recount({ ...list, seenFrom: seen.from }, { gone });
}

// Before the new page comes, not with it: FlashList keeps its place only when the number of rows
// changes.
function withRoom(list, name) {
  const { rankOf, limits } = list;
  const all = arranged(list.rows, list);
  if (all.length <= limits.rows) return list;
  if (name === 'below') {
    const rows = all.slice(-limits.rows);
    return withoutTask({ ...list, rows, from: rankOf(all.at(-limits.rows - 1)) }, 'above');
  }
  const rows = all.slice(0, limits.rows);
  return withoutTask({ ...list, rows, to: rankOf(rows.at(-1)), hasMore: true }, 'below');
}

const EVENTS = {
  /** `topRow` is the first row in view. */
  scrolled(before, { isAtTop, topRow }) {
    const list = isAtTop === before.isAtTop ? before : { ...before, isAtTop };
    return list.isHeld && topRow ? seenUpTo(list, justAbove(list.rankOf(topRow))) : list;
  },

  /** The reader is near the end called `name`: 'above' or 'below'. */
  neared(list, { name }) {
    const goesOn = name === 'above' ? hasAbove(list) : list.hasMore;
    return goesOn ? asking({ ...withRoom(list, name), isStalled: false }, name) : list;
  },

  /** Back to the top at one go. `firstPage` is the device's copy, for a list that has dropped it. */
  rewound(list, { firstPage }) {
    const { waiting, uncounted, error } = list;
    if (hasAbove(list)) return { ...startList(list, firstPage), waiting, uncounted, error };
    return { ...released(list), isAtTop: true, isStale: true, tasks: NO_TASKS, request: null };
  },

  /** `changes` maps ids to their rows, or to null for those that don't belong in this list. */
  arrived(list, { changes }) {
    const { request, onlyGrows } = list;
    // A reply can bring a row before its event does.
    const brought = idsOfRows(onlyGrows ? list.rows : []);
    const overtakers = request && new Map([...request.overtakers, ...changes]);
    return recount(
      { ...list, request: request && { ...request, overtakers } },
      {
        gone: [...changes.keys()].filter((id) => !changes.get(id)),
        rows: [...changes.values()].filter((row) => row && !brought.has(row.id)),
      },
    );
  },

  /** Other code changed rows in place, or emptied or filled the list. */
  edited: (list, { page }) =>
    list.rows && page ? { ...list, rows: page.items } : startList(list, page),

  outdated: (list) => ({ ...list, isStale: true, isStalled: false }),

  /** Nothing says which rows were erased, so the pill is counted afresh. */
  erased: (list) => ({
    ...withoutTask(list, 'check'),
    waiting: new Map(),
    uncounted: 0,
    request: null,
    isStale: true,
  }),

  readied: withNextRequest,

  replied: withPage,

  failed: (list, { error }) =>
    list.request ? { ...list, request: null, error, isStalled: true } : list,
};

function holdOrRelease(list) {
  if (!list.isHeld) {
    const holds = !list.isAtTop && list.rows?.length > 0;
    return holds ? { ...list, isHeld: true, seenFrom: topOf(list) } : list;
  }
  if (list.rows.length === 0) return startList(list);
  if (!list.isAtTop) return list;

  // Whoever scrolls up by hand goes on into the new rows. Too many to count are left to the pill.
  const top = topOf(list);
  const seen = seenUpTo(list, top);
  if (hasAbove(seen)) return asking(seen, 'above');
  if (seen.uncounted > 0) return seen;
  const hasNewAbove = [...seen.waiting.values()].some((rank) => isAbove(rank, top));
  return hasNewAbove ? asking(seen, 'above') : withoutTask(released(seen), 'above');
}

export const reduceList = (list, event) => holdOrRelease(EVENTS[event.type](list, event));
