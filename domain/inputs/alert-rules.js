import { RULE_TYPES, thresholdProblem } from '../alert-rules.js';
import { LIMITS } from '../limits.js';
import { choice, flag, id, number, record, requestId, wholeNumber } from './fields.js';

const rule = record({
  type: choice('Type', RULE_TYPES),
  threshold: number('Threshold'),
  surveyId: id('Survey').optional(),
  siteId: id('Site').optional(),
  windowHours: wholeNumber('Window', 1, LIMITS.windowHours).optional(),
  autoTicket: flag('autoTicket').optional(),
  enabled: flag('enabled').optional(),
  requestId,
});

export const ruleInput = rule.superRefine((value, context) => {
  const message = thresholdProblem(value);
  if (message) context.addIssue({ code: 'custom', path: ['threshold'], message });
});

export const ruleChanges = rule.partial();
