// The search index on PostgreSQL: arrays of terms under GIN, which needs no extension or locale.
import { sql } from 'kysely';
import { unindexed } from '../filters.js';
import { overwriting } from '../rows.js';

// New entries wait in a list that every search reads whole. Whichever write fills the list has to
// file them all, so we file them sooner, on another connection.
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
    put(trx, table, orgId, entries) {
      const rows = entries.map((entry) => ({ ...entry, orgId }));
      fileWhenDue(table, rows.length);
      return insertRows(trx, table, rows, overwriting(['terms'], 'key'));
    },

    remove: (trx, table, orgId, keys) =>
      trx.deleteFrom(table).where('orgId', '=', orgId).where('key', 'in', keys).execute(),

    find: (handle, table, orgId, needs) =>
      needs.reduce(
        (query, terms) => query.where('terms', '&&', sql.val(terms)),
        // The planner must not walk the primary key in place of the terms.
        handle.selectFrom(table).select('key').where(unindexed('orgId'), '=', orgId),
      ),
  };
}
