// What a change to many tickets is called before, during and after it.
import { plural } from '@domain/text';

const BY_STATUS = {
  open: ['Reopen', 'Reopening', 'Reopened'],
  resolved: ['Resolve', 'Resolving', 'Resolved'],
  closed: ['Close', 'Closing', 'Closed'],
};

function verbsOf({ status, assigneeId } = {}) {
  if (assigneeId) return ['Assign', 'Assigning', 'Assigned'];
  if (assigneeId === null) return ['Unassign', 'Unassigning', 'Unassigned'];
  return BY_STATUS[status] ?? ['Change', 'Changing', 'Changed'];
}

/** `target` names the new priority or assignee, and `matching` describes the filter, if there is one. */
export function bulkQuestion({ change, total }, { target, matching }) {
  const action = `${verbsOf(change)[0]} ${plural(total, 'ticket')}`;
  const isFinal = change.status === 'closed';
  const sentences = [
    matching && `Matching: ${matching}. Any opened from now on are left alone.`,
    isFinal ? 'A closed ticket cannot be reopened.' : 'Each timeline will show this in your name.',
  ];
  return {
    title: target ? `${action} to ${target}?` : `${action}?`,
    message: sentences.filter(Boolean).join('\n\n'),
    action,
    danger: isFinal,
  };
}

export const bulkProgress = (change) => `${verbsOf(change)[1]} tickets`;

export function bulkOutcome(change, { total, skipped = 0 }) {
  const changed = `${verbsOf(change)[2]} ${plural(total - skipped, 'ticket')}.`;
  if (skipped === 0) return changed;
  const mayBeClosed = change?.status && change.status !== 'closed';
  const why = mayBeClosed ? 'been closed, or had changed meanwhile' : 'changed meanwhile';
  return `${changed} Skipped ${skipped.toLocaleString('en')} that had ${why}.`;
}
