import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { storable } from '../text.js';
import { id, instant, nullable, number, optionalText, record, requestId } from './fields.js';

const scalar = z.union([z.string(), z.number(), z.boolean()]);

// A group of tick boxes arrives as a list, and a skipped question as null.
const answer = z.union([scalar, z.array(scalar), z.null()], {
  error: 'Each answer must be text, a number, true or false',
});

/** Gives `[question, answer]` pairs. */
const answers = z
  .record(z.string(), answer, { error: 'answers must map each question to its answer' })
  .refine(
    (given) => Object.keys(given).length <= LIMITS.answers,
    `A response can have at most ${LIMITS.answers} answers`,
  )
  .transform((given) =>
    Object.entries(given)
      .filter(([, value]) => value !== null)
      .map(([question, value]) => [storable(question), storable([value].flat().join(', '))]),
  );

// A browser submits each line break as two characters, though its length limit counted one.
const comment = z.preprocess(
  (value) => (typeof value === 'string' ? value.replaceAll('\r\n', '\n') : value),
  optionalText('comment', LIMITS.comment),
);

/** The score's range depends on the survey, so it is checked once the key is known. */
export const intakeInput = record({
  intakeKey: id('intakeKey').trim(),
  score: number('score').refine(Number.isInteger, 'score must be a whole number'),
  comment: nullable(comment),
  siteId: nullable(id('siteId').trim()),
  answers: nullable(answers),
  answeredAt: nullable(instant('answeredAt')),
  requestId,
});
