import { announceChange, announceRegionsChange } from '../announcements.js';
import { withEqual } from '../db/filters.js';
import { nameColumns, pageByName, requireFreeName, whereArchived } from '../db/names.js';
import { referencedName } from '../db/references.js';
import { nameOf, rowById } from '../db/rows.js';
import { newId } from '../ids.js';
import { notFound } from '../problems.js';

const toSite = (row) => ({
  id: row.id,
  orgId: row.orgId,
  name: row.name,
  regionId: row.regionId,
  regionName: row.regionName,
  assigneeId: row.assigneeId,
  assigneeName: row.assigneeName,
  archived: row.archived === 1,
});

const selectSites = (db) =>
  db
    .select('sites')
    .selectAll()
    .select([
      nameOf(db, 'regions', 'sites.regionId').as('regionName'),
      nameOf(db, 'members', 'sites.assigneeId').as('assigneeName'),
    ]);

export async function getSite(db, id) {
  const row = await selectSites(db).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('Site');
  return toSite(row);
}

/** With a `surveyId`, only the sites that the survey takes answers for. */
export async function listSites(db, { archived, surveyId, regionId, ids, ...page }) {
  let query = whereArchived(selectSites(db), archived);
  if (ids) query = query.where('id', 'in', ids);
  if (regionId === 'none') query = query.where('regionId', 'is', null);
  else query = withEqual(query, { regionId });
  const survey = surveyId && (await rowById(db, 'surveys', surveyId));
  if (surveyId && survey?.siteIds !== '[]')
    query = query.where('id', 'in', JSON.parse(survey?.siteIds ?? '[]'));
  return pageByName(query, page, toSite);
}

/** For sites that left or joined these regions, where null stands for no region. */
export function announceMoves(tx, regionIds) {
  announceChange(tx, 'regions');
  announceRegionsChange(tx, [...new Set(regionIds)]);
}

async function checkedColumns(tx, before, changes) {
  const { name = before.name, archived = before.archived } = changes;
  const { regionId = before.regionId, assigneeId = before.assigneeId } = changes;
  if (name.trim() !== before.name.trim())
    await requireFreeName(tx, 'sites', 'site', { id: before.id, name });
  await referencedName(tx, 'regionId', regionId);
  await referencedName(tx, 'assigneeId', assigneeId);
  announceChange(tx, 'sites');
  if (regionId !== before.regionId) announceMoves(tx, [before.regionId, regionId]);
  return { ...nameColumns(name), archived: Number(archived), regionId, assigneeId };
}

export async function createSite(tx, input) {
  const blank = { id: newId('s'), name: '', archived: false, regionId: null, assigneeId: null };
  await tx.insert('sites', [{ id: blank.id, ...(await checkedColumns(tx, blank, input)) }]);
  return getSite(tx, blank.id);
}

export async function updateSite(tx, id, changes) {
  const columns = await checkedColumns(tx, await getSite(tx, id), changes);
  await tx.update('sites').set(columns).where('id', '=', id).execute();
  return getSite(tx, id);
}

/** Takes `{ regionId }` or `{ assigneeId }` off the sites that have it. */
export async function freeSitesOf(tx, holder) {
  const [[column, id]] = Object.entries(holder);
  const freeing = tx.update('sites').set(column, null).where(column, '=', id);
  if ((await freeing.executeTakeFirst()).numUpdatedRows > 0) announceChange(tx, 'sites');
}
