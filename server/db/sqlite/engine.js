import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { SqliteCompiler } from '../compilers.js';
import { createCheckpoints } from './checkpoints.js';
import { groupCommits } from './commits.js';
import { lockFolder, prepareFolder } from './folder.js';
import { openFile } from './open.js';
import { sqliteSchema } from './schema.js';
import { scrubIfDue } from './scrub.js';
import { sqliteTerms } from './terms.js';

class Dialect extends SqliteDialect {
  createQueryCompiler = () => new SqliteCompiler();
}

export function openSqlite({ dataDir, create, alone, log }) {
  const file = prepareFolder(dataDir, { create, log });
  const unlock = alone ? lockFolder(dataDir) : null;

  const sqlite = openFile(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL'); // WAL's default does not sync each commit.
  sqlite.pragma('fullfsync = ON'); // On macOS a plain sync stops at the drive's cache.
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON'); // Erased text must not stay in free pages.
  sqlite.pragma('cache_size = -32000');
  const checkpoints = createCheckpoints(sqlite, log);

  const statements = new LRUCache({
    maxSize: 500_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => sqlite.prepare(text),
  });
  const database = { prepare: (text) => statements.memo(text) };
  const kysely = new Kysely({ dialect: new Dialect({ database }) });
  const transaction = groupCommits(kysely, sqlite, checkpoints.afterCommit);

  /** One prepared statement, run for each row. */
  function insertRows(trx, table, rows, onConflict) {
    const columns = Object.keys(rows[0]);
    const insert = trx
      .insertInto(table)
      .values(Object.fromEntries(columns.map((name) => [name, 0])));
    const { sql, parameters } = (onConflict ? insert.onConflict(onConflict) : insert).compile();
    const statement = database.prepare(sql);
    const shared = parameters.slice(columns.length);
    const run = (row) =>
      statement.run(
        columns.map((name) => row[name]),
        shared,
      ).changes;
    return rows.reduce((written, row) => written + run(row), 0);
  }

  return {
    kysely,
    insertRows,
    noteWritten() {},
    terms: sqliteTerms,
    location: file,
    transaction,
    blocksProcess: true,
    // One writer runs at a time, so there is nothing more to lock.
    lockRow: (query) => query,
    changeSchema: transaction,
    // Each write's savepoint keeps a journal there. Migrations sort whole tables, so they use the disk.
    schemaIsReady: () => sqlite.pragma('temp_store = MEMORY'),
    schema: sqliteSchema,
    isUnavailable: (error) => /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)/.test(error.code),
    isMissingParent: (error) => error.code === 'SQLITE_CONSTRAINT_FOREIGNKEY',
    whileLeader: (_name, job, signal) => job(signal),
    linkProcesses: async () => null,
    // One step, so that the running server's writes cannot keep restarting the copy.
    backup: (target) => sqlite.backup(target, { progress: ({ totalPages }) => totalPages }),
    async close() {
      if (alone) scrubIfDue(sqlite, log);
      await checkpoints.closeDatabase();
      unlock?.();
    },
  };
}
