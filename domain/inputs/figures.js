import { DEFAULT_PERIOD, PERIODS } from '../calendar.js';
import { KINDS } from '../kpi.js';
import { choice, record } from './fields.js';
import { pageQuery, regionId, siteId, surveyId, withDefault } from './queries.js';

const kind = choice('kind', KINDS);
const period = withDefault(
  choice('period', PERIODS.map(String)).transform(Number),
  String(DEFAULT_PERIOD),
);

export const kpiQuery = record({ period, surveyId, siteId, regionId });

export const trendQuery = kpiQuery.extend({
  kind,
  interval: withDefault(choice('interval', ['day', 'week']), 'day'),
});

export const siteKpiQuery = pageQuery.extend({ kind, period, surveyId, regionId });
