// The words that migrations use where the engines differ. Released migrations rely on these too.

/** Fixed statistics give every database the same plans, whatever its age. */
const indexHints = (table, rowsPerKey) => [
  'analyze sqlite_schema', // Makes the table of statistics, and later reads it.
  ...Object.entries(rowsPerKey).map(([index, rows]) => {
    const figures = [100 * rows[0], ...rows].join(' ');
    return `insert into sqlite_stat1 values ('${table}', '${index}', '${figures}')`;
  }),
  'analyze sqlite_schema',
];

const plannerHints = ({ responsesPerKey }) => indexHints('responses', responsesPerKey);

const termTable = (name) => `create virtual table ${name} using fts5 (
  terms, content = '', contentless_delete = 1, detail = none, tokenize = ascii)`;

const refusal = (table, action, condition = '') =>
  `create trigger ${table}_no_${action} before ${action} on ${table} ${condition}
    begin select raise(abort, '${table} is append-only'); end`;

export const sqliteSchema = {
  text: 'text',
  compact: 'without rowid',
  indexOf: 'instr',
  randomCode: 'lower(hex(randomblob(8)))',
  appendOnly: (table) => [refusal(table, 'update'), refusal(table, 'delete')],
  liftAppendOnly: (table) => [`drop trigger ${table}_no_update`, `drop trigger ${table}_no_delete`],
  appendOnlyUnless: (table, mayGo) => [
    refusal(table, 'update'),
    refusal(table, 'delete', `when not ${mayGo}`),
  ],
  readFromIndexes: () => [],
  indexHints,
  plannerHints,
  replacePlannerHints: (hints) => ['delete from sqlite_stat1', ...plannerHints(hints)],
  termTables: (names) => [
    `create table organisation_numbers (number integer primary key, "orgId" text not null unique)`,
    `create trigger number_organisation after insert on organisations
      begin insert into organisation_numbers ("orgId") values (new.id); end`,
    ...names.map(termTable),
  ],
  emptyErasableTerms: (names) => [
    `create trigger unnumber_organisation after delete on organisations
      begin delete from organisation_numbers where "orgId" = old.id; end`,
    ...names.flatMap((name) => [`drop table ${name}`, termTable(name)]),
  ],
  // A row here asks for the file to be rewritten when the server stops.
  noteErasures: [
    `create table scrub_due (due integer primary key)`,
    ...Object.entries({ erasure: 'update of erasures', deletion: 'delete' }).map(
      ([name, action]) => `create trigger scrub_after_${name} after ${action} on organisations
        begin insert or ignore into scrub_due (due) values (1); end`,
    ),
  ],
  extras: [],
};
