import { ADMINS, EVERYONE, page, region } from './words.js';

// test/chat/ tries these fields: a query is sent here for a GET only, and these lists are empty.
const regionInQuery = { triedElsewhere: ['regionId'] };
const emptyList = { query: { limit: 10 }, triedElsewhere: ['cursor'] };

export const chat = {
  // No chat platform is set up here, so these show who gets as far as being told so.
  'GET /integrations': { roles: ADMINS, query: page },
  'PUT /integrations/:platform': {
    roles: ADMINS,
    status: 422,
    body: () => ({ channelRef: 'town-square', regionId: region }),
  },
  'PATCH /integrations/:platform': {
    roles: ADMINS,
    status: 409,
    body: () => ({ postAlerts: true, regionId: region }),
  },
  'DELETE /integrations/:platform': { roles: ADMINS, status: 204, ...regionInQuery },
  'POST /integrations/:platform/test': { roles: ADMINS, status: 409, ...regionInQuery },
  'GET /me/chat-channels': { roles: EVERYONE, ...emptyList },
  'GET /me/chat-links': { roles: EVERYONE, ...emptyList },
  'POST /me/chat-links/:platform': { roles: EVERYONE, status: 409 },
  'DELETE /me/chat-links/:platform': { roles: EVERYONE, status: 204 },
};
