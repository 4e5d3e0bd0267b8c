// A channel sends one post at a time. The attempt is stored first, with a key that travels in the
// post, so that its outcome can be found after a crash or a lost answer.
import { removeWhere, rowWith } from '../db/by-values.js';
import { withEqual } from '../db/filters.js';
import { countRows, rowById } from '../db/rows.js';
import { newId } from '../ids.js';
import { addEntries, moveTopics, RANK } from '../outbox/entries.js';
import { beginHold, countedBy } from './holds.js';
import { getIntegration, updateIntegration } from './queries.js';
import {
  findMessage,
  findThread,
  homeOf,
  moveThread,
  rememberMessage,
  startThread,
} from './threads.js';
import { CLOSED_MEANWHILE } from './wording.js';

export const newMessageKey = () => newId('m', 20);

const lineOf = (db, { platform, regionId }) =>
  withEqual(db.select('chat_outbox'), { platform, regionId }).where('held', '=', (eb) => eb.lit(0));

export const firstInLine = (db, channel) =>
  lineOf(db, channel).selectAll().orderBy('rank').orderBy('seq').limit(1).executeTakeFirst();

export const countWaiting = (db, channel) => countRows(lineOf(db, channel));

export const maySend = (channel) => Boolean(channel?.connected && !channel.haltReason);

export const attemptOf = (channel) => JSON.parse(channel?.attempt ?? null);

export const dropEntry = (tx, { platform, seq }) =>
  removeWhere(tx, 'chat_outbox', { platform, seq });

/**
 * Where an entry is to be posted: `{ thread }`, which is unset at the top of the channel. Gives
 * nothing if the entry has instead been passed to another channel, or is no longer needed.
 */
async function place(tx, channel, entry) {
  const { kind, platform, topic, ticketId, remoteId } = entry;
  if (!ticketId) return { thread: remoteId ? { rootId: topic, latestId: remoteId } : undefined };
  const home = await homeOf(tx, platform, ticketId);
  if (!home) {
    await removeWhere(tx, 'chat_outbox', { platform, topic });
    return moveThread(tx, platform, ticketId, home);
  }
  if (home.regionId !== channel.regionId) return moveTopics(tx, home, [topic]);
  const thread = await findThread(tx, platform, ticketId);
  if (thread?.channelId !== channel.channelId) return {};
  return kind === 'opening' ? void (await dropEntry(tx, entry)) : { thread };
}

/**
 * Chooses the channel's next post and stores the attempt. One whose outcome is unknown goes before
 * any other, under the same key, as its request may still be on its way. Null if nothing is to be
 * sent just now.
 */
export async function beginAttempt(tx, { platform, regionId }) {
  const channel = await getIntegration(tx, { platform, regionId });
  if (!maySend(channel)) return null;
  let attempt = attemptOf(channel);
  const begun = attempt && (await rowWith(tx, 'chat_outbox', { platform, seq: attempt.seq }));
  const entry = begun?.regionId === regionId ? begun : await firstInLine(tx, channel);
  const where = entry && (await place(tx, channel, entry));
  const rootId = where?.thread?.rootId ?? null;
  const isRetry = where && entry === begun && attempt.rootId === rootId;
  if (!isRetry) {
    attempt = where && newAttempt(tx, channel, entry, rootId);
    await updateIntegration(tx, channel, { attempt: attempt ? JSON.stringify(attempt) : null });
  }
  return where ? { ...attempt, ...where, channelId: channel.channelId, entry, isRetry } : null;
}

/** It says all that finishing needs, since the entry may be erased or moved meanwhile. */
const newAttempt = (tx, { cursor }, { seq, kind, topic, ticketId }, rootId) => ({
  ...{ key: newMessageKey(), cursor, seq, kind, topic, ticketId, rootId },
  throughSeq: tx.organisation.lastPostSeq,
});

/** Gives the channel and its attempt, if that has this key and nobody has ended it yet. */
export async function endAttempt(tx, which, key) {
  const channel = await getIntegration(tx, which);
  const attempt = attemptOf(channel);
  if (attempt?.key !== key) return {};
  await updateIntegration(tx, channel, { attempt: null });
  return { channel, attempt };
}

/** Whatever else made the thread begin has still to follow its opening. */
async function finishOpening(tx, channel, ticketId, rootId) {
  const { platform, regionId } = channel;
  const wasWithdrawn = !(await rowWith(tx, 'chat_outbox', { platform, topic: ticketId }));
  await startThread(tx, channel, ticketId, rootId);
  await removeWhere(tx, 'chat_outbox', { platform, regionId, topic: ticketId, kind: 'opening' });
  if (wasWithdrawn && (await rowById(tx, 'tickets', ticketId)).status === 'closed') {
    const about = { topic: rootId, remoteId: rootId, rank: RANK.bulk };
    await addEntries(tx, channel, [{ ...about, kind: 'answer', text: CLOSED_MEANWHILE }]);
  }
}

/**
 * The platform has the post with this key, as `remoteId` if it is a message. Sender and listener
 * both say so, and the first counts.
 */
export async function finishAttempt(tx, which, key, remoteId) {
  const { channel, attempt } = await endAttempt(tx, which, key);
  if (!attempt) return;
  const { platform } = channel;
  const { seq, kind, topic, rootId } = attempt;
  if (channel.sendError) await updateIntegration(tx, channel, { sendError: null });
  // The bot's own remarks belong to a ticket through their thread, and can be answered too.
  const ticketId =
    attempt.ticketId ?? (rootId && (await findMessage(tx, platform, rootId))?.ticketId);
  if (ticketId && remoteId) {
    await rememberMessage(tx, { platform, remoteId, ticketId, rootId: rootId ?? remoteId });
    if (!rootId) return finishOpening(tx, channel, ticketId, remoteId);
  }
  await dropEntry(tx, { platform, seq });
  if (kind === 'more_alerts')
    await countedBy(tx.remove('chat_outbox'), platform, attempt).execute();
  if (!rootId) await beginHold(tx, platform, topic);
}
