import { ANY, skipsCsat } from '@domain/alert-rules';
import { SURVEY_KINDS } from '@domain/kpi';
import { atSite } from '@domain/responses';
import { plural } from '@domain/text';
import { describeScale } from './survey-words';

export const RULE_LOOKS = {
  single_score_below: {
    label: 'A low score',
    hint: 'One answer is below a score',
    icon: 'emoticon-sad-outline',
  },
  kpi_below: {
    label: 'A falling KPI',
    hint: 'Recent NPS, CSAT or eNPS is too low',
    icon: 'trending-down',
  },
  unresolved_ticket_over: {
    label: 'An overdue ticket',
    hint: 'A ticket stays unresolved too long',
    icon: 'clock-alert-outline',
  },
};

const labelOf = (kind) => SURVEY_KINDS[kind].label;
const figure = (typed) => String(typed).trim().replace('-', '−') || '…';
const hours = (typed) =>
  Number(typed) > 0 ? plural(Number(typed), 'hour') : `${figure(typed)} hours`;

const CONDITIONS = {
  single_score_below: ({ surveyKind, siteName, threshold }) => {
    const score = { nps: 'an NPS score', csat: 'a CSAT score', enps: 'an eNPS score' }[surveyKind];
    return `${score ?? 'a score'}${atSite(siteName)} is below ${figure(threshold)}`;
  },
  kpi_below: ({ surveyKind, siteName, threshold, windowHours }) =>
    `${surveyKind ? labelOf(surveyKind) : 'a survey’s KPI'}${atSite(siteName)} is below ${figure(threshold)} over the last ${hours(windowHours)}`,
  unresolved_ticket_over: ({ siteName, threshold }) =>
    `a ticket${atSite(siteName)} is unresolved for over ${hours(threshold)}`,
};

/** The rule as a sentence. It may be half typed. */
export const describeRule = (rule) => `Alert when ${CONDITIONS[rule.type](rule)}`;

export function describeCoverage(rule) {
  const aboutTickets = rule.type === 'unresolved_ticket_over';
  if (rule.surveyId !== ANY) {
    return `Covers ${aboutTickets ? 'tickets that came from ' : ''}“${rule.surveyName}”`;
  }
  if (aboutTickets) return 'Covers every ticket';
  if (skipsCsat(rule))
    return 'Covers NPS and eNPS surveys, but not CSAT, where every answer would match';
  return rule.type === 'kpi_below' ? 'Covers every survey, each on its own' : 'Covers every survey';
}

/** The label of the threshold field, and the range that makes sense in it. */
export function describeThreshold({ type, surveyKind }) {
  if (type === 'unresolved_ticket_over') return { label: 'Hours unresolved' };
  if (type === 'kpi_below') {
    return { label: 'KPI is below', hint: 'NPS and eNPS run from −100 to 100, CSAT from 0 to 100' };
  }
  const scales = (surveyKind ? [surveyKind] : ['nps', 'csat']).map(
    (kind) => `${labelOf(kind)} is scored ${describeScale(kind)}`,
  );
  return { label: 'Score is below', hint: scales.join('; ') };
}
