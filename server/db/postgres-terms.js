// The search index on PostgreSQL: arrays of terms under GIN, which needs no extension or locale.
import { sql } from 'kysely';

// New entries wait in a list that every search reads whole. Whichever write fills the list has to
// file them all, so we file them sooner, on another connection.
const PENDING_KILOBYTES = 2048;
const ENTRIES_PER_FILING = 800;

export function postgresTerms({ kysely, insertRows, log }) {
  const unfiled = new Map();
  let isFiling = false;

  function fileWhenDue(table, added) {
    unfiled.set(table, (unfiled.get(table) ?? 0) + added);
    if (isFiling || unfiled.get(table) < ENTRIES_PER_FILING) return;
    unfiled.delete(table);
    isFiling = true;
    sql`select gin_clean_pending_list(${`${table}_index`})`
      .execute(kysely)
      .catch((err) => log.warn({ err }, 'Could not tidy the search index'))
      .finally(() => (isFiling = false));
  }

  return {
    tables: (names) =>
      names.flatMap((name) => [
        `create table ${name} (
        "orgId" text collate "C" not null, key bigint not null, terms integer[] not null)`,
        `create index ${name}_index on ${name} using gin (terms)
        with (gin_pending_list_limit = ${PENDING_KILOBYTES})`,
      ]),

    // A key that is added again keeps its earlier terms too, which only proposes it more often.
    add(trx, table, orgId, entries) {
      const rows = entries.map((entry) => ({ ...entry, orgId }));
      fileWhenDue(table, rows.length);
      return insertRows(trx, table, rows);
    },

    find: (handle, table, orgId, needs, range) =>
      needs.reduce(
        (query, terms) => query.where('terms', '&&', sql.val(terms)),
        handle
          .selectFrom(table)
          .select('key')
          .where('orgId', '=', orgId)
          .where('key', '>', range.after)
          .where('key', '<=', range.through),
      ),
  };
}
