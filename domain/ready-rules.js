// Rules to start from. Each is a body for `POST /alert-rules`.
import { SURVEY_KINDS } from './kpi.js';

const WORRYING_KPI = { nps: 0, csat: 60, enps: 0 };

/** A threshold that suits a survey of this kind, or with no kind, any survey. */
export function startingThreshold(type, kind) {
  if (type === 'unresolved_ticket_over') return 24;
  if (type === 'kpi_below') return WORRYING_KPI[kind ?? 'nps'];
  return SURVEY_KINDS[kind ?? 'csat'].badUpTo + 1;
}

const ready = (type, kind, options) => ({
  type,
  threshold: startingThreshold(type, kind),
  ...options,
});

export const READY_RULES = {
  washroom: ready('single_score_below', 'csat', {
    autoTicket: true,
    groupTickets: true,
    assign: true,
  }),
  morale: ready('kpi_below', 'enps', { windowHours: 168, perSite: true }),
  complaint: ready('unresolved_ticket_over'),
};

/** A customer's bad answer becomes a ticket. Employees and anonymous people are heard together. */
export function ruleForSurvey({ id, kind, anonymous }) {
  const rule = kind === 'enps' || anonymous ? READY_RULES.morale : READY_RULES.washroom;
  return { ...rule, surveyId: id, threshold: startingThreshold(rule.type, kind) };
}
