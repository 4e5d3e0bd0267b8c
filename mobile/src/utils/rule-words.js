import { ANY, matchesEverything, skipsCsat, whyNeverFires } from '@domain/alert-rules';
import { number } from '@domain/inputs/fields';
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

function placeOf({ type, siteName, regionName, perSite }) {
  if (siteName) return atSite(siteName);
  const region = regionName ? ` in ${regionName}` : '';
  return type === 'kpi_below' && perSite ? ` at any one site${region}` : region;
}

const CONDITIONS = {
  single_score_below: ({ surveyKind, threshold }, place) => {
    const score = { nps: 'an NPS score', csat: 'a CSAT score', enps: 'an eNPS score' }[surveyKind];
    return `${score ?? 'a score'}${place} is below ${figure(threshold)}`;
  },
  kpi_below: ({ surveyKind, threshold, windowHours }, place) =>
    `${surveyKind ? labelOf(surveyKind) : 'a survey’s KPI'}${place} is below ${figure(threshold)} over the last ${hours(windowHours)}`,
  unresolved_ticket_over: ({ threshold }, place) =>
    `a ticket${place} is unresolved for over ${hours(threshold)}`,
};

/** The rule as a sentence. It may be half typed. */
export const describeRule = (rule) => `Alert when ${CONDITIONS[rule.type](rule, placeOf(rule))}`;

const TICKETS = {
  urgent: 'an urgent ticket',
  high: 'a ticket',
  medium: 'a medium-priority ticket',
  low: 'a low-priority ticket',
};

const poolsSites = ({ type, siteId, perSite }) =>
  type === 'kpi_below' && siteId === ANY && !perSite;

export const describeTicket = (rule) =>
  TICKETS[rule.priority] + (rule.assign && !poolsSites(rule) ? ' for the site’s person' : '');

/** What else to know of the rule's tickets. */
export function notesOn(rule) {
  if (!rule.autoTicket) return [];
  const later = rule.type === 'kpi_below' ? 'falls' : 'low scores from that site';
  return [
    rule.groupTickets && `Later ${later} join the ticket until it is resolved`,
    rule.assign && poolsSites(rule) && 'Nobody gets the ticket unless each site is judged alone',
  ].filter(Boolean);
}

/** Why a threshold, as typed, would match nothing or everything. Null if it tells answers apart. */
export function thresholdWarning(draft) {
  const rule = { ...draft, threshold: number('Threshold').safeParse(draft.threshold).data };
  if (rule.threshold === undefined) return null;
  if (!matchesEverything(rule)) return whyNeverFires(rule);
  return rule.type === 'kpi_below'
    ? 'Every KPI would match, even a perfect one'
    : 'Every answer would match, even the best score';
}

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
