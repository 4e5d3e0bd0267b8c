// Each ticket has one thread on a platform at a time, and every message in it is remembered.
import { removeWhere, rowWith, updateWhere } from '../db/by-values.js';
import { regionOf } from '../db/rows.js';
import { addEntries, RANK } from '../outbox/entries.js';
import { channelFor, collectingChannels } from '../outbox/routing.js';
import { endStrayThreads, endThread } from '../outbox/thread-ends.js';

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

/** Ends the ticket's thread unless that is in `home`, and sees that it has one there. */
export async function moveThread(tx, platform, ticketId, home) {
  await endStrayThreads(tx, platform, new Map([[ticketId, home]]));
  const opening = { kind: 'opening', topic: ticketId, rank: RANK.usual, ticketId };
  if (home) await addEntries(tx, home, [opening]);
}

/** Moves a ticket's thread if it no longer belongs in this channel, and says whether that was so. */
export async function moveIfAstray(tx, { platform, channelId }, ticketId) {
  const home = await homeOf(tx, platform, ticketId);
  const isAstray = home?.channelId !== channelId;
  if (isAstray) await moveThread(tx, platform, ticketId, home);
  return isAstray;
}

/** Notes a thread that has just been opened, and ends the one that it replaces. */
export async function startThread(tx, { platform, channelId }, ticketId, rootId) {
  const thread = { platform, ticketId, channelId, rootId, latestId: rootId };
  // The ticket may have moved on while this opening was on its way.
  if (await moveIfAstray(tx, thread, ticketId)) return endThread(tx, thread);
  const other = await findThread(tx, platform, ticketId);
  if (other) await endThread(tx, other);
  await tx.insert('chat_threads', [thread]);
}
