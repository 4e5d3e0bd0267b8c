import { MANAGERS, page, region, site, survey } from './words.js';

const ranking = {
  roles: MANAGERS,
  query: { ...page, kind: 'nps', period: 7, surveyId: survey, regionId: region },
};

export const figures = {
  'GET /kpis': {
    roles: MANAGERS,
    query: { period: 7, surveyId: survey, siteId: site, regionId: region },
  },
  'GET /kpis/trend': {
    roles: MANAGERS,
    query: {
      kind: 'nps',
      period: 7,
      interval: 'day',
      surveyId: survey,
      siteId: site,
      regionId: region,
    },
  },
  'GET /kpis/sites': ranking,
  'GET /kpis/regions': ranking,
  'GET /tickets/summary': { roles: MANAGERS, query: { period: 7, siteId: site, regionId: region } },
  'GET /tickets/summary/sites': {
    roles: MANAGERS,
    query: { ...page, period: 7, siteId: site, regionId: region },
  },
};
