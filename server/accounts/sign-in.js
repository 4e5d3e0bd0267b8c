// The four ways to get a token.
import { rowById } from '../db/rows.js';
import { digest } from '../digest.js';
import { newId } from '../ids.js';
import { invalid, wrongCredentials } from '../problems.js';
import { addMember, getMemberRow } from './member-rows.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { replacePassword, startSession } from './sessions.js';

export async function signUp(database, input, now) {
  const passwordHash = await hashPassword(input.password);
  const organisation = {
    id: newId('o', 10),
    name: input.organisationName,
    timeZone: input.timeZone ?? 'UTC',
    ownerId: newId('u'),
    createdAt: Math.floor(now),
  };
  return database.createOrganisation(organisation, async (tx) => {
    const admin = { ...input, id: organisation.ownerId, passwordHash, role: 'admin' };
    return startSession(tx, await addMember(tx, admin));
  });
}

export async function signIn(database, { email, password }) {
  const known = await database.lookups.memberByEmail(email);
  if (!(await passwordMatches(known?.passwordHash, password))) throw wrongCredentials();
  return database.write(known.orgId, async (tx) => {
    const current = await rowById(tx, 'members', known.id);
    if (current?.passwordHash !== known.passwordHash) throw wrongCredentials();
    return startSession(tx, current);
  });
}

/** Checks the code before the slow hash, and again under the lock so that it works only once. */
async function redeem(database, { table, lookUp, label }, { code, password }, use) {
  const unknown = () => invalid('code', `This ${label} is unknown or has been used`);
  const codeHash = digest(code);
  const found = await lookUp(codeHash);
  if (!found) throw unknown();
  const passwordHash = await hashPassword(password);
  return database.write(found.orgId, async (tx) => {
    const row = await tx
      .select(table)
      .selectAll()
      .where('codeHash', '=', codeHash)
      .executeTakeFirst();
    if (!row || row.usedBy) throw unknown();
    if (row.expiresAt <= tx.now) throw invalid('code', `This ${label} has expired`);
    return startSession(tx, await use(tx, row, passwordHash));
  });
}

export function joinWithInvite(database, input) {
  const kind = {
    table: 'invites',
    lookUp: database.lookups.inviteByCodeHash,
    label: 'invite code',
  };
  return redeem(database, kind, input, async (tx, { role, codeHash }, passwordHash) => {
    const id = newId('u');
    await tx.update('invites').set({ usedBy: id }).where('codeHash', '=', codeHash).execute();
    return addMember(tx, { ...input, id, passwordHash, role });
  });
}

export function resetPassword(database, input) {
  const lookUp = database.lookups.resetByCodeHash;
  const kind = { table: 'reset_codes', lookUp, label: 'reset code' };
  return redeem(database, kind, input, async (tx, { memberId }, passwordHash) => {
    await replacePassword(tx, memberId, passwordHash);
    return getMemberRow(tx, memberId);
  });
}
