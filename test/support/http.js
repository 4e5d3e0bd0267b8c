import assert from 'node:assert/strict';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * One request, answered as `{ status, body, headers }`. `body` is sent as JSON, `raw` byte for
 * byte, and `path` as written, without the tidying that `fetch` does.
 */
export async function send(url, method, path, { token, body, raw, headers, agent = false } = {}) {
  const payload = raw ?? (body === undefined ? undefined : JSON.stringify(body));
  const allHeaders = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(payload !== undefined && {
      'content-type': 'application/json',
      'content-length': Buffer.byteLength(payload),
    }),
    ...headers,
  };
  const reply = await new Promise((resolve, reject) => {
    request(url, { method, path, agent, headers: allHeaders }, resolve)
      .on('error', reject)
      .end(payload);
  });
  const content = await text(reply);
  const isJson = content !== '' && reply.headers['content-type']?.includes('json');
  return {
    status: reply.statusCode,
    headers: reply.headers,
    body: isJson ? JSON.parse(content) : content,
  };
}

/** Asserts a reply's status and gives its body. */
export function expectStatus(reply, status, context = '') {
  const seen = `${context} answered ${reply.status}, not ${status}: ${JSON.stringify(reply.body)}`;
  assert.equal(reply.status, status, seen.trim().slice(0, 1000));
  return reply.body;
}

/** Asserts a refusal with words that a form can show, and gives its body. */
export function expectRefusal(reply, status, words = /\p{L}/u, context = '') {
  const body = expectStatus(reply, status, context);
  assert.equal(typeof body.message, 'string', `${context} has no message: ${JSON.stringify(body)}`);
  assert.match(body.message, words);
  return body;
}

/** `path` with the values that are set as its query string. */
export function withQuery(path, query = {}) {
  const set = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
  if (set.length === 0) return path;
  return `${path}${path.includes('?') ? '&' : '?'}${new URLSearchParams(set)}`;
}
