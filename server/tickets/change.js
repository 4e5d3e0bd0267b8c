import { mayChangeTicket } from '../../domain/roles.js';
import { isDone, STATUS_LABELS, statusSteps } from '../../domain/tickets.js';
import { referencedName } from '../db/names.js';
import { conflict, forbidden } from '../problems.js';
import { changeableColumns } from './columns.js';
import { recordEvents } from './events.js';
import { getTicketRow, selectTickets, toTicket } from './queries.js';
import { indexTickets } from './search.js';

const EVENT_OF_FIELD = {
  title: { kind: 'edit', text: 'title' },
  description: { kind: 'edit', text: 'description' },
  siteId: { kind: 'edit', text: 'siteId' },
  priority: { kind: 'priority' },
  assigneeId: { kind: 'assign' },
};

function statusEvents(from, to) {
  const steps = statusSteps(from, to);
  if (!steps) {
    const [was, wanted] = [from, to].map((status) => STATUS_LABELS[status].toLowerCase());
    throw conflict(`This ticket is ${was}, so it cannot be set to ${wanted}`);
  }
  return steps.map((step, index) => ({ kind: 'status', from: steps[index - 1] ?? from, to: step }));
}

const eventsBetween = (before, after) => [
  ...Object.entries(EVENT_OF_FIELD)
    .filter(([field]) => before[field] !== after[field])
    .map(([field, event]) => ({ ...event, from: before[field], to: after[field] })),
  ...statusEvents(before.status, after.status),
];

/** `changes` carries the name of any site or assignee that it sets. */
async function applyChanges(tx, before, changes, author) {
  const ticket = { ...before, ...changes };
  const entries = eventsBetween(before, ticket).map((event) => ({ ...event, ticket }));
  if (entries.length === 0) return toTicket(before);

  ticket.version += 1;
  ticket.updatedAt = tx.now;
  ticket.resolvedAt = isDone(ticket.status) ? (before.resolvedAt ?? tx.now) : null;
  const { id, assigneeId } = ticket;
  const columns = changeableColumns(ticket);
  await tx.update('tickets').set(columns).where('id', '=', id).execute();
  if (columns.searchText !== before.searchText) await indexTickets(tx, [{ ...ticket, ...columns }]);
  if (assigneeId !== before.assigneeId) {
    await tx.update('alerts').set({ assigneeId }).where('ticketId', '=', id).execute();
  }
  const record = toTicket(ticket);
  tx.announce('ticket:updated', record, [assigneeId, before.assigneeId]);
  await recordEvents(tx, entries, author);
  return record;
}

export async function changeTicket(tx, id, { requestId, ...given }, member) {
  const before = await getTicketRow(tx, id, member);
  const changes = Object.fromEntries(Object.entries(given).filter(([, to]) => to !== undefined));
  if (!Object.entries(changes).every(([field, to]) => mayChangeTicket(member, field, to))) {
    throw forbidden('Only an admin or manager can make this change');
  }
  if (changes.description === null) changes.description = '';
  for (const [field, name] of [
    ['siteId', 'siteName'],
    ['assigneeId', 'assigneeName'],
  ]) {
    const isNew = field in changes && changes[field] !== before[field];
    if (isNew) changes[name] = await referencedName(tx, field, changes[field]);
  }
  // A former member keeps the tickets that they finished, but cannot take one up again.
  const { assigneeName, status } = { ...before, ...changes };
  if (assigneeName === null && !isDone(status)) changes.assigneeId = null;
  return applyChanges(tx, before, changes, { userId: member.userId, requestId });
}

export async function unassignOpenTickets(tx, assigneeId, actor) {
  const tickets = await selectTickets(tx)
    .where((eb) => eb.and({ assigneeId, done: 0 }))
    .execute();
  for (const ticket of tickets) await applyChanges(tx, ticket, { assigneeId: null }, actor);
}

export async function addComment(tx, id, { text, requestId }, member) {
  const ticket = await getTicketRow(tx, id, member);
  const author = { userId: member.userId, requestId };
  const [event] = await recordEvents(tx, [{ ticket, kind: 'comment', text }], author);
  return event;
}
