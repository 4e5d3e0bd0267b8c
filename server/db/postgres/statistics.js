// A statement is planned once, and on an empty table every index looks alike. PostgreSQL would take
// a minute to measure a table that has filled, and plan again; a first import cannot wait that long.
import { sql } from 'kysely';

const SIZES = [200, 2000, 20_000];

/** Gives a function to call with each table and the number of rows that a commit has written to it. */
export function measuringNewTables(kysely, log) {
  const written = new Map();
  let measuring = Promise.resolve();

  async function measureIfBelow(table, size) {
    const { rows } =
      await sql`select reltuples from pg_class where oid = ${table}::regclass`.execute(kysely);
    if (rows[0].reltuples < size / 2)
      await sql`analyze (skip_locked) ${sql.table(table)}`.execute(kysely);
  }

  return function noteWritten(table, count) {
    const before = written.get(table) ?? 0;
    written.set(table, before + count);
    const size = SIZES.findLast((rows) => before < rows && rows <= before + count);
    if (!size) return;
    measuring = measuring
      .then(() => measureIfBelow(table, size))
      .catch((err) => log.warn({ err }, 'Could not update the statistics of a table'));
  };
}
