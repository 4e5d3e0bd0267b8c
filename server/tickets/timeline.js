import { FORMER_MEMBER } from '../../domain/roles.js';
import { nameOf } from '../db/names.js';
import { keysetPage, NEWEST_FIRST } from '../db/paging.js';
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
  from: row.from,
  fromName: nameOfEnd(row, 'from'),
  to: row.to,
  toName: nameOfEnd(row, 'to'),
  requestId: row.requestId,
  at: isoTime(row.at),
});

/** Names are looked up when read, so that a former member's is nowhere to be found. */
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
    ]);

export const getEvent = async (db, id) =>
  toEvent(await selectEvents(db).where('id', '=', id).executeTakeFirstOrThrow());

export async function listEvents(db, ticketId, page, viewer) {
  await getTicketRow(db, ticketId, viewer);
  return keysetPage(selectEvents(db).where('ticketId', '=', ticketId), NEWEST_FIRST, page, toEvent);
}
