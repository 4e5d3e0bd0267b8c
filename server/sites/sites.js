import { nameColumns, pageByName, rowById } from '../db/names.js';
import { newId } from '../ids.js';
import { notFound } from '../problems.js';

const toSite = ({ id, orgId, name, archived }) => ({ id, orgId, name, archived: archived === 1 });

export async function getSite(db, id) {
  const row = await rowById(db, 'sites', id);
  if (!row) throw notFound('Site');
  return toSite(row);
}

/** With a `surveyId`, only the sites that the survey takes answers for. */
export async function listSites(db, { archived = false, surveyId, ...page }) {
  let query = db.select('sites').selectAll().where('archived', '=', Number(archived));
  if (surveyId && (await rowById(db, 'surveys', surveyId))?.listsSites !== 0) {
    const listed = db.select('survey_sites').select('siteId').where('surveyId', '=', surveyId);
    query = query.where('id', 'in', listed);
  }
  return pageByName(query, page, toSite);
}

export async function createSite(tx, { name }) {
  const row = { id: newId('s'), orgId: tx.orgId, ...nameColumns(name), archived: 0 };
  await tx.insert('sites', [row]);
  return toSite(row);
}

export async function updateSite(tx, id, changes) {
  const site = await getSite(tx, id);
  const { name = site.name, archived = site.archived } = changes;
  const columns = { ...nameColumns(name), archived: Number(archived) };
  await tx.update('sites').set(columns).where('id', '=', id).execute();
  return { ...site, name, archived };
}
