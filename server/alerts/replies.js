import * as z from 'zod';
import { RULE_TYPES } from '../../domain/alert-rules.js';
import { count, flag, kind, maybeText, pageOf, stored, text, time } from '../http/replies.js';

export const alert = stored({
  seq: count,
  ruleId: text,
  type: z.enum(RULE_TYPES),
  repeat: flag,
  message: text,
  responseId: maybeText,
  ticketId: maybeText,
  ticketTitle: maybeText.describe('What ends the message of an overdue or repeat alert'),
  surveyId: maybeText,
  surveyName: maybeText,
  kind: kind.nullable(),
  siteId: maybeText,
  siteName: maybeText,
  regionId: maybeText,
  pooledRegion: z.strictObject({ id: text, name: text }).nullable(),
  firedAt: time,
  read: flag,
});
export const alertPage = pageOf(alert).extend({ unreadCount: count });
