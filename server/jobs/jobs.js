// Long work goes in short writes. Each stores how far it got, so any process can carry on.
import { may } from '../../domain/roles.js';
import { rowById } from '../db/rows.js';
import { newId } from '../ids.js';
import { notFound, serverFault } from '../problems.js';
import { pause } from '../time.js';

/**
 * @callback Stage One step of one part of a job. A kind of job is a list of stages.
 * @param {Tx} tx
 * @param {{ task: object, position: any, size: number, outcome: object }} step What the job was
 *   started with, where this stage got to (null at first), how many rows to take, and the fields
 *   that this kind of job adds to its record.
 * @returns {Promise<{ done?, rows?, position?, outcome? } | void>} `done` counts towards the job's
 *   total, and `rows` is how many it took, if not the same. With no `position` it ends. `WAITING`
 *   asks for the same step again, a little later.
 */

export const JOB_STARTED = 'job:started';
export const WAITING = Symbol('waiting');
const LOOK_AGAIN_MS = 25;

const toJob = ({ id, kind, state, done, total, message, outcome }) => ({
  id,
  kind,
  state,
  done,
  total,
  message: state === 'failed' ? message : null,
  ...JSON.parse(outcome),
});

export async function startJob(tx, { kind, total, task = null, startedBy = null, outcome = null }) {
  const job = { id: newId('j'), kind, state: 'running', done: 0, total, message: null };
  const row = { ...job, startedBy, task: JSON.stringify(task), outcome: JSON.stringify(outcome) };
  await tx.insert('jobs', [row]);
  tx.announce(JOB_STARTED);
  return toJob(row);
}

export async function getJob(db, id, viewer) {
  const row = await rowById(db, 'jobs', id);
  if (!row || (row.startedBy !== viewer.userId && !may(viewer, 'administer')))
    throw notFound('Job');
  return toJob(row);
}

export async function waitForJob(db, id, viewer) {
  for (;;) {
    await pause(LOOK_AGAIN_MS);
    const { state } = await getJob(db, id, viewer);
    if (state === 'done') return;
    if (state === 'failed') throw serverFault();
  }
}

const updateJob = (tx, id, columns) =>
  tx.update('jobs').set(columns).where('id', '=', id).execute();

// A task can hold the very words that the job has erased.
const FORGOTTEN = { task: null, position: null };

/** Ends a job where it is, if it is still running. */
export const stopJob = (tx, id, message) =>
  tx
    .update('jobs')
    .set({ ...FORGOTTEN, state: 'failed', message })
    .where('id', '=', id)
    .where('state', '=', 'running')
    .execute();

/** A kind with `rollBack` stages goes through those first. Until then only its message tells. */
export async function failJob(tx, id, kinds, message) {
  const row = await rowById(tx, 'jobs', id);
  const { rollBack, onFailure } = kinds[row.kind] ?? {};
  if (rollBack && !row.message) return updateJob(tx, id, { stage: 0, position: null, message });
  await stopJob(tx, id, message);
  onFailure?.(tx);
}

/** Takes the job's next step. Gives the job as it now stands, with the `rows` that this step did. */
export async function stepJob(tx, id, kinds, size) {
  const row = await rowById(tx, 'jobs', id);
  if (row?.state !== 'running') return null;
  const stages = kinds[row.kind][row.message ? 'rollBack' : 'stages'];
  const [task, from, soFar] = [row.task, row.position, row.outcome].map((text) => JSON.parse(text));
  const result = await stages[row.stage](tx, { task, position: from, size, outcome: soFar });
  if (result === WAITING) return { ...row, isWaiting: true };
  const { done = 0, rows = done, position = null, outcome = soFar } = result ?? {};
  const stage = position === null ? row.stage + 1 : row.stage;
  const ending = row.message ? { state: 'failed', done: 0 } : { state: 'done', done: row.total };
  const columns =
    stage === stages.length
      ? { ...FORGOTTEN, ...ending }
      : { stage, position: JSON.stringify(position), done: Math.min(row.done + done, row.total) };
  await updateJob(tx, id, { ...columns, outcome: JSON.stringify(outcome) });
  return { ...row, ...columns, rows };
}

export const removeJobs = (tx) => tx.remove('jobs').execute();
