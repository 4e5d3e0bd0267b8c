// The search index on PostgreSQL: arrays of terms under GIN, which needs no extension or locale.
// GIN has no order, so a row also has a term for each block of keys that it lies in.
import { sql } from 'kysely';
import { factTerm } from './terms.js';

const BLOCK_SIZES = [2 ** 11, 2 ** 14, 2 ** 17];
const MAX_BLOCKS = 8;

const blockTerm = (orgId, size, key) => factTerm(orgId, 'block', size, Math.floor(key / size));

function blocksCovering(orgId, { after, through }) {
  const step =
    BLOCK_SIZES.find((size) => through - after <= size * MAX_BLOCKS) ?? BLOCK_SIZES.at(-1);
  const terms = [];
  for (let key = after - (after % step); key <= through; key += step) {
    terms.push(blockTerm(orgId, step, key));
  }
  return terms;
}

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
    const rows = entries.map(({ key, terms }) => ({
      orgId,
      key,
      terms: [...terms, ...BLOCK_SIZES.map((size) => blockTerm(orgId, size, key))],
    }));
    return insertRows(trx, table, rows);
  },

  find: (kysely, table, orgId, needs, range) =>
    [...needs, blocksCovering(orgId, range)].reduce(
      (query, terms) => query.where('terms', '&&', sql.val(terms)),
      kysely
        .selectFrom(table)
        .select('key')
        .where('orgId', '=', orgId)
        .where('key', '>', range.after)
        .where('key', '<=', range.through),
    ),
});
