import { ADMINS, EVERYONE, page, region } from './words.js';

// It is named in the query, which is sent here for a GET only. test/chat/regions.test.js covers it.
const inQuery = () => ({ regionId: undefined });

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
  'DELETE /integrations/:platform': { roles: ADMINS, status: 204, body: inQuery },
  'POST /integrations/:platform/test': { roles: ADMINS, status: 409, body: inQuery },
  'GET /me/chat-channels': { roles: EVERYONE, query: page },
  'GET /me/chat-links': { roles: EVERYONE, query: page },
  'POST /me/chat-links/:platform': { roles: EVERYONE, status: 409 },
  'DELETE /me/chat-links/:platform': { roles: EVERYONE, status: 204 },
};
