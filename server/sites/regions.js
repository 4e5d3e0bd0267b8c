import { announceChange, announceRegionsChange } from '../announcements.js';
import { nameColumns, pageByName, requireFreeName } from '../db/names.js';
import { countRows, rowById } from '../db/rows.js';
import { newId } from '../ids.js';
import { notFound, Problem } from '../problems.js';
import { freeSitesOf } from './sites.js';

// Without its region, each of these would cover the whole organisation.
const USERS = { alert_rules: 'An alert rule' };
const WITH_SCOPES = ['members'];

const toRegion = ({ id, orgId, name }) => ({ id, orgId, name });

export async function getRegion(db, id) {
  const row = await rowById(db, 'regions', id);
  if (!row) throw notFound('Region');
  return toRegion(row);
}

export const listRegions = (db, page) =>
  pageByName(db.select('regions').selectAll(), page, toRegion);

export async function createRegion(tx, { name }) {
  const row = { id: newId('g'), orgId: tx.orgId, ...nameColumns(name) };
  await requireFreeName(tx, 'regions', 'region', row);
  await tx.insert('regions', [row]);
  announceChange(tx, 'regions');
  return toRegion(row);
}

export async function renameRegion(tx, id, changes) {
  const before = await getRegion(tx, id);
  const region = { ...before, name: changes.name ?? before.name };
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
