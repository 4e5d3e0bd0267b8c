import * as z from 'zod';
import { KINDS } from '../kpi.js';
import { languageFor, LANGUAGES } from '../languages.js';
import { LIMITS } from '../limits.js';
import { lengthOf, oneLine, plural, storable } from '../text.js';
import { choice, flag, id, name, nullable, record, requestId, string } from './fields.js';

/** Blank or null stands for the standard wording. */
const wording = (label) => nullable(name(label, LIMITS.formText));

// The app has one field for them all, so each fault is the whole list's.
const reasons = z
  .array(string('A reason').overwrite(storable), { error: 'reasons must be a list of texts' })
  .overwrite((given) => [...new Set(given.map(oneLine).filter(Boolean))])
  .refine(
    (all) => all.every((one) => lengthOf(one) <= LIMITS.reason),
    `A reason can have at most ${plural(LIMITS.reason, 'character')}`,
  )
  .refine(
    (distinct) => distinct.length <= LIMITS.reasons,
    `A form can offer at most ${plural(LIMITS.reasons, 'reason')}`,
  );

export const formSettings = z
  .object(
    {
      enabled: flag('enabled'),
      question: wording('Question'),
      commentPrompt: wording('Comment prompt'),
      thanks: wording('Thank-you message'),
      language: string('Language')
        .trim()
        .refine(languageFor, `Language must be one of ${Object.keys(LANGUAGES).join(', ')}`),
      reasons,
    },
    { error: 'form must be a JSON object' },
  )
  .partial();

export const surveyInput = record({
  name: name('Name', LIMITS.surveyName),
  kind: choice('Kind', KINDS),
  siteIds: z
    .array(id('Site'), { error: 'siteIds must be a list of site ids' })
    .max(LIMITS.surveySites, `A survey can list at most ${plural(LIMITS.surveySites, 'site')}`)
    .optional(),
  anonymous: flag('anonymous').optional(),
  form: formSettings.optional(),
  requestId,
});

export const surveyChanges = surveyInput.extend({ archived: flag('archived') }).partial();
