// Changing any number of tickets in a few statements, each with the events that tell of it.
import { isDone, STATUS_LABELS, statusSteps } from '../../domain/tickets.js';
import { handOverAlerts } from '../alerts/store.js';
import { ticketAudience } from '../announcements.js';
import { overwriting } from '../db/rows.js';
import { Problem } from '../problems.js';
import { toRow } from './columns.js';
import { recordEvents } from './events.js';
import { toTicket } from './queries.js';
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
    throw new Problem('status_move', `This ticket is ${was}, so it cannot be set to ${wanted}`);
  }
  return steps.map((step, index) => ({ kind: 'status', from: steps[index - 1] ?? from, to: step }));
}

const eventsBetween = (before, after) => [
  ...Object.entries(EVENT_OF_FIELD)
    .filter(([field]) => before[field] !== after[field])
    .map(([field, event]) => ({ ...event, from: before[field], to: after[field] })),
  ...statusEvents(before.status, after.status),
];

function revise(tx, before, changes) {
  const ticket = { ...before, ...changes, version: before.version + 1, updatedAt: tx.now };
  ticket.resolvedAt = isDone(ticket.status) ? (before.resolvedAt ?? tx.now) : null;
  // An erasure is one event, whose text says whether the wording went with the response.
  const events =
    ticket.responseId === before.responseId
      ? eventsBetween(before, ticket)
      : [{ kind: 'erase', text: 'title' in changes ? 'wording' : null }];
  const entries = events.map((event) => ({ ...event, ticket }));
  return { before, ticket, row: toRow(ticket), entries };
}

/**
 * Makes the same changes to rows of `selectTickets`, and gives those that changed. `changes` carries
 * the name of any site or assignee that it sets.
 */
export async function applyChanges(tx, tickets, changes, author) {
  const revisions = tickets
    .map((before) => revise(tx, before, changes))
    .filter(({ entries }) => entries.length > 0);
  if (revisions.length === 0) return [];
  const changing = (column) =>
    revisions.filter(({ before, row }) => row[column] !== before[column]);

  const columns = Object.keys(revisions[0].row).filter((column) => changing(column).length > 0);
  await tx.insert(
    'tickets',
    revisions.map(({ row }) => row),
    overwriting(columns),
  );
  await indexTickets(
    tx,
    changing('searchText').map(({ row }) => row),
  );
  const reassigned = changing('assigneeId').map(({ before }) => before);
  if (reassigned.length > 0) await handOverAlerts(tx, reassigned, changes.assigneeId);

  for (const { before, ticket } of revisions) {
    const audience = ticketAudience([ticket.assigneeId, before.assigneeId]);
    tx.announce('ticket:updated', toTicket(ticket), audience);
  }
  await recordEvents(
    tx,
    revisions.flatMap(({ entries }) => entries),
    author,
  );
  return revisions.map(({ ticket }) => ticket);
}
