import { addRule } from '../fixtures.js';
import { ADMINS, EVERYONE, page, region, requestId, site, survey } from './words.js';

const ruleFields = {
  type: 'single_score_below',
  threshold: 5,
  surveyId: survey,
  siteId: site,
  regionId: undefined,
  perSite: false,
  windowHours: 4,
  autoTicket: false,
  groupTickets: false,
  assign: false,
  priority: 'high',
  enabled: true,
  requestId,
};

export const rules = {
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
  'GET /alerts': {
    roles: EVERYONE,
    query: { ...page, unread: undefined, type: undefined, siteId: site, regionId: region },
  },
  'POST /alerts/:id/read': { roles: EVERYONE, status: 204, id: 'alert' },
  'POST /alerts/read-all': { roles: EVERYONE, status: 204 },
};
