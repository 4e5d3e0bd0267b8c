// Takes back all that an import added, when an admin asks and when it fails.
import { announceChange } from '../announcements.js';
import { rowById } from '../db/rows.js';
import { announceErasure, eraseArrivals } from '../erasing/responses.js';
import { getJob, startJob, stopJob, WAITING } from '../jobs/jobs.js';
import { notFound } from '../problems.js';
import { latestSpan, updateImport } from './imports.js';
import { withdrawSites } from './sites.js';
import { takeBlocks } from './staging.js';

export async function undoImport(tx, importId) {
  const row = await rowById(tx, 'imports', importId);
  if (!row) throw notFound('Import');
  const earlier = await getJob(tx, row.jobId, tx.viewer);
  if (earlier.kind === 'undo_import' && earlier.state === 'running') return earlier;
  await stopJob(tx, earlier.id, 'The import was undone');
  const { userId } = tx.viewer;
  const job = await startJob(tx, {
    kind: 'undo_import',
    total: earlier.state === 'running' ? earlier.done : row.total,
    task: { importId, userId },
    startedBy: userId,
    outcome: { importId },
  });
  await updateImport(tx, importId, { state: 'undoing', jobId: job.id });
  return job;
}

const of = ({ importId }, query) => query.where('importId', '=', importId);

async function beginUndoing(tx, { task }) {
  await updateImport(tx, task.importId, { state: 'undoing' });
}

async function dropBlocks(tx, { task, ...step }) {
  const { blocks, position } = await takeBlocks(tx, task.importId, step);
  return { rows: blocks.length, position };
}

/** Erases up to `most` responses from the end of the latest span. Gives how many it covered. */
async function shortenSpans(tx, task, most) {
  const span = await latestSpan(tx, task.importId);
  if (!span) return 0;
  const from = Math.max(span.firstSeq, span.lastSeq - most + 1);
  await eraseArrivals(tx, from, span.lastSeq, task);
  const shortened =
    from > span.firstSeq
      ? tx.update('import_spans').set({ lastSeq: from - 1 })
      : tx.remove('import_spans');
  await of(task, shortened).where('firstSeq', '=', span.firstSeq).execute();
  return span.lastSeq - from + 1;
}

async function eraseSome(tx, { task, position, size }) {
  let done = 0;
  while (done < size) {
    const covered = await shortenSpans(tx, task, size - done);
    if (covered === 0) return { done };
    done += covered;
  }
  return { done, position: position + done };
}

async function dropSites(tx, { task, size }) {
  const added = await of(task, tx.select('import_sites')).selectAll().limit(size).execute();
  if (added.length === 0) return;
  // Another import may have rows for these sites that it has yet to record.
  const underWay = tx.select('imports').select('id').where('state', 'in', ['staging', 'running']);
  if (await underWay.executeTakeFirst()) return WAITING;
  const ids = added.map(({ siteId }) => siteId);
  await of(task, tx.remove('import_sites')).where('siteId', 'in', ids).execute();
  await withdrawSites(tx, (await rowById(tx, 'imports', task.importId)).surveyId, added);
  return { rows: added.length, position: ids.at(-1) };
}

async function forgetImport(tx, { task }) {
  await tx.remove('imports').where('id', '=', task.importId).execute();
  announceChange(tx, 'responses');
}

export const UNDO_STAGES = [
  ...[beginUndoing, dropBlocks, eraseSome, announceErasure],
  ...[dropSites, forgetImport],
];
