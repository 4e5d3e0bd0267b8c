// Who may see a record, and who is told of it. SQL, sockets, chat and the app all ask here.
import { may } from './roles.js';
import { isDone } from './tickets.js';

/**
 * @typedef {object} Viewer A member. One with a scope also has `siteIds`, all the sites it covers now.
 * @typedef {object} Facts What decides who sees a record: its `siteId`, and for a ticket or an
 *   alert also the ticket's `assigneeId` and `offeredSiteId`.
 */

const atTheirSites = ({ siteIds }) => siteIds && { siteId: siteIds };

function ticketSight(viewer) {
  const { siteIds, userId } = viewer;
  const own = { assigneeId: [userId] };
  if (may(viewer, 'manageTickets')) return siteIds && { siteId: siteIds, ...own };
  return siteIds ? { offeredSiteId: siteIds, ...own } : own;
}

const SIGHTS = {
  site: atTheirSites,
  response: (viewer) => (may(viewer, 'monitor') ? atTheirSites(viewer) : { siteId: [] }),
  ticket: ticketSight,
};

/**
 * Undefined if the viewer sees every record of this kind. Otherwise it lists values for some facts,
 * and a record is seen if it has any one of them. Alerts and events are seen as tickets are.
 */
export const sightOf = (viewer, kind) => SIGHTS[kind](viewer);

export function maySee(viewer, kind, facts) {
  const sight = sightOf(viewer, kind);
  return !sight || Object.keys(sight).some((fact) => sight[fact].includes(facts[fact]));
}

/** An unresolved ticket that nobody has is offered to the staff of its site. */
export const ticketFacts = ({ siteId, assigneeId, status }) => ({
  siteId,
  assigneeId,
  offeredSiteId: assigneeId || isDone(status) ? null : siteId,
});

export const maySeeTicket = (viewer, ticket) => maySee(viewer, 'ticket', ticketFacts(ticket));

export const isToldOfAlert = (viewer, facts) => maySee(viewer, 'ticket', facts);

/** The id of the member who is told of an event on this ticket, if any. */
export function whoIsToldOf({ kind, to, authorId }, { assigneeId }) {
  const isNews =
    kind === 'comment' ||
    (kind === 'assign' && to === assigneeId) ||
    (kind === 'status' && to === 'open');
  return isNews && assigneeId !== authorId ? assigneeId : null;
}
