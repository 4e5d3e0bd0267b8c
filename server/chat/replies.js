import * as z from 'zod';
import { PLATFORMS } from '../../domain/ticket-events.js';
import { count, flag, maybeText, text, time } from '../http/replies.js';

const platform = z.enum(PLATFORMS);

const channel = z.strictObject({
  platform,
  regionId: maybeText,
  regionName: maybeText,
  channelRef: maybeText,
  postAlerts: flag,
});

export const integration = channel.extend({
  name: text,
  available: flag,
  missingSettings: z.array(text),
  botName: maybeText,
  connected: flag,
  connectCode: maybeText,
  pending: count,
  disconnectDrops: count,
  halted: flag,
  lastError: maybeText,
});

export const ownChannel = channel.extend({ working: flag, joined: flag.nullable() });

export const chatLink = z.strictObject({ platform, name: text });

export const linkCode = z.strictObject({ code: text, expiresAt: time });
