// A position is a row's values in the columns that order a table or a list.
import { sql } from 'kysely';

export const positionOf = (row, columns) => columns.map((column) => row[column]);

/** Narrows to rows whose position compares so with `position`, if there is one. */
export function wherePosition(query, columns, comparison, position) {
  if (!position) return query;
  const key = sql`(${sql.join(columns.map((column) => sql.ref(column)))})`;
  return query.where(key, comparison, sql`(${sql.join(position)})`);
}

/** Orders the query by the columns, starting after `position` if there is one. */
export function inOrderAfter(query, columns, direction, position) {
  const ordered = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query);
  return wherePosition(ordered, columns, direction === 'asc' ? '>' : '<', position);
}

/** The position of the `count`th row of an ordered query; undefined if it has fewer. */
export async function positionAtRow(query, columns, count) {
  const nth = query
    .clearSelect()
    .select(columns)
    .limit(1)
    .offset(count - 1);
  const row = await nth.executeTakeFirst();
  return row && positionOf(row, columns);
}

/** The `size` rows after `position`, and where to go on from unless they are the last. */
export async function nextRows(query, columns, { position, size }) {
  const rows = await inOrderAfter(query, columns, 'asc', position).limit(size).execute();
  return { rows, position: rows.length === size ? positionOf(rows.at(-1), columns) : null };
}
