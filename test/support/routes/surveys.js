import { addSurvey } from '../fixtures.js';
import { ADMINS, MANAGERS, page, PUBLIC, requestId, site } from './words.js';

const surveyFields = {
  name: 'Stay',
  kind: 'nps',
  siteIds: [site],
  anonymous: undefined,
  form: { enabled: true, reasons: ['Noise'] },
  requestId,
};

export const surveys = {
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
  'GET /surveys': { roles: MANAGERS, query: { ...page, q: undefined, archived: false } },
  'POST /surveys': { roles: ADMINS, status: 201, body: () => surveyFields },
  'GET /surveys/:id': { roles: MANAGERS, id: 'survey' },
  'PATCH /surveys/:id': {
    roles: ADMINS,
    id: 'survey',
    body: () => ({ ...surveyFields, archived: undefined }),
  },
  'GET /surveys/:id/poster-key': { roles: ADMINS, id: 'survey' },
  'POST /surveys/:id/rotate-form': { roles: ADMINS, id: 'survey' },
  'POST /surveys/:id/rotate-key': {
    roles: ADMINS,
    id: 'survey',
    fresh: async ({ admin }) => (await addSurvey(admin)).id,
  },
};
