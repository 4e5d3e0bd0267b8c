// What routes answer, for the OpenAPI description. Tests hold real replies to these.
import * as z from 'zod';
import { RULE_TYPES } from '../../domain/alert-rules.js';
import { KINDS } from '../../domain/kpi.js';
import { ROLES } from '../../domain/roles.js';
import { EVENT_KINDS, PLATFORMS } from '../../domain/ticket-events.js';
import { PRIORITIES, STATUSES } from '../../domain/tickets.js';

const text = z.string();
const maybeText = text.nullable();
const count = z.int();
const figure = z.int().nullable();
const flag = z.boolean();
const time = z.iso.datetime();
const day = z.iso.date();
const kind = z.enum(KINDS);
const role = z.enum(ROLES);
const stored = (shape) => z.strictObject({ id: text, orgId: text, ...shape });

export const nothing = { 204: z.null().describe('Done') };
export const problem = z.strictObject({ message: text, fields: z.record(text, text).optional() });
export const health = z.strictObject({ status: z.literal('ok') });
export const pageOf = (item) => z.strictObject({ items: z.array(item), nextCursor: maybeText });

export const member = z.strictObject({
  userId: text,
  orgId: text,
  name: text,
  email: text,
  role,
  pushEnabled: flag,
  joinedAt: time,
});
export const organisation = z.strictObject({
  id: text,
  name: text,
  timeZone: text,
  ownerId: text,
  createdAt: time,
});
export const session = z.strictObject({ token: text, member, organisation });
export const code = z.strictObject({ code: text, expiresAt: time });
export const invite = code.extend({ role });

export const site = stored({ name: text, archived: flag });
export const survey = stored({
  name: text,
  kind,
  siteIds: z.array(text),
  intakeKey: text.optional().describe('For admins only'),
  archived: flag,
  createdAt: time,
});
export const surveyWithSites = survey.extend({
  sites: z.array(site.pick({ id: true, name: true })),
});

export const receipt = z.strictObject({ id: text });
export const response = stored({
  surveyId: text,
  surveyName: text,
  kind,
  siteId: maybeText,
  siteName: maybeText,
  score: count,
  comment: maybeText,
  answers: z.record(text, text),
  ticketId: maybeText,
  receivedAt: time,
});

const kpi = z.strictObject({ value: figure, count, previous: figure, change: figure });
export const kpis = z.strictObject({ from: day, to: day, nps: kpi, csat: kpi, enps: kpi });
export const trend = z.strictObject({
  points: z.array(z.strictObject({ date: day, value: figure, count })),
  distribution: z.array(z.strictObject({ score: count, count })),
});
export const siteKpi = z.strictObject({ siteId: text, siteName: text, value: figure, count });

export const rule = stored({
  type: z.enum(RULE_TYPES),
  surveyId: text,
  surveyName: maybeText,
  surveyKind: kind.nullable(),
  siteId: text,
  siteName: maybeText,
  threshold: z.number(),
  windowHours: count,
  autoTicket: flag,
  enabled: flag,
});
export const alert = stored({
  ruleId: text,
  type: z.enum(RULE_TYPES),
  message: text,
  responseId: maybeText,
  ticketId: maybeText,
  surveyId: maybeText,
  surveyName: maybeText,
  kind: kind.nullable(),
  siteId: maybeText,
  siteName: maybeText,
  firedAt: time,
  read: flag,
});
export const alertPage = pageOf(alert).extend({ unreadCount: count });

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
  responseId: maybeText,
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
  at: time,
});
export const integration = z.strictObject({
  platform: z.enum(PLATFORMS),
  name: text,
  available: flag,
  missingSettings: z.array(text),
  channelRef: maybeText,
  connected: flag,
  connectCode: maybeText,
  pending: count,
  lastError: maybeText,
});
