import * as z from 'zod';
import { DATE_ORDERS } from '../../domain/inputs/files.js';
import { count, flag, lineProblems, maybeText, stored, text, time } from '../http/replies.js';

export const csv = text.describe('A CSV file, as text/csv');

export const pastImport = stored({
  surveyId: text,
  surveyName: text,
  fileName: maybeText,
  state: z.enum(['running', 'done', 'undoing']),
  total: count,
  skipped: count,
  jobId: text,
  createdBy: text,
  createdByName: text,
  createdAt: time,
});

export const preview = z.strictObject({
  columns: z.array(text),
  otherColumns: z.array(text).describe('Those that become answers unless they are omitted'),
  mapping: z.strictObject({
    score: maybeText,
    answeredAt: maybeText,
    comment: maybeText,
    site: maybeText,
    dateOrder: z.enum(DATE_ORDERS).nullable(),
    timeZone: text,
    encoding: text,
  }),
  sample: z.array(
    z.strictObject({
      line: count,
      score: count,
      answeredAt: time,
      site: maybeText,
      comment: maybeText,
      answers: z.record(text, text),
    }),
  ),
  total: count,
  skipped: count,
  newSites: z.array(text),
  problems: lineProblems,
  notes: z.array(text).describe('Readings for a person to check. They do not stop an import'),
  needsDateOrder: flag,
  isUnicode: flag,
  needsEncoding: flag,
  alreadyImported: flag,
});
