// The outbox, which chat sync empties. It holds ids, and a post's text is written when it is sent.
import { groupBy } from '../group-by.js';

/**
 * @typedef {object} Entry A post that waits for one channel, named by `platform` and `regionId`.
 * @property {string} kind About a ticket: its thread's 'opening', an 'event' or an 'alert'. With no
 *   ticket: an 'alert', or one of 'more_alerts' that follow as a count. The bot's own, in answer to
 *   the message `remoteId`: an 'answer' with its `text`, a 'reaction', or that a ticket has 'moved'.
 * @property {string} topic Entries of one topic keep their order. It is the ticket's id, or a rule
 *   and site, or for the bot's own the thread's root.
 * @property {number} rank Lower ranks go first.
 * @property {string} [toldId] The member whom an event notified.
 */

export const CHAT_QUEUED = 'chat:queued';

/** These are stored, and the upgrade from 0.1.0 writes the usual one. */
export const RANK = { urgent: -1, personal: 0, alerting: 1, bulkMention: 2, usual: 3, bulk: 4 };

const UNSET = {
  held: 0,
  ticketId: null,
  eventId: null,
  alertId: null,
  toldId: null,
  remoteId: null,
  text: null,
};

export const wakeSender = (tx, { platform, regionId }) =>
  tx.announce(CHAT_QUEUED, { platform, regionId });

const waitingOn = (tx, platform, topics) =>
  tx.update('chat_outbox').where('platform', '=', platform).where('topic', 'in', topics);

/** A topic waits for one channel only, or two senders could put it out of order. */
export async function moveTopics(tx, channel, topics) {
  const { platform, regionId } = channel;
  await waitingOn(tx, platform, topics)
    .set({ regionId })
    .where('regionId', '!=', regionId)
    .execute();
  wakeSender(tx, channel);
}

const topicsOf = (entries) => [...new Set(entries.map(({ topic }) => topic))];

/** What already waits on an entry's topic has to go before it, and so takes its rank. */
export async function addEntries(tx, channel, entries) {
  if (entries.length === 0) return;
  const { platform, regionId } = channel;
  const ofTickets = entries.filter(({ ticketId }) => ticketId);
  if (ofTickets.length > 0) await moveTopics(tx, channel, topicsOf(ofTickets));
  else if (entries.some(({ held }) => !held)) wakeSender(tx, channel);
  for (const [rank, alike] of groupBy(entries, (entry) => entry.rank)) {
    const earlier = waitingOn(tx, platform, topicsOf(alike)).where('regionId', '=', regionId);
    await earlier.set({ rank }).where('rank', '>', rank).execute();
  }
  const toRow = (entry) => ({
    ...UNSET,
    ...entry,
    platform,
    regionId,
    seq: tx.next('lastPostSeq'),
  });
  await tx.insert('chat_outbox', withRanksOfLater(entries).map(toRow));
}

function withRanksOfLater(entries) {
  const best = new Map();
  const raise = (entry) => {
    best.set(entry.topic, Math.min(entry.rank, best.get(entry.topic) ?? entry.rank));
    return { ...entry, rank: best.get(entry.topic) };
  };
  return entries.toReversed().map(raise).reverse();
}
