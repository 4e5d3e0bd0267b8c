import { announceAccessChange, announceChange } from '../announcements.js';
import { pageByName } from '../db/names.js';
import { Problem } from '../problems.js';
import { unassignOpenTickets } from '../tickets/unassign.js';
import { withdrawCodesIssuedBy } from './codes.js';
import { getMemberRow } from './member-rows.js';
import { toMember } from './records.js';

export function listMembers(db, { role, ...page }) {
  const members = db.select('members').selectAll();
  return pageByName(role ? members.where('role', '=', role) : members, page, toMember);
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

export async function changeRole(tx, userId, role) {
  const row = await getMemberRow(tx, userId);
  if (row.role !== role) {
    if (row.role === 'admin') await stepDownAsAdmin(tx, userId);
    await tx.update('members').set({ role }).where('id', '=', userId).execute();
    announceAccessChange(tx, userId);
    announceChange(tx, 'members');
  }
  return toMember({ ...row, role });
}

/** Sessions, reset codes and read marks go with the row. Events keep only the id. */
export async function removeMember(tx, userId, actor) {
  const row = await getMemberRow(tx, userId);
  if (row.role === 'admin') await stepDownAsAdmin(tx, userId);
  await tx.remove('members').where('id', '=', userId).execute();
  announceAccessChange(tx, userId);
  announceChange(tx, 'members');
  await unassignOpenTickets(tx, userId, actor);
}
