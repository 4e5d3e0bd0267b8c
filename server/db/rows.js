/** A subquery for one column of the `table` row whose id is in the outer query's `idColumn`. */
export const columnOf = (db, table, column, idColumn) =>
  db.unscoped.select(table).select(`${table}.${column}`).whereRef(`${table}.id`, '=', idColumn);

export const nameOf = (db, table, idColumn) => columnOf(db, table, 'name', idColumn);

/** The `kind` of the survey that a row of `table` is from. */
export const kindOf = (db, table) =>
  columnOf(db, 'surveys', 'kind', `${table}.surveyId`).as('kind');

/** The `regionId` of the site that a row of `table` is at. */
export const regionOf = (db, table) =>
  columnOf(db, 'sites', 'regionId', `${table}.siteId`).as('regionId');

/** The survey's `kind`, with the row's `surveyName` and `siteName`. */
export const originOf = (db, table) => [
  kindOf(db, table),
  nameOf(db, 'surveys', `${table}.surveyId`).as('surveyName'),
  nameOf(db, 'sites', `${table}.siteId`).as('siteName'),
];

export const rowById = (db, table, id) =>
  db.select(table).selectAll().where('id', '=', id).executeTakeFirst();

/** Asks nothing of the database if there are no values. */
export const rowsWhereIn = async (query, column, values) =>
  values.length > 0 ? query.where(column, 'in', values).execute() : [];

export async function countRows(query) {
  const counting = query.clearSelect().select((eb) => eb.fn.countAll().as('count'));
  return (await counting.executeTakeFirstOrThrow()).count;
}

export async function hasAtMost(query, count) {
  const beyond = query.select((eb) => eb.lit(1).as('one')).offset(count);
  return !(await beyond.limit(1).executeTakeFirst());
}

/** Makes `tx.insert` change these columns of rows that exist: many updates in one statement. */
export const overwriting =
  (columns, key = 'id', ...restOfKey) =>
  (clash) =>
    clash
      .columns(['orgId', key, ...restOfKey])
      .doUpdateSet((eb) =>
        Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)])),
      );
