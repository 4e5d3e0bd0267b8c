import { linkAlerts } from '../alerts/store.js';
import { referencedName } from '../db/references.js';
import { rowById } from '../db/rows.js';
import { newRisingId } from '../ids.js';
import { invalid, unknownId } from '../problems.js';
import { findResponseRow } from '../responses/queries.js';
import { announceTicket } from './apply.js';
import { NONE_UNREPORTED, toRow } from './columns.js';
import { recordEvents } from './events.js';
import { linkAnswers } from './groups.js';
import { toTicket } from './queries.js';
import { indexTickets } from './search.js';

export const newTicketId = (tx) => newRisingId('t', tx.now);

const UNSET = {
  assigneeId: null,
  siteId: null,
  siteName: null,
  regionId: null,
  surveyId: null,
  responseId: null,
  alertId: null,
  resolvedAt: null,
  overdue: 0,
  ruleId: null,
  repeatedAt: null,
  ...NONE_UNREPORTED,
};

/** Drafts have an id, and carry the names of their site and assignee, and the site's `regionId`. */
export const newTicket = (tx, draft, author) => ({
  ...UNSET,
  responseCount: Number(Boolean(draft.responseId)),
  ...draft,
  orgId: tx.orgId,
  number: tx.next('lastTicketNumber'),
  status: 'open',
  version: 1,
  createdBy: author.userId ?? null,
  createdAt: tx.now,
  updatedAt: tx.now,
  unresolvedSince: tx.now,
});

/** Stores what `newTicket` gave in this write. */
export async function storeNewTickets(tx, tickets, author) {
  if (tickets.length === 0) return;
  const rows = tickets.map(toRow);
  await tx.insert('tickets', rows);
  await indexTickets(tx, rows);
  for (const ticket of tickets) announceTicket(tx, ticket);
  const entries = tickets.flatMap((ticket) => [
    { ticket, kind: 'created' },
    ...(ticket.assigneeId ? [{ ticket, kind: 'assign', to: ticket.assigneeId }] : []),
  ]);
  await recordEvents(tx, entries, author);
}

export async function openTickets(tx, drafts, author) {
  const tickets = drafts.map((draft) => newTicket(tx, draft, author));
  await storeNewTickets(tx, tickets, author);
  return tickets.map(toTicket);
}

/** What a ticket says of its site. With a scope, a member can put one only at their own sites. */
export async function placeAt(tx, siteId) {
  if (!siteId && tx.viewer.siteIds) throw invalid('siteId', 'Choose one of your sites');
  const site = siteId && (await rowById(tx, 'sites', siteId));
  if (site === undefined) throw unknownId('siteId', 'Site');
  return { siteId, siteName: site?.name ?? null, regionId: site?.regionId ?? null };
}

export async function createTicket(tx, input, author) {
  const response = input.responseId ? await findResponseRow(tx, input.responseId) : null;
  if (response === undefined) throw unknownId('responseId', 'Response');
  if (response?.anonymous) {
    throw invalid('responseId', 'A ticket cannot be made from an anonymous answer');
  }
  const { siteId = response?.siteId ?? null, assigneeId = null, priority = 'medium' } = input;
  const draft = {
    id: newTicketId(tx),
    title: input.title,
    description: input.description ?? '',
    priority,
    assigneeId,
    assigneeName: await referencedName(tx, 'assigneeId', assigneeId),
    ...(await placeAt(tx, siteId)),
    surveyId: response?.surveyId ?? null,
    responseId: response?.id ?? null,
  };
  const [ticket] = await openTickets(tx, [draft], author);
  if (response?.ticketId === null) {
    await linkAnswers(tx, [{ response, ticket }]);
    await linkAlerts(tx, ticket, response);
  }
  return ticket;
}
