// The parts of what routes answer, for the OpenAPI description. Tests hold replies to it.
import * as z from 'zod';
import { KINDS } from '../../domain/kpi.js';
import { STATUS_OF } from '../problems.js';

export const text = z.string();
export const maybeText = text.nullable();
export const count = z.int();
export const figure = z.int().nullable();
export const flag = z.boolean();
export const time = z.iso.datetime();
export const day = z.iso.date();
export const kind = z.enum(KINDS);
export const stored = (shape) => z.strictObject({ id: text, orgId: text, ...shape });

export const nothing = { 204: z.null().describe('Done') };
export const lineProblems = z.array(z.strictObject({ line: count, message: text }));
export const problem = z.strictObject({
  code: z.enum(Object.keys(STATUS_OF)),
  message: text,
  fields: z.record(text, text).optional(),
  problems: lineProblems.optional(),
});
export const health = z.strictObject({ status: z.literal('ok') });
export const pageOf = (item) => z.strictObject({ items: z.array(item), nextCursor: maybeText });
