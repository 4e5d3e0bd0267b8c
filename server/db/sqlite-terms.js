// The search index on SQLite: FTS5 tables that keep no text. A rowid is the organisation's number
// followed by 32 bits of the row's key, so a range of keys is a range of rowids.
import { sql } from 'kysely';

const token = (term) => term.toString(36);

const firstRowid = (orgId) =>
  sql`(select number << 32 from organisation_numbers where "orgId" = ${orgId})`;

export const sqliteTerms = {
  tables: (names) => [
    `create table organisation_numbers (number integer primary key, "orgId" text not null unique)`,
    `create trigger number_organisation after insert on organisations
      begin insert into organisation_numbers ("orgId") values (new.id); end`,
    ...names.map(
      (name) => `create virtual table ${name} using fts5 (
        terms, content = '', contentless_delete = 1, detail = none, tokenize = ascii)`,
    ),
  ],

  add(trx, table, orgId, entries) {
    const rows = entries.map(({ key, terms }) => [key, terms.map(token).join(' ')]);
    return sql`insert or replace into ${sql.table(table)} (rowid, terms)
      select ${firstRowid(orgId)} + (value ->> 0), value ->> 1
      from json_each(${JSON.stringify(rows)})`.execute(trx);
  },

  find(kysely, table, orgId, needs, { after, through }) {
    const match = needs.map((terms) => `(${terms.map(token).join(' OR ')})`).join(' AND ');
    // FTS5 seeks only to a bound that is an integer, and a plain number is bound as a float.
    const rowid = (key) => sql`${firstRowid(orgId)} + ${BigInt(key)}`;
    return kysely
      .selectFrom(table)
      .select(sql`rowid & 0xffffffff`.as('key'))
      .where(table, 'match', match)
      .where('rowid', '>', rowid(after))
      .where('rowid', '<=', rowid(through));
  },
};
