// What open devices hear of a change to many tickets. Closing 100,000 would be 400,000 socket events
// for every manager, so of a large change only each ticket's assignees, old and new, hear the
// details. The others are told to fetch again when it ends.
import { announceChange, ticketAudience } from '../announcements.js';

export const MOST_TOLD_SINGLY = 20;

/** The same write, with its news of tickets and their alerts narrowed to their assignees. */
export function tellingOnlyAssignees(tx) {
  function announce(name, payload, audience) {
    if (audience?.kind !== 'ticket') return tx.announce(name, payload, audience);
    for (const userId of new Set(audience.anyOf.map(({ assigneeId }) => assigneeId))) {
      const alone = { ...audience, anyOf: [{ assigneeId: userId }], userId };
      if (userId) tx.announce(name, payload, alone);
    }
  }
  const quiet = { ...tx.unscoped, announce };
  return Object.assign(quiet, { unscoped: quiet });
}

/** Tells those who see tickets at these sites, or without a list everyone. */
export function announceBulkEnd(tx, siteIds) {
  const facts = siteIds?.map((siteId) => ({ siteId, offeredSiteId: siteId }));
  const audience = facts ? ticketAudience(facts) : {};
  for (const kind of ['tickets', 'alerts']) announceChange(tx, kind, audience);
}
