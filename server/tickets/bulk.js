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
import { numbersAfter, packNumbers } from './number-set.js';
import { selectTickets, toTicket } from './queries.js';

const CHOSEN_AT_ONCE = 2000;

const select = (_db, tickets) => tickets.select(['number', 'position', 'siteId']);

async function allMatching(db, filter, throughNumber) {
  const found = [];
  for (let rows; !rows || rows.length === CHOSEN_AT_ONCE; await yieldToOthers()) {
    const after = found.at(-1)?.position;
    rows = await findTickets(db, filter, { after, wanted: CHOSEN_AT_ONCE, select });
    found.push(...rows);
  }
  return found.filter(({ number }) => number <= throughNumber);
}

const allNamed = (db, ids) => rowsAt(select(db, db.select('tickets').select('id')), 'id', ids);

const distinct = (rows, column) => [...new Set(rows.map((row) => row[column]))];

/** The job's task: which tickets the request is for, and what to do with them. */
export async function describeBulk(db, { ids, filter, change, throughNumber = Infinity }) {
  const found = await (ids ? allNamed(db, ids) : allMatching(db, filter, throughNumber));
  const numbers = packNumbers(distinct(found, 'number').sort((a, b) => a - b));
  return { numbers, siteIds: distinct(found, 'siteId'), filter, change, userId: db.viewer.userId };
}

/** Not asked of a repeated request, whose own change may have taken a ticket out of sight. */
export async function requireKnownIds(db, { ids, change }, { numbers }) {
  if (numbers.count < new Set(ids).size) throw unknownId('ids', 'Ticket');
  await referencedName(db, 'assigneeId', change.assigneeId);
}

export async function startBulkChange(tx, request, task) {
  await requireKnownIds(tx, request, task);
  const job = { kind: 'bulk', total: task.numbers.count, startedBy: task.userId };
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
  const some = numbersAfter(numbers, position ?? 0, size);
  const hasMore = some.at(-1) < numbers.last;
  const inSight = await selectTickets(tx.as(viewer)).where('number', 'in', some).execute();
  const tickets = inSight.filter((row) => canChange(row, task, viewer));

  const isLarge = numbers.count > MOST_TOLD_SINGLY;
  const author = { userId, inBulk: true };
  await applyChanges(isLarge ? tellingOnlyAssignees(tx) : tx, tickets, changes, author);
  if (isLarge && !hasMore) announceBulkEnd(tx, task.siteIds);
  return {
    done: some.length,
    position: hasMore ? some.at(-1) : null,
    outcome: { skipped: outcome.skipped + some.length - tickets.length },
  };
}

export const BULK_STAGES = [changeSome];
