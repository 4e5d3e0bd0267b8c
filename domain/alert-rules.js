import { DAY_MS, HOUR_MS } from './calendar.js';
import { SURVEY_KINDS } from './kpi.js';
import { LIMITS } from './limits.js';

export const ANY = 'any';
export const RULE_TYPES = ['single_score_below', 'kpi_below', 'unresolved_ticket_over'];
export const RULE_DEFAULTS = {
  surveyId: ANY,
  siteId: ANY,
  windowHours: 24,
  autoTicket: false,
  enabled: true,
};

/** Whether a response or ticket is from the rule's survey and site. */
export const ruleCovers = (rule, { surveyId, siteId }) =>
  (rule.surveyId === ANY || rule.surveyId === surveyId) &&
  (rule.siteId === ANY || rule.siteId === siteId);

/** A score rule on any survey leaves out CSAT when every CSAT answer would match it. */
export const skipsCsat = (rule) =>
  rule.type === 'single_score_below' &&
  rule.surveyId === ANY &&
  rule.threshold > SURVEY_KINDS.csat.maxScore;

export const scoreRuleFires = (rule, response) =>
  response.score < rule.threshold &&
  response.lateByMs <= DAY_MS &&
  ruleCovers(rule, response) &&
  !(response.kind === 'csat' && skipsCsat(rule));

/**
 * One step of a KPI rule for one survey. After firing it stays quiet until the KPI has recovered
 * and a whole window has passed.
 */
export function stepKpiRule(rule, { firedAt = null, recovered = true }, value, now) {
  if (value === null) return { fires: false, firedAt, recovered };
  if (value >= rule.threshold) return { fires: false, firedAt, recovered: true };
  // A firing that a wrong clock dated far ahead must not silence the rule until then.
  const rested = firedAt === null || Math.abs(now - firedAt) >= rule.windowHours * HOUR_MS;
  return recovered && rested
    ? { fires: true, firedAt: now, recovered: false }
    : { fires: false, firedAt, recovered };
}

/** Why the threshold is outside what this type of rule measures, or null if it is fine. */
export function thresholdProblem({ type, threshold }) {
  const [min, max, message] = {
    single_score_below: [0, 11, 'The score must be from 0 to 11'],
    kpi_below: [-100, 101, 'The KPI must be from −100 to 101'],
    unresolved_ticket_over: [0, LIMITS.ticketAgeHours, 'The hours must be from 0 to 8,760'],
  }[type];
  return threshold < min || threshold > max ? message : null;
}
