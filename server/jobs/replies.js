import * as z from 'zod';
import { count, maybeText, text } from '../http/replies.js';

export const job = z.strictObject({
  id: text,
  kind: text,
  state: z.enum(['running', 'done', 'failed']),
  done: count,
  total: count,
  message: maybeText,
  skipped: count
    .optional()
    .describe('Tickets that a bulk change could not change, or rows that an import left out'),
  importId: text.optional(),
});

export const dryRun = z.strictObject({ total: count });
