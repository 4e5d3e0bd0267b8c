import { announceChange } from '../announcements.js';
import { nameColumns, pageByName, whereArchived } from '../db/names.js';
import { rowById } from '../db/rows.js';
import { newId } from '../ids.js';
import { fieldProblem, notFound } from '../problems.js';

const toSite = ({ id, orgId, name, archived }) => ({ id, orgId, name, archived: archived === 1 });

export async function getSite(db, id) {
  const row = await rowById(db, 'sites', id);
  if (!row) throw notFound('Site');
  return toSite(row);
}

/** With a `surveyId`, only the sites that the survey takes answers for. */
export async function listSites(db, { archived, surveyId, ...page }) {
  let query = whereArchived(db.select('sites').selectAll(), archived);
  const survey = surveyId && (await rowById(db, 'surveys', surveyId));
  if (surveyId && survey?.siteIds !== '[]')
    query = query.where('id', 'in', JSON.parse(survey?.siteIds ?? '[]'));
  return pageByName(query, page, toSite);
}

async function requireFreeName(tx, id, name) {
  const twin = await tx
    .select('sites')
    .select(['name', 'archived'])
    .where('nameKey', '=', nameColumns(name).nameKey)
    .where('id', '!=', id)
    .limit(1)
    .executeTakeFirst();
  if (!twin) return;
  const which = twin.archived ? 'An archived site' : 'Another site';
  throw fieldProblem('name_taken', 'name', `${which} is already named “${twin.name}”`);
}

export async function createSite(tx, { name }) {
  const row = { id: newId('s'), orgId: tx.orgId, ...nameColumns(name), archived: 0 };
  await requireFreeName(tx, row.id, name);
  await tx.insert('sites', [row]);
  announceChange(tx, 'sites');
  return toSite(row);
}

export async function updateSite(tx, id, changes) {
  const site = await getSite(tx, id);
  const { name = site.name, archived = site.archived } = changes;
  if (name.trim() !== site.name.trim()) await requireFreeName(tx, id, name);
  const columns = { ...nameColumns(name), archived: Number(archived) };
  await tx.update('sites').set(columns).where('id', '=', id).execute();
  announceChange(tx, 'sites');
  return { ...site, name, archived };
}
