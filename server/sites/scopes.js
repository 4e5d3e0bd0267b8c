// Which sites a scope or a filter stands for. Undefined stands for all, and for having no site.
import { may } from '../../domain/roles.js';
import { rowById, rowsWhereIn } from '../db/rows.js';
import { inBoth } from '../db/sight.js';
import { distinct } from '../distinct.js';
import { invalid, unknownId } from '../problems.js';

const idsWhere = async (db, table, column, values) =>
  (await rowsWhereIn(db.unscoped.select(table).select('id'), column, values)).map(({ id }) => id);

const sitesIn = (db, regionIds) => idsWhere(db, 'sites', 'regionId', regionIds);

/** The member with all that decides what they see. */
export async function asViewer(db, member) {
  if (!member.scope) return member;
  const { regionIds, siteIds } = member.scope;
  return { ...member, siteIds: distinct([...siteIds, ...(await sitesIn(db, regionIds))]).sort() };
}

/** For work done in a member's name. Null if they have left. */
export async function findViewer(db, userId) {
  const row = await rowById(db, 'members', userId);
  return row ? asViewer(db, { userId, role: row.role, scope: JSON.parse(row.scope) }) : null;
}

export const sitesMatching = async (db, { siteId, regionId }) =>
  inBoth(siteId && [siteId], regionId && (await sitesIn(db, [regionId])));

/** Those of them that are also in the viewer's scope. */
export const sitesInView = async (db, filter) =>
  inBoth(await sitesMatching(db, filter), db.viewer?.siteIds);

/** A scope from a request, checked, as a member's or an invite's row holds it. */
export async function storedScope(tx, role, scope) {
  if (!scope) return null;
  if (may({ role }, 'administer')) throw invalid('scope', 'An admin always sees every site');
  async function known(table, label, given) {
    const ids = [...new Set(given)];
    if ((await idsWhere(tx, table, 'id', ids)).length < ids.length) throw unknownId('scope', label);
    return ids;
  }
  return JSON.stringify({
    regionIds: await known('regions', 'Region', scope.regionIds),
    siteIds: await known('sites', 'Site', scope.siteIds),
  });
}
