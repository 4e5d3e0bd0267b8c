import { FORMER_MEMBER } from '../../domain/roles.js';
import { nameOf, regionOf } from '../db/rows.js';
import { notFound } from '../problems.js';
import { isoTime } from '../time.js';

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
  regionId: row.regionId,
  responseId: row.responseId,
  responseCount: row.responseCount,
  overdue: row.overdue === 1,
  alertId: row.alertId,
  createdBy: row.createdBy,
  createdAt: isoTime(row.createdAt),
  updatedAt: isoTime(row.updatedAt),
  resolvedAt: isoTime(row.resolvedAt),
  version: row.version,
});

export const ofOpeningAlert = (db, column) =>
  db.unscoped
    .select('alerts')
    .select(`alerts.${column}`)
    .whereRef('ticketId', '=', 'tickets.id')
    .where('openedTicket', '=', 1);

/** Gives a query of tickets all the columns that `toTicket` needs. */
export const selectTickets = (db, tickets = db.select('tickets')) =>
  tickets
    .selectAll()
    .select([
      nameOf(db, 'members', 'tickets.assigneeId').as('assigneeName'),
      nameOf(db, 'sites', 'tickets.siteId').as('siteName'),
      regionOf(db, 'tickets'),
      ofOpeningAlert(db, 'id').as('alertId'),
    ]);

/** A ticket that the viewer may not see is no different from one that does not exist. */
export async function getTicketRow(db, id) {
  const row = await selectTickets(db).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('Ticket');
  return row;
}

export const getTicket = async (db, id) => toTicket(await getTicketRow(db, id));
