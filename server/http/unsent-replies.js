const MAX_UNSENT_BYTES = 24 * 2 ** 20;
// A shorter reply takes less memory than its connection does.
const SHORT_REPLY = 8192;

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

  // A dropped reader's memory is freed as the event loop turns, and on SQLite one turn can answer
  // hundreds of requests.
  const whenFreed = (start) => (closing > 0 ? setImmediate(whenFreed, start) : start());
  app.addHook('onRequest', (_request, _reply, done) => void whenFreed(done));

  app.addHook('onSend', ({ socket }, reply, payload, done) => {
    if (typeof payload !== 'string' || payload.length < SHORT_REPLY) return done();
    // As text it would wait in memory twice: on the heap, and encoded for the socket.
    const body = Buffer.from(payload);
    for (const oldest of unsent) {
      if (total + body.length <= MAX_UNSENT_BYTES) break;
      forget(oldest);
      drop(oldest.socket);
    }
    const entry = { socket, bytes: body.length };
    unsent.add(entry);
    total += entry.bytes;
    reply.raw.once('close', () => forget(entry));
    done(null, body);
  });
}
