// Changing any number of tickets in a few statements, each with the events that tell of it.
import { ticketFacts } from '../../domain/sight.js';
import { isDone, statusPath } from '../../domain/tickets.js';
import { followTickets } from '../alerts/store.js';
import { ticketAudience } from '../announcements.js';
import { overwriting } from '../db/rows.js';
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
  const steps = statusPath(from, to);
  return steps.map((step, index) => ({ kind: 'status', from: steps[index - 1] ?? from, to: step }));
}

const eventsBetween = (before, after) => [
  ...Object.entries(EVENT_OF_FIELD)
    .filter(([field]) => before[field] !== after[field])
    .map(([field, event]) => ({ ...event, from: before[field], to: after[field] })),
  ...statusEvents(before.status, after.status),
];

// No event of their own tells of these, but they make a new version.
const MARKS = ['overdue', 'responseCount'];

const isChange = ({ before, ticket, entries }) =>
  entries.length > 0 || MARKS.some((mark) => before[mark] !== ticket[mark]);

function revise(tx, { ticket: before, changes, events }) {
  const ticket = { ...before, ...changes, version: before.version + 1, updatedAt: tx.now };
  ticket.resolvedAt = isDone(ticket.status) ? (before.resolvedAt ?? tx.now) : null;
  ticket.unresolvedSince ??= tx.now; // Its age starts again when it is reopened.
  if (isDone(ticket.status)) ticket.overdue = 0;
  // A former member keeps the tickets that they finished, but cannot take one up again.
  else if (ticket.assigneeName === null && 'status' in changes) ticket.assigneeId = null;
  const entries = (events ?? eventsBetween(before, ticket)).map((event) => ({ ...event, ticket }));
  return { before, ticket, row: toRow(ticket), entries };
}

/** Whoever loses sight of a ticket hears only its id, but for the member that it was taken from. */
export function announceTicket(tx, ticket, before = ticket) {
  const [was, is] = [before, ticket].map(ticketFacts);
  const told = [is, { assigneeId: was.assigneeId }];
  tx.announce('ticket:updated', toTicket(ticket), ticketAudience(told));
  if (['siteId', 'offeredSiteId'].some((fact) => was[fact] && was[fact] !== is[fact])) {
    const { id, version } = ticket;
    tx.announce('ticket:gone', { id, version }, ticketAudience([was], { noneOf: told }));
  }
}

/**
 * Makes the same changes to rows of `selectTickets`, and gives those that changed. `changes` carries
 * the name of any site or assignee that it sets.
 */
export const applyChanges = (tx, tickets, changes, author) =>
  applyEach(
    tx,
    tickets.map((ticket) => ({ ticket, changes })),
    author,
  );

/** The same for `{ ticket, changes, events? }`s, where `events` tell of more than a field's change. */
export async function applyEach({ unscoped: tx }, edits, author) {
  const revisions = edits.map((edit) => revise(tx, edit)).filter(isChange);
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
  await followTickets(tx, revisions);

  for (const { before, ticket } of revisions) announceTicket(tx, ticket, before);
  const entries = revisions.flatMap((revision) => revision.entries);
  if (entries.length > 0) await recordEvents(tx, entries, author);
  return revisions.map(({ ticket }) => ticket);
}
