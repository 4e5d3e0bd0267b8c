// One change to many tickets, as a job. Which tickets is settled at the start, because the change
// itself moves them in the list.
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { may } from '../../domain/roles.js';
import { statusPath } from '../../domain/tickets.js';
import { rowsAt } from '../db/candidates.js';
import { referencedName } from '../db/references.js';
import { startJob } from '../jobs/jobs.js';
import { forbidden, unknownId } from '../problems.js';
import { findViewer } from '../sites/scopes.js';
import { applyChanges } from './apply.js';
import { findTickets } from './list.js';
import { selectTickets } from './queries.js';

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

async function allNamed(db, givenIds) {
  const ids = [...new Set(givenIds)];
  const found = await rowsAt(db.select('tickets').select(['id', 'number']), 'id', ids);
  if (found.length < ids.length) throw unknownId('ids', 'Ticket');
  return found;
}

/** The numbers of the tickets that a request is for. */
export async function chooseForBulk(db, { ids, filter, change }) {
  await referencedName(db, 'assigneeId', change.assigneeId);
  const found = await (ids ? allNamed(db, ids) : allMatching(db, filter));
  return [...new Set(found.map(({ number }) => number))];
}

export function startBulkChange(tx, numbers, change) {
  const { userId } = tx.viewer;
  const job = { kind: 'bulk', total: numbers.length, startedBy: userId, outcome: { skipped: 0 } };
  return startJob(tx, { ...job, task: { numbers, change, userId } });
}

async function changeSome(tx, { task: { numbers, change, userId }, position, size, outcome }) {
  const viewer = await findViewer(tx, userId);
  if (!viewer || !may(viewer, 'manageTickets')) {
    throw forbidden('Whoever started this change can no longer manage tickets');
  }
  const [start, end] = [position ?? 0, (position ?? 0) + size];
  const some = numbers.slice(start, end);
  const inSight = await selectTickets(tx.as(viewer)).where('number', 'in', some).execute();
  const tickets = inSight.filter(({ status }) => statusPath(status, change.status ?? status));
  const changes = { ...change };
  if ('assigneeId' in change) {
    changes.assigneeName = await referencedName(tx, 'assigneeId', change.assigneeId);
  }
  await applyChanges(tx, tickets, changes, { userId, inBulk: true });
  return {
    done: some.length,
    position: end < numbers.length ? end : null,
    outcome: { skipped: outcome.skipped + some.length - tickets.length },
  };
}

export const BULK_STAGES = [changeSome];
