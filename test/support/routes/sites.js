import { ADMINS, EVERYONE, member, page, region, requestId, site, survey } from './words.js';

let count = 0;
const named = () => ({ name: `Pool ${++count}`, requestId });
const siteFields = () => ({ ...named(), regionId: region, assigneeId: member });

export const sites = {
  'GET /regions': { roles: EVERYONE, query: { ...page, q: undefined, ids: region } },
  'POST /regions': { roles: ADMINS, status: 201, body: named },
  'GET /regions/:id': { roles: EVERYONE, id: 'region' },
  'PATCH /regions/:id': { roles: ADMINS, id: 'region', body: named },
  'PATCH /regions/:id/sites': {
    roles: ADMINS,
    id: 'region',
    body: () => ({ remove: [site], add: [site] }),
  },
  'DELETE /regions/:id': {
    roles: ADMINS,
    status: 204,
    id: 'region',
    fresh: async ({ admin }) => (await admin.create('/regions', named())).id,
  },

  'GET /sites': {
    roles: EVERYONE,
    query: {
      ...page,
      q: undefined,
      archived: false,
      surveyId: survey,
      regionId: region,
      ids: site,
    },
  },
  'POST /sites': { roles: ADMINS, status: 201, body: siteFields },
  'POST /sites/bulk': {
    roles: ADMINS,
    body: () => ({ names: named().name, regionId: region, moveExisting: false }),
  },
  'GET /sites/:id': { roles: EVERYONE, id: 'site' },
  'PATCH /sites/:id': {
    roles: ADMINS,
    id: 'site',
    body: () => ({ ...siteFields(), archived: undefined }),
  },
};
