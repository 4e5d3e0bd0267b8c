import { ticketFacts } from '../../domain/sight.js';
import { isRewording } from '../../domain/ticket-events.js';
import { ticketAudience } from '../announcements.js';
import { newRisingId } from '../ids.js';
import { queueEvents } from '../outbox/queue.js';
import { announceNews } from './news.js';
import { selectEvents, toEvent, withoutEarlierWording } from './timeline.js';

/**
 * @typedef {object} Author Who changes a ticket.
 * @property {string} [userId] A member.
 * @property {string} [requestId] That member's request.
 * @property {string} [source] A chat platform, if not the app.
 * @property {string} [chatAuthor] The display name there, of somebody who is not a linked member.
 * @property {number} [writtenAt] When they wrote it there.
 * @property {boolean} [inBulk] Whether it is one of many tickets that they change at once.
 */

/** @type {Author} */
export const BY_RULE = {};

/**
 * Every ticket change passes through here, whether from the app, a rule, a job or chat.
 * An entry is `{ ticket, kind, text?, from?, to?, edited? }`, with `ticket` as it is afterwards.
 */
export async function recordEvents({ unscoped: tx }, entries, author) {
  const rows = entries.map(({ ticket, kind, text = null, from = null, to = null, edited }) => ({
    id: newRisingId('e', tx.now),
    seq: tx.next('lastEventSeq'),
    ticketId: ticket.id,
    ticketVersion: ticket.version,
    kind,
    authorId: author.userId ?? null,
    chatAuthor: author.chatAuthor ?? null,
    source: author.source ?? 'app',
    requestId: author.requestId ?? null,
    text,
    from,
    to,
    edited: edited ? 1 : 0,
    writtenAt: author.writtenAt ?? null,
    at: tx.now,
  }));
  // Events are permanent, so wordings, which may have to be erased, are kept beside them.
  await tx.insert(
    'ticket_events',
    rows.map((row) => (isRewording(row) ? { ...row, from: null, to: null } : row)),
  );
  await tx.insert(
    'ticket_wordings',
    rows.filter(isRewording).map(({ id, ticketId, from, to }) => ({ id, ticketId, from, to })),
  );
  const happenings = rows.map((event, index) => ({ event, ticket: entries[index].ticket }));
  await queueEvents(tx, happenings, author);

  const events = (await withNames(tx, happenings)).map(toEvent);
  for (const [index, event] of events.entries()) {
    const { ticket } = entries[index];
    const staffPayload = isRewording(event) && withoutEarlierWording(event, ticket);
    tx.announce('event:new', event, ticketAudience([ticketFacts(ticket)], { staffPayload }));
    announceNews(tx, event, ticket);
  }
  return events;
}

async function withNames(tx, happenings) {
  // A rule's events name nobody but the assignee, so intake is spared the query.
  const namesOthers = ({ event: { authorId, from, to }, ticket }) =>
    authorId || from || (to && (to !== ticket.assigneeId || !ticket.assigneeName));
  if (!happenings.some(namesOthers)) {
    return happenings.map(({ event, ticket }) => ({ ...event, toMember: ticket.assigneeName }));
  }
  const ids = happenings.map(({ event }) => event.id);
  const named = await selectEvents(tx).where('id', 'in', ids).execute();
  return named.sort((a, b) => a.seq - b.seq);
}
