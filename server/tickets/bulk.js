// One change to many tickets, as a job. Which tickets is settled at the start, because the change
// itself moves them in the list.
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { may } from '../../domain/roles.js';
import { matchesTicketFilter, statusPath } from '../../domain/tickets.js';
import { rowsAt } from '../db/candidates.js';
import { referencedName } from '../db/references.js';
import { startJob } from '../jobs/jobs.js';
import { forbidden, unknownId } from '../problems.js';
import { findViewer } from '../sites/scopes.js';
import { applyChanges } from './apply.js';
import { announceBulkEnd, MOST_TOLD_SINGLY, tellingOnlyAssignees } from './bulk-news.js';
import { findTickets } from './list.js';
import { selectTickets, toTicket } from './queries.js';

const CHOSEN_AT_ONCE = 2000;

const select = (_db, tickets) => tickets.select(['number', 'position']);

async function allMatching(db, filter) {
  const found = [];
  for (let rows; !rows || rows.length === CHOSEN_AT_ONCE; await yieldToOthers()) {
    const after = found.at(-1)?.position;
    rows = await findTickets(db, filter, { after, wanted: CHOSEN_AT_ONCE, select });
    found.push(...rows);
  }
  return found;
}

const allNamed = (db, ids) => rowsAt(db.select('tickets').select(['id', 'number']), 'id', ids);

/** The numbers of the tickets that a request is for, oldest first. */
export async function chooseForBulk(db, { ids, filter }) {
  const found = await (ids ? allNamed(db, ids) : allMatching(db, filter));
  return [...new Set(found.map(({ number }) => number))].sort((a, b) => a - b);
}

/**
 * The job's task for the `chosen` numbers. Its refusals are apart from the choosing, so that a repeated
 * request is still answered once the change has taken a ticket out of the caller's sight.
 */
export async function describeBulk(db, chosen, { ids, filter, change, throughNumber = Infinity }) {
  if (chosen.length < new Set(ids).size) throw unknownId('ids', 'Ticket');
  await referencedName(db, 'assigneeId', change.assigneeId);
  const numbers = chosen.filter((number) => number <= throughNumber);
  return { numbers, filter, change, userId: db.viewer.userId };
}

export function startBulkChange(tx, task) {
  const job = { kind: 'bulk', total: task.numbers.length, startedBy: task.userId };
  return startJob(tx, { ...job, task, outcome: { skipped: 0 } });
}

/** One that has left the filter is spared: closing all that are resolved must not close a reopened one. */
function canChange(row, { filter, change }, viewer) {
  // A ticket does not show which responses have joined it.
  const stillMatches =
    !filter || matchesTicketFilter(toTicket(row), { ...filter, responseId: null }, viewer);
  return stillMatches && statusPath(row.status, change.status ?? row.status) !== null;
}

async function changeSome(tx, { task, position, size, outcome }) {
  const { numbers, change, userId } = task;
  const viewer = await findViewer(tx, userId);
  if (!viewer || !may(viewer, 'manageTickets')) {
    throw forbidden('Whoever started this change can no longer manage tickets');
  }
  const changes = { ...change };
  if ('assigneeId' in change) {
    changes.assigneeName = await referencedName(tx, 'assigneeId', change.assigneeId);
  }
  const [start, end] = [position ?? 0, (position ?? 0) + size];
  const some = numbers.slice(start, end);
  const inSight = await selectTickets(tx.as(viewer)).where('number', 'in', some).execute();
  const tickets = inSight.filter((row) => canChange(row, task, viewer));

  const isLarge = numbers.length > MOST_TOLD_SINGLY;
  const author = { userId, inBulk: true };
  await applyChanges(isLarge ? tellingOnlyAssignees(tx) : tx, tickets, changes, author);
  if (isLarge && end >= numbers.length) announceBulkEnd(tx);
  return {
    done: some.length,
    position: end < numbers.length ? end : null,
    outcome: { skipped: outcome.skipped + some.length - tickets.length },
  };
}

export const BULK_STAGES = [changeSome];
