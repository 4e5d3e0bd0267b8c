import { DAY_MS } from '../../domain/calendar.js';
import { announceChange } from '../announcements.js';
import { digest } from '../digest.js';
import { newCode } from '../ids.js';
import { forbidden } from '../problems.js';
import { isoTime } from '../time.js';
import { withdrawInvitesIssuedBy } from './invites.js';
import { getMemberRow } from './member-rows.js';

const RESET_LIFE_MS = DAY_MS;

/** `issuedBy` is null for the operator. */
export async function issueResetCode(tx, memberId, issuedBy) {
  // It would let whoever holds an admin's phone set a password without knowing the present one.
  if (memberId === issuedBy) {
    throw forbidden(
      'You cannot issue your own reset code. Change your password, or ask another admin.',
    );
  }
  await getMemberRow(tx, memberId);
  announceChange(tx, 'members');
  await tx.remove('reset_codes').where('memberId', '=', memberId).execute();
  const code = newCode();
  const expiresAt = tx.now + RESET_LIFE_MS;
  await tx.insert('reset_codes', [{ codeHash: digest(code), expiresAt, memberId, issuedBy }]);
  return { code, expiresAt: isoTime(expiresAt) };
}

/** When the member's reset code ends, or null if they have none that works. */
export async function describeResetCode(db, memberId, now) {
  await getMemberRow(db, memberId);
  const code = await db
    .select('reset_codes')
    .select('expiresAt')
    .where('memberId', '=', memberId)
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', Math.floor(now))
    .executeTakeFirst();
  return { expiresAt: code ? isoTime(code.expiresAt) : null };
}

/** Otherwise a former admin, or whoever had their phone, could come back with a code they kept. */
export async function withdrawCodesIssuedBy(tx, userId) {
  await withdrawInvitesIssuedBy(tx, userId);
  await tx
    .remove('reset_codes')
    .where('issuedBy', '=', userId)
    .where('usedBy', 'is', null)
    .execute();
}
