// Active filters as chips: what each says, and the change that removes it.
import { PRIORITY_LABELS } from '@domain/tickets';
import { formatDay, formatDays } from '@/utils/dates';

const chip = (label, without) => label && { label, without };

function scoreWords({ minScore: min, maxScore: max }) {
  if (min === null) return max === null ? null : `Score up to ${max}`;
  if (max === null) return `Score ${min} or more`;
  return min === max ? `Score ${min}` : `Score ${min}–${max}`;
}

function dateWords({ from, to }) {
  if (!from) return to && `Until ${formatDay(to)}`;
  if (!to) return `From ${formatDay(from)}`;
  return formatDays({ from, to });
}

const keywordWords = ({ q, inAnswers }) =>
  q && `“${q}”${inAnswers ? ' in comment or answers' : ''}`;

const COMMENT_WORDS = { true: 'Has comment', false: 'No comment' };

const placeChips = ({ region, site }) => [
  chip(region?.name, { region: null }),
  chip(site?.name, { site: null }),
];

export const feedChips = (filter) =>
  [
    chip(filter.survey?.name, { survey: null }),
    ...placeChips(filter),
    chip(scoreWords(filter), { minScore: null, maxScore: null }),
    chip(dateWords(filter), { from: null, to: null }),
    chip(COMMENT_WORDS[filter.hasComment], { hasComment: null }),
    chip(keywordWords(filter), { q: '', inAnswers: null }),
  ].filter(Boolean);

export const describeChips = (chips) => chips.map(({ label }) => label).join(' · ');

export const ticketChips = (filter) =>
  [
    ...placeChips(filter),
    chip(filter.priority && `${PRIORITY_LABELS[filter.priority]} priority`, { priority: null }),
    chip(filter.assignee?.name, { assignee: null }),
    chip(filter.overdue && 'Overdue', { overdue: null }),
  ].filter(Boolean);
