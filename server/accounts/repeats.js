// A request that sets a password uses up what let it in: a code, an email or the old password.
// When its reply is lost, its requestId and the password that it set vouch for the repeat.
import { describeRequest, openRequestLog } from '../db/requests.js';
import { digest } from '../digest.js';
import { Problem } from '../problems.js';
import { passwordMatches } from './passwords.js';

// The log's quick hash must not hold a password, so content is compared with the member's row.
// The key names the salted hash, so that a later password ends the right to repeat.
const requestOf = ({ id, passwordHash }, requestId) =>
  describeRequest(`${id}/${digest(passwordHash)}`, requestId, null);

export async function isRepeat(db, memberRow, { requestId }) {
  if (!requestId) return false;
  const request = requestOf(memberRow, requestId);
  return Boolean((await openRequestLog(db, [request])).earlierRecordId(request));
}

export async function rememberRequest(tx, memberRow, { requestId }) {
  if (!requestId) return;
  const request = requestOf(memberRow, requestId);
  const log = await openRequestLog(tx, [request]);
  log.remember(request, memberRow.id);
  await log.save();
}

export async function requireSameContent(row, { name = row.name, email = row.email, password }) {
  const isSame = name === row.name && email === row.email;
  if (isSame && (await passwordMatches(row.passwordHash, password))) return;
  throw new Problem(
    'request_reused',
    'Your first try went through, so you sign in with what you typed then',
  );
}
