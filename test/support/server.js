import { readSettings } from '../../server/settings.js';
import { startServer } from '../../server/start.js';
import { onCleanup } from './cleanup.js';
import { createVisitor } from './client.js';
import { createClock } from './clock.js';
import { testEnvironment } from './environment.js';
import { createStorage } from './storage.js';

/**
 * The real server in this process, on an empty database, stopped with `t`. To share one across a
 * file, pass `{ after }` from node:test as `t`. With `now`, its clock stands still at that time.
 */
export async function startTestServer(t, options = {}) {
  const { env, now, webRoot, clock = createClock(now) } = options;
  const storage = options.storage ?? (await createStorage(t));
  let environment = testEnvironment(storage, env);
  let running = null;

  const server = {
    url: null,
    storage,
    clock,
    get app() {
      return running.app;
    },
    get database() {
      return running.database;
    },
    sweepRules: () => running.sweepRules(),

    /** Starts on the same database and port as before, with any settings changed. */
    async start(changes) {
      environment = { ...environment, ...changes };
      running = await startServer(readSettings(environment), { clock: clock.now, webRoot });
      const { origin, port } = new URL(running.url);
      server.url = origin;
      environment.PORT = port;
    },
    async stop() {
      const stopping = running;
      running = null;
      await stopping?.stop();
      server.dropConnections();
    },
    async restart(changes) {
      await server.stop();
      await server.start(changes);
    },
    /** Another server on the same database and clock. PostgreSQL only. */
    sibling: () => startTestServer(t, { env, webRoot, storage, clock }),
  };

  onCleanup(t, server.stop);
  Object.assign(
    server,
    createVisitor(t, () => server.url),
  );
  await server.start();
  return server;
}
