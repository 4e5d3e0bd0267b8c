import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { OperatorError } from '../../problems.js';
import { SqliteCompiler } from '../compilers.js';
import { groupCommits } from './commits.js';
import { sqliteSchema } from './schema.js';
import { sqliteTerms } from './terms.js';

class Dialect extends SqliteDialect {
  createQueryCompiler = () => new SqliteCompiler();
}

export function openSqlite({ dataDir, create }) {
  const file = join(dataDir, 'survey-feedback.db');
  if (create) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  else if (!existsSync(file)) throw new OperatorError(`There is no database at ${file}`);

  const sqlite = new Database(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL'); // WAL's default does not sync each commit.
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON'); // Erased text must not stay in free pages.
  sqlite.pragma('cache_size = -8000');
  sqlite.pragma('temp_store = MEMORY'); // Each write's savepoint keeps a journal there.
  sqlite.pragma('wal_autocheckpoint = 4000'); // Intake rewrites the same pages again and again.

  const statements = new LRUCache({
    maxSize: 500_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => sqlite.prepare(text),
  });
  const database = { prepare: (text) => statements.memo(text) };
  const kysely = new Kysely({ dialect: new Dialect({ database }) });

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
    terms: sqliteTerms,
    location: file,
    transaction: groupCommits(kysely, sqlite),
    // One writer runs at a time, so there is nothing more to lock.
    lockRow: (query) => query,
    lockSchema: async () => {},
    schema: sqliteSchema,
    isUnavailable: (error) => /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)/.test(error.code),
    isMissingParent: (error) => error.code === 'SQLITE_CONSTRAINT_FOREIGNKEY',
    whileLeader: (_name, job, signal) => job(signal),
    linkProcesses: async () => null,
    // One step, so that the running server's writes cannot keep restarting the copy.
    backup: (target) => sqlite.backup(target, { progress: ({ totalPages }) => totalPages }),
    close: async () => void sqlite.close(),
  };
}
