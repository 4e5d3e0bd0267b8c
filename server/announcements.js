// What a write tells others once it has committed, and who may hear it.

/**
 * @typedef {object} Audience Without one, an announcement stays inside the server.
 * @property {string} [ability] Members who have it hear the payload.
 * @property {string[]} [memberIds] These hear too, if they lack the ability.
 * @property {object} [theirPayload] What those hear, if not the same.
 */

/** A member's role or tokens changed, or with no `userId` everyone's: check their sockets again. */
export const ACCESS_CHANGED = 'access:changed';

export const announceAccessChange = (tx, userId) => tx.announce(ACCESS_CHANGED, { userId });

export const announceOrganisationChange = (tx) =>
  tx.announce('session:changed', undefined, { ability: 'work' });

const ABILITY_TO_LIST = {
  sites: 'work',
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

/** Who hears of a ticket, its events and its alerts. Staff hear `theirPayload`, if there is one. */
export const ticketAudience = (assigneeIds, theirPayload) => ({
  ability: 'manageTickets',
  memberIds: assigneeIds.filter(Boolean),
  theirPayload,
});
