import { DAY_MS } from '../../domain/calendar.js';
import { digest } from '../digest.js';
import { newCode } from '../ids.js';
import { isoTime } from '../time.js';
import { getMemberRow } from './member-rows.js';

const INVITE_LIFE_MS = 7 * DAY_MS;
const RESET_LIFE_MS = DAY_MS;

async function issue(tx, table, lifeMs, columns) {
  const code = newCode();
  const expiresAt = tx.now + lifeMs;
  await tx.insert(table, [{ codeHash: digest(code), expiresAt, ...columns }]);
  return { code, expiresAt: isoTime(expiresAt) };
}

export async function issueInvite(tx, role, issuedBy) {
  return { ...(await issue(tx, 'invites', INVITE_LIFE_MS, { role, issuedBy })), role };
}

/** `issuedBy` is null for the operator. */
export async function issueResetCode(tx, memberId, issuedBy) {
  await getMemberRow(tx, memberId);
  await tx.remove('reset_codes').where('memberId', '=', memberId).execute();
  return issue(tx, 'reset_codes', RESET_LIFE_MS, { memberId, issuedBy });
}

/** Otherwise a former admin could come back with a code that they had kept. */
export async function withdrawCodesIssuedBy(tx, userId) {
  await tx.remove('invites').where('issuedBy', '=', userId).where('usedBy', 'is', null).execute();
  await tx.remove('reset_codes').where('issuedBy', '=', userId).execute();
}
