/**
 * How each segment of the tickets is named, and what it says when empty. It `ignores` a filter that
 * could only ever empty it.
 */
export const SEGMENT_LOOKS = {
  open: {
    label: 'Open',
    title: 'No open tickets',
    message: 'Alert rules open tickets for you, or add one with the + button.',
    staffMessage: 'Your tickets appear here, with those at your sites that nobody has taken yet.',
  },
  mine: {
    label: 'Mine',
    title: 'Nothing is assigned to you',
    message: 'A ticket appears here as soon as someone gives it to you.',
    ignores: 'assignee',
  },
  resolved: {
    label: 'Resolved',
    title: 'No resolved tickets',
    message: 'Resolved and closed tickets are kept here.',
    ignores: 'overdue',
  },
};
