// Node has one time limit for all requests. It is set for an upload, and others get a shorter one.
import { HOUR_MS } from '../../domain/calendar.js';

export const UPLOAD_LIMIT_MS = 2 * HOUR_MS;
const BODY_LIMIT_MS = 60_000;
const STALL_LIMIT_MS = 60_000;

const timers = new WeakMap();

export function limitBodyTimes(app) {
  app.addHook('onRequest', ({ raw, headers, socket }, _reply, done) => {
    if (headers['content-length'] > 0 || headers['transfer-encoding']) {
      const timer = setTimeout(() => raw.complete || socket.destroy(), BODY_LIMIT_MS).unref();
      timers.set(raw, timer);
      raw.once('close', () => clearTimeout(timer));
    }
    done();
  });
}

/** Lets a file take its time, in either direction, unless it stalls. Gives the way to stop. */
export function allowWhileMoving(request) {
  const { socket } = request;
  clearTimeout(timers.get(request));
  socket.setTimeout(STALL_LIMIT_MS);
  return () => socket.setTimeout(0);
}
