import { ADMINS, page } from './words.js';

export const chat = {
  // No chat platform is set up here, so these show who gets as far as being told so.
  'GET /integrations': { roles: ADMINS, query: page },
  'PUT /integrations/:platform': {
    roles: ADMINS,
    status: 422,
    body: () => ({ channelRef: 'town-square' }),
  },
  'DELETE /integrations/:platform': { roles: ADMINS, status: 204 },
  'POST /integrations/:platform/test': { roles: ADMINS, status: 409 },
};
