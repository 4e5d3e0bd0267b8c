// Erasing cannot be undone, so a misspelt or blank field is refused: ignored, it would erase more.
import * as z from 'zod';
import { KINDS } from '../kpi.js';
import {
  choice,
  dayOrInstant,
  exactly,
  flag,
  id,
  keywords,
  requestId,
  string,
  wholeNumber,
} from './fields.js';

const score = (label) =>
  z.number({ error: `${label} must be a number` }).pipe(wholeNumber(label, 0, 10));

const filter = exactly('filter', {
  surveyId: id('surveyId'),
  kind: choice('kind', KINDS),
  siteId: id('siteId'),
  regionId: id('regionId'),
  minScore: score('minScore'),
  maxScore: score('maxScore'),
  from: dayOrInstant('from'),
  to: dayOrInstant('to'),
  hasComment: flag('hasComment'),
  q: keywords,
  inAnswers: flag('inAnswers'),
})
  .partial()
  .refine(
    ({ inAnswers, ...narrowing }) => Object.keys(narrowing).length > 0,
    'filter must say which responses to erase',
  );

export const eraseInput = exactly('The body', {
  filter,
  dryRun: flag('dryRun').optional(),
  throughSeq: z
    .int({ error: 'throughSeq must be the number that a dry run gave' })
    .optional()
    .describe('From a dry run: spares what has arrived since'),
  requestId,
});

export const deleteOrganisationInput = exactly('The body', {
  password: string('Password').min(1, 'Password is required'),
});
