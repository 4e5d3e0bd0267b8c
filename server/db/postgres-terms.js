// The search index on PostgreSQL: arrays of terms under GIN, which needs no extension or locale.
import { sql } from 'kysely';

export const postgresTerms = (insertRows) => ({
  tables: (names) =>
    names.flatMap((name) => [
      `create table ${name} (
        "orgId" text collate "C" not null, key bigint not null, terms integer[] not null)`,
      // Every search reads the whole list of pending entries, so it is kept short.
      `create index ${name}_index on ${name} using gin (terms) with (gin_pending_list_limit = 512)`,
    ]),

  // A key that is added again keeps its earlier terms too, which only proposes it more often.
  add(trx, table, orgId, entries) {
    const rows = entries.map((entry) => ({ ...entry, orgId }));
    return insertRows(trx, table, rows);
  },

  find: (kysely, table, orgId, needs, range) =>
    needs.reduce(
      (query, terms) => query.where('terms', '&&', sql.val(terms)),
      kysely
        .selectFrom(table)
        .select('key')
        .where('orgId', '=', orgId)
        .where('key', '>', range.after)
        .where('key', '<=', range.through),
    ),
});
