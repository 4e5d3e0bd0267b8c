import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { PRIORITIES, SEGMENTS, STATUSES } from '../tickets.js';
import {
  choice,
  exactly,
  flag,
  id,
  keywords,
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

const bulkFilter = exactly('filter', {
  siteId: id('siteId'),
  regionId: id('regionId'),
  priority: choice('priority', PRIORITIES),
  assigneeId: id('assigneeId'),
  responseId: id('responseId'),
  overdue: flag('overdue'),
  q: keywords,
})
  .partial()
  .extend({ segment: choice('segment', SEGMENTS).default('open') });

const bulkChange = exactly('change', {
  status: choice('Status', STATUSES),
  priority: choice('Priority', PRIORITIES),
  assigneeId: id('Assignee').nullable(),
})
  .partial()
  .refine(
    (change) => Object.keys(change).length > 0,
    'change must set status, priority or assigneeId',
  );

export const bulkInput = exactly('The body', {
  ids: z
    .array(id('ids'), { error: 'ids must be a list of ids' })
    .min(1, 'ids must name a ticket')
    .max(LIMITS.bulkIds, `ids can name at most ${LIMITS.bulkIds} tickets. Use a filter for more`)
    .optional(),
  filter: bulkFilter.optional(),
  change: bulkChange,
  dryRun: flag('dryRun').optional(),
  throughNumber: z
    .int({ error: 'throughNumber must be the number that a dry run gave' })
    .optional()
    .describe('From a dry run: spares the tickets that have been opened since'),
  requestId,
}).refine(({ ids, filter }) => !ids !== !filter, {
  path: ['ids'],
  error: 'Send either ids or filter',
});
