import * as z from 'zod';
import { flag, kind, stored, text, time } from '../http/replies.js';
import { site } from '../sites/replies.js';

export const survey = stored({
  name: text,
  kind,
  siteIds: z.array(text),
  intakeKey: text.optional().describe('For admins only'),
  archived: flag,
  createdAt: time,
});
export const surveyWithSites = survey.extend({
  sites: z.array(site.pick({ id: true, name: true })),
});
