import { linkAlerts } from '../alerts/store.js';
import { ticketAudience } from '../announcements.js';
import { referencedName } from '../db/references.js';
import { newRisingId } from '../ids.js';
import { unknownId } from '../problems.js';
import { findResponseRow } from '../responses/queries.js';
import { linkToTickets } from '../responses/record.js';
import { toRow } from './columns.js';
import { recordEvents } from './events.js';
import { toTicket } from './queries.js';
import { indexTickets } from './search.js';

export const newTicketId = (tx) => newRisingId('t', tx.now);

const UNSET = {
  assigneeId: null,
  siteId: null,
  siteName: null,
  surveyId: null,
  responseId: null,
  alertId: null,
  resolvedAt: null,
};

/** Drafts have an id, and carry the names of their site and assignee. */
export async function openTickets(tx, drafts, author) {
  if (drafts.length === 0) return [];
  const tickets = drafts.map((draft) => ({
    ...UNSET,
    ...draft,
    orgId: tx.orgId,
    number: tx.next('lastTicketNumber'),
    status: 'open',
    version: 1,
    createdBy: author.userId ?? null,
    createdAt: tx.now,
    updatedAt: tx.now,
  }));
  const rows = tickets.map(toRow);
  await tx.insert('tickets', rows);
  await indexTickets(tx, rows);
  const records = tickets.map(toTicket);
  for (const record of records) {
    tx.announce('ticket:updated', record, ticketAudience([record.assigneeId]));
  }
  const entries = tickets.flatMap((ticket) => [
    { ticket, kind: 'created' },
    ...(ticket.assigneeId ? [{ ticket, kind: 'assign', to: ticket.assigneeId }] : []),
  ]);
  await recordEvents(tx, entries, author);
  return records;
}

export async function createTicket(tx, input, member) {
  const response = input.responseId ? await findResponseRow(tx, input.responseId) : null;
  if (response === undefined) throw unknownId('responseId', 'Response');
  const { siteId = response?.siteId ?? null, assigneeId = null, priority = 'medium' } = input;
  const draft = {
    id: newTicketId(tx),
    title: input.title,
    description: input.description ?? '',
    priority,
    assigneeId,
    assigneeName: await referencedName(tx, 'assigneeId', assigneeId),
    siteId,
    siteName: await referencedName(tx, 'siteId', siteId),
    surveyId: response?.surveyId ?? null,
    responseId: response?.id ?? null,
  };
  const author = { userId: member.userId, requestId: input.requestId };
  const [ticket] = await openTickets(tx, [draft], author);
  if (response?.ticketId === null) {
    await linkToTickets(tx, [{ responseId: response.id, ticketId: ticket.id }]);
    await linkAlerts(tx, ticket);
  }
  return ticket;
}
