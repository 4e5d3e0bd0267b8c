import { once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import { WatchedClient } from './clients.js';
import { createPool } from './connections.js';

const LISTENER_CHECK_MS = 2000;

/** The adapter has a pool to itself, which keeps its messages in order. */
export async function linkProcesses(options, log) {
  const pool = createPool({ ...options, Client: WatchedClient, max: 2 });
  // The adapter never returns a listening connection that died, which would use the pool up.
  const lent = new Set();
  const reclaim = (client) => lent.has(client) && client.release(true);
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) => client.on('end', () => setImmediate(reclaim, client)));
  await pool.query('select 1');
  const errorHandler = (err) => log.warn({ err }, 'Could not reach the other server processes');
  // Until it listens the adapter misses events, and closing it would never free its connection.
  const listening = once(pool, 'acquire').then(([client]) => once(client, 'drain'));
  // A connection that only listens would never notice that it has gone silent.
  const checking = setInterval(() => {
    for (const client of lent)
      if (client.readyForQuery) client.query('select 1').catch(errorHandler);
  }, LISTENER_CHECK_MS);
  return {
    adapter: createAdapter(pool, { errorHandler }),
    listening,
    close() {
      clearInterval(checking);
      return pool.end();
    },
  };
}
