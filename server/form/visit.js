// What the address of a respondent's page stands for.
import * as z from 'zod';
import { id, optional, optionalText } from '../../domain/inputs/fields.js';
import { LIMITS } from '../../domain/limits.js';
import { takesSite } from '../intake/admission.js';
import { rowById } from '../db/rows.js';
import { notFound } from '../problems.js';
import { formOf } from '../surveys/form-settings.js';

const address = z.object({
  formCode: z.string().regex(/^\w{1,100}$/),
  site: optional(id('site').trim()),
  kiosk: z.stringbool().catch(false).default(false),
  q: optional(optionalText('q', LIMITS.keywords)).catch(undefined),
  all: optional(id('all')),
  cursor: optional(z.string()),
});

export function addressOf({ params, query }) {
  const { data } = address.safeParse({ ...query, formCode: params.formCode });
  if (!data) throw notFound('Form');
  return data;
}

export function queryString(values) {
  const given = Object.entries(values).filter(([, value]) => value);
  return given.length > 0 ? `?${new URLSearchParams(given)}` : '';
}

/** A path below the server's root. Pages link to it relatively, as a proxy may add a prefix. */
export const pathTo = ({ formCode, site, kiosk, sent }, page = '') =>
  `f/${formCode}${page}${queryString({ site, kiosk: Number(kiosk), sent })}`;

export async function findSurvey(database, formCode) {
  const row = await database.lookups.surveyByFormCode(formCode);
  return row && { ...row, form: formOf(row) };
}

/** `{ address, survey, site, db }`. Throws unless the form takes answers for the site, if any. */
export async function visitTo(database, address, siteId = address.site) {
  const survey = await findSurvey(database, address.formCode);
  if (!survey?.form.enabled || survey.archived) throw notFound('Form');
  const db = database.read(survey.orgId);
  const site = siteId && (await rowById(db, 'sites', siteId));
  if (siteId && (!site || site.archived || !takesSite(survey, site))) throw notFound('Site');
  return { address, survey, site, db };
}
