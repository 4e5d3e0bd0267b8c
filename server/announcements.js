// What a write tells others once it has committed, and who may hear it.
import { may } from '../domain/roles.js';
import { maySee } from '../domain/sight.js';

/**
 * @typedef {object} Audience The members who meet all that it gives. Without one, an announcement
 *   stays inside the server.
 * @property {string} [ability]
 * @property {string} [userId]
 * @property {string} [kind] They see a record of this kind...
 * @property {Facts[]} [anyOf] ...that has any of these facts...
 * @property {Facts[]} [noneOf] ...but not one with any of these.
 * @property {object} [staffPayload] What staff hear, if not the same.
 */
export function isInAudience(viewer, { ability = 'work', userId, kind, anyOf, noneOf = [] }) {
  if (!may(viewer, ability) || (userId && userId !== viewer.userId)) return false;
  const sees = (facts) => maySee(viewer, kind, facts);
  return !kind || (anyOf.some(sees) && !noneOf.some(sees));
}

/** Who hears of a ticket, an event or an alert with any of these facts. */
export const ticketAudience = (anyOf, others) => ({ kind: 'ticket', anyOf, ...others });

export const responseAudience = ({ siteId }) => ({ kind: 'response', anyOf: [{ siteId }] });

/** Sockets must be checked again: a member's, those scoped to some regions, or else everyone's. */
export const ACCESS_CHANGED = 'access:changed';

export const announceAccessChange = (tx, userId) => tx.announce(ACCESS_CHANGED, { userId });

export const announceRegionsChange = (tx, regionIds) => tx.announce(ACCESS_CHANGED, { regionIds });

export function isAffected({ userId: own, scope }, { userId = own, regionIds }) {
  return regionIds ? scope?.regionIds.some((id) => regionIds.includes(id)) : userId === own;
}

export const announceOrganisationChange = (tx) => tx.announce('session:changed', undefined, {});

const ABILITY_TO_LIST = {
  sites: 'work',
  regions: 'work',
  alerts: 'work',
  surveys: 'monitor',
  members: 'monitor',
  responses: 'monitor',
  invites: 'administer',
  rules: 'administer',
  integrations: 'administer',
};

/** Tells those who may list this kind of record to fetch it again. */
export const announceChange = (tx, kind, audience = { ability: ABILITY_TO_LIST[kind] }) =>
  tx.announce('records:changed', { kinds: [kind] }, audience);
