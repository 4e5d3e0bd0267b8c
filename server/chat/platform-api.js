import { oneLine, shorten, storable } from '../../domain/text.js';

const REQUEST_TIMEOUT_MS = 15_000;
const DEFAULT_RETRY_AFTER_MS = 1000;
const LONGEST_RETRY_AFTER_MS = 3_600_000;

/**
 * A platform's failure, in words that an admin can be shown. `status` is absent when no answer
 * came, `code` is the platform's own name for the error, and `retryAfterMs` marks a rate limit.
 */
export class PlatformError extends Error {
  constructor(message, details) {
    super(shorten(oneLine(storable(message)), 300));
    Object.assign(this, details);
  }
}

/** Every kind of outage reads the same, so a screen shows it once. The `reason` is for the log. */
export const unreachable = (name, details) =>
  new PlatformError(
    `Can't reach ${name}. Messages wait until it is back. If this lasts, tell whoever runs the server`,
    details,
  );

/** What was pasted does not lead to a channel that the bot can use. The message says what to do. */
export class UnusableChannel extends Error {}

/** The first message of a thread no longer exists. */
export class ThreadGone extends Error {}

/** For `.catch`: null when the platform says that there is no such thing, or none for the bot. */
export function nullIfHidden(error) {
  if ([400, 403, 404].includes(error.status)) return null;
  throw error;
}

/** A template tag that percent-encodes each value. */
export const path = (parts, ...values) => String.raw(parts, ...values.map(encodeURIComponent));

/** Proxies and rate limiters answer in HTML or plain text. */
function jsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function retryAfterOf(headers, waitMs) {
  const asked = waitMs || Number(headers.get('retry-after')) * 1000;
  return asked > 0 ? Math.min(asked, LONGEST_RETRY_AFTER_MS) : DEFAULT_RETRY_AFTER_MS;
}

const GATEWAY_FAILURES = [502, 503, 504];

const NEXT_STEPS = {
  401: 'Whoever runs the server must give the bot a new token',
  403: 'Check that the bot is in the channel and may post there',
  429: "Messages go out as fast as it allows. Its administrator can raise the bot's rate limit",
};

function failure(name, words, details) {
  if (GATEWAY_FAILURES.includes(details.status)) return unreachable(name, details);
  const sentences = [`${name} answered: ${words}`.replace(/\.$/, ''), NEXT_STEPS[details.status]];
  return new PlatformError(sentences.filter(Boolean).join('. '), details);
}

/**
 * Gives `call(method, path, { query, body, timeoutMs })` for one bot on one platform.
 * `readError` turns the platform's error body into `{ message, code, waitMs? }`.
 */
export function platformApi({ name, baseUrl, token, signal, readError }) {
  async function exchange(url, { timeoutMs = REQUEST_TIMEOUT_MS, ...request }) {
    signal?.throwIfAborted();
    // Not AbortSignal.any: on Node 20 it leaks through a long-lived signal and can lose a timeout.
    const attempt = new AbortController();
    const abort = () => attempt.abort();
    const timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener('abort', abort);
    try {
      const response = await fetch(url, { ...request, signal: attempt.signal });
      return { response, text: await response.text() };
    } catch (error) {
      const reason = attempt.signal.aborted ? 'no answer in time' : error.cause?.code;
      throw unreachable(name, { reason });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  return async function call(method, route, { query = {}, body, timeoutMs } = {}) {
    const url = new URL(baseUrl + route);
    url.search = new URLSearchParams(Object.entries(query).filter(([, value]) => value != null));
    const { response, text } = await exchange(url, {
      method,
      timeoutMs,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      // Following a redirect would turn a POST into a GET that seems to succeed.
      redirect: 'manual',
    });
    const { ok, status, statusText, headers } = response;
    const json = jsonOrNull(text);
    if (ok && json) return json;
    if (ok) throw new PlatformError(`The address set for ${name} does not answer as ${name} does`);

    const { message, code, waitMs } = readError(json ?? {});
    throw failure(name, message ?? `${status} ${statusText}`, {
      status,
      code,
      retryAfterMs: status === 429 ? retryAfterOf(headers, waitMs) : undefined,
    });
  };
}
