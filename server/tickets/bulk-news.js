// What open devices hear of a change to many tickets. Closing 100,000 would be 400,000 socket events
// for every manager, so of a large change only each ticket's assignees, old and new, hear the
// details. Everyone is told to fetch again when it ends.
import { announceChange } from '../announcements.js';

export const MOST_TOLD_SINGLY = 100;

/** The same write, with its news of tickets narrowed to their assignees. */
export function tellingOnlyAssignees(tx) {
  function announce(name, payload, audience) {
    if (audience?.kind !== 'ticket') return tx.announce(name, payload, audience);
    if (name === 'records:changed') return;
    for (const userId of new Set(audience.anyOf.map(({ assigneeId }) => assigneeId))) {
      if (userId) tx.announce(name, payload, { ...audience, userId });
    }
  }
  const quiet = { ...tx.unscoped, announce };
  return Object.assign(quiet, { unscoped: quiet });
}

export function announceBulkEnd(tx) {
  for (const kind of ['tickets', 'alerts']) announceChange(tx, kind, { ability: 'work' });
}
