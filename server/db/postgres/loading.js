// Filling an empty database inside one long transaction.
import { sql } from 'kysely';

const rowsOf = async (trx, statement) => (await sql.raw(statement).execute(trx)).rows;

export const beginLoading = (trx) =>
  sql`set local idle_in_transaction_session_timeout = 0; set local synchronize_seqscans = off`.execute(
    trx,
  );

export const hasTables = async (trx) =>
  (await rowsOf(trx, 'select from pg_tables where schemaname = current_schema()')).length > 0;

const INDEXES = `
  select indexdef as "create", format('drop index %I', indexname) as "drop" from pg_indexes
  where schemaname = current_schema() and indexname not in (select conname from pg_constraint)`;

const FOREIGN_KEYS = `
  select
    format('alter table %s add constraint %I %s',
      conrelid::regclass, conname, pg_get_constraintdef(oid)) as "create",
    format('alter table %s drop constraint %I', conrelid::regclass, conname) as "drop"
  from pg_constraint
  where contype = 'f' and connamespace = quote_ident(current_schema())::regnamespace`;

/** Indexes and foreign keys cost far less once the rows are in. Gives what makes them again. */
export async function setAsideIndexes(trx) {
  const parts = [...(await rowsOf(trx, INDEXES)), ...(await rowsOf(trx, FOREIGN_KEYS))];
  for (const { drop } of parts.toReversed()) await rowsOf(trx, drop);
  return parts.map((part) => () => rowsOf(trx, part.create));
}

/** `lines` are whole rows, each as JSON. */
export const loadRows = (trx, table, lines) =>
  sql`insert into ${sql.table(table)} select *
    from json_populate_recordset(null::${sql.table(table)}, ${`[${lines}]`})`.execute(trx);

/** Reads a table back in batches of the sizes in which it was loaded, and then whatever is left. */
export async function* readBack(trx, table, columns, sizes) {
  await sql`declare copied no scroll cursor for ${trx.selectFrom(table).select(columns)}`.execute(
    trx,
  );
  for (const size of [...sizes, 'all']) yield rowsOf(trx, `fetch ${size} from copied`);
  await rowsOf(trx, 'close copied');
}
