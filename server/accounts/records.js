import { utcOffsetAt } from '../../domain/calendar.js';
import { sitesInScope } from '../sites/scopes.js';
import { isoTime } from '../time.js';

export const toMember = (row) => ({
  userId: row.id,
  orgId: row.orgId,
  name: row.name,
  email: row.email,
  role: row.role,
  scope: JSON.parse(row.scope),
  pushEnabled: row.pushEnabled === 1,
  joinedAt: isoTime(row.joinedAt),
});

/** The member with all that decides what they see. */
export async function viewerOf(db, row) {
  const member = toMember(row);
  return member.scope ? { ...member, siteIds: await sitesInScope(db, member.scope) } : member;
}

export const toOrganisation = (row, now) => ({
  id: row.id,
  name: row.name,
  timeZone: row.timeZone,
  utcOffset: utcOffsetAt(now, row.timeZone),
  ownerId: row.ownerId,
  erasures: row.erasures,
  createdAt: isoTime(row.createdAt),
});
