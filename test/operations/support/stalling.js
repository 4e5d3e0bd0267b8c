// Clients that stop reading, as a phone does in a lift.
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { openSocket } from '../../../bench/socket.js';
import { onCleanup } from '../../support/cleanup.js';
import { answerAll, repeat, together } from '../../support/fixtures.js';

/** Posts answers of the greatest length in this letter, twenty at a time. */
export const postLongAnswers = (server, survey, count, letter) =>
  together(20, () =>
    answerAll(server, survey, repeat(9, count / 20), { answers: { q: letter.repeat(15_999) } }),
  );

/** Gives the responses after this seq 250 KB of answers, which 0.1.0 allowed. */
export const lengthenStoredAnswers = ({ storage }, afterSeq = 0) =>
  storage.query('update responses set answers = ? where seq > ?', [
    JSON.stringify({ q: 'x'.repeat(250_000) }),
    afterSeq,
  ]);

/** Asks for pages and reads only the start. `resume()` says whether they all then arrive. */
export async function stallOnPage(t, { url }, { token }, pages) {
  const { hostname: host, port } = new URL(url);
  const socket = connect({ host, port });
  onCleanup(t, () => socket.destroy());
  const head = `GET /responses?limit=200 HTTP/1.1\r\nHost: ${host}\r\nAuthorization: Bearer ${token}\r\n`;
  socket.write(`${repeat(head, pages).join('\r\n')}Connection: close\r\n\r\n`);
  await new Promise((resolve) => socket.once('readable', resolve).on('error', resolve));
  const hasAll = (replies) => replies.match(/"nextCursor"/g)?.length === pages;
  return { resume: () => text(socket).then(hasAll, () => false) };
}

/** Connects and reads nothing. After `resume()` it hears what it missed, or that it was dropped. */
export async function stallOnSocket(t, { url }, { token }) {
  const reader = { events: 0, dropped: false, resume: () => socket.resume() };
  const socket = await openSocket(url, token, () => reader.events++);
  onCleanup(t, () => socket.terminate());
  socket.on('close', () => (reader.dropped = true)).pause();
  return reader;
}
