// A member's account on a chat platform. Posting a code there shows that it is theirs.
import { removeWhere, rowWith } from '../db/by-values.js';
import { keysetPage, TEXT } from '../db/paging.js';
import { rowsWhereIn } from '../db/rows.js';
import { digest } from '../digest.js';
import { newCode } from '../ids.js';
import { isoTime } from '../time.js';

const CODE_LIFE_MS = 600_000;
const CODE_LIKE = /(?<![A-Z\d])[A-Z\d]{8}(?![A-Z\d])/g;
// So that one message cannot make thousands of guesses.
const MOST_CODES_TRIED = 10;
const BY_PLATFORM = { keys: { platform: TEXT }, direction: 'asc' };

export function listLinks(db, page) {
  const links = db.select('chat_links').select(['platform', 'name']);
  return keysetPage(
    links.where('memberId', '=', db.viewer.userId),
    BY_PLATFORM,
    page,
    (row) => row,
  );
}

export async function issueLinkCode(tx, platform) {
  const owner = { memberId: tx.viewer.userId, platform };
  const [code, expiresAt] = [newCode(), tx.now + CODE_LIFE_MS];
  await removeWhere(tx, 'chat_link_codes', owner);
  await tx.insert('chat_link_codes', [{ ...owner, codeHash: digest(code), expiresAt }]);
  return { code, expiresAt: isoTime(expiresAt) };
}

export async function unlink(tx, platform, memberId) {
  for (const table of ['chat_links', 'chat_link_codes']) {
    await removeWhere(tx, table, { memberId, platform });
  }
}

/** The member whose code, still good, is in this text. */
export async function ownerOfCodeIn(db, platform, text, now) {
  const words = text.normalize('NFKC').toUpperCase().match(CODE_LIKE) ?? [];
  const codes = db
    .select('chat_link_codes')
    .select('memberId')
    .where('platform', '=', platform)
    .where('expiresAt', '>', Math.floor(now));
  const hashes = words.slice(0, MOST_CODES_TRIED).map(digest);
  return (await rowsWhereIn(codes, 'codeHash', hashes))[0]?.memberId;
}

/** An account stands for one member, so it leaves any other that it was linked to. */
export async function link(tx, { platform, memberId, accountId, name }) {
  await unlink(tx, platform, memberId);
  await removeWhere(tx, 'chat_links', { platform, accountId });
  await tx.insert('chat_links', [{ platform, memberId, accountId, name }]);
}

export const memberWithAccount = async (db, platform, accountId) =>
  (await rowWith(db, 'chat_links', { platform, accountId }))?.memberId;
