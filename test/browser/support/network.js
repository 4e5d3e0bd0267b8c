import { eventually } from '../../support/eventually.js';

/** How Socket.IO's packet that accepts a connection begins. */
const CONNECTED = '40';

/** Gives a check of whether the server has accepted a socket that the page opened since. */
export function watchSocket(page) {
  let isConnected = false;
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => (isConnected ||= payload.startsWith(CONNECTED))),
  );
  return () => isConnected;
}

const isApi = ({ pathname }) => pathname !== '/' && !pathname.startsWith('/app');

/**
 * Switches for a page's API calls and its socket. The app's own files stay reachable, as they do
 * on a phone. The page is reloaded, since only sockets opened from now on can be cut.
 */
export async function networkOf(page) {
  const up = { api: true, socket: true };
  const sockets = new Set();
  await page.route(isApi, (route) => (up.api ? route.fallback() : route.abort()));
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (!up.socket) return socket.close();
    const server = socket.connectToServer();
    server.onMessage((message) => {
      socket.send(message);
      if (message.startsWith(CONNECTED)) sockets.add(socket).add(server);
    });
  });
  await page.reload();
  await eventually(() => sockets.size > 0);

  return {
    async cut({ api = true } = {}) {
      Object.assign(up, { api: !api, socket: false });
      await Promise.all([...sockets].map((socket) => socket.close()));
      sockets.clear();
    },
    mend: () => Object.assign(up, { api: true, socket: true }),
  };
}

export const storageOf = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** Waits until the device has stored each text, which it does a moment after showing it. */
export const untilStored = (page, ...texts) =>
  eventually(async () => {
    const stored = await storageOf(page);
    return texts.every((text) => stored.includes(text));
  });
