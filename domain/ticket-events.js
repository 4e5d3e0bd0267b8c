import { plural } from './text.js';
import { PRIORITY_LABELS, STATUS_LABELS } from './tickets.js';

export const EVENT_KINDS = [
  'created',
  'comment',
  'status',
  'priority',
  'assign',
  'edit',
  'erase',
  'repeat',
];
export const PLATFORM_NAMES = { chatA: 'Mattermost', chatB: 'Matrix' };
export const PLATFORMS = Object.keys(PLATFORM_NAMES);

export const authorOf = (event) => event.authorName ?? 'An alert rule';

const changed = (field, labels, { from, to }) =>
  `changed the ${field} from ${labels[from]} to ${labels[to]}`;

// A wording is null once it is erased, or where the reader may not see it.
const EDITS = {
  title: ({ to }) => (to === null ? 'changed the title' : `changed the title to “${to}”`),
  description: ({ to }) => (to === '' ? 'removed the description' : 'changed the description'),
  siteId: ({ to, toName }) => (to ? `changed the site to ${toName}` : 'removed the site'),
};

const ACTIONS = {
  created: () => 'opened the ticket',
  comment: () => 'commented',
  status: (event) => changed('status', STATUS_LABELS, event),
  priority: (event) => changed('priority', PRIORITY_LABELS, event),
  assign: ({ to, toName, fromName }) =>
    to ? `assigned the ticket to ${toName}` : `unassigned ${fromName}`,
  edit: (event) => EDITS[event.text](event),
  // Where answers had joined the ticket, these are its counts before and after.
  erase: ({ from, to }) => (from ? `erased ${plural(from - to, 'answer')}` : 'erased the response'),
};

export const moreAnswers = (count) => plural(count, 'more answer');

/** Who did what, for the timeline and for chat. It holds people's text, so show it as text. */
export const describeEvent = (event) =>
  event.kind === 'repeat'
    ? `${moreAnswers(Number(event.text))} came in`
    : `${authorOf(event)} ${ACTIONS[event.kind](event)}`;

/** Whether the event changed a ticket's title or description. */
export const isRewording = ({ kind, text }) => kind === 'edit' && text !== 'siteId';
