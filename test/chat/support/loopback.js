import { once } from 'node:events';
import { onCleanup } from '../../support/cleanup.js';

/** Starts an HTTP server on a free loopback port, closed with `t`, and gives its address. */
export async function onLoopback(t, server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onCleanup(t, () => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}
