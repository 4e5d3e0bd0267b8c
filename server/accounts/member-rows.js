import { announceChange } from '../announcements.js';
import { nameColumns } from '../db/names.js';
import { rowById } from '../db/rows.js';
import { fieldProblem, notFound } from '../problems.js';

export const emailTaken = () =>
  fieldProblem('email_taken', 'email', 'This email already has an account');

export async function getMemberRow(db, userId) {
  const row = await rowById(db, 'members', userId);
  if (!row) throw notFound('Member');
  return row;
}

export async function addMember(tx, { id, name, email, passwordHash, role, scope = null }) {
  const row = { id, ...nameColumns(name, email), email, passwordHash, role, scope };
  Object.assign(row, { orgId: tx.orgId, pushEnabled: 1, joinedAt: tx.now });
  await tx.insert('member_ids', [{ id }]);
  const added = await tx.insert('members', [row], (clash) => clash.column('email').doNothing());
  if (!added) throw emailTaken();
  announceChange(tx, 'members');
  return row;
}
