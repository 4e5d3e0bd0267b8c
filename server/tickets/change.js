import { mayChangeTicket } from '../../domain/roles.js';
import { authorOf } from '../../domain/ticket-events.js';
import { isDone } from '../../domain/tickets.js';
import { referencedName } from '../db/references.js';
import { fieldProblem, forbidden } from '../problems.js';
import { applyChanges } from './apply.js';
import { recordEvents } from './events.js';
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

export async function changeTicket(tx, id, { requestId, seenVersion, ...given }, member) {
  const before = await getTicketRow(tx, id, member);
  const changes = Object.fromEntries(Object.entries(given).filter(([, to]) => to !== undefined));
  if (!Object.entries(changes).every(([field, to]) => mayChangeTicket(member, field, to))) {
    throw forbidden('Only an admin or manager can make this change');
  }
  if (seenVersion < before.version) await refuseUnseen(tx, before, changes, seenVersion, member);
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
  const author = { userId: member.userId, requestId };
  const [ticket = before] = await applyChanges(tx, [before], changes, author);
  return toTicket(ticket);
}

export async function addComment(tx, id, { text, requestId }, member) {
  const ticket = await getTicketRow(tx, id, member);
  const author = { userId: member.userId, requestId };
  const [event] = await recordEvents(tx, [{ ticket, kind: 'comment', text }], author);
  return event;
}
