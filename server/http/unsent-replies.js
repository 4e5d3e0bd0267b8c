import { Readable } from 'node:stream';

const MAX_UNSENT_BYTES = 24 * 2 ** 20;
// A shorter reply takes less memory than its connection does.
const SHORT_REPLY = 8192;
// A stalled stream keeps one piece at the socket, the next one, and what that was made from.
const PIECES_HELD = 4;

/** When too much is waiting for its readers, drops those who began first. */
export function limitUnsentReplies(app) {
  const unsent = new Set();
  let total = 0;
  let closing = 0;

  function forget(entry) {
    if (unsent.delete(entry)) total -= entry.bytes;
  }

  function drop(socket) {
    if (socket.destroyed) return;
    closing += 1;
    socket.once('close', () => (closing -= 1)).destroy();
  }

  function hold(socket, bytes) {
    for (const oldest of unsent) {
      if (total + bytes <= MAX_UNSENT_BYTES) break;
      forget(oldest);
      drop(oldest.socket);
    }
    const entry = { socket, bytes };
    unsent.add(entry);
    total += bytes;
    return entry;
  }

  async function* holdEach(socket, texts) {
    for await (const text of texts) {
      const piece = Buffer.from(text);
      const entry = hold(socket, PIECES_HELD * piece.length);
      try {
        yield piece;
      } finally {
        forget(entry);
      }
    }
  }

  // A body whose next piece of text is asked for only when the reader has room for it.
  app.decorateReply('inPieces', function inPieces(texts) {
    return Readable.from(holdEach(this.request.socket, texts), { objectMode: false });
  });

  // A dropped reader's memory is freed as the event loop turns, and on SQLite one turn can answer
  // hundreds of requests.
  const whenFreed = (start) => (closing > 0 ? setImmediate(whenFreed, start) : start());
  app.addHook('onRequest', (_request, _reply, done) => void whenFreed(done));

  app.addHook('onSend', ({ socket }, reply, payload, done) => {
    if (typeof payload !== 'string' || payload.length < SHORT_REPLY) return done();
    // As text it would wait in memory twice: on the heap, and encoded for the socket.
    const body = Buffer.from(payload);
    const entry = hold(socket, body.length);
    reply.raw.once('close', () => forget(entry));
    done(null, body);
  });
}
