import { newPerson } from '../client.js';
import { ADMINS, EVERYONE, MANAGERS, page, PUBLIC, requestId } from './words.js';

const throwawayMember = async ({ admin }) => (await admin.invite('staff')).userId;

export const accounts = {
  'POST /auth/signup': {
    roles: PUBLIC,
    status: 201,
    body: () => ({ ...newPerson('Jo'), organisationName: 'Inn', timeZone: 'UTC', requestId }),
  },
  'POST /auth/signin': {
    roles: PUBLIC,
    body: ({ admin }) => ({ email: admin.email, password: admin.password }),
  },
  'POST /auth/invite': {
    roles: PUBLIC,
    status: 201,
    body: async ({ admin }) => ({
      code: (await admin.create('/invites', { role: 'staff' })).code,
      ...newPerson('Jo'),
      requestId,
    }),
  },
  'POST /auth/reset': {
    roles: PUBLIC,
    body: async (world) => ({
      code: (await world.admin.create(`/members/${await throwawayMember(world)}/reset-code`)).code,
      password: 'a new password',
      requestId,
    }),
  },
  'POST /auth/signout': { roles: EVERYONE, status: 204, endsSession: true },
  'GET /me': { roles: EVERYONE },
  'GET /address': { roles: EVERYONE },
  'PATCH /me': {
    roles: EVERYONE,
    body: () => ({
      name: 'Renamed',
      pushEnabled: true,
      password: undefined,
      email: undefined,
      currentPassword: undefined,
      requestId,
    }),
  },
  'DELETE /me': { roles: EVERYONE, status: 204, endsSession: true },
  'PATCH /organisation': {
    roles: ADMINS,
    body: () => ({ name: 'Renamed', timeZone: 'Asia/Tokyo', wait: undefined }),
  },
  // A wrong password shows who gets as far as being told so.
  'DELETE /organisation': { roles: ADMINS, status: 422, body: () => ({ password: 'not it' }) },
  'POST /invites': {
    roles: ADMINS,
    status: 201,
    body: () => ({ role: 'staff', scope: undefined, uses: 2 }),
  },
  'GET /invites': { roles: ADMINS, query: page },
  'DELETE /invites/:id': {
    roles: ADMINS,
    status: 204,
    id: 'invite',
    fresh: async ({ admin }) => (await admin.create('/invites', { role: 'staff' })).id,
  },
  'GET /members': { roles: MANAGERS, query: { ...page, q: undefined, role: undefined } },
  'GET /members/:id': { roles: MANAGERS, id: 'member' },
  'PATCH /members/:id': {
    roles: ADMINS,
    id: 'member',
    body: () => ({ role: 'staff', scope: undefined }),
  },
  'DELETE /members/:id': { roles: ADMINS, status: 204, id: 'member', fresh: throwawayMember },
  'POST /members/:id/reset-code': { roles: ADMINS, status: 201, id: 'member' },
  'GET /members/:id/reset-code': { roles: ADMINS, id: 'member' },
};
