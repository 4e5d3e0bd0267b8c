// A member who leaves may hold thousands of tickets, so all but the first few are freed by a job.
import { countRows } from '../db/rows.js';
import { startJob } from '../jobs/jobs.js';
import { applyChanges } from './apply.js';
import { selectTickets } from './queries.js';

const FREED_AT_ONCE = 100;

const heldBy = (tx, assigneeId) => selectTickets(tx).where((eb) => eb.and({ assigneeId, done: 0 }));

async function unassignSome(tx, { task: { assigneeId, userId }, size }) {
  const tickets = await heldBy(tx, assigneeId).orderBy('position').limit(size).execute();
  await applyChanges(tx, tickets, { assigneeId: null }, { userId });
  // Those that are left are found again from the start, as a change of priority moves a ticket.
  return { done: tickets.length, position: tickets.length === size ? 'more' : null };
}

export const UNASSIGN_STAGES = [unassignSome];

export async function unassignOpenTickets(tx, assigneeId, { userId }) {
  const task = { assigneeId, userId };
  const { position } = await unassignSome(tx, { task, size: FREED_AT_ONCE });
  if (!position) return;
  const total = await countRows(heldBy(tx, assigneeId));
  await startJob(tx, { kind: 'unassign', total, task, startedBy: userId });
}
