// Copying the write-ahead log into the database syncs pages from all over the file, which can take
// a second. A thread does that beside the writes, and leaves the writer only the last few pages.
import { closeSync, openSync } from 'node:fs';
import { Worker } from 'node:worker_threads';

const THREAD = new URL('./checkpoint-thread.js', import.meta.url);
const PAGES_PER_CHECKPOINT = 8000; // Intake rewrites the same pages again and again.

export function createCheckpoints(sqlite, log) {
  sqlite.pragma('wal_autocheckpoint = 0');
  const workerData = { file: sqlite.name, descriptor: openSync(sqlite.name, 'r+') };
  const measure = sqlite.prepare('pragma wal_checkpoint(NOOP)');
  const warn = (err) => log.warn({ err }, 'Could not copy the write-ahead log into the database');
  let thread = null;
  let state = 'idle';

  function startThread() {
    const worker = new Worker(THREAD, { workerData, execArgv: [] });
    worker.on('message', () => (state = 'copied')).on('error', warn);
    // The writer copies what a failed thread has left, and the next checkpoint starts another.
    const ended = new Promise((resolve) => worker.on('exit', resolve)).then(() => {
      [thread, state] = [null, 'copied'];
    });
    return { worker, ended };
  }

  function advance() {
    if (state === 'copied') {
      state = 'idle';
      // The log starts afresh only if a write finds all of it copied.
      sqlite.pragma('wal_checkpoint(PASSIVE)');
    } else if (state === 'idle' && measure.get().log >= PAGES_PER_CHECKPOINT) {
      state = 'copying';
      (thread ??= startThread()).worker.postMessage('copy');
    }
  }

  return {
    /** Call this between transactions. What was committed stands, whatever happens here. */
    afterCommit() {
      try {
        advance();
      } catch (error) {
        warn(error);
      }
    },

    /** Our descriptor goes last, as closing any of a file's drops the process's locks on it. */
    async closeDatabase() {
      thread?.worker.postMessage('close');
      await thread?.ended;
      sqlite.close();
      closeSync(workerData.descriptor);
    },
  };
}
