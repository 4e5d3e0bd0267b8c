import { announceAccessChange, announceChange } from '../announcements.js';
import { nameColumns, pageByName } from '../db/names.js';
import { invalid, Problem } from '../problems.js';
import { unassignOpenTickets } from '../tickets/unassign.js';
import { withdrawCodesIssuedBy } from './codes.js';
import { getMemberRow } from './member-rows.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { toMember } from './records.js';
import { replacePassword } from './sessions.js';

export const listMembers = (db, page) =>
  pageByName(db.select('members').selectAll(), page, toMember, ['email']);

/** Refuses unless the body's `field` is the member's password. */
export async function requirePassword(db, userId, body, field) {
  const { passwordHash } = await getMemberRow(db, userId);
  if (await passwordMatches(passwordHash, body[field])) return;
  throw invalid(field, `${field === 'password' ? 'Password' : 'Current password'} is wrong`);
}

export async function hashNewPassword(db, userId, body) {
  await requirePassword(db, userId, body, 'currentPassword');
  return hashPassword(body.password);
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
  if (name !== undefined) announceChange(tx, 'members');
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
