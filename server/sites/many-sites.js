// Adding many sites, or moving many between regions, in one write. Both are safe to repeat.
import { announceChange } from '../announcements.js';
import { nameColumns } from '../db/names.js';
import { referencedName } from '../db/references.js';
import { rowsWhereIn } from '../db/rows.js';
import { newId } from '../ids.js';
import { unknownId } from '../problems.js';
import { getRegion } from './regions.js';
import { announceMoves } from './sites.js';

const sitesWhere = (db, column, values) =>
  rowsWhereIn(db.select('sites').selectAll(), column, values);

async function moveSites(tx, sites, regionId) {
  if (sites.length === 0) return;
  const ids = sites.map((site) => site.id);
  await tx.update('sites').set({ regionId }).where('id', 'in', ids).execute();
  announceChange(tx, 'sites');
  announceMoves(tx, [regionId, ...sites.map((site) => site.regionId)]);
}

/** A site to `remove` that has meanwhile gone to another region stays there. */
export async function changeRegionSites(tx, id, changes) {
  async function sitesTo(field) {
    const sites = await sitesWhere(tx, 'id', changes[field]);
    if (sites.length < new Set(changes[field]).size) throw unknownId(field, 'Site');
    return sites;
  }
  await getRegion(tx, id);
  const leaving = (await sitesTo('remove')).filter((site) => site.regionId === id);
  await moveSites(tx, leaving, null);
  const joining = (await sitesTo('add')).filter((site) => site.regionId !== id);
  await moveSites(tx, joining, id);
  return getRegion(tx, id);
}

/** A name that an earlier line or a stored site has makes no new site. */
export async function addSites(tx, { names, regionId = null, moveExisting }) {
  await referencedName(tx, 'regionId', regionId);
  const listed = names.map(({ line, name }) => ({ line, ...nameColumns(name) }));
  const keys = listed.map(({ nameKey }) => nameKey);
  const twins = await sitesWhere(tx, 'nameKey', keys);
  // Of twins that an earlier release stored, an active one counts.
  twins.sort((a, b) => b.archived - a.archived);
  const stored = new Map(twins.map((site) => [site.nameKey, site]));
  const mustMove = (site) => moveExisting && regionId && site.regionId !== regionId;

  const [added, moved, skipped] = [[], [], []];
  const seen = new Set();
  for (const { line, ...columns } of listed) {
    const site = stored.get(columns.nameKey);
    const skip = (reason) => skipped.push({ line, name: columns.name, reason });
    if (seen.has(columns.nameKey)) skip('repeated');
    else if (!site) added.push({ id: newId('s'), ...columns, archived: 0, regionId });
    else if (site.archived) skip('archived');
    else if (mustMove(site)) moved.push(site);
    else skip('exists');
    seen.add(columns.nameKey);
  }

  if (await tx.insert('sites', added)) {
    announceChange(tx, 'sites');
    if (regionId) announceMoves(tx, [regionId]);
  }
  await moveSites(tx, moved, regionId);
  return { added: added.length, moved: moved.length, skipped };
}
