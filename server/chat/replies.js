import * as z from 'zod';
import { PLATFORMS } from '../../domain/ticket-events.js';
import { count, flag, maybeText, text } from '../http/replies.js';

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
