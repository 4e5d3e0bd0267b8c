import { DAY_MS, HOUR_MS } from './calendar.js';
import { formatKpi, SURVEY_KINDS } from './kpi.js';
import { LIMITS } from './limits.js';

export const ANY = 'any';
export const RULE_TYPES = ['single_score_below', 'kpi_below', 'unresolved_ticket_over'];
export const RULE_DEFAULTS = {
  surveyId: ANY,
  siteId: ANY,
  regionId: ANY,
  perSite: false,
  windowHours: 24,
  autoTicket: false,
  groupTickets: false,
  assign: false,
  priority: 'high',
  enabled: true,
};

export const coversSurvey = (rule, surveyId) => rule.surveyId === ANY || rule.surveyId === surveyId;

export const coversPlace = (rule, { siteId, regionId }) =>
  (rule.siteId === ANY || rule.siteId === siteId) &&
  (rule.regionId === ANY || rule.regionId === regionId);

/** Whether a response or ticket is from the rule's survey, and its site or region. */
export const ruleCovers = (rule, record) =>
  coversSurvey(rule, record.surveyId) && coversPlace(rule, record);

/** A score rule on any survey leaves out CSAT when every CSAT answer would match it. */
export const skipsCsat = (rule) =>
  rule.type === 'single_score_below' &&
  rule.surveyId === ANY &&
  rule.threshold > SURVEY_KINDS.csat.maxScore;

export const scoreRuleFires = (rule, response) =>
  response.score < rule.threshold &&
  response.lateByMs <= DAY_MS &&
  !response.anonymous &&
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

/** The lowest and highest that a score or KPI rule can meet. NPS has the widest of any survey. */
function extentOf({ type, surveyKind }) {
  const { minScore, maxScore, minValue } = SURVEY_KINDS[surveyKind ?? 'nps'];
  return { single_score_below: [minScore, maxScore], kpi_below: [minValue, 100] }[type] ?? [];
}

/** Why nothing can be below the rule's threshold, or null if something can. */
export function whyNeverFires(rule) {
  const [lowest = -Infinity] = extentOf(rule);
  if (rule.threshold > lowest) return null;
  const label = SURVEY_KINDS[rule.surveyKind]?.label;
  const measure = rule.type === 'kpi_below' ? (label ?? 'KPI') : `${label ?? ''} score`.trim();
  return `No ${measure} is below ${formatKpi(lowest)}, so this rule could never fire`;
}

export const matchesEverything = (rule) => rule.threshold > extentOf(rule)[1];

/** Whether this survey's answers can make the rule fire. */
export function watchesSurvey(rule, { id, kind, anonymous }) {
  const hearsIt =
    rule.type === 'kpi_below' ||
    (rule.type === 'single_score_below' && !anonymous && !(kind === 'csat' && skipsCsat(rule)));
  return (
    rule.enabled &&
    hearsIt &&
    coversSurvey(rule, id) &&
    !whyNeverFires({ ...rule, surveyKind: kind })
  );
}
