// Erasing cannot be undone, so a misspelt or blank field is refused: ignored, it would erase more.
import * as z from 'zod';
import { keywordsOf } from '../keywords.js';
import { LIMITS } from '../limits.js';
import { dayOrInstant, flag, id, requestId, string, text, wholeNumber } from './fields.js';

const exactly = (label, shape) =>
  z.strictObject(shape, {
    error: ({ keys }) =>
      keys ? `${label} has no field named ${keys.join(', ')}` : `${label} must be a JSON object`,
  });

const score = (label) =>
  z.number({ error: `${label} must be a number` }).pipe(wholeNumber(label, 0, 10));

const filter = exactly('filter', {
  surveyId: id('surveyId'),
  siteId: id('siteId'),
  minScore: score('minScore'),
  maxScore: score('maxScore'),
  from: dayOrInstant('from'),
  to: dayOrInstant('to'),
  hasComment: flag('hasComment'),
  q: text('q', LIMITS.keywords).refine(
    (q) => keywordsOf(q).length > 0,
    'q has no word to look for',
  ),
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
