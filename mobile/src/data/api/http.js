import { ApiError } from '@/data/api/api-error';
import { compact } from '@/data/queries/client';
import { expireSession } from '@/data/session';
import { setOnline, trackRequest } from '@/stores/connection';
import { useSession } from '@/stores/session';

const READ_TIMEOUT_MS = 8_000;
// Some writes wait for a chat platform.
const WRITE_TIMEOUT_MS = 30_000;

const FILE_TIMEOUT_MS = 7_200_000;

const NO_ANSWER = { status: 0, body: { code: 'no_answer', message: "Can't connect, try again" } };

/** A list is sent as the same name with each of its values, blank ones too. */
function queryString(query) {
  const pairs = Object.entries(compact(query)).flatMap(([name, values]) =>
    [values].flat().map((value) => [name, String(value)]),
  );
  return pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : '';
}

/** Anything but our own JSON, such as a proxy's error page or a Wi-Fi sign-in, is no answer. */
async function exchange(url, options, timeoutMs, send = fetch) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const reply = await send(url, { ...options, signal: controller.signal });
    const body = reply.status === 204 ? null : await reply.json();
    if (!reply.ok && !body.message) return NO_ANSWER;
    return { status: reply.status, body };
  } catch {
    return NO_ANSWER;
  } finally {
    clearTimeout(timer);
  }
}

async function request(method, path, { query, body, serverUrl, transfer }) {
  const session = useSession.getState();
  const headers = {
    ...(session.token && { authorization: `Bearer ${session.token}` }),
    ...(body && { 'content-type': 'application/json' }),
  };
  const url = `${serverUrl ?? session.serverUrl}${path}${queryString(query)}`;
  const options = { method, headers, body: body && JSON.stringify(body) };
  const answer = await (method === 'GET' && !transfer
    ? trackRequest(exchange(url, options, READ_TIMEOUT_MS))
    : exchange(url, options, transfer ? FILE_TIMEOUT_MS : WRITE_TIMEOUT_MS, transfer));

  // What was asked for one member must never land in the next member's cache.
  if (answer.body && session.token !== useSession.getState().token) {
    throw new ApiError(401, { code: 'not_signed_in', message: 'You have been signed out' });
  }
  const error =
    answer.status >= 200 && answer.status < 300 ? null : new ApiError(answer.status, answer.body);
  setOnline(!error?.isOutage);
  if (error?.status === 401 && session.token) await expireSession();
  if (error) throw error;
  return answer.body;
}

/** Tags a path so that its ids, which can come from a link, stay one segment each. */
export const path = (parts, ...ids) => String.raw(parts, ...ids.map(encodeURIComponent));

export const http = {
  get: (route, query) => request('GET', route, { query }),
  post: (route, body, serverUrl) => request('POST', route, { body, serverUrl }),
  put: (route, body) => request('PUT', route, { body }),
  patch: (route, body) => request('PATCH', route, { body }),
  delete: (route, body) => request('DELETE', route, { body }),
  /** Sends or receives a file through `transfer`, which stands in for `fetch`. */
  file: (method, route, query, transfer) => request(method, route, { query, transfer }),
};
