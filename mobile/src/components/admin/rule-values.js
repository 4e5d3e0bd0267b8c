// Between a rule and the form's fields, where numbers are text and pickers hold `{ id, name }`.
import { discriminatedUnion, literal, preprocess } from 'zod';
import { ANY, RULE_TYPES } from '@domain/alert-rules';
import { labelledRuleInput } from '@domain/inputs/alert-rules';
import { describeThreshold } from '@/utils/rule-words';

export const WINDOW_LABEL = 'Hours to look back';

const picked = (id, facts) => (id === ANY ? null : { id, ...facts });

export const valuesOf = (rule) => ({
  type: rule.type,
  threshold: String(rule.threshold),
  windowHours: String(rule.windowHours),
  surveyId: picked(rule.surveyId, { name: rule.surveyName, kind: rule.surveyKind }),
  siteId: picked(rule.siteId, { name: rule.siteName }),
  regionId: picked(rule.regionId, { name: rule.regionName }),
  perSite: rule.perSite,
  autoTicket: rule.autoTicket,
  groupTickets: rule.groupTickets,
  assign: rule.assign,
  priority: rule.priority,
});

/** The rule that the form stands for, without the fields that its type does not use. */
export const ruleOf = ({ surveyId: survey, siteId: site, regionId: region, ...values }) => ({
  ...values,
  windowHours: values.type === 'kpi_below' ? values.windowHours : undefined,
  autoTicket: values.autoTicket && values.type !== 'unresolved_ticket_over',
  surveyId: survey?.id ?? ANY,
  surveyName: survey?.name,
  surveyKind: survey?.kind,
  siteId: site?.id ?? ANY,
  siteName: site?.name,
  regionId: region?.id ?? ANY,
  regionName: region?.name,
});

const inputOf = (type) =>
  labelledRuleInput({
    threshold: `“${describeThreshold({ type }).label}”`,
    windowHours: `“${WINDOW_LABEL}”`,
  }).safeExtend({ type: literal(type) });

export const ruleSchema = preprocess(ruleOf, discriminatedUnion('type', RULE_TYPES.map(inputOf)));

/** The edited fields, with those that make no sense apart from them. */
export function changesToSave({ type, threshold, autoTicket, siteId, regionId }, changes) {
  const hasAny = (...names) => names.some((name) => name in changes);
  const condition = { type, threshold, ...(type === 'unresolved_ticket_over' && { autoTicket }) };
  return {
    ...changes,
    ...(hasAny('type', 'threshold') && condition),
    ...(hasAny('siteId', 'regionId') && { siteId, regionId }),
  };
}
