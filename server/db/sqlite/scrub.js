import { TABLES } from '../tables.js';

/** Moving rows between pages leaves stale copies, so after an erasure the file is written afresh. */
export function scrubIfDue(sqlite, log) {
  const finds = (query) => sqlite.prepare(query).get() !== undefined;
  try {
    if (!finds(`select 1 from sqlite_schema where name = 'scrub_due'`)) return;
    if (!finds('select 1 from scrub_due')) return;
    log.info('Rewriting the database file, so that it keeps nothing of what was erased');
    // FTS5 keeps the terms of a deleted row until it merges them away.
    for (const terms of TABLES.flatMap((table) => table.terms ?? [])) {
      sqlite.exec(`insert into ${terms} (${terms}) values ('optimize')`);
    }
    sqlite.exec('pragma temp_store = FILE; vacuum; delete from scrub_due');
  } catch (err) {
    log.warn({ err }, 'Could not rewrite the database file. The next stop tries again.');
  }
}
