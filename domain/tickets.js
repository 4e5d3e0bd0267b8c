import { containsKeywords } from './keywords.js';

export const PRIORITIES = ['urgent', 'high', 'medium', 'low'];
export const PRIORITY_LABELS = { urgent: 'Urgent', high: 'High', medium: 'Medium', low: 'Low' };
export const STATUS_LABELS = {
  open: 'Open',
  in_progress: 'In progress',
  resolved: 'Resolved',
  closed: 'Closed',
};
export const STATUSES = Object.keys(STATUS_LABELS);
export const SEGMENTS = ['open', 'mine', 'resolved'];

/** For each status, where it can go and the steps that the timeline records on the way. */
const MOVES = {
  open: { in_progress: ['in_progress'], resolved: ['in_progress', 'resolved'] },
  in_progress: { resolved: ['resolved'] },
  resolved: { closed: ['closed'], open: ['open'] },
  closed: {},
};

export const nextStatuses = (status) => Object.keys(MOVES[status]);

/** The statuses passed through, ending in `to`; null if the move is not allowed. */
export const statusSteps = (from, to) => (from === to ? [] : (MOVES[from][to] ?? null));

/** The same, where closing may first resolve, as a change to many tickets does. */
export const statusPath = (from, to) =>
  statusSteps(from, to) ?? (to === 'closed' ? [...MOVES[from].resolved, to] : null);

export const isDone = (status) => status === 'resolved' || status === 'closed';

const PRIORITY_SPAN = 2 ** 32;

export function priorityPositions(priority) {
  const first = PRIORITIES.indexOf(priority) * PRIORITY_SPAN;
  return { first, last: first + PRIORITY_SPAN - 1 };
}

/** Lists ascend by this: urgent first, then oldest first, but newest first once done. */
export function listPosition({ priority, status, number }) {
  const { first, last } = priorityPositions(priority);
  return isDone(status) ? last - number : first + number;
}

export const searchableTitle = ({ number, title }) => `#${number} ${title}`;

/** Stands for no assignee in a filter. */
export const NOBODY = 'none';

/** A search for `#13` is for that ticket alone, whatever the segment. */
export const numberSought = (q = '') =>
  Number(/^#(\d{1,15})$/.exec(q.normalize('NFKC').trim())?.[1]) || null;

export function matchesTicketFilter(ticket, filter, viewer) {
  const {
    segment = 'open',
    siteId,
    regionId,
    priority,
    assigneeId,
    overdue,
    responseId,
    q,
  } = filter;
  const inSegment =
    isDone(ticket.status) === (segment === 'resolved') &&
    (segment !== 'mine' || ticket.assigneeId === viewer.userId);
  const number = numberSought(q);
  return (
    (number
      ? ticket.number === number
      : inSegment && containsKeywords(searchableTitle(ticket), q)) &&
    (!siteId || ticket.siteId === siteId) &&
    (!regionId || ticket.regionId === regionId) &&
    (!priority || ticket.priority === priority) &&
    (!assigneeId || (ticket.assigneeId ?? NOBODY) === assigneeId) &&
    (overdue ?? ticket.overdue) === ticket.overdue &&
    (!responseId || ticket.responseId === responseId)
  );
}
