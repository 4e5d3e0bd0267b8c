import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { OperatorError } from '../problems.js';
import { SqliteCompiler } from './compilers.js';
import { sqliteTerms } from './sqlite-terms.js';

class Dialect extends SqliteDialect {
  createQueryCompiler = () => new SqliteCompiler();
}

/** Fixed statistics give every database the same plans, whatever its age. */
const plannerHints = ({ responsesPerKey }) => [
  'analyze sqlite_schema', // Makes the table of statistics, and later reads it.
  ...Object.entries(responsesPerKey).map(([index, rows]) => {
    const figures = [100 * rows[0], ...rows].join(' ');
    return `insert into sqlite_stat1 values ('responses', '${index}', '${figures}')`;
  }),
  'analyze sqlite_schema',
];

/** Writes that queue up during one turn of the event loop share a commit, and so one disk sync. */
function groupCommits(kysely, sqlite) {
  let waiting = [];

  async function attempt(work, connection) {
    sqlite.exec('savepoint work');
    try {
      const result = await work(connection);
      sqlite.exec('release work');
      return { result };
    } catch (error) {
      // After a full disk SQLite has already rolled everything back.
      if (!sqlite.inTransaction) throw error;
      sqlite.exec('rollback to work; release work');
      return { error };
    }
  }

  async function commit(group, connection) {
    sqlite.exec('begin immediate');
    try {
      for (const entry of group) entry.outcome = await attempt(entry.work, connection);
      sqlite.exec('commit');
    } finally {
      if (sqlite.inTransaction) sqlite.exec('rollback');
    }
  }

  async function flush() {
    const group = waiting;
    waiting = [];
    try {
      await kysely.connection().execute((connection) => commit(group, connection));
    } catch (error) {
      for (const entry of group) entry.outcome = { error };
    }
    for (const { outcome, resolve, reject } of group) {
      if (outcome.error) reject(outcome.error);
      else resolve(outcome.result);
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(flush);
    });
}

export function openSqlite({ dataDir, create }) {
  const file = join(dataDir, 'survey-feedback.db');
  if (create) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  else if (!existsSync(file)) throw new OperatorError(`There is no database at ${file}`);

  const sqlite = new Database(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL'); // WAL's default does not sync each commit.
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = FAST');
  sqlite.pragma('cache_size = -32000');
  sqlite.pragma('temp_store = MEMORY'); // Each write's savepoint keeps a journal there.
  sqlite.pragma('wal_autocheckpoint = 10000'); // Intake rewrites the same pages again and again.

  const statements = new LRUCache({
    maxSize: 500_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => sqlite.prepare(text),
  });
  const database = { prepare: (text) => statements.memo(text), close: () => sqlite.close() };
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
    send: (_trx, query) => query.execute(),
    // One writer runs at a time, so there is nothing more to lock.
    lockRow: (query) => query,
    lockSchema: async () => {},
    schema: {
      text: 'text',
      compact: 'without rowid',
      appendOnly: (table) =>
        ['update', 'delete'].map(
          (action) => `create trigger ${table}_no_${action} before ${action} on ${table}
            begin select raise(abort, '${table} is append-only'); end`,
        ),
      plannerHints,
      termTables: sqliteTerms.tables,
      extras: [],
    },
    isUnavailable: (error) => /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)/.test(error.code),
    isMissingParent: (error) => error.code === 'SQLITE_CONSTRAINT_FOREIGNKEY',
    whileLeader: (_name, job, signal) => job(signal),
    linkProcesses: async () => null,
    // One step, so that the running server's writes cannot keep restarting the copy.
    backup: (target) => sqlite.backup(target, { progress: ({ totalPages }) => totalPages }),
    close: () => kysely.destroy().finally(database.close),
  };
}
