// The four ways to get a token. Each takes the server's services and the route's call.
import { rowById } from '../db/rows.js';
import { digest } from '../digest.js';
import { newId } from '../ids.js';
import { invalid, Problem, wrongCredentials } from '../problems.js';
import { earlierJoinerId, spendInvite } from './invites.js';
import { addMember, getMemberRow } from './member-rows.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { isRepeat, rememberRequest, requireSameContent } from './repeats.js';
import { replacePassword, startSession } from './sessions.js';

/** For a member whose password was checked against `known`, unless it has changed since. */
const admit = (database, known) =>
  database.write(known.orgId, async (tx) => {
    const current = await rowById(tx, 'members', known.id);
    if (current?.passwordHash !== known.passwordHash) throw wrongCredentials();
    return startSession(tx, current);
  });

async function admitWithNewPassword(tx, memberRow, body) {
  await rememberRequest(tx, memberRow, body);
  return startSession(tx, memberRow);
}

/** If `enter` is refused because this very request let `findMember`'s member in, lets them in. */
const repeatable = ({ database, limits }, { body, ip, reply }, enter, findMember) =>
  limits.authAttempt(ip, () =>
    enter().catch(async (error) => {
      const known = error instanceof Problem && (await findMember());
      if (!known || !(await isRepeat(database.read(known.orgId), known, body))) throw error;
      await requireSameContent(known, body);
      reply.code(200);
      return admit(database, known);
    }),
  );

export async function signIn({ database, limits }, { body: { email, password }, ip }) {
  const known = await database.lookups.memberByEmail(email);
  return limits.passwordAttempt(ip, known ?? { email }, async () => {
    if (!(await passwordMatches(known?.passwordHash, password))) throw wrongCredentials();
    return admit(database, known);
  });
}

export async function createOrganisation(database, { body, now }) {
  const passwordHash = await hashPassword(body.password);
  const organisation = {
    id: newId('o', 10),
    name: body.organisationName,
    timeZone: body.timeZone ?? 'UTC',
    ownerId: newId('u'),
    createdAt: Math.floor(now),
  };
  return database.createOrganisation(organisation, async (tx) => {
    const admin = { ...body, id: organisation.ownerId, passwordHash, role: 'admin' };
    return admitWithNewPassword(tx, await addMember(tx, admin), body);
  });
}

export function signUp(services, call) {
  const { database, limits, settings } = services;
  if (!settings.allowSignup) {
    throw new Problem('signup_closed', 'Sign-up is closed here. Ask for an invite code.');
  }
  const enter = () => limits.signUp(call.ip, () => createOrganisation(database, call));
  return repeatable(services, call, enter, () => database.lookups.memberByEmail(call.body.email));
}

/**
 * Checks the code before the slow hash, and again under the lock so that each use goes to one
 * person. `findUser` gives the id of the member whom an earlier try of this request may have let in.
 */
function redeem(services, call, { table, label, lookUp, isSpent, findUser }, use) {
  const { database } = services;
  const unknown = () => invalid('code', `This ${label} is unknown, used or withdrawn`);
  const codeHash = digest(call.body.code);

  async function enter() {
    const found = await lookUp(codeHash);
    if (!found || isSpent(found)) throw unknown();
    const passwordHash = await hashPassword(call.body.password);
    return database.write(found.orgId, async (tx) => {
      const row = await tx
        .select(table)
        .selectAll()
        .where('codeHash', '=', codeHash)
        .executeTakeFirst();
      if (!row || isSpent(row) || (await findUser(tx, row))) throw unknown();
      if (row.expiresAt <= tx.now) throw invalid('code', `This ${label} has expired`);
      return admitWithNewPassword(tx, await use(tx, row, passwordHash), call.body);
    });
  }

  return repeatable(services, call, enter, async () => {
    const found = await lookUp(codeHash);
    if (!found) return undefined;
    const db = database.read(found.orgId);
    const userId = await findUser(db, found);
    return userId && rowById(db, 'members', userId);
  });
}

export function joinWithInvite(services, call) {
  const kind = {
    table: 'invites',
    label: 'invite code',
    lookUp: services.database.lookups.inviteByCodeHash,
    isSpent: (invite) => invite.usesLeft === 0,
    findUser: (db, invite) => earlierJoinerId(db, invite, call.body),
  };
  return redeem(services, call, kind, async (tx, invite, passwordHash) => {
    const id = newId('u');
    const { role, scope } = invite;
    await spendInvite(tx, invite, call.body, id);
    return addMember(tx, { ...call.body, id, passwordHash, role, scope });
  });
}

export function resetPassword(services, call) {
  const kind = {
    table: 'reset_codes',
    label: 'reset code',
    lookUp: services.database.lookups.resetByCodeHash,
    isSpent: (code) => code.usedBy !== null,
    findUser: (_db, code) => code.usedBy,
  };
  return redeem(services, call, kind, async (tx, code, passwordHash) => {
    await replacePassword(tx, code.memberId, passwordHash);
    // That removed the member's codes. This one goes back, as used, for a repeat to find.
    await tx.insert('reset_codes', [{ ...code, usedBy: code.memberId }]);
    return getMemberRow(tx, code.memberId);
  });
}
