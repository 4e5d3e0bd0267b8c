// The search index on SQLite: FTS5 tables that keep no text. A rowid is the organisation's number
// followed by 32 bits of the row's key, so each organisation has a range of rowids.
import { sql } from 'kysely';

const token = (term) => term.toString(36);

const firstRowid = (orgId) =>
  sql`(select number << 32 from organisation_numbers where "orgId" = ${orgId})`;

export const sqliteTerms = {
  put(trx, table, orgId, entries) {
    const rows = entries.map(({ key, terms }) => [key, terms.map(token).join(' ')]);
    return sql`insert or replace into ${sql.table(table)} (rowid, terms)
      select ${firstRowid(orgId)} + (value ->> 0), value ->> 1
      from json_each(${JSON.stringify(rows)})`.execute(trx);
  },

  remove: (trx, table, orgId, keys) =>
    sql`delete from ${sql.table(table)} where rowid in
      (select ${firstRowid(orgId)} + value from json_each(${JSON.stringify(keys)}))`.execute(trx),

  find(kysely, table, orgId, needs) {
    const match = needs.map((terms) => `(${terms.map(token).join(' OR ')})`).join(' AND ');
    return kysely
      .selectFrom(table)
      .select(sql`rowid & 0xffffffff`.as('key'))
      .where(table, 'match', match)
      .where('rowid', '>', firstRowid(orgId))
      .where('rowid', '<=', sql`${firstRowid(orgId)} + 0xffffffff`);
  },
};
