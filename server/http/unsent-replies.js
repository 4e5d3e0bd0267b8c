const MAX_UNSENT_BYTES = 24 * 2 ** 20;
// A shorter reply takes less memory than its connection does.
const SHORT_REPLY = 8192;

/** An `onSend` hook. When too much is waiting for its readers, it drops those who began first. */
export function limitUnsentReplies() {
  const unsent = new Set();
  let total = 0;

  function forget(entry) {
    if (unsent.delete(entry)) total -= entry.bytes;
  }

  return ({ socket }, reply, payload, done) => {
    if (typeof payload !== 'string' || payload.length < SHORT_REPLY) return done();
    // As text it would wait in memory twice: on the heap, and encoded for the socket.
    const body = Buffer.from(payload);
    for (const oldest of unsent) {
      if (total + body.length <= MAX_UNSENT_BYTES) break;
      forget(oldest);
      oldest.socket.destroy();
    }
    const entry = { socket, bytes: body.length };
    unsent.add(entry);
    total += entry.bytes;
    reply.raw.once('close', () => forget(entry));
    done(null, body);
  };
}
