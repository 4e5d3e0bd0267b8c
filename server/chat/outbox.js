// Events wait here, in order, as ids. Only the first in line for a platform is ever being sent.
import { countRows, rowById } from '../db/rows.js';
import { newId } from '../ids.js';
import { getIntegration, rememberMessage, removeWhere, rowWith, updateWhere } from './queries.js';

const NO_ATTEMPT = { attemptKey: null, attemptCursor: null, attemptOpensThread: null };

export const newMessageKey = () => newId('m', 20);

const outboxOf = (db, platform) => db.select('chat_outbox').where('platform', '=', platform);

export const firstInLine = (db, platform) =>
  outboxOf(db, platform).selectAll().orderBy('seq').limit(1).executeTakeFirst();

export const countWaiting = (db, platform) => countRows(outboxOf(db, platform));

export const maySend = (integration) => Boolean(integration?.connected && !integration.haltReason);

/**
 * Records that the first in line is about to be sent, and under which key. Every retry, from any
 * process, gets the same key for the same message. Null if there is nothing to send any more.
 */
export async function beginAttempt(tx, platform) {
  const integration = await getIntegration(tx, platform);
  const entry = await firstInLine(tx, platform);
  if (!entry || !maySend(integration)) return null;
  const { seq, eventId } = entry;
  const { ticketId } = await rowById(tx, 'ticket_events', eventId);
  const thread = await rowWith(tx, 'chat_threads', { platform, ticketId });
  const attemptOpensThread = Number(!thread);
  let key = entry.attemptKey;
  if (entry.attemptOpensThread !== attemptOpensThread) {
    key = newMessageKey();
    const attempt = { attemptKey: key, attemptCursor: integration.cursor, attemptOpensThread };
    await updateWhere(tx, 'chat_outbox', { platform, seq }, attempt);
  }
  return { channelId: integration.channelId, key, thread, eventId, ticketId };
}

/** The platform has the message with this key. Sender and listener both say so; the first counts. */
export async function finishAttempt(tx, platform, key, remoteId) {
  const entry = await firstInLine(tx, platform);
  if (entry?.attemptKey !== key) return;
  const { seq, attemptOpensThread } = entry;
  const { ticketId, kind } = await rowById(tx, 'ticket_events', entry.eventId);
  await rememberMessage(tx, { platform, remoteId, ticketId });
  await updateWhere(tx, 'integrations', { platform }, { sendError: null });
  if (attemptOpensThread) {
    await tx.insert('chat_threads', [{ platform, ticketId, rootId: remoteId, latestId: remoteId }]);
  }
  // A thread's opening tells of the ticket's creation. Any other event has still to follow it.
  if (attemptOpensThread && kind !== 'created') {
    await updateWhere(tx, 'chat_outbox', { platform, seq }, NO_ATTEMPT);
  } else {
    await removeWhere(tx, 'chat_outbox', { platform, seq });
  }
}

export const abandonAttempt = (tx, platform) =>
  updateWhere(tx, 'chat_outbox', { platform }, NO_ATTEMPT);
