import * as z from 'zod';
import { count, maybeText, text } from '../http/replies.js';

export const job = z.strictObject({
  id: text,
  kind: text,
  state: z.enum(['running', 'done', 'failed']),
  done: count,
  total: count,
  message: maybeText,
});

export const dryRun = z.strictObject({ total: count });
