// What a member does to one ticket, from the app or from chat. `tx` has their sight.
import { mayChangeTicket, mayWorkOn } from '../../domain/roles.js';
import { authorOf } from '../../domain/ticket-events.js';
import { isDone, STATUS_LABELS, statusSteps } from '../../domain/tickets.js';
import { referencedName } from '../db/references.js';
import { fieldProblem, forbidden, Problem } from '../problems.js';
import { applyChanges } from './apply.js';
import { recordEvents } from './events.js';
import { placeAt } from './open.js';
import { getTicketRow, toTicket } from './queries.js';
import { selectEvents, toEvent } from './timeline.js';

/** Refuses to undo a reopening or a rewording by someone else that the member has not seen. */
async function refuseUnseen(tx, ticket, changes, seenVersion, { userId }) {
  const since = await selectEvents(tx)
    .where('ticketId', '=', ticket.id)
    .where('kind', 'in', ['status', 'edit', 'erase'])
    .where('ticketVersion', '>', seenVersion)
    .orderBy('seq', 'desc')
    .execute();
  const wordings = ['title', 'description'].filter((field) => field in changes);
  for (const event of since.map(toEvent)) {
    const refusal = (code, field, act) =>
      fieldProblem(code, field, `${authorOf(event)} ${act} after you last saw it`);
    // Even the member who erased the words must not write them back from an old form.
    if (event.kind === 'erase' && event.text && wordings.length > 0) {
      throw refusal('wording_changed', wordings[0], "erased this ticket's response");
    }
    if (event.authorId === userId) continue;
    if (event.kind === 'status' && event.to === 'open' && 'status' in changes) {
      throw refusal('ticket_reopened', 'status', 'reopened this ticket');
    }
    if (wordings.includes(event.text))
      throw refusal('wording_changed', event.text, `changed the ${event.text}`);
  }
}

async function getTicketToWorkOn(tx, id) {
  const ticket = await getTicketRow(tx, id);
  if (!mayWorkOn(tx.viewer, ticket)) throw forbidden('Take this ticket first');
  return ticket;
}

function requireMove(from, to = from) {
  if (statusSteps(from, to)) return;
  const [was, wanted] = [from, to].map((status) => STATUS_LABELS[status].toLowerCase());
  throw new Problem('status_move', `This ticket is ${was}, so it cannot be set to ${wanted}`);
}

/** @param {Author} author */
export async function changeTicket(tx, id, { requestId, seenVersion, ...given }, author) {
  const before = await getTicketToWorkOn(tx, id);
  const changes = Object.fromEntries(Object.entries(given).filter(([, to]) => to !== undefined));
  if (!Object.entries(changes).every(([field, to]) => mayChangeTicket(tx.viewer, field, to))) {
    throw forbidden('Only an admin or manager can make this change');
  }
  if (seenVersion < before.version) await refuseUnseen(tx, before, changes, seenVersion, author);
  if (changes.description === null) changes.description = '';
  const isNew = (field) => field in changes && changes[field] !== before[field];
  if (isNew('siteId')) Object.assign(changes, await placeAt(tx, changes.siteId));
  if (isNew('assigneeId')) {
    changes.assigneeName = await referencedName(tx, 'assigneeId', changes.assigneeId);
  }
  requireMove(before.status, changes.status);
  const [ticket = before] = await applyChanges(tx, [before], changes, author);
  return toTicket(ticket);
}

/** Staff who lose the race no longer see the ticket, but are still told why. */
export async function takeTicket(tx, id, author) {
  const { userId, siteIds } = tx.viewer;
  const found = await getTicketRow(tx.unscoped, id);
  const wasOffered = siteIds?.includes(found.siteId) && !isDone(found.status);
  const before = wasOffered ? found : await getTicketRow(tx, id);
  if (before.assigneeId === userId) return toTicket(before);
  if (before.assigneeId) throw new Problem('ticket_taken', 'Someone else has this ticket already');
  const assigneeName = await referencedName(tx, 'assigneeId', userId);
  const [ticket] = await applyChanges(tx, [before], { assigneeId: userId, assigneeName }, author);
  return toTicket(ticket);
}

export async function addComment(tx, id, text, author) {
  const ticket = await getTicketToWorkOn(tx, id);
  const [event] = await recordEvents(tx, [{ ticket, kind: 'comment', text }], author);
  return event;
}
