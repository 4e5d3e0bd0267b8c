import { SURVEY_KINDS } from '@domain/kpi';
import { plural } from '@domain/text';

export function describeScale(kind) {
  const { minScore, maxScore } = SURVEY_KINDS[kind];
  return `${minScore} to ${maxScore}`;
}

export const describeSurvey = ({ kind, siteIds }) =>
  `${SURVEY_KINDS[kind].label} · ${siteIds.length === 0 ? 'Any site' : plural(siteIds.length, 'site')}`;
