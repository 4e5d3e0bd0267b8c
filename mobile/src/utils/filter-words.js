// Active filters as chips: what each says, and the change that removes it.
import { SURVEY_KINDS } from '@domain/kpi';
import { numberSought, PRIORITY_LABELS } from '@domain/tickets';
import { ALERT_LOOKS } from '@/data/constants/alert-types';
import { UNASSIGNED } from '@/stores/filters';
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
    chip(filter.kind && `${SURVEY_KINDS[filter.kind].label} surveys`, { kind: null }),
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

export const TICKET_SHORTCUTS = [
  {
    label: UNASSIGNED.name,
    icon: 'account-question-outline',
    field: 'assignee',
    value: UNASSIGNED,
  },
  { label: 'Overdue', icon: 'clock-alert-outline', field: 'overdue', value: true },
];

export const describeTicketView = ({ segment, filter }) =>
  numberSought(filter.q)
    ? `Ticket ${filter.q}`
    : [segment.label, describeChips(ticketChips(filter)), keywordWords(filter)]
        .filter(Boolean)
        .join(' · ');

export const alertChips = (filter) =>
  [
    chip(filter.unread && 'Unread', { unread: null }),
    chip(ALERT_LOOKS[filter.type]?.label, { type: null }),
    ...placeChips(filter),
  ].filter(Boolean);

export const ALERT_SHORTCUTS = [
  { label: 'Unread', icon: 'bell-badge-outline', field: 'unread', value: true },
];
