import { RULE_TYPES } from '../alert-rules.js';
import { KINDS } from '../kpi.js';
import { LIMITS } from '../limits.js';
import { PRIORITIES, SEGMENTS } from '../tickets.js';
import {
  blankAs,
  choice,
  dayOrInstant,
  id,
  instant,
  optional,
  optionalText,
  record,
  string,
  wholeNumber,
} from './fields.js';

export const withDefault = (schema, value) =>
  blankAs(undefined, schema.prefault(value)).prefault(value);
export const yesOrNo = (label) =>
  choice(label, ['true', 'false']).transform((word) => word === 'true');

const q = optional(optionalText('Search', LIMITS.keywords));
export const surveyId = optional(id('surveyId'));
export const siteId = optional(id('siteId'));
export const regionId = optional(id('regionId'));

export const pageQuery = record({
  cursor: optional(string('cursor')),
  limit: withDefault(wholeNumber('limit', 1, LIMITS.page), LIMITS.defaultPage),
});

export const nameQuery = pageQuery.extend({ q });

export const archivableQuery = nameQuery.extend({
  archived: withDefault(choice('archived', ['true', 'false', 'any']), 'false'),
});

export const responseQuery = pageQuery.extend({
  surveyId,
  kind: optional(choice('kind', KINDS)),
  siteId,
  regionId,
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
  regionId,
  overdue: optional(yesOrNo('overdue')),
  priority: optional(choice('priority', PRIORITIES)),
  assigneeId: optional(id('assigneeId')),
  responseId: optional(id('responseId')),
  q,
});

export const alertQuery = pageQuery.extend({
  unread: optional(yesOrNo('unread')),
  type: optional(choice('type', RULE_TYPES)),
  siteId,
  regionId,
});

export const newsQuery = record({ since: optional(instant('since')) });
