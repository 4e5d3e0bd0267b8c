// Each input's rules are declared once, here and in the files beside this one, for the app's forms
// and the server's routes alike. Every message is a sentence that a form can show.
import * as z from 'zod';
import { isDay, parseInstant } from '../calendar.js';
import { keywordsOf } from '../keywords.js';
import { LIMITS } from '../limits.js';
import { isBlank, lengthOf, plural, storable } from '../text.js';

const missingOr = (label, expected) => (issue) =>
  issue.input === undefined || issue.input === null || issue.input === ''
    ? `${label} is required`
    : `${label} must be ${expected}`;

export const record = (shape) => z.object(shape, { error: 'Send the fields as a JSON object' });

/** A record in which a misspelt field is refused, because ignoring it would do harm. */
export const exactly = (label, shape) =>
  z.strictObject(shape, {
    error: ({ keys }) =>
      keys ? `${label} has no field named ${keys.join(', ')}` : `${label} must be a JSON object`,
  });

export const string = (label) => z.string({ error: missingOr(label, 'text') });

export const optionalText = (label, max) =>
  string(label)
    .overwrite(storable)
    .refine((value) => value.length <= max || lengthOf(value) <= max, {
      error: `${label} can have at most ${plural(max, 'character')}`,
      abort: true,
    })
    .meta({ maxLength: max });

export const text = (label, max) =>
  optionalText(label, max).refine((value) => !isBlank(value), {
    error: `${label} is required`,
    abort: true,
  });

export const name = (label, max) =>
  z.preprocess(
    (value) => (typeof value === 'string' ? storable(value).trim() : value),
    text(label, max),
  );

export const id = (label) => text(label, LIMITS.id);

/** A job's search. One with no word in it would match everything. */
export const keywords = text('q', LIMITS.keywords).refine(
  (q) => keywordsOf(q).length > 0,
  'q has no word to look for',
);

export const choice = (label, values) =>
  z.enum(values, { error: missingOr(label, `one of ${values.join(', ')}`) });

export const flag = (label) => z.boolean({ error: missingOr(label, 'true or false') });

const isBlankText = (value) => typeof value === 'string' && isBlank(storable(value));

/** Forms send an untouched field as blank text. */
export const blankAs = (replacement, schema) =>
  z.preprocess((value) => (isBlankText(value) ? replacement : value), schema);

export const optional = (schema) => blankAs(undefined, schema.optional()).optional();

export const nullable = (schema) => blankAs(null, schema.nullish()).optional();

/** Forms and query strings send numbers as text, in full width from an East Asian keyboard. */
function numberFromText(value) {
  if (typeof value !== 'string') return value;
  const typed = value.normalize('NFKC').trim().replace('−', '-');
  if (typed === '') return undefined;
  // Three decimals could be a thousands separator, so they are not guessed at.
  return /^[+-]?\d+(\.\d{1,2})?$/.test(typed) ? Number(typed) : value;
}

export const number = (label) =>
  z.preprocess(numberFromText, z.number({ error: missingOr(label, 'a number') }));

export function wholeNumber(label, min, max) {
  const error = missingOr(label, `a whole number from ${min} to ${max}`);
  return z.preprocess(numberFromText, z.int({ error }).min(min, { error }).max(max, { error }));
}

export const AN_INSTANT = 'a time with its offset, such as 2026-03-29T14:30:00+01:00';
const isInstant = (value) => !Number.isNaN(parseInstant(value));

export const instant = (label) =>
  z
    .string({ error: missingOr(label, AN_INSTANT) })
    .trim()
    .refine(isInstant, `${label} must be ${AN_INSTANT}`)
    .transform(parseInstant);

export const dayOrInstant = (label) =>
  string(label).refine(
    (value) => isDay(value) || isInstant(value),
    `${label} must be a date such as 2026-03-29, or ${AN_INSTANT}`,
  );

export const requestId = z
  .preprocess(
    (value) => (Number.isSafeInteger(value) ? String(value) : value),
    nullable(optionalText('requestId', LIMITS.requestId)),
  )
  .optional();
