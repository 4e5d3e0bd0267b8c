import { announceChange } from '../announcements.js';
import { overwriting, rowById } from '../db/rows.js';
import { WAITING } from '../jobs/jobs.js';
import { newResponse, recordResponses } from '../responses/record.js';
import { getImportableSurvey, interrupted, latestSpan, updateImport } from './imports.js';
import { BLOCK, rowsOfBlock, takeBlocks } from './staging.js';

// A request that is staging writes several times a second.
const SILENCE_LIMIT_MS = 15_000;

/** Stores `{ answeredAt, score, siteId, comment, answers }`s. `answers` is pairs. Reacts to none. */
export function recordHistory(tx, survey, rows) {
  const toResponse = (row) => newResponse(tx, survey, { id: row.siteId }, row);
  return recordResponses(tx, rows.map(toResponse));
}

async function awaitRows(tx, { task }) {
  const { state, stagedAt } = await rowById(tx, 'imports', task.importId);
  if (state === 'running') return;
  if (state === 'staging' && Math.abs(tx.now - stagedAt) < SILENCE_LIMIT_MS) return WAITING;
  throw interrupted();
}

/** Notes that the latest `count` responses are the import's. */
async function extendSpans(tx, importId, count) {
  const lastSeq = tx.organisation.lastResponseSeq;
  const latest = await latestSpan(tx, importId);
  const firstSeq = latest?.lastSeq === lastSeq - count ? latest.firstSeq : lastSeq - count + 1;
  const extending = overwriting(['lastSeq'], 'importId', 'firstSeq');
  await tx.insert('import_spans', [{ importId, firstSeq, lastSeq }], extending);
}

async function recordSome(tx, { task: { importId }, position: after, size }) {
  const step = { position: after, size: Math.ceil(size / BLOCK.rows) };
  const { blocks, position } = await takeBlocks(tx, importId, step, ['content']);
  if (blocks.length === 0) return;
  const { surveyId } = await rowById(tx, 'imports', importId);
  const rows = blocks.flatMap(rowsOfBlock);
  await recordHistory(tx, await getImportableSurvey(tx, surveyId), rows);
  await extendSpans(tx, importId, rows.length);
  return { done: rows.length, rows: size, position };
}

async function finishImport(tx, { task }) {
  await updateImport(tx, task.importId, { state: 'done' });
  announceChange(tx, 'responses');
}

export const IMPORT_STAGES = [awaitRows, recordSome, finishImport];
