import { FORMER_MEMBER, may } from '../../domain/roles.js';
import { isRewording } from '../../domain/ticket-events.js';
import { keysetPage, NEWEST_FIRST } from '../db/paging.js';
import { columnOf, nameOf } from '../db/rows.js';
import { isoTime } from '../time.js';
import { getTicketRow } from './queries.js';

const memberName = (id, name) => id && (name ?? FORMER_MEMBER);

function nameOfEnd(row, end) {
  if (row.kind === 'assign') return memberName(row[end], row[`${end}Member`]);
  return row.kind === 'edit' && row.text === 'siteId' ? row[`${end}Site`] : null;
}

export const toEvent = (row) => ({
  id: row.id,
  seq: row.seq,
  ticketId: row.ticketId,
  kind: row.kind,
  authorId: row.authorId,
  authorName: row.chatAuthor ?? memberName(row.authorId, row.memberAuthor),
  source: row.source,
  text: row.text,
  from: row.fromWording ?? row.from,
  fromName: nameOfEnd(row, 'from'),
  to: row.toWording ?? row.to,
  toName: nameOfEnd(row, 'to'),
  requestId: row.requestId,
  edited: row.edited === 1,
  writtenAt: isoTime(row.writtenAt ?? row.at),
  at: isoTime(row.at),
});

/** What staff and chat see of an event: never words that have been edited out of the ticket. */
export function withoutEarlierWording(event, ticket) {
  if (!isRewording(event)) return event;
  return { ...event, from: null, to: event.to === ticket[event.text] ? event.to : null };
}

/** Names and wordings are looked up when read, so that they can be removed. */
export const selectEvents = (db) =>
  db
    .select('ticket_events')
    .selectAll()
    .select([
      nameOf(db, 'members', 'ticket_events.authorId').as('memberAuthor'),
      nameOf(db, 'members', 'ticket_events.from').as('fromMember'),
      nameOf(db, 'members', 'ticket_events.to').as('toMember'),
      nameOf(db, 'sites', 'ticket_events.from').as('fromSite'),
      nameOf(db, 'sites', 'ticket_events.to').as('toSite'),
      columnOf(db, 'ticket_wordings', 'from', 'ticket_events.id').as('fromWording'),
      columnOf(db, 'ticket_wordings', 'to', 'ticket_events.id').as('toWording'),
    ]);

/** For repeating a member's own comment, also once the ticket has gone to someone else. */
export const getEvent = async (db, id) =>
  toEvent(await selectEvents(db.unscoped).where('id', '=', id).executeTakeFirstOrThrow());

export async function listEvents(db, ticketId, page) {
  const ticket = await getTicketRow(db, ticketId);
  const toRecord = may(db.viewer, 'manageTickets')
    ? toEvent
    : (row) => withoutEarlierWording(toEvent(row), ticket);
  return keysetPage(
    selectEvents(db).where('ticketId', '=', ticketId),
    NEWEST_FIRST,
    page,
    toRecord,
  );
}
