import { createServer } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { onCleanup } from '../../support/cleanup.js';
import { onLoopback } from './loopback.js';

const CANNED = {
  broken: { status: 500, headers: {}, content: '<h1>Internal Server Error</h1>' },
  down: { status: 503, headers: {}, content: '<h1>Service Unavailable</h1>' },
};

export const isSend = ({ method, path }) =>
  method !== 'GET' && /\/posts$|\/send\/m\.room\.message\//.test(path);

export const isReaction = ({ path }) => /\/reactions$|\/send\/m\.reaction\//.test(path);

export const isListen = ({ path }) => /\/websocket$|\/sync$/.test(path);

/**
 * What lies between our server and a platform, real or not. It records each exchange, and asks
 * `network.fault(request)`, which may take its time, what should become of it: nothing, a
 * `{ status, headers, content }` to answer with, or one of
 *
 * - 'broken', 'down': a 500 or a 503, and the platform never hears of it;
 * - 'dropped': the connection is cut before the platform hears of it;
 * - 'replyLost': the platform acts on it, then the connection is cut.
 */
export async function startNetwork(t, target) {
  const listeners = new Set();
  const network = {
    exchanges: [],
    fault: () => undefined,
    onAccepted: () => {},
    /** Cuts every open WebSocket and long poll. */
    dropListeners: () => listeners.forEach((socket) => socket.destroy()),
    isListening: () => listeners.size > 0,
  };

  function describe({ method, url }, content) {
    const { pathname, searchParams } = new URL(url, target);
    const body = content ? JSON.parse(content) : undefined;
    return { method, path: pathname, query: Object.fromEntries(searchParams), body };
  }

  async function forward(request, reply) {
    const content = await text(request);
    const asked = describe(request, content);
    const fault = await network.fault(asked);
    if (fault === 'dropped') return reply.destroy();
    const canned = CANNED[fault] ?? (fault?.status && fault);
    if (canned) return reply.writeHead(canned.status, canned.headers).end(canned.content);

    // A send goes on to the platform even if our server dies meanwhile. A long poll need not.
    const gone = new AbortController();
    if (isListen(asked) && asked.query.since) {
      if (reply.closed) return;
      listeners.add(reply);
      reply.on('close', () => listeners.delete(reply) && gone.abort());
    }
    const response = await fetch(target + request.url, {
      method: request.method,
      headers: { authorization: request.headers.authorization, 'content-type': 'application/json' },
      body: content || undefined,
      signal: gone.signal,
    });
    const answer = await response.text();
    const exchange = { ...asked, status: response.status, answer: JSON.parse(answer) };
    network.exchanges.push(exchange);
    if (isSend(asked) && response.ok) await network.onAccepted(exchange);
    if (fault === 'replyLost') return reply.destroy();
    const retryAfter = response.headers.get('retry-after');
    reply.writeHead(response.status, retryAfter ? { 'retry-after': retryAfter } : {}).end(answer);
  }

  const server = createServer((request, reply) =>
    forward(request, reply).catch(() => reply.destroy()),
  );

  server.on('upgrade', async (request, near) => {
    near.on('error', () => {});
    if ((await network.fault(describe(request))) || near.destroyed) return near.destroy();
    const { hostname, port } = new URL(target);
    const far = connect({ host: hostname, port, noDelay: true }).on('error', () => {});
    const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    far.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    near.pipe(far).pipe(near);
    listeners.add(near);
    near.on('close', () => listeners.delete(near) && far.destroy());
    far.on('close', () => near.destroy());
  });

  network.url = await onLoopback(t, server);
  onCleanup(t, network.dropListeners);
  return network;
}
