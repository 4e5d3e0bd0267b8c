// What members change about themselves.
import { announceAccessChange, announceChange } from '../announcements.js';
import { nameColumns } from '../db/names.js';
import { rowById } from '../db/rows.js';
import { invalid, notSignedIn, Problem } from '../problems.js';
import { emailTaken, getMemberRow } from './member-rows.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { viewerOf } from './records.js';
import { isRepeat, rememberRequest, requireSameContent } from './repeats.js';
import { replacePassword } from './sessions.js';

const LABELS = { password: 'Password', currentPassword: 'Current password' };

async function requireMatch(row, body, field) {
  if (await passwordMatches(row.passwordHash, body[field])) return;
  throw invalid(field, `${LABELS[field]} is wrong`);
}

/** Gives `attempt` the caller's row. A refusal counts as a guess at their password. */
async function attemptAsCaller({ limits }, { db, member, ip }, attempt) {
  const row = await rowById(db, 'members', member.userId);
  if (!row) throw notSignedIn();
  return limits.passwordAttempt(ip, row, () => attempt(row));
}

/** Refuses unless the body's `password` is the caller's. */
export const requirePassword = (services, call) =>
  attemptAsCaller(services, call, (row) => requireMatch(row, call.body, 'password'));

async function storeProfile(tx, { member, session, body }, passwordHash) {
  const { userId, name, email, pushEnabled } = { ...member, ...body };
  await tx
    .update('members')
    .set({ ...nameColumns(name, email), email, pushEnabled: Number(pushEnabled) })
    .where('id', '=', userId)
    .execute();
  if (passwordHash) {
    await replacePassword(tx, userId, passwordHash, session.tokenHash);
    await rememberRequest(tx, { id: userId, passwordHash }, body);
  } else if (body.name || body.email || body.pushEnabled !== undefined) {
    announceAccessChange(tx, userId);
    if (body.name || body.email) announceChange(tx, 'members');
  }
  return viewerOf(tx, await getMemberRow(tx, userId));
}

// Emails are unique across organisations, so no lock covers them and the database's index decides.
const saveProfile = ({ database }, call, passwordHash) =>
  call
    .write((tx) => storeProfile(tx, call, passwordHash))
    .catch(async (error) => {
      if (error instanceof Problem || !call.body.email) throw error;
      const holder = await database.lookups.memberByEmail(call.body.email);
      throw holder && holder.id !== call.member.userId ? emailTaken() : error;
    });

export function updateProfile(services, call) {
  const { db, body } = call;
  if (!body.password && !body.email) return saveProfile(services, call);
  return attemptAsCaller(services, call, async (row) => {
    if (body.password && (await isRepeat(db, row, body))) {
      await requireSameContent(row, body);
      return viewerOf(db, row);
    }
    await requireMatch(row, body, 'currentPassword');
    return saveProfile(services, call, body.password && (await hashPassword(body.password)));
  });
}
