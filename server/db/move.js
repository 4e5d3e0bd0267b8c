// Copies an SQLite installation to PostgreSQL. The tables, their rows and the check are one
// transaction, so a move that is killed or fails leaves the database as empty as it was.
import { setImmediate as letQuerySend } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import { groupBy } from '../group-by.js';
import { OperatorError } from '../problems.js';
import { allFinished } from './all-finished.js';
import { hasLatestSchema, migrate } from './migrate.js';
import { openPostgres } from './postgres/engine.js';
import {
  beginLoading,
  hasTables,
  loadRows,
  readBack,
  setAsideIndexes,
} from './postgres/loading.js';
import { openSource } from './sqlite/source.js';
import { TABLES } from './tables.js';

const BATCH_CHARACTERS = 400_000;

/** The sum is the same in whichever order the rows come. */
const addToChecksum = (checksum, lines) =>
  lines.reduce((sum, line) => (sum + crc32(line)) % 2 ** 48, checksum);

const asLines = (rows) => rows.map((row) => JSON.stringify(row));

/** By size and not by count, since one row can hold 250 KB. */
function* batchesOf(allRows) {
  let [rows, lines, size] = [[], [], 0];
  for (const row of allRows) {
    rows.push(row);
    lines.push(JSON.stringify(row));
    size += lines.at(-1).length;
    if (size < BATCH_CHARACTERS) continue;
    yield { rows, lines };
    [rows, lines, size] = [[], [], 0];
  }
  if (rows.length > 0) yield { rows, lines };
}

/** SQLite's search index cannot be read back, so `index` derives each row's terms again. */
async function termsOf(rows, index) {
  const found = [];
  for (const [orgId, own] of groupBy(rows, (row) => row.orgId)) {
    const putTerms = (_table, entries) => found.push(...entries.map((one) => ({ orgId, ...one })));
    await index({ orgId, putTerms }, own);
  }
  return found;
}

/** Gives the sizes of the batches, and the checksum of their rows. */
async function copyTable({ source, trx, indexers }, { name, terms }, advance) {
  const copy = { sizes: [], checksum: 0 };

  async function* loads() {
    for (const { rows, lines } of batchesOf(source.rowsOf(name))) {
      yield [name, lines];
      if (terms) yield [terms, asLines(await termsOf(rows, indexers[name]))];
      copy.sizes.push(rows.length);
      copy.checksum = addToChecksum(copy.checksum, lines);
      advance(rows.length);
    }
  }

  // Each load is made ready while PostgreSQL stores the one before.
  const coming = loads();
  try {
    for (let next = await coming.next(); !next.done;) {
      const preparing = letQuerySend().then(() => coming.next());
      [next] = await allFinished([preparing, loadRows(trx, ...next.value)]);
    }
  } finally {
    await coming.return();
  }
  return copy;
}

async function checkTable({ source, trx }, { name, count, sizes, checksum }, advance) {
  const found = { count: 0, checksum: 0 };
  for await (const rows of readBack(trx, name, source.columnsOf(name), sizes)) {
    found.count += rows.length;
    found.checksum = addToChecksum(found.checksum, asLines(rows));
    if (rows.length > 0) advance(rows.length);
  }
  if (found.count !== count || found.checksum !== checksum) {
    throw new Error(`the copy of ${name} differs from the original`);
  }
}

async function copyAll(move) {
  const { source, target, trx, progress } = move;
  await beginLoading(trx);
  if (await hasTables(trx)) {
    throw new OperatorError(`${target.location} is not empty. Create a new one for DATABASE_URL.`);
  }
  await migrate({ ...target, changeSchema: (work) => work(trx) });
  const restorers = await setAsideIndexes(trx);

  const tables = [{ name: 'organisations' }, ...TABLES].map((table) => ({
    ...table,
    count: source.countOf(table.name),
  }));
  const total = tables.reduce((sum, { count }) => sum + count, 0);
  function bar(label, end) {
    let done = 0;
    return (more) => progress(label, (done += more), end);
  }

  const copying = bar('Copying', total);
  for (const table of tables) Object.assign(table, await copyTable(move, table, copying));
  const checking = bar('Checking', total);
  for (const table of tables) await checkTable(move, table, checking);
  const indexing = bar('Indexing', restorers.length);
  for (const restore of restorers) await restore().then(() => indexing(1));
  return total;
}

/** `indexers` has, for each table with search terms, what puts its rows in the index. */
export async function copyToPostgres({ dataDir, databaseUrl }, { indexers, progress, log }) {
  let source, target;
  try {
    source = openSource({ dataDir, log });
    if (!(await hasLatestSchema(source))) {
      throw new OperatorError(
        `${source.location} is from an earlier release. To upgrade it, start the server once without DATABASE_URL.`,
      );
    }
    target = openPostgres({ databaseUrl, log });
    const rows = await target.changeSchema((trx) =>
      copyAll({ source, target, trx, indexers, progress }),
    );
    return { rows, from: source.location, to: target.location };
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const side = target ? 'to DATABASE_URL' : `from DATA_DIR ${dataDir}`;
    throw new OperatorError(`Nothing was moved ${side}: ${error.message || error.code}`);
  } finally {
    await target?.close();
    source?.close();
  }
}
