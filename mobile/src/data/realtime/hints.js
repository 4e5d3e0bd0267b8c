import mitt from 'mitt';

const BATCH_MS = 100;
/** Android stops timers in the background while events still come. Past this, the app catches up. */
const MAX_BATCH = 5_000;

const emitter = mitt();
let waiting = new Map();
let timer = null;

const isTimeline = ([name]) => name === 'event:new';

function deliver() {
  // A ticket comes before its timeline's events, and must not fall behind them by being batched.
  const batches = [...waiting].sort((a, b) => isTimeline(a) - isTimeline(b));
  dropHints();
  for (const [name, records] of batches) emitter.emit(name, records);
}

/** Hints are handed on in batches, so that a burst of answers costs one render and not hundreds. */
export function hint(name, record) {
  if (waiting.get(name)?.length >= MAX_BATCH) waiting.set(name, []).set('resync', []);
  if (!waiting.has(name)) waiting.set(name, []);
  waiting.get(name).push(record);
  timer ??= setTimeout(deliver, BATCH_MS);
}

/** Goes with a 'resync' that is only for failed reads: no event of the socket was missed. */
export const RETRY = 'retry';

export function dropHints() {
  clearTimeout(timer);
  timer = null;
  waiting = new Map();
}

/**
 * `name` is a socket event, whose listener gets a list of records; or 'resync', which says that
 * events may have been missed; or 'erased', that nothing read before now may be kept.
 */
export function onHint(name, listener) {
  emitter.on(name, listener);
  return () => emitter.off(name, listener);
}
