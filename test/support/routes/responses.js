import { COLUMNS, importFile, lines } from '../files.js';
import { answer } from '../fixtures.js';
import { tickets } from './tickets.js';
import { ADMINS, MANAGERS, page, region, requestId, site, survey } from './words.js';

const feedFilter = {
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
};
const { limit, cursor, ...ticketFilter } = tickets['GET /tickets'].query;

let files = 0;
/** The same file cannot be imported twice. */
export const newFile = () => lines('Date,Score,File', `2020-03-04,7,${++files}`);

export const responses = {
  'GET /responses': { roles: MANAGERS, query: { ...page, ...feedFilter } },
  'GET /responses/export': { roles: MANAGERS, query: feedFilter },
  'GET /tickets/export': { roles: MANAGERS, query: ticketFilter },
  'GET /imports': { roles: ADMINS, query: { ...page, surveyId: survey } },
  'POST /imports': {
    roles: ADMINS,
    status: 202,
    upload: {
      surveyId: survey,
      ...COLUMNS,
      comment: '',
      site: '',
      omit: 'File',
      dateOrder: 'dmy',
      timeZone: 'UTC',
      encoding: 'UTF-8',
      fileName: 'history.csv',
      dryRun: false,
    },
  },
  'DELETE /imports/:id': {
    roles: ADMINS,
    status: 202,
    id: 'import',
    fresh: async ({ admin, ids }) =>
      (await importFile(admin, { id: ids.survey }, newFile())).importId,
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
