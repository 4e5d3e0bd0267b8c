// What a member is notified of on their own tickets: as it happens, and afterwards on request.
import { LIMITS } from '../../domain/limits.js';
import { whoIsToldOf } from '../../domain/sight.js';
import { columnOf } from '../db/rows.js';
import { isoTime } from '../time.js';
import { selectEvents, toEvent } from './timeline.js';

/** An event is dated before it commits, and perhaps by another machine's clock. */
const OVERLAP_MS = 60_000;
const MOST_EVENTS = 5 * LIMITS.page;

const toNews = (event, { number, title }) => ({
  ticket: { id: event.ticketId, number, title },
  event,
});

export function announceNews(tx, event, ticket) {
  const userId = whoIsToldOf(event, ticket);
  if (userId) tx.announce('ticket:news', toNews(event, ticket), { userId });
}

/** On the first page of the caller's tickets, since resolved ones pile up for years. */
function eventsOnOwnTickets(db, done, since) {
  const own = db.unscoped
    .select('tickets')
    .select('id')
    .where('assigneeId', '=', db.viewer.userId)
    .where('done', '=', done)
    .orderBy('position')
    .limit(LIMITS.page);
  const ofTicket = (column) => columnOf(db, 'tickets', column, 'ticket_events.ticketId').as(column);
  return selectEvents(db.unscoped)
    .select(['number', 'title', 'assigneeId'].map(ofTicket))
    .where('ticketId', 'in', own)
    .where('at', '>', since)
    .orderBy('seq', 'desc')
    .limit(MOST_EVENTS)
    .execute();
}

/** Newest first. Replies overlap, so the caller drops the events that it already has. */
export async function listNews(db, now, since = now - OVERLAP_MS) {
  const lists = await Promise.all([0, 1].map((done) => eventsOnOwnTickets(db, done, since)));
  // What came before a ticket's latest assignment was somebody else's news.
  const assigned = new Set();
  const items = [];
  for (const row of lists.flat().sort((a, b) => b.seq - a.seq)) {
    if (assigned.has(row.ticketId)) continue;
    if (row.kind === 'assign') assigned.add(row.ticketId);
    const event = toEvent(row);
    if (whoIsToldOf(event, row)) items.push(toNews(event, row));
  }
  return { items: items.slice(0, LIMITS.page), nextSince: isoTime(now - OVERLAP_MS) };
}
