import { PRIORITIES, PRIORITY_LABELS, STATUS_LABELS } from '@domain/tickets';
import { Badge } from '@/components/ui';

export const PRIORITY_LOOKS = {
  urgent: { icon: 'fire', tone: 'bad' },
  high: { icon: 'chevron-double-up', tone: 'caution' },
  medium: { icon: 'equal', tone: 'accent' },
  low: { icon: 'chevron-double-down', tone: 'quiet' },
};

export const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({
  value,
  label: PRIORITY_LABELS[value],
}));

const STATUS_LOOKS = {
  open: { icon: 'circle-outline', tone: 'accent' },
  in_progress: { icon: 'progress-wrench', tone: 'caution' },
  resolved: { icon: 'check-circle-outline', tone: 'good' },
  closed: { icon: 'lock-outline', tone: 'quiet' },
};

export const statusWords = (status, pending) =>
  pending ? `${STATUS_LABELS[pending]} (pending)` : STATUS_LABELS[status];

/** `pending` is a status that is waiting to be sent. */
export function StatusBadge({ status, pending }) {
  const look = pending ? { icon: 'clock-outline', tone: 'quiet' } : STATUS_LOOKS[status];
  return <Badge label={statusWords(status, pending)} {...look} />;
}

export function PriorityBadge({ priority }) {
  return <Badge label={`${PRIORITY_LABELS[priority]} priority`} {...PRIORITY_LOOKS[priority]} />;
}

export function OverdueBadge() {
  return <Badge label="Overdue" icon="clock-alert-outline" tone="bad" />;
}
