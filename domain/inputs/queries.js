import { DEFAULT_PERIOD, PERIODS } from '../calendar.js';
import { KINDS } from '../kpi.js';
import { LIMITS } from '../limits.js';
import { PRIORITIES, SEGMENTS } from '../tickets.js';
import {
  blankAs,
  choice,
  dayOrInstant,
  id,
  optional,
  optionalText,
  record,
  string,
  wholeNumber,
} from './fields.js';

const withDefault = (schema, value) => blankAs(undefined, schema.prefault(value)).prefault(value);
const yesOrNo = (label) => choice(label, ['true', 'false']).transform((word) => word === 'true');

const q = optional(optionalText('Search', LIMITS.keywords));
const surveyId = optional(id('surveyId'));
const siteId = optional(id('siteId'));
const kind = choice('kind', KINDS);
const period = withDefault(
  choice('period', PERIODS.map(String)).transform(Number),
  String(DEFAULT_PERIOD),
);

export const pageQuery = record({
  cursor: optional(string('cursor')),
  limit: withDefault(wholeNumber('limit', 1, LIMITS.page), LIMITS.defaultPage),
});

export const nameQuery = pageQuery.extend({ q });

export const archivableQuery = nameQuery.extend({
  archived: withDefault(choice('archived', ['true', 'false', 'any']), 'false'),
});

export const siteQuery = archivableQuery.extend({ surveyId });

export const responseQuery = pageQuery.extend({
  surveyId,
  siteId,
  minScore: optional(wholeNumber('Lowest score', 0, 10)),
  maxScore: optional(wholeNumber('Highest score', 0, 10)),
  from: optional(dayOrInstant('From')),
  to: optional(dayOrInstant('To')),
  hasComment: optional(yesOrNo('hasComment')),
  q,
  inAnswers: optional(yesOrNo('inAnswers')),
});

export const ticketQuery = pageQuery.extend({
  segment: withDefault(choice('segment', SEGMENTS), 'open'),
  siteId,
  priority: optional(choice('priority', PRIORITIES)),
  assigneeId: optional(id('assigneeId')),
  responseId: optional(id('responseId')),
  q,
});

export const kpiQuery = record({ period, surveyId, siteId });

export const trendQuery = kpiQuery.extend({
  kind,
  interval: withDefault(choice('interval', ['day', 'week']), 'day'),
});

export const siteKpiQuery = pageQuery.extend({ kind, period, surveyId });
