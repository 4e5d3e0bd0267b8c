import { SURVEY_KINDS } from '@domain/kpi';
import { plural } from '@domain/text';

export function describeScale(kind) {
  const { minScore, maxScore } = SURVEY_KINDS[kind];
  return `${minScore} to ${maxScore}`;
}

export const describeSurvey = ({ kind, siteIds, anonymous }) =>
  `${SURVEY_KINDS[kind].label} · ${siteIds.length === 0 ? 'Any site' : plural(siteIds.length, 'site')}${anonymous ? ' · Anonymous' : ''}`;

export const ANONYMITY =
  'Answers show only in shuffled groups of five or more, and no single one raises an alert or a ticket.';
