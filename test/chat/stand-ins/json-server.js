import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Thrown by a handler to answer with an error. */
export class Refusal extends Error {
  constructor(status, body) {
    super(JSON.stringify(body));
    Object.assign(this, { status, body });
  }
}

export const tokenOf = (request) => request.headers.authorization?.replace(/^Bearer /, '');

/**
 * `routes` maps "METHOD /path/:name" to `({ user, params, query, body, reply }) => answer`, and
 * `authenticate` turns a bearer token into that `user`.
 */
export function jsonServer({ prefix, routes, authenticate }) {
  const table = Object.entries(routes).map(([route, handler]) => {
    const source = route.replace(' ', ` ${prefix}`).replace(/:(\w+)/g, '(?<$1>[^/]*)');
    return { pattern: new RegExp(`^${source}$`), handler };
  });

  async function answer(request, reply) {
    const { pathname, searchParams } = new URL(request.url, 'http://stand-in');
    const asked = `${request.method} ${pathname}`;
    const route = table.find(({ pattern }) => pattern.test(asked));
    if (!route) throw new Refusal(501, { message: `The stand-in has no ${asked}` });
    const captured = Object.entries(route.pattern.exec(asked).groups ?? {});
    const content = await text(request);
    return route.handler({
      user: authenticate(tokenOf(request)),
      params: Object.fromEntries(captured.map(([key, value]) => [key, decodeURIComponent(value)])),
      query: Object.fromEntries(searchParams),
      body: content ? JSON.parse(content) : undefined,
      reply,
    });
  }

  return createServer(async (request, reply) => {
    const body = await answer(request, reply).catch((error) => {
      if (!(error instanceof Refusal) && !request.readableAborted) throw error;
      reply.statusCode = error.status ?? 400;
      return error.body;
    });
    reply.setHeader('content-type', 'application/json').end(JSON.stringify(body));
  });
}
