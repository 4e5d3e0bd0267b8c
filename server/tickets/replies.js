import * as z from 'zod';
import { EVENT_KINDS, PLATFORMS } from '../../domain/ticket-events.js';
import { PRIORITIES, STATUSES } from '../../domain/tickets.js';
import { count, flag, kind, maybeText, pageOf, stored, text, time } from '../http/replies.js';

export const ticket = stored({
  number: count,
  title: text,
  description: text,
  priority: z.enum(PRIORITIES),
  status: z.enum(STATUSES),
  assigneeId: maybeText,
  assigneeName: maybeText,
  siteId: maybeText,
  siteName: maybeText,
  regionId: maybeText,
  responseId: maybeText,
  responseCount: count,
  overdue: flag,
  alertId: maybeText,
  createdBy: maybeText,
  createdAt: time,
  updatedAt: time,
  resolvedAt: time.nullable(),
  version: count,
});
export const event = z.strictObject({
  id: text,
  seq: count,
  ticketId: text,
  kind: z.enum(EVENT_KINDS),
  authorId: maybeText,
  authorName: maybeText,
  source: z.enum(['app', ...PLATFORMS]),
  text: maybeText,
  from: maybeText,
  fromName: maybeText,
  to: maybeText,
  toName: maybeText,
  requestId: maybeText,
  edited: flag,
  writtenAt: time,
  at: time,
});

export const news = z.strictObject({
  items: z.array(
    z.strictObject({ ticket: ticket.pick({ id: true, number: true, title: true }), event }),
  ),
  nextSince: time,
});

export const ticketAnswers = pageOf(
  z.strictObject({
    id: text,
    score: count,
    comment: maybeText,
    reasons: text.optional(),
    answeredAt: time,
  }),
).extend({ kind: kind.nullable() });
