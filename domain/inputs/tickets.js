import { LIMITS } from '../limits.js';
import { PRIORITIES, STATUSES } from '../tickets.js';
import {
  choice,
  id,
  nullable,
  optionalText,
  record,
  requestId,
  text,
  wholeNumber,
} from './fields.js';

const editable = record({
  title: text('Title', LIMITS.ticketTitle),
  description: optionalText('Description', LIMITS.ticketDescription).nullish(),
  priority: choice('Priority', PRIORITIES).optional(),
  assigneeId: nullable(id('Assignee')),
  siteId: nullable(id('Site')),
  requestId,
});

export const ticketInput = editable.extend({ responseId: nullable(id('Response')) });

export const ticketChanges = editable
  .extend({
    status: choice('Status', STATUSES),
    seenVersion: wholeNumber('seenVersion', 0, 2 ** 31 - 1),
  })
  .partial();

export const commentInput = record({ text: text('Comment', LIMITS.ticketComment), requestId });
