import { DEFAULT_PERIOD, INTERVALS, PERIODS } from '../calendar.js';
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
  interval: withDefault(choice('interval', INTERVALS), 'day'),
});

export const rankingQuery = pageQuery.extend({ kind, period, surveyId, regionId });

export const ticketSummaryQuery = record({ period, siteId, regionId });

export const siteSummaryQuery = pageQuery.extend({ period, siteId, regionId });
