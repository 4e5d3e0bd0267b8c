import { FORMER_MEMBER, may, maySeeTicket } from '../../domain/roles.js';
import { priorityPositions } from '../../domain/tickets.js';
import { withEqual } from '../db/filters.js';
import { NUMBER, readCursor, toPage } from '../db/paging.js';
import { nameOf } from '../db/rows.js';
import { notFound } from '../problems.js';
import { isoTime } from '../time.js';
import { findTickets } from './search.js';

export const toTicket = (row) => ({
  id: row.id,
  orgId: row.orgId,
  number: row.number,
  title: row.title,
  description: row.description,
  priority: row.priority,
  status: row.status,
  assigneeId: row.assigneeId,
  assigneeName: row.assigneeId && (row.assigneeName ?? FORMER_MEMBER),
  siteId: row.siteId,
  siteName: row.siteName,
  responseId: row.responseId,
  alertId: row.alertId,
  createdBy: row.createdBy,
  createdAt: isoTime(row.createdAt),
  updatedAt: isoTime(row.updatedAt),
  resolvedAt: isoTime(row.resolvedAt),
  version: row.version,
});

const openingAlertOf = (db) =>
  db
    .select('alerts')
    .select('alerts.id')
    .whereRef('ticketId', '=', 'tickets.id')
    .where('openedTicket', '=', 1);

export const selectTickets = (db) =>
  db
    .select('tickets')
    .selectAll()
    .select([
      nameOf(db, 'members', 'tickets.assigneeId').as('assigneeName'),
      nameOf(db, 'sites', 'tickets.siteId').as('siteName'),
      openingAlertOf(db).as('alertId'),
    ]);

/** A ticket that the viewer may not see is no different from one that does not exist. */
export async function getTicketRow(db, id, viewer) {
  const row = await selectTickets(db).where('id', '=', id).executeTakeFirst();
  if (!row || !maySeeTicket(viewer, row)) throw notFound('Ticket');
  return row;
}

export const getTicket = async (db, id, viewer) => toTicket(await getTicketRow(db, id, viewer));

export async function listTickets(db, filter, viewer) {
  const { segment, siteId, priority, assigneeId, responseId, q, cursor, limit } = filter;
  const done = Number(segment === 'resolved');
  let query = withEqual(selectTickets(db), { done, siteId, assigneeId, responseId });
  if (segment === 'mine' || !may(viewer, 'manageTickets')) {
    query = query.where('assigneeId', '=', viewer.userId);
  }
  const [position = -1] = readCursor(cursor, [NUMBER]) ?? [];
  const { first = 0, last = Number.MAX_SAFE_INTEGER } = priority ? priorityPositions(priority) : {};
  const range = { after: Math.max(position, first - 1), through: last };
  const rows = await findTickets(db, query, q, range, limit + 1);
  return toPage(rows, limit, (row) => [row.position], toTicket);
}
