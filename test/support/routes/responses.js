import { answer } from '../fixtures.js';
import { ADMINS, MANAGERS, page, region, requestId, site, survey } from './words.js';

export const responses = {
  'GET /responses': {
    roles: MANAGERS,
    query: {
      ...page,
      surveyId: survey,
      kind: 'nps',
      siteId: site,
      regionId: region,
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
};
