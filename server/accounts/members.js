import { nameColumns, pageByName } from '../db/names.js';
import { conflict, invalid } from '../problems.js';
import { unassignOpenTickets } from '../tickets/change.js';
import { withdrawCodesIssuedBy } from './codes.js';
import { getMemberRow } from './member-rows.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { toMember } from './records.js';
import { announceAccessChange, replacePassword } from './sessions.js';

export const listMembers = (db, page) =>
  pageByName(db.select('members').selectAll(), page, toMember);

export async function hashNewPassword(db, userId, { password, currentPassword }) {
  const { passwordHash } = await getMemberRow(db, userId);
  if (await passwordMatches(passwordHash, currentPassword)) return hashPassword(password);
  throw invalid('currentPassword', 'Current password is wrong');
}

export async function updateProfile(
  tx,
  { member, tokenHash },
  { name, pushEnabled, passwordHash },
) {
  const row = { ...(await getMemberRow(tx, member.userId)), ...nameColumns(name) };
  row.pushEnabled = Number(pushEnabled ?? row.pushEnabled);
  await tx
    .update('members')
    .set({ ...nameColumns(row.name), pushEnabled: row.pushEnabled })
    .where('id', '=', row.id)
    .execute();
  if (passwordHash) await replacePassword(tx, row.id, passwordHash, tokenHash);
  else if (name !== undefined || pushEnabled !== undefined) announceAccessChange(tx, row.id);
  return toMember(row);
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
  if (!successor) throw conflict('Transfer admin role first');
  if (tx.organisation.ownerId === userId) tx.changeOrganisation({ ownerId: successor.id });
  await withdrawCodesIssuedBy(tx, userId);
}

export async function changeRole(tx, userId, role) {
  const row = await getMemberRow(tx, userId);
  if (row.role !== role) {
    if (row.role === 'admin') await stepDownAsAdmin(tx, userId);
    await tx.update('members').set({ role }).where('id', '=', userId).execute();
    announceAccessChange(tx, userId);
  }
  return toMember({ ...row, role });
}

/** Sessions, reset codes and read marks go with the row. Events keep only the id. */
export async function removeMember(tx, userId, actor) {
  const row = await getMemberRow(tx, userId);
  if (row.role === 'admin') await stepDownAsAdmin(tx, userId);
  await tx.remove('members').where('id', '=', userId).execute();
  announceAccessChange(tx, userId);
  await unassignOpenTickets(tx, userId, actor);
}
