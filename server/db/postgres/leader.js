import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';

const LEADER_CHECK_MS = 1000;

/** Runs the job while this process holds the named lock, which dies with its connection. */
export async function whileLeader(options, name, job, stopping) {
  const client = new pg.Client({ ...options, query_timeout: 5000 });
  const lost = new AbortController();
  const stop = () => lost.abort();
  const pause = () => delay(LEADER_CHECK_MS, null, { signal: lost.signal });
  client.on('error', stop);
  stopping.addEventListener('abort', stop);
  try {
    await client.connect();
    // PostgreSQL frees the lock of a machine that has vanished once these probes go unanswered.
    await client.query('set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 2');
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
