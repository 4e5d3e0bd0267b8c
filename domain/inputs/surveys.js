import * as z from 'zod';
import { KINDS } from '../kpi.js';
import { LIMITS } from '../limits.js';
import { plural } from '../text.js';
import { choice, flag, id, name, record, requestId } from './fields.js';

export const surveyInput = record({
  name: name('Name', LIMITS.surveyName),
  kind: choice('Kind', KINDS),
  siteIds: z
    .array(id('Site'), { error: 'siteIds must be a list of site ids' })
    .max(LIMITS.surveySites, `A survey can list at most ${plural(LIMITS.surveySites, 'site')}`)
    .optional(),
  requestId,
});

export const surveyChanges = surveyInput.extend({ archived: flag('archived') }).partial();
