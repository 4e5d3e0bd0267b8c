import { RULE_TYPES, thresholdProblem } from '../alert-rules.js';
import { LIMITS } from '../limits.js';
import { PRIORITIES } from '../tickets.js';
import { choice, flag, id, number, record, requestId, wholeNumber } from './fields.js';

const LABELS = { threshold: 'Threshold', windowHours: 'Window' };

const ruleFields = (labels) =>
  record({
    type: choice('Type', RULE_TYPES),
    threshold: number(labels.threshold),
    surveyId: id('Survey').optional(),
    siteId: id('Site').optional(),
    regionId: id('Region').optional(),
    perSite: flag('perSite').optional(),
    windowHours: wholeNumber(labels.windowHours, 1, LIMITS.windowHours).optional(),
    autoTicket: flag('autoTicket').optional(),
    groupTickets: flag('groupTickets').optional(),
    assign: flag('assign').optional(),
    priority: choice('Priority', PRIORITIES).optional(),
    enabled: flag('enabled').optional(),
    requestId,
  });

/** A form words these fields to suit the rule's type, and its errors must use the same words. */
export const labelledRuleInput = (labels) =>
  ruleFields(labels).superRefine((value, context) => {
    const message = thresholdProblem(value);
    if (message) context.addIssue({ code: 'custom', path: ['threshold'], message });
  });

export const ruleInput = labelledRuleInput(LABELS);

export const ruleChanges = ruleFields(LABELS).partial();
