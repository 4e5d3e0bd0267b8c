import { newPerson } from './client.js';
import { addRule, addSurvey, answer } from './fixtures.js';

const EVERYONE = ['admin', 'manager', 'staff'];
const MANAGERS = ['admin', 'manager'];
const ADMINS = ['admin'];
export const PUBLIC = 'public';

/** Stands in a query or body for the id of the world's record of this kind. */
export class Reference {
  constructor(kind) {
    this.kind = kind;
  }
}
const [site, survey, member, response] = ['site', 'survey', 'member', 'response'].map(
  (kind) => new Reference(kind),
);

const page = { limit: 10, cursor: undefined };
const requestId = undefined;
const ticketFields = {
  title: 'Leak',
  description: 'Deep',
  priority: 'low',
  assigneeId: member,
  siteId: site,
  requestId,
};
const ruleFields = {
  type: 'single_score_below',
  threshold: 5,
  surveyId: survey,
  siteId: site,
  windowHours: 4,
  autoTicket: false,
  enabled: true,
  requestId,
};
const surveyFields = { name: 'Stay', kind: 'nps', siteIds: [site], requestId };

let sitesNamed = 0;
const newSiteName = () => `Pool ${++sitesNamed}`;

const throwawayMember = async ({ admin }) => (await admin.invite('staff')).userId;

/**
 * Every route of the server: who may call it, by the roles table and not by the server's code, and
 * a request that works and names every field. `id` is the kind of record in the path; `fresh` makes
 * one that the request may use up; `endsSession` needs a caller who can be spared.
 */
export const ROUTES = {
  'GET /health': { roles: PUBLIC },
  'GET /ready': { roles: PUBLIC },
  'POST /intake': {
    roles: PUBLIC,
    status: 201,
    body: ({ intakeKey }) => ({
      intakeKey,
      score: 9,
      comment: 'Fine',
      siteId: site,
      answers: { q1: 'No' },
      answeredAt: undefined,
      requestId,
    }),
  },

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
  'POST /invites': { roles: ADMINS, status: 201, body: () => ({ role: 'staff' }) },
  'GET /members': { roles: MANAGERS, query: { ...page, q: undefined, role: undefined } },
  'PATCH /members/:id': { roles: ADMINS, id: 'member', body: () => ({ role: 'staff' }) },
  'DELETE /members/:id': { roles: ADMINS, status: 204, id: 'member', fresh: throwawayMember },
  'POST /members/:id/reset-code': { roles: ADMINS, status: 201, id: 'member' },
  'GET /members/:id/reset-code': { roles: ADMINS, id: 'member' },

  'GET /sites': {
    roles: EVERYONE,
    query: { ...page, q: undefined, archived: false, surveyId: survey },
  },
  'POST /sites': { roles: ADMINS, status: 201, body: () => ({ name: newSiteName(), requestId }) },
  'GET /sites/:id': { roles: EVERYONE, id: 'site' },
  'PATCH /sites/:id': {
    roles: ADMINS,
    id: 'site',
    body: () => ({ name: newSiteName(), archived: undefined, requestId }),
  },

  'GET /surveys': { roles: MANAGERS, query: { ...page, q: undefined, archived: false } },
  'POST /surveys': { roles: ADMINS, status: 201, body: () => surveyFields },
  'GET /surveys/:id': { roles: MANAGERS, id: 'survey' },
  'PATCH /surveys/:id': {
    roles: ADMINS,
    id: 'survey',
    body: () => ({ ...surveyFields, archived: undefined }),
  },
  'POST /surveys/:id/rotate-key': {
    roles: ADMINS,
    id: 'survey',
    fresh: async ({ admin }) => (await addSurvey(admin)).id,
  },

  'GET /kpis': { roles: MANAGERS, query: { period: 7, surveyId: survey, siteId: site } },
  'GET /kpis/trend': {
    roles: MANAGERS,
    query: { kind: 'nps', period: 7, interval: 'day', surveyId: survey, siteId: site },
  },
  'GET /kpis/sites': {
    roles: MANAGERS,
    query: { ...page, kind: 'nps', period: 7, surveyId: survey },
  },
  'GET /responses': {
    roles: MANAGERS,
    query: {
      ...page,
      surveyId: survey,
      siteId: site,
      minScore: 0,
      maxScore: 10,
      from: '2020-01-01',
      to: '2999-12-31',
      hasComment: true,
      q: undefined,
      inAnswers: undefined,
    },
  },
  'GET /responses/:id': { roles: MANAGERS, id: 'response' },
  'DELETE /responses/:id': {
    roles: ADMINS,
    status: 204,
    id: 'response',
    fresh: (world) => answer(world.server, world, 9),
  },
  'POST /responses/erase': {
    roles: ADMINS,
    status: 202,
    body: () => ({ filter: { q: 'nowhere' }, dryRun: false, throughSeq: undefined, requestId }),
  },
  // Others see only the jobs that they started, which the tests of jobs cover.
  'GET /jobs/:id': { roles: ADMINS, id: 'job', refusal: 404 },

  'GET /alert-rules': { roles: ADMINS, query: page },
  'POST /alert-rules': { roles: ADMINS, status: 201, body: () => ruleFields },
  'GET /alert-rules/:id': { roles: ADMINS, id: 'rule' },
  'PATCH /alert-rules/:id': { roles: ADMINS, id: 'rule', body: () => ruleFields },
  'DELETE /alert-rules/:id': {
    roles: ADMINS,
    status: 204,
    id: 'rule',
    fresh: async ({ admin }) => (await addRule(admin)).id,
  },
  'GET /alerts': { roles: EVERYONE, query: page },
  'POST /alerts/:id/read': { roles: EVERYONE, status: 204, id: 'alert' },
  'POST /alerts/read-all': { roles: EVERYONE, status: 204 },

  'GET /tickets': {
    roles: EVERYONE,
    query: {
      ...page,
      segment: 'open',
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
  'GET /tickets/:id': { roles: EVERYONE, id: 'ticket' },
  // Staff may send a status alone, which the tickets' own tests cover.
  'PATCH /tickets/:id': {
    roles: MANAGERS,
    id: 'ticket',
    body: () => ({ ...ticketFields, status: undefined, seenVersion: undefined }),
  },
  'GET /tickets/:id/events': { roles: EVERYONE, id: 'ticket', query: page },
  'POST /tickets/:id/comments': {
    roles: EVERYONE,
    status: 201,
    id: 'ticket',
    body: () => ({ text: 'Done', requestId }),
  },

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
