import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { lengthOf, plural, storable } from '../text.js';
import { id, instant, nullable, number, optionalText, record, requestId } from './fields.js';

const scalar = z.union([z.string(), z.number(), z.boolean()]);

// A group of tick boxes arrives as a list, and a skipped question as null.
const answer = z.union([scalar, z.array(scalar), z.null()], {
  error: 'Each answer must be text, a number, true or false',
});

/** A form's answers are a Map already. PHP and Lua write an object with nothing in it as `[]`. */
function asMap(value) {
  const isObject = Object.getPrototypeOf(value ?? '') === Object.prototype;
  const isEmptyList = Array.isArray(value) && value.length === 0;
  return isObject || isEmptyList ? new Map(Object.entries(value)) : value;
}

const asPairs = (given) =>
  [...given]
    .filter(([, value]) => value !== null)
    .map(([question, value]) => [storable(question), storable([value].flat().join(', '))])
    // A client that copies the answers would take this one for their prototype.
    .filter(([question]) => question !== '__proto__');

/** Gives `[question, answer]` pairs, in the order given. */
const answers = z
  .preprocess(
    asMap,
    z
      .map(z.string(), answer, { error: 'answers must map each question to its answer' })
      .meta({ type: 'object', description: 'Each question with its answer, or a list of them' }),
  )
  .refine(
    (given) => given.size <= LIMITS.answers,
    `A response can have at most ${LIMITS.answers} answers`,
  )
  .transform(asPairs)
  .refine(
    (pairs) => lengthOf(pairs.flat().join('')) <= LIMITS.answersLength,
    `answers can have at most ${plural(LIMITS.answersLength, 'character')} in all, questions included`,
  );

// A browser submits each line break as two characters, though its length limit counted one.
const comment = z.preprocess(
  (value) => (typeof value === 'string' ? value.replaceAll('\r\n', '\n') : value),
  optionalText('comment', LIMITS.comment),
);

/** A form with two fields of one name sends both values, and neither is guessed to be the one. */
const single = (label, schema) =>
  z.preprocess((value, context) => {
    if (Array.isArray(value)) context.addIssue(`${label} must be one value, sent once`);
    return value;
  }, schema);

const atMostOne = (label, schema) => single(label, nullable(schema)).optional();

/** The score's range depends on the survey, so it is checked once the key is known. */
export const intakeInput = record({
  intakeKey: single('intakeKey', id('intakeKey').trim()),
  score: single('score', number('score').refine(Number.isInteger, 'score must be a whole number')),
  comment: atMostOne('comment', comment),
  siteId: atMostOne('siteId', id('siteId').trim()),
  answers: nullable(answers),
  // An anonymous survey ignores it, so what is not a time is refused once the key is known.
  answeredAt: atMostOne('answeredAt', instant('answeredAt').catch(NaN)),
  requestId: atMostOne('requestId', requestId),
});

/** What our own form posts. One ticked reason arrives alone, and several as a list. */
export const formAnswer = intakeInput.omit({ intakeKey: true, answers: true }).extend({
  reasons: nullable(z.preprocess((value) => [value].flat(), z.array(z.string()))),
});
