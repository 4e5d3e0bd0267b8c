// Sites, surveys and members are listed, searched and referred to by name in the same way.
import { fold } from '../../domain/keywords.js';
import { unknownId } from '../problems.js';
import { keysetPage, TEXT, withKeywords } from './paging.js';

const BY_NAME = { keys: { nameKey: TEXT, id: TEXT }, direction: 'asc' };

export const nameColumns = (name) =>
  name === undefined ? {} : { name, nameKey: fold(name).trim() };

export const pageByName = (query, page, toRecord) =>
  keysetPage(withKeywords(query, 'nameKey', page.q), BY_NAME, page, toRecord);

/** A subquery for one column of the `table` row whose id is in the outer query's `idColumn`. */
export const columnOf = (db, table, column, idColumn) =>
  db.select(table).select(`${table}.${column}`).whereRef(`${table}.id`, '=', idColumn);

export const nameOf = (db, table, idColumn) => columnOf(db, table, 'name', idColumn);

export const rowById = (db, table, id) =>
  db.select(table).selectAll().where('id', '=', id).executeTakeFirst();

const REFERENCES = {
  siteId: ['sites', 'Site'],
  surveyId: ['surveys', 'Survey'],
  assigneeId: ['members', 'Assignee'],
};

/** The name behind an id that a request's body gave, or null for no id. */
export async function referencedName(db, field, id) {
  if (!id) return null;
  const [table, label] = REFERENCES[field];
  const row = await rowById(db, table, id);
  if (!row) throw unknownId(field, label);
  return row.name;
}
