import { existsSync } from 'node:fs';
import { Kysely, SqliteDialect } from 'kysely';
import { lockFolder, prepareFolder } from './folder.js';
import { openFile } from './open.js';

/** A stopped installation, to read whole. Nothing is written to it, and no server starts on it. */
export function openSource({ dataDir, log }) {
  const file = prepareFolder(dataDir, { create: false, log });
  const unlock = lockFolder(dataDir);
  // On closing, a writable connection folds a killed server's log into the database, while a
  // read-only one leaves behind any log that it had to make.
  const sqlite = openFile(file, { readonly: existsSync(`${file}-wal`) });
  sqlite.pragma('query_only = ON');

  return {
    location: file,
    kysely: new Kysely({ dialect: new SqliteDialect({ database: sqlite }) }),
    countOf: (table) => sqlite.prepare(`select count(*) from ${table}`).pluck().get(),
    columnsOf: (table) => sqlite.pragma(`table_info(${table})`).map(({ name }) => name),
    rowsOf: (table) => sqlite.prepare(`select * from ${table}`).iterate(),
    close() {
      sqlite.close();
      unlock();
    },
  };
}
