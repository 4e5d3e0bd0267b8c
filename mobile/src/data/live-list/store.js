// Runs a live list's reducer: makes the reads that it asks for, one at a time, and keeps its rows
// in the query cache, where the rest of the app edits, stores and outdates them like any others.
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { LIMITS } from '@domain/limits';
import { RANK_OF } from '@/data/live-list/ranks';
import { reduceList } from '@/data/live-list/reducer';
import { hasAbove, isBehind, startList } from '@/data/live-list/state';
import { emptyQuery, queryClient, REFETCH_REST_MS } from '@/data/queries/client';
import { FIRST_PAGE, firstPageOf, MORE, rowsOf } from '@/data/queries/pages';
import { throttle } from '@/utils/throttle';

/** The first page is set apart because that is what the device stores. The list keeps the cursors. */
function toPages(list) {
  const rest = list.rows.slice(LIMITS.defaultPage);
  const page = (items, goesOn) => ({ items, nextCursor: goesOn ? MORE : null });
  return {
    pages: [
      page(list.rows.slice(0, LIMITS.defaultPage), list.hasMore || rest.length > 0),
      page(rest, list.hasMore),
    ],
    pageParams: [hasAbove(list) ? { cursor: MORE } : FIRST_PAGE, { cursor: MORE }],
  };
}

const toPage = (data) => data && { items: rowsOf(data), nextCursor: data.pages.at(-1).nextCursor };

function createLiveList(query) {
  const { fetchPage, event, onlyGrows } = query.meta.live;
  let cached = query.state.data;
  const first = startList({ rankOf: RANK_OF[event], onlyGrows }, toPage(cached));
  // Its query asks for the first read, so a tab that was never opened reads nothing.
  const store = createStore(() => ({ ...first, isStale: false }));
  const apply = (change) => store.setState(reduceList(store.getState(), change), true);
  let reading = null;
  /** The reading that went on after a screen had left, with nobody to hear what overtook it. */
  let unattended = null;

  function takeEdits() {
    if (query.state.data === cached) return;
    cached = query.state.data;
    apply({ type: 'edited', page: toPage(cached) });
  }

  function publish(list, isFresh) {
    // A removed query would still be stored, with the words that it was removed for.
    if (queryClient.getQueryCache().get(query.queryHash) !== query) return;
    cached = list.rows ? toPages(list) : undefined;
    if (!cached) return emptyQuery(query);
    query.setData(cached, {
      manual: true,
      updatedAt: isFresh ? Date.now() : query.state.dataUpdatedAt,
    });
  }

  function record(change) {
    takeEdits();
    const before = store.getState();
    apply(change);
    const list = store.getState();
    if (list.rows !== before.rows) publish(list, change.type === 'replied');
  }

  function nextRequest(mayFollow) {
    record({ type: 'readied', mayFollow });
    return store.getState().request;
  }

  async function readFrom(first) {
    try {
      for (let request = first; request; request = nextRequest(false)) {
        record(
          await fetchPage(request.position).then(
            (page) => ({ type: 'replied', page: withKnownRows(page) }),
            (error) => ({ type: 'failed', error }),
          ),
        );
      }
    } finally {
      reading = null;
    }
  }

  /** A row that has not changed stays the same object, and so is not drawn again. */
  function withKnownRows(page) {
    const known = new Map(store.getState().rows?.map((row) => [row.id, row]));
    return { ...page, items: page.items.map((row) => replaceEqualDeep(known.get(row.id), row)) };
  }

  /** Resolves once no read is due. */
  function read({ mayFollow = false } = {}) {
    const request = !reading && nextRequest(mayFollow);
    if (request) reading = readFrom(request);
    return reading;
  }

  const catchUpSoon = throttle(async () => {
    await reading;
    await read({ mayFollow: true });
  }, REFETCH_REST_MS);

  function keepUp(list) {
    if (isBehind(list) && !list.tasks.check && !list.isStalled) catchUpSoon();
  }

  const rewind = () =>
    record({ type: 'rewound', firstPage: firstPageOf(query.options.initialData?.()) });

  return {
    store,
    takeEdits,
    send(change) {
      record(change);
      return read();
    },
    rewind,
    /** Says that a screen has this list, until the result is called. The next starts at its top. */
    attend() {
      if (reading && reading === unattended) record({ type: 'outdated' });
      return () => {
        unattended = reading;
        rewind();
      };
    },
    /** Brings in what arrives while the list is at its top, until the result is called. */
    follow() {
      keepUp(store.getState());
      return store.subscribe(keepUp);
    },
  };
}

const lists = new WeakMap();

/** There is one for each query, however many screens show it. */
export function liveListOf(options) {
  const query = queryClient.getQueryCache().build(queryClient, options);
  if (!lists.has(query)) lists.set(query, createLiveList(query));
  return lists.get(query);
}

/** Turns the options of `pagedQuery` into those of a query whose fetch is a check of its list. */
export function liveQuery({ fetchPage, ...paged }, { event, onlyGrows = false }) {
  const options = {
    ...paged,
    meta: { ...paged.meta, live: { fetchPage, event, onlyGrows } },
    structuralSharing: false,
    async queryFn() {
      const list = liveListOf(options);
      await list.send({ type: 'outdated' });
      const { error } = list.store.getState();
      if (error) throw error;
      return queryClient.getQueryData(options.queryKey);
    },
  };
  return options;
}
