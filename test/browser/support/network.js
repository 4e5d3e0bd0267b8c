import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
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

export const SLOW_MS = 500;
// Longer than the app rests between two reads of one thing.
const QUIET_MS = 2000;

const SERVER_FAULT = {
  status: 500,
  json: { code: 'server_fault', message: 'Something went wrong' },
};

const addressOf = (request) => request.url().slice(new URL(request.url()).origin.length);

/**
 * Switches for a page's API calls and its socket. The app's own files stay reachable, as they do
 * on a phone. The page is reloaded, since only sockets opened from now on can be reached.
 * `latency` is a round trip in milliseconds, half of it spent each way.
 */
export async function networkOf(page, { latency = 0 } = {}) {
  const line = { api: true, socket: true, latency: 0, failing: null, losing: null };
  const sockets = new Set();
  const requests = [];
  const travel = () => pause(line.latency / 2);

  async function carry(route) {
    const request = `${route.request().method()} ${addressOf(route.request())}`;
    requests.push(request);
    if (!line.api) return route.abort();
    const loss = line.losing?.pattern.test(request) && line.losing;
    if (loss) line.losing = null;
    const fails = () => request.startsWith('GET') && line.failing?.test(request);
    if (!loss && !fails() && !line.latency) return route.fallback();

    await travel();
    const reply = fails() ? SERVER_FAULT : { response: await route.fetch() };
    await travel();
    await (loss || !line.api ? route.abort() : route.fulfill(reply));
    if (loss) loss.done();
  }

  // The server may have stopped, or the page closed, while a request was on its way.
  await page.route(isApi, (route) => carry(route).catch(() => route.abort().catch(() => {})));
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (!line.socket) return socket.close();
    const server = socket.connectToServer();
    const relay = (from, deliver) => {
      let last;
      from.onMessage((message) => {
        last = Promise.all([last, travel()]).then(() => deliver(message));
      });
    };
    relay(socket, (message) => server.send(message));
    relay(server, (message) => {
      socket.send(message);
      if (message.startsWith(CONNECTED)) sockets.add(socket).add(server);
    });
  });
  await page.reload();
  await eventually(() => sockets.size > 0);
  line.latency = latency;

  return {
    /** Every API call so far, such as 'GET /tickets?segment=mine'. Patterns below match these. */
    requests,
    setLatency: (roundTripMs) => Object.assign(line, { latency: roundTripMs }),
    /** Matching reads answer 500 until `mend`. */
    failReads: (pattern = /./) => Object.assign(line, { failing: pattern }),
    /** The next matching call reaches the server, and its reply is lost. Resolves once it is. */
    loseReply: (pattern) => new Promise((done) => (line.losing = { pattern, done })),
    async cut({ api = true } = {}) {
      Object.assign(line, { api: !api, socket: false });
      await Promise.all([...sockets].map((socket) => socket.close()));
      sockets.clear();
    },
    mend: () => Object.assign(line, { api: true, socket: true, failing: null }),
    /** Waits for the socket, and for the last of the reads with which the app then catches up. */
    async caughtUp() {
      await eventually(() => sockets.size > 0);
      for (let seen; seen !== requests.length; await pause(line.latency + QUIET_MS)) {
        seen = requests.length;
      }
    },
  };
}

/** Declares a test twice, for a fast and a slow network. `body` takes `t` and `{ latency }`. */
export function testAtBothSpeeds(name, body) {
  test(name, (t) => body(t, { latency: 0 }));
  test(`${name}, at ${SLOW_MS} ms`, (t) => body(t, { latency: SLOW_MS }));
}

export const storageOf = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** Waits until the device has stored each text, which it does a moment after showing it. */
export const untilStored = (page, ...texts) =>
  eventually(async () => {
    const stored = await storageOf(page);
    return texts.every((text) => stored.includes(text));
  });
