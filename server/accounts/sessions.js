import { randomBytes } from 'node:crypto';
import { DAY_MS } from '../../domain/calendar.js';
import { announceAccessChange, announceChange } from '../announcements.js';
import { digest } from '../digest.js';
import { notSignedIn } from '../problems.js';
import { withdrawCodesIssuedBy } from './codes.js';
import { toOrganisation, viewerOf } from './records.js';

const IDLE_LIMIT_MS = 90 * DAY_MS;
const NOTE_USE_AFTER_MS = 600_000;

/** Who holds this token, and the state of their organisation that reads depend on. */
export async function identify(database, token, now) {
  if (typeof token !== 'string') throw notSignedIn();
  const tokenHash = digest(token);
  const row = await database.lookups.sessionByTokenHash(tokenHash);
  if (!row || now - row.lastUsedAt >= IDLE_LIMIT_MS) throw notSignedIn();
  if (now - row.lastUsedAt > NOTE_USE_AFTER_MS) await noteUse(database, row.orgId, tokenHash);
  const { timeZone, lastResponseSeq } = row;
  return {
    tokenHash,
    member: await viewerOf(database.read(row.orgId), row),
    organisation: { timeZone, lastResponseSeq },
  };
}

/** The session's member as they are under the organisation's lock, which a request waits for. */
export async function confirmMember(tx, { tokenHash }) {
  const holder = tx.select('sessions').select('memberId').where('tokenHash', '=', tokenHash);
  const row = await tx.select('members').selectAll().where('id', '=', holder).executeTakeFirst();
  if (!row) throw notSignedIn();
  return viewerOf(tx, row);
}

async function noteUse(database, orgId, tokenHash) {
  try {
    await database.write(orgId, (tx) =>
      tx
        .update('sessions')
        .set({ lastUsedAt: tx.now })
        .where('tokenHash', '=', tokenHash)
        .execute(),
    );
  } catch (error) {
    // A full disk must not stop people from reading.
    if (!database.isUnavailable(error)) throw error;
  }
}

export async function startSession(tx, memberRow) {
  const token = randomBytes(32).toString('base64url');
  await tx
    .remove('sessions')
    .where('memberId', '=', memberRow.id)
    .where('lastUsedAt', '<=', tx.now - IDLE_LIMIT_MS)
    .execute();
  await tx.insert('sessions', [
    { tokenHash: digest(token), memberId: memberRow.id, lastUsedAt: tx.now },
  ]);
  return {
    token,
    member: await viewerOf(tx, memberRow),
    organisation: toOrganisation(tx.organisation, tx.now),
  };
}

export async function endSession(tx, { member, tokenHash }) {
  await tx.remove('sessions').where('tokenHash', '=', tokenHash).execute();
  announceAccessChange(tx, member.userId);
}

/** Whoever knew the old password, or held a token or reset code, loses every way in. */
export async function replacePassword(tx, userId, passwordHash, keptTokenHash = '') {
  await tx.update('members').set({ passwordHash }).where('id', '=', userId).execute();
  await tx.remove('reset_codes').where('memberId', '=', userId).execute();
  await withdrawCodesIssuedBy(tx, userId);
  await tx
    .remove('sessions')
    .where('memberId', '=', userId)
    .where('tokenHash', '!=', keptTokenHash)
    .execute();
  announceAccessChange(tx, userId);
  announceChange(tx, 'members');
}
