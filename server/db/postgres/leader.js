import { setTimeout as delay } from 'node:timers/promises';
import { WatchedClient } from './clients.js';
import { PROBE_SETTINGS } from './connections.js';

const LEADER_CHECK_MS = 1000;
// A proxy can keep a dead connection open, and so its lock. PostgreSQL has this from version 14.
const END_IF_IDLE = `select set_config(name, '15s', false) from pg_settings
  where name = 'idle_session_timeout'`;

/** Runs the job while this process holds the named lock, which dies with its connection. */
export async function whileLeader(options, name, job, stopping) {
  const client = new WatchedClient({ ...options, query_timeout: 5000 });
  const lost = new AbortController();
  const stop = () => lost.abort();
  const pause = () => delay(LEADER_CHECK_MS, null, { signal: lost.signal });
  client.on('error', stop);
  stopping.addEventListener('abort', stop);
  try {
    await client.connect();
    await client.query(`${PROBE_SETTINGS}; ${END_IF_IDLE}`);
    const tryLock = 'select pg_try_advisory_lock(hashtext($1)) as held';
    while (!(await client.query(tryLock, [`survey-feedback ${name}`])).rows[0].held) await pause();
    const watchConnection = async () => {
      for (;;) await pause().then(() => client.query('select 1'));
    };
    watchConnection().catch(stop);
    if (!lost.signal.aborted) await job(lost.signal);
  } finally {
    stopping.removeEventListener('abort', stop);
    stop();
    await client.end();
  }
}
