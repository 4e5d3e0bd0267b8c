import { range } from './range.js';

export const SURVEY_KINDS = {
  nps: { label: 'NPS', minScore: 0, maxScore: 10, minValue: -100, goodFrom: 9, badUpTo: 6 },
  csat: { label: 'CSAT', minScore: 1, maxScore: 5, minValue: 0, goodFrom: 4, badUpTo: 2 },
  enps: { label: 'eNPS', minScore: 0, maxScore: 10, minValue: -100, goodFrom: 9, badUpTo: 6 },
};
export const KINDS = Object.keys(SURVEY_KINDS);
export const MIN_RESPONSES = 5;

export const scoresOf = (kind) => range(SURVEY_KINDS[kind].minScore, SURVEY_KINDS[kind].maxScore);

export function scoreTone(kind, score) {
  const { goodFrom, badUpTo } = SURVEY_KINDS[kind];
  if (score >= goodFrom) return 'good';
  return score <= badUpTo ? 'bad' : 'neutral';
}

/** What one answer adds to its KPI, which is the mean of these points as a percentage. */
export function pointsFor(kind, score) {
  const tone = scoreTone(kind, score);
  if (tone === 'good') return 1;
  return tone === 'bad' && kind !== 'csat' ? -1 : 0;
}

/** Rounds halves away from zero, in integers. Null when there are too few answers to trust. */
export function kpiValue({ points, count }) {
  if (count < MIN_RESPONSES) return null;
  const magnitude = Math.floor((200 * Math.abs(points) + count) / (2 * count));
  return points < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export const kpiChange = (value, previous) =>
  value === null || previous === null ? null : value - previous;

export const formatKpi = (value) => (value === null ? '—' : String(value).replace('-', '−'));
