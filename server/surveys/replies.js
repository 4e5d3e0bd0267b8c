import * as z from 'zod';
import { flag, kind, stored, text, time } from '../http/replies.js';
import { site } from '../sites/replies.js';

const form = z.strictObject({
  enabled: flag,
  question: text,
  commentPrompt: text,
  thanks: text,
  language: text,
  reasons: z.array(text),
});

export const survey = stored({
  name: text,
  kind,
  siteIds: z.array(text),
  anonymous: flag,
  form,
  formCode: text.optional().describe('For admins only. The form is the page /f/{formCode}'),
  intakeKey: text.optional().describe('For admins only'),
  archived: flag,
  createdAt: time,
});
export const surveyWithSites = survey.extend({
  sites: z.array(site.pick({ id: true, name: true })),
});
export const posterKey = z.strictObject({ key: text });
