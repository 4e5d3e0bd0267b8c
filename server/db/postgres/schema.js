// The words that migrations use where the engines differ. Released migrations rely on these too.

const refusal = (table, actions) =>
  `create trigger ${table}_append_only before ${actions} on ${table}
    for each statement execute function refuse_change()`;

export const postgresSchema = {
  text: 'text collate "C"', // Byte order, as in SQLite.
  compact: '',
  indexOf: 'strpos',
  randomCode: 'left(md5(gen_random_uuid()::text), 16)',
  appendOnly: (table) => [
    `create or replace function refuse_change() returns trigger language plpgsql as
      $$ begin raise exception '% is append-only', tg_table_name; end $$`,
    refusal(table, 'update or delete or truncate'),
  ],
  liftAppendOnly: (table) => [`drop trigger ${table}_append_only on ${table}`],
  appendOnlyUnless: (table, mayGo) => [
    refusal(table, 'update or truncate'),
    `create function ${table}_may_go(old ${table}) returns boolean language plpgsql as
      $$ begin return ${mayGo}; end $$`,
    `create trigger ${table}_no_delete before delete on ${table}
      for each row when (not ${table}_may_go(old)) execute function refuse_change()`,
  ],
  // An index alone answers only for pages that have been vacuumed since they last changed.
  readFromIndexes: (table) => [`alter table ${table} set (autovacuum_vacuum_scale_factor = 0.002)`],
  indexHints: () => [],
  plannerHints: ({ largeTables }) =>
    largeTables.map((table) => `alter table ${table} alter "orgId" set (n_distinct = 1)`),
  replacePlannerHints: (hints) => postgresSchema.plannerHints(hints),
  termTables: (names) =>
    names.flatMap((name) => [
      `create table ${name} (
        "orgId" text collate "C" not null, key bigint not null, terms integer[] not null)`,
      `create index ${name}_index on ${name} using gin (terms)
        with (gin_pending_list_limit = 2048)`,
    ]),
  emptyErasableTerms: (names) =>
    names.flatMap((name) => [
      `truncate ${name}`,
      `alter table ${name} add primary key ("orgId", key)`,
    ]),
  noteErasures: [],
  extras: [
    // The Socket.IO adapter sweeps this table, though our messages are too short to go there.
    `create table socket_io_attachments (
      id bigserial unique, created_at timestamptz default now(), payload bytea)`,
  ],
};
