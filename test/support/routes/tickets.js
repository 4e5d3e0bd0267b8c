import { addTicket } from '../fixtures.js';
import {
  EVERYONE,
  MANAGERS,
  member,
  page,
  region,
  requestId,
  response,
  site,
  ticket,
} from './words.js';

const ticketFields = {
  title: 'Leak',
  description: 'Deep',
  priority: 'low',
  assigneeId: member,
  siteId: site,
  requestId,
};

export const tickets = {
  'GET /tickets': {
    roles: EVERYONE,
    query: {
      ...page,
      segment: 'open',
      regionId: region,
      overdue: undefined,
      siteId: site,
      assigneeId: member,
      responseId: response,
      priority: undefined,
      q: undefined,
    },
  },
  'POST /tickets': {
    roles: MANAGERS,
    status: 201,
    body: () => ({ ...ticketFields, responseId: response }),
  },
  'GET /tickets/news': { roles: EVERYONE, query: { since: '2026-01-01T00:00:00Z' } },
  'GET /tickets/:id': { roles: EVERYONE, id: 'ticket' },
  // Staff may send a status alone, which the tickets' own tests cover.
  'PATCH /tickets/:id': {
    roles: MANAGERS,
    id: 'ticket',
    body: () => ({ ...ticketFields, status: undefined, seenVersion: undefined }),
  },
  'POST /tickets/:id/take': {
    roles: MANAGERS,
    id: 'ticket',
    fresh: async ({ admin, ids }) => (await addTicket(admin, { siteId: ids.site })).id,
    // Staff take only at the sites of their scope, which the tickets' own tests cover.
    refusal: 404,
  },
  'POST /tickets/bulk': {
    roles: MANAGERS,
    status: 202,
    body: () => ({
      ids: [ticket],
      filter: undefined,
      change: { priority: 'low' },
      dryRun: false,
      throughNumber: undefined,
      requestId,
    }),
  },
  'GET /tickets/:id/events': { roles: EVERYONE, id: 'ticket', query: page },
  'GET /tickets/:id/responses': { roles: EVERYONE, id: 'ticket', query: page },
  'POST /tickets/:id/comments': {
    roles: EVERYONE,
    status: 201,
    id: 'ticket',
    body: () => ({ text: 'Done', requestId }),
  },
};
