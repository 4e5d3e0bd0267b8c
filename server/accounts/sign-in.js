// The four ways to get a token. Each takes the server's services and the route's call.
import { rowById } from '../db/rows.js';
import { digest } from '../digest.js';
import { newId } from '../ids.js';
import { invalid, Problem, wrongCredentials } from '../problems.js';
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

/** Checks the code before the slow hash, and again under the lock so that it works only once. */
function redeem(services, call, { table, lookUp, label }, use) {
  const { database } = services;
  const unknown = () => invalid('code', `This ${label} is unknown or has been used`);
  const codeHash = digest(call.body.code);

  async function enter() {
    const found = await lookUp(codeHash);
    if (!found || found.usedBy) throw unknown();
    const passwordHash = await hashPassword(call.body.password);
    return database.write(found.orgId, async (tx) => {
      const row = await tx
        .select(table)
        .selectAll()
        .where('codeHash', '=', codeHash)
        .executeTakeFirst();
      if (!row || row.usedBy) throw unknown();
      if (row.expiresAt <= tx.now) throw invalid('code', `This ${label} has expired`);
      return admitWithNewPassword(tx, await use(tx, row, passwordHash), call.body);
    });
  }

  return repeatable(services, call, enter, async () => {
    const found = await lookUp(codeHash);
    return found?.usedBy && rowById(database.read(found.orgId), 'members', found.usedBy);
  });
}

export function joinWithInvite(services, call) {
  const lookUp = services.database.lookups.inviteByCodeHash;
  const kind = { table: 'invites', lookUp, label: 'invite code' };
  return redeem(services, call, kind, async (tx, { role, codeHash }, passwordHash) => {
    const id = newId('u');
    await tx.update('invites').set({ usedBy: id }).where('codeHash', '=', codeHash).execute();
    return addMember(tx, { ...call.body, id, passwordHash, role });
  });
}

export function resetPassword(services, call) {
  const lookUp = services.database.lookups.resetByCodeHash;
  const kind = { table: 'reset_codes', lookUp, label: 'reset code' };
  return redeem(services, call, kind, async (tx, code, passwordHash) => {
    await replacePassword(tx, code.memberId, passwordHash);
    // That removed the member's codes. This one goes back, as used, for a repeat to find.
    await tx.insert('reset_codes', [{ ...code, usedBy: code.memberId }]);
    return getMemberRow(tx, code.memberId);
  });
}
