import * as z from 'zod';
import { count, flag, maybeText, stored, text } from '../http/replies.js';

export const region = stored({ name: text, siteCount: count });
export const site = stored({
  name: text,
  regionId: maybeText,
  regionName: maybeText,
  assigneeId: maybeText,
  assigneeName: maybeText,
  archived: flag,
});
export const addedSites = z.strictObject({
  added: count,
  moved: count,
  skipped: z.array(
    z.strictObject({ line: count, name: text, reason: z.enum(['repeated', 'exists', 'archived']) }),
  ),
});
