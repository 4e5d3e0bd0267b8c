import * as z from 'zod';
import { count, flag, kind, maybeText, stored, text, time } from '../http/replies.js';

export const response = stored({
  seq: count.describe('The order of arrival'),
  surveyId: text,
  surveyName: text,
  kind,
  siteId: maybeText,
  siteName: maybeText,
  regionId: maybeText,
  score: count,
  comment: maybeText,
  answers: z.record(text, text),
  questions: z.array(text),
  anonymous: flag.describe('Released in a group, and dated at that moment'),
  ticketId: maybeText,
  answeredAt: time,
  receivedAt: time,
});
