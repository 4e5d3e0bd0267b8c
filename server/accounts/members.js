import { announceAccessChange, announceChange } from '../announcements.js';
import { withEqual } from '../db/filters.js';
import { pageByName } from '../db/names.js';
import { inBoth } from '../db/sight.js';
import { Problem } from '../problems.js';
import { storedScope } from '../sites/scopes.js';
import { freeSitesOf } from '../sites/sites.js';
import { unassignOpenTickets } from '../tickets/unassign.js';
import { withdrawCodesIssuedBy } from './codes.js';
import { getMemberRow } from './member-rows.js';
import { toMember } from './records.js';

/** A colleague's scope names no site that is outside the viewer's own. */
function toColleague(row, viewer) {
  const member = toMember(row);
  if (member.scope) member.scope.siteIds = inBoth(member.scope.siteIds, viewer.siteIds);
  return member;
}

export const getMember = async (db, userId) =>
  toColleague(await getMemberRow(db, userId), db.viewer);

export function listMembers(db, { role, ...page }) {
  const members = db.select('members').selectAll();
  return pageByName(withEqual(members, { role }), page, (row) => toColleague(row, db.viewer));
}

/** Refuses for the last admin. The organisation's lock settles two who try at once. */
async function stepDownAsAdmin(tx, userId) {
  const successor = await tx
    .select('members')
    .select('id')
    .where('role', '=', 'admin')
    .where('id', '!=', userId)
    .orderBy('joinedAt')
    .limit(1)
    .executeTakeFirst();
  if (!successor) throw new Problem('last_admin', 'Transfer admin role first');
  if (tx.organisation.ownerId === userId) tx.changeOrganisation({ ownerId: successor.id });
  await withdrawCodesIssuedBy(tx, userId);
}

export async function changeAccess(tx, userId, changes) {
  const row = await getMemberRow(tx, userId);
  const { role = row.role } = changes;
  const keepsScope = changes.scope === undefined && role !== 'admin';
  const scope = keepsScope ? row.scope : await storedScope(tx, role, changes.scope);
  if (row.role !== role || row.scope !== scope) {
    if (row.role === 'admin') await stepDownAsAdmin(tx, userId);
    await tx.update('members').set({ role, scope }).where('id', '=', userId).execute();
    announceAccessChange(tx, userId);
    announceChange(tx, 'members');
  }
  return toMember({ ...row, role, scope });
}

/** Sessions, reset codes and read marks go with the row. Events keep only the id. */
export async function removeMember(tx, userId, actor) {
  const row = await getMemberRow(tx, userId);
  if (row.role === 'admin') await stepDownAsAdmin(tx, userId);
  await tx.remove('members').where('id', '=', userId).execute();
  announceAccessChange(tx, userId);
  announceChange(tx, 'members');
  await freeSitesOf(tx, { assigneeId: userId });
  await unassignOpenTickets(tx.unscoped, userId, actor);
}
