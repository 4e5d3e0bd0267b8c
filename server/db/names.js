// Sites, regions, surveys and members are listed and searched by name in the same way.
import { nameKeyOf, sortKeyOf } from '../../domain/names.js';
import { fieldProblem } from '../problems.js';
import { withKeywords } from './filters.js';
import { keysetPage, TEXT } from './paging.js';

const BY_NAME = { keys: { sortKey: TEXT, id: TEXT }, direction: 'asc' };

/** A member is also found by their email. */
export const nameColumns = (name, email = '') =>
  name === undefined
    ? {}
    : { name, nameKey: nameKeyOf(`${name} ${email}`), sortKey: sortKeyOf(name) };

export const pageByName = (query, page, toRecord) =>
  keysetPage(withKeywords(query, ['nameKey'], page.q), BY_NAME, page, toRecord);

/** `archived` is 'true', 'false' or 'any'. */
export const whereArchived = (query, archived) =>
  archived === 'any' ? query : query.where('archived', '=', Number(archived === 'true'));

/** `noun` is what a row of the table is called. */
export async function requireFreeName(tx, table, noun, { id, name }) {
  const twin = await tx
    .select(table)
    .selectAll()
    .where('nameKey', '=', nameColumns(name).nameKey)
    .where('id', '!=', id)
    .limit(1)
    .executeTakeFirst();
  if (!twin) return;
  const which = twin.archived ? 'An archived' : 'Another';
  throw fieldProblem('name_taken', 'name', `${which} ${noun} is already named “${twin.name}”`);
}
