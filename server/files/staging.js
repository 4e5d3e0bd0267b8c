// Moves a checked file into the database, so that any process can record it, whenever.
import { nextRows, wherePosition } from '../db/positions.js';
import { rowById } from '../db/rows.js';
import { newId } from '../ids.js';
import { JOB_STARTED, startJob } from '../jobs/jobs.js';
import {
  alreadyImported,
  importsOfFile,
  interrupted,
  isImported,
  updateImport,
} from './imports.js';
import { rowReader } from './reading/rows.js';
import { inGroups, provideSites } from './sites.js';

// Recording in time order touches few pages of the indexes and counts. So each run of rows is
// sorted and cut into blocks, and the job takes the blocks of all runs by their earliest time.
const RUN = { characters: 3_000_000, batches: 100 };
export const BLOCK = { rows: 50, characters: 16_000 };
const BLOCK_ORDER = ['answeredAt', 'line'];
const BLOCKS_PER_WRITE = 40;

async function* runsOf(plan, now, siteIdOf) {
  const readRow = rowReader(plan, now);
  let [run, characters, batches] = [[], 0, 0];
  function finish() {
    const sorted = run.sort((a, b) => a.answeredAt - b.answeredAt);
    [run, characters, batches] = [[], 0, 0];
    return sorted;
  }
  for await (const rows of plan.batches()) {
    for (const row of rows) {
      const { response } = readRow(row);
      if (!response) continue;
      const { answeredAt, score, site, comment, answers } = response;
      const json = JSON.stringify([answeredAt, score, siteIdOf.get(site), comment, answers]);
      run.push({ answeredAt, line: row.line, json });
      if ((characters += json.length) >= RUN.characters) yield finish();
    }
    if (++batches === RUN.batches) yield finish();
  }
  yield finish();
}

function blocksOf(importId, run) {
  const blocks = [];
  let rows = BLOCK.rows;
  for (const { answeredAt, line, json } of run) {
    if (rows++ < BLOCK.rows && blocks.at(-1).content.length < BLOCK.characters) {
      blocks.at(-1).content += `,${json}`;
    } else {
      blocks.push({ importId, answeredAt, line, content: json });
      rows = 1;
    }
  }
  return blocks;
}

/** Removes the import's next `step.size` blocks, and gives these columns of them. */
export async function takeBlocks(tx, importId, step, columns = []) {
  const own = (query) => query.where('importId', '=', importId);
  const staged = own(tx.select('import_blocks')).select([...BLOCK_ORDER, ...columns]);
  const { rows: blocks, position } = await nextRows(staged, BLOCK_ORDER, step);
  const rest = wherePosition(own(tx.remove('import_blocks')), BLOCK_ORDER, '>', step.position);
  await wherePosition(rest, BLOCK_ORDER, '<=', position).execute();
  return { blocks, position };
}

export const rowsOfBlock = ({ content }) =>
  JSON.parse(`[${content}]`).map(([answeredAt, score, siteId, comment, answers]) => ({
    answeredAt,
    score,
    siteId,
    comment,
    answers,
  }));

/** The job exists from the start, so that it clears up if this process dies. */
async function beginImport(tx, details) {
  if (await isImported(tx, details)) throw alreadyImported();
  const [importId, { userId }] = [newId('f'), tx.viewer];
  const earlierTries = await importsOfFile(tx, details, ['staging']);
  const job = await startJob(tx, {
    kind: 'import',
    total: details.total,
    task: { importId, userId },
    startedBy: userId,
    outcome: { importId, skipped: details.skipped },
  });
  await tx.insert('imports', [
    {
      ...details,
      id: importId,
      seq: tx.next('lastImportSeq'),
      state: 'staging',
      jobId: job.id,
      createdBy: userId,
      createdAt: tx.now,
      stagedAt: tx.now,
    },
  ]);
  // A try that was cut off must not stand in the way of this one, which takes over its sites.
  for (const { id } of earlierTries) {
    await updateImport(tx, id, { state: 'undoing' });
    await tx.update('import_sites').set({ importId }).where('importId', '=', id).execute();
  }
  return job;
}

/** `details` are the import's own columns. Gives its job, once all that this needs is on disk. */
export async function stageImport({ write, now }, details, plan, siteNames) {
  const job = await write((tx) => beginImport(tx, details));
  const { importId } = job;
  const advance = (work, state = 'staging') =>
    write(async (tx) => {
      const row = await rowById(tx, 'imports', importId);
      if (row?.state !== 'staging') {
        const others = await importsOfFile(tx, details, ['staging', 'running', 'done']);
        throw others.length > 0 ? alreadyImported() : interrupted();
      }
      await updateImport(tx, importId, { state, stagedAt: tx.now });
      if (state !== 'staging') tx.announce(JOB_STARTED);
      return work?.(tx, row);
    });

  try {
    const siteIdOf = new Map();
    for (const names of inGroups(siteNames)) {
      const ids = await advance((tx, row) => provideSites(tx, row, names));
      names.forEach((name, at) => siteIdOf.set(name, ids[at]));
    }
    for await (const run of runsOf(plan, now, siteIdOf)) {
      if (run.length === 0) await advance();
      for (const blocks of inGroups(blocksOf(importId, run), BLOCKS_PER_WRITE)) {
        await advance((tx) => tx.insert('import_blocks', blocks));
      }
    }
    await advance(null, 'running');
    return job;
  } catch (error) {
    // If this write fails too, the job gives up by itself a little later.
    await advance(null, 'undoing').catch(() => {});
    throw error;
  }
}
