import * as z from 'zod';
import { ROLES } from '../../domain/roles.js';
import { count, flag, text, time } from '../http/replies.js';

const role = z.enum(ROLES);
const scope = z.strictObject({ regionIds: z.array(text), siteIds: z.array(text) }).nullable();

export const member = z.strictObject({
  userId: text,
  orgId: text,
  name: text,
  email: text,
  role,
  scope,
  siteIds: z.array(text).optional().describe("The sites that the caller's own scope covers now"),
  pushEnabled: flag,
  joinedAt: time,
});
export const organisation = z.strictObject({
  id: text,
  name: text,
  timeZone: text,
  utcOffset: z
    .int()
    .describe('Minutes that timeZone is ahead of UTC now, for devices that lack its name'),
  ownerId: text,
  erasures: count.describe('Rises when responses are erased, so that devices drop their copies'),
  createdAt: time,
});
export const session = z.strictObject({ token: text, member, organisation });
export const address = z.strictObject({ publicUrl: text.nullable() });
export const code = z.strictObject({ code: text, expiresAt: time });
export const codeState = z.strictObject({ expiresAt: time.nullable() });
export const invite = z.strictObject({
  id: text,
  role,
  scope,
  usesLeft: count,
  expiresAt: time,
  issuedByName: text,
});
export const newInvite = invite.extend({ code: text });
