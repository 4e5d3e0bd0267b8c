import * as z from 'zod';
import { RULE_TYPES } from '../../domain/alert-rules.js';
import { PRIORITIES } from '../../domain/tickets.js';
import { count, flag, kind, maybeText, stored, text } from '../http/replies.js';

export const rule = stored({
  type: z.enum(RULE_TYPES),
  surveyId: text,
  surveyName: maybeText,
  surveyKind: kind.nullable(),
  siteId: text,
  siteName: maybeText,
  regionId: text,
  regionName: maybeText,
  perSite: flag,
  threshold: z.number(),
  windowHours: count,
  autoTicket: flag,
  groupTickets: flag,
  assign: flag,
  priority: z.enum(PRIORITIES),
  enabled: flag,
});
