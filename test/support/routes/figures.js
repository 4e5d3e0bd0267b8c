import { MANAGERS, page, region, site, survey } from './words.js';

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
  'GET /kpis/sites': {
    roles: MANAGERS,
    query: { ...page, kind: 'nps', period: 7, surveyId: survey, regionId: region },
  },
};
