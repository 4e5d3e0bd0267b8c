// A client that stops reading would hold every event in memory. It is dropped, and the app
// refetches when it reconnects.
const CHECK_MS = 200;
const MAX_BYTES_EACH = 8 * 2 ** 20;
const MAX_BYTES_IN_ALL = 16 * 2 ** 20;
const BYTES_PER_QUEUE_PLACE = 100;

/**
 * Which of these `{ orgId, bytes, packets }` to drop: the longest, until the rest fit. The sockets
 * of one organisation wait for the same events, which are in memory once.
 */
export function overBudget(backlogs) {
  const shortestFirst = backlogs.toSorted((a, b) => a.bytes - b.bytes);
  const longestOf = new Map();
  let total = 0;
  return shortestFirst.filter(({ orgId, bytes, packets }) => {
    total += bytes - (longestOf.get(orgId) ?? 0) + packets * BYTES_PER_QUEUE_PLACE;
    longestOf.set(orgId, bytes);
    return bytes > MAX_BYTES_EACH || total > MAX_BYTES_IN_ALL;
  });
}

/** Gives a function that stops the checks. */
export function limitBacklogs(io) {
  const measures = new Set();

  io.on('connection', ({ conn, data }) => {
    const webSocket = conn.transport.socket;
    let queued = 0;
    conn.on('packetCreate', (packet) => (queued += Buffer.byteLength(packet.data ?? '')));
    for (const event of ['flush', 'close']) conn.on(event, () => (queued = 0));
    const measure = () => ({
      webSocket,
      orgId: data.member.orgId,
      bytes: queued + webSocket.bufferedAmount,
      packets: conn.writeBuffer.length,
    });
    measures.add(measure);
    webSocket.once('close', () => measures.delete(measure));
  });

  const checking = setInterval(() => {
    const backlogs = [...measures].map((measure) => measure()).filter(({ bytes }) => bytes > 0);
    // An orderly close would wait behind the backlog.
    for (const { webSocket } of overBudget(backlogs)) webSocket.terminate();
  }, CHECK_MS);
  return () => clearInterval(checking);
}
