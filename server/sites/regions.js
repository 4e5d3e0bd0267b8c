import { announceChange, announceRegionsChange } from '../announcements.js';
import { nameColumns, pageByName, requireFreeName } from '../db/names.js';
import { countRows } from '../db/rows.js';
import { newId } from '../ids.js';
import { notFound, Problem } from '../problems.js';
import { freeSitesOf } from './sites.js';

// Without its region, each of these would cover the whole organisation.
const USERS = { alert_rules: 'An alert rule', integrations: 'A chat channel' };
const WITH_SCOPES = ['members', 'invites'];

const toRegion = ({ id, orgId, name, siteCount }) => ({ id, orgId, name, siteCount });

function selectRegions(db) {
  const sites = db.select('sites').whereRef('sites.regionId', '=', 'regions.id');
  const siteCount = sites.select((eb) => eb.fn.countAll().as('count')).as('siteCount');
  return db.select('regions').selectAll().select(siteCount);
}

export async function getRegion(db, id) {
  const row = await selectRegions(db).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('Region');
  return toRegion(row);
}

export function listRegions(db, { ids, ...page }) {
  const regions = selectRegions(db);
  return pageByName(ids ? regions.where('id', 'in', ids) : regions, page, toRegion);
}

export async function createRegion(tx, { name }) {
  const row = { id: newId('g'), ...nameColumns(name) };
  await requireFreeName(tx, 'regions', 'region', row);
  await tx.insert('regions', [row]);
  announceChange(tx, 'regions');
  return getRegion(tx, row.id);
}

export async function renameRegion(tx, id, changes) {
  const before = await getRegion(tx, id);
  const region = { ...before, name: changes.name ?? before.name };
  if (region.name === before.name) return before;
  await requireFreeName(tx, 'regions', 'region', region);
  await tx.update('regions').set(nameColumns(region.name)).where('id', '=', id).execute();
  announceChange(tx, 'regions');
  return region;
}

/** A scope that this empties covers no sites. */
async function dropFromScopes(tx, table, id) {
  const holding = tx.select(table).select('scope').distinct().where('scope', 'like', `%${id}%`);
  for (const row of await holding.execute()) {
    const { regionIds, siteIds } = JSON.parse(row.scope);
    const scope = JSON.stringify({ regionIds: regionIds.filter((one) => one !== id), siteIds });
    await tx.update(table).set({ scope }).where('scope', '=', row.scope).execute();
  }
  announceChange(tx, table);
}

export async function deleteRegion(tx, id) {
  await getRegion(tx, id);
  for (const [table, user] of Object.entries(USERS)) {
    if (await countRows(tx.select(table).where('regionId', '=', id))) {
      throw new Problem('region_in_use', `${user} uses this region. Change or remove that first`);
    }
  }
  await freeSitesOf(tx, { regionId: id });
  for (const table of WITH_SCOPES) await dropFromScopes(tx, table, id);
  await tx.remove('regions').where('id', '=', id).execute();
  announceChange(tx, 'regions');
  announceRegionsChange(tx, [id]);
}
