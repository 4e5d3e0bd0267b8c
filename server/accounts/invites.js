// An invite that has ended keeps its row, with no uses left, for a repeated join to find.
import { DAY_MS } from '../../domain/calendar.js';
import { announceChange } from '../announcements.js';
import { keysetPage, NUMBER, TEXT } from '../db/paging.js';
import { describeRequest, openRequestLog } from '../db/requests.js';
import { nameOf } from '../db/rows.js';
import { digest } from '../digest.js';
import { newCode, newId } from '../ids.js';
import { notFound } from '../problems.js';
import { storedScope } from '../sites/scopes.js';
import { isoTime } from '../time.js';

const LIFE_MS = 7 * DAY_MS;
const NEWEST_FIRST = { keys: { expiresAt: NUMBER, id: TEXT }, direction: 'desc' };

const toInvite = ({ id, role, scope, usesLeft, expiresAt, issuedByName }) => ({
  id,
  role,
  scope: JSON.parse(scope),
  usesLeft,
  expiresAt: isoTime(expiresAt),
  issuedByName,
});

const stillWorking = (query, now) =>
  query.where('usesLeft', '>', 0).where('expiresAt', '>', Math.floor(now));

export async function issueInvite(tx, { role, scope, uses }, issuer) {
  const code = newCode();
  const row = {
    id: newId('i'),
    codeHash: digest(code),
    role,
    scope: await storedScope(tx, role, scope),
    usesLeft: uses,
    expiresAt: tx.now + LIFE_MS,
    issuedBy: issuer.userId,
  };
  await tx.insert('invites', [row]);
  announceChange(tx, 'invites');
  return { ...toInvite({ ...row, issuedByName: issuer.name }), code };
}

export function listInvites(db, page, now) {
  const issuer = nameOf(db, 'members', 'invites.issuedBy').as('issuedByName');
  const invites = db.select('invites').selectAll().select(issuer);
  return keysetPage(stillWorking(invites, now), NEWEST_FIRST, page, toInvite);
}

/** Whether there were any to end. */
async function endInvites(tx, column, value) {
  const ending = tx.update('invites').set({ usesLeft: 0 }).where(column, '=', value);
  const { numUpdatedRows } = await stillWorking(ending, tx.now).executeTakeFirst();
  if (numUpdatedRows > 0) announceChange(tx, 'invites');
  return numUpdatedRows > 0;
}

export async function withdrawInvite(tx, id) {
  if (!(await endInvites(tx, 'id', id))) throw notFound('Invite');
}

export const withdrawInvitesIssuedBy = (tx, userId) => endInvites(tx, 'issuedBy', userId);

// A joiner is no member yet, so their requestId is scoped to the invite.
const joinRequest = (invite, requestId) => describeRequest(invite.id, requestId, null);

/** The id of the member whom this request has already let in with the invite, if any. */
export async function earlierJoinerId(db, invite, { requestId }) {
  if (!requestId) return undefined;
  const request = joinRequest(invite, requestId);
  return (await openRequestLog(db, [request])).earlierRecordId(request);
}

export async function spendInvite(tx, invite, { requestId }, memberId) {
  const spending = tx.update('invites').set({ usesLeft: invite.usesLeft - 1 });
  await spending.where('codeHash', '=', invite.codeHash).execute();
  announceChange(tx, 'invites');
  if (!requestId) return;
  const log = await openRequestLog(tx, []);
  log.remember(joinRequest(invite, requestId), memberId);
  await log.save();
}
