// Each ticket has one thread on a platform at a time, and every message in it is remembered.
import { removeWhere, rowWith, updateWhere } from '../db/by-values.js';
import { regionOf } from '../db/rows.js';
import { addEntries, RANK } from '../outbox/entries.js';
import { channelFor, collectingChannels } from '../outbox/routing.js';

export const findThread = (db, platform, ticketId) =>
  rowWith(db, 'chat_threads', { platform, ticketId });

export const findMessage = (db, platform, remoteId) =>
  rowWith(db, 'chat_messages', { platform, remoteId });

/** Resolves to false if the message was known already. */
export async function rememberMessage(tx, message) {
  const isNew = await tx.insert('chat_messages', [message], (clash) => clash.doNothing());
  const { platform, ticketId, rootId, remoteId: latestId } = message;
  if (isNew) await updateWhere(tx, 'chat_threads', { platform, ticketId, rootId }, { latestId });
  return Boolean(isNew);
}

/** The ticket's next event starts a new one. */
export const forgetThread = (tx, platform, ticketId, rootId) =>
  removeWhere(tx, 'chat_threads', { platform, ticketId, rootId });

/** The channel in which the ticket's thread belongs now, if any. */
export async function homeOf(tx, platform, ticketId) {
  const ticket = tx.select('tickets').select(regionOf(tx, 'tickets')).where('id', '=', ticketId);
  const { regionId } = await ticket.executeTakeFirstOrThrow();
  return channelFor(await collectingChannels(tx), platform, regionId);
}

async function sayMoved(tx, { platform, channelId, rootId, latestId }) {
  const channel = await rowWith(tx, 'integrations', { platform, channelId, connected: 1 });
  const entry = { kind: 'moved', topic: rootId, rank: RANK.usual, remoteId: latestId };
  if (channel) await addEntries(tx, channel, [entry]);
}

/** Notes a thread that has just been opened, and has the one that it replaces say so. */
export async function startThread(tx, { platform, channelId }, ticketId, rootId) {
  const thread = { platform, ticketId, channelId, rootId, latestId: rootId };
  const other = await findThread(tx, platform, ticketId);
  if (other) {
    // The ticket may have moved on while this opening was on its way.
    if ((await homeOf(tx, platform, ticketId))?.channelId === other.channelId)
      return sayMoved(tx, thread);
    await sayMoved(tx, other);
    await forgetThread(tx, platform, ticketId, other.rootId);
  }
  await tx.insert('chat_threads', [thread]);
}

/** Starts a ticket's thread anew if it no longer belongs in this channel. */
export async function moveIfAstray(tx, { platform, channelId }, ticketId) {
  const home = await homeOf(tx, platform, ticketId);
  if (!home || home.channelId === channelId) return;
  await addEntries(tx, home, [{ kind: 'opening', topic: ticketId, rank: RANK.usual, ticketId }]);
}

export const endThread = (tx, platform, rootId) =>
  updateWhere(tx, 'chat_messages', { platform, remoteId: rootId }, { ended: 1 });
