// Whom a post can mention: members who have linked an account and want notifications.
import { may } from '../../domain/roles.js';
import { isToldOfAlert } from '../../domain/sight.js';

export const sitesOfAlert = ({ siteId, offeredSiteId }) => [siteId, offeredSiteId].filter(Boolean);

/** All of them on this platform, or those among `userIds`. */
export async function reachableMembers(db, platform, userIds) {
  if (userIds?.length === 0) return [];
  const links = db.select('chat_links').where('platform', '=', platform);
  const account = links.select('accountId').whereRef('memberId', '=', 'members.id');
  const wanted = userIds ? links.where('memberId', 'in', userIds) : links;
  const rows = await db
    .select('members')
    .select(['id as userId', 'role', 'scope', account.as('accountId')])
    .where('id', 'in', wanted.select('memberId'))
    .where('pushEnabled', '=', 1)
    .execute();
  return rows.map((row) => ({ ...row, scope: JSON.parse(row.scope) }));
}

/** Only the alert's own sites matter, so a scope need not be spelt out. `regions` maps those. */
export function isTold(member, alert, regions) {
  const { scope } = member;
  const covers = (id) => scope.siteIds.includes(id) || scope.regionIds.includes(regions.get(id));
  const siteIds = scope ? sitesOfAlert(alert).filter(covers) : undefined;
  return isToldOfAlert({ ...member, siteIds }, alert);
}

/** The assignee, those of the site, those of its region, managers of everything, then admins. */
function distance(member, { assigneeId, siteId }) {
  if (member.userId === assigneeId) return 0;
  if (member.scope) return member.scope.siteIds.includes(siteId) ? 1 : 2;
  return may(member, 'administer') ? 4 : 3;
}

const breadth = ({ scope }) => (scope ? scope.siteIds.length + scope.regionIds.length : 0);

export const nearestFirst = (members, alert) =>
  members.toSorted(
    (a, b) =>
      distance(a, alert) - distance(b, alert) ||
      breadth(a) - breadth(b) ||
      a.userId.localeCompare(b.userId),
  );
