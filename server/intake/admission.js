import { DAY_MS } from '../../domain/calendar.js';
import { AN_INSTANT } from '../../domain/inputs/fields.js';
import { SURVEY_KINDS } from '../../domain/kpi.js';
import { LIMITS } from '../../domain/limits.js';
import { isBlank } from '../../domain/text.js';
import { rowsWhereIn } from '../db/rows.js';
import { distinct } from '../distinct.js';
import { invalid } from '../problems.js';
import { formOf } from '../surveys/form-settings.js';
import { isoTime } from '../time.js';

export const unknownKey = () => invalid('intakeKey', 'intakeKey is not the key of any survey');

const SURVEY_COLUMNS = ['id', 'name', 'kind', 'archived', 'anonymous', 'siteIds', 'form'];

/** Gives a function that finds a record's survey: by its `intakeKey`, or its open form's code. */
export async function loadSurveys(tx, inputs) {
  async function surveysBy(key) {
    const values = distinct(inputs.map((input) => input[key]));
    const surveys = tx.select('surveys').select([...SURVEY_COLUMNS, key]);
    const rows = await rowsWhereIn(surveys, key, values);
    return new Map(rows.map((row) => [row[key], { ...row, form: formOf(row) }]));
  }
  const [byKey, byCode] = [await surveysBy('intakeKey'), await surveysBy('formCode')];
  return ({ intakeKey, formCode }) =>
    byCode.get(formCode)?.form.enabled ? byCode.get(formCode) : byKey.get(intakeKey);
}

// The list can hold thousands of ids, so it is searched as text.
export const takesSite = ({ siteIds }, { id }) => siteIds === '[]' || siteIds.includes(`"${id}"`);

function admitAnswers({ anonymous, form }, { answers, reasons }) {
  if (anonymous && answers?.some(([, answer]) => !isBlank(answer))) {
    throw invalid('answers', 'An anonymous survey takes only a score and a comment, not answers');
  }
  if (reasons?.some((reason) => !form.reasons.includes(reason))) {
    throw invalid('reasons', 'reasons must be among those that the form offers');
  }
}

/** Loads, once for a whole batch, the sites that its records are checked against. */
export async function loadAdmission(tx, inputs) {
  const siteIds = distinct(inputs.map((input) => input.siteId));
  const sites = await rowsWhereIn(
    tx.select('sites').select(['id', 'name', 'regionId', 'archived']),
    'id',
    siteIds,
  );
  const siteOf = new Map(sites.map((site) => [site.id, site]));

  /** The record's site, or null for none. Throws if the survey does not take the record. */
  return function admit(survey, input) {
    const { score, siteId } = input;
    if (survey.archived) throw invalid('intakeKey', 'The survey of this intakeKey is archived');
    const { label, minScore, maxScore } = SURVEY_KINDS[survey.kind];
    if (score < minScore || score > maxScore) {
      throw invalid('score', `score must be from ${minScore} to ${maxScore} for ${label}`);
    }
    admitAnswers(survey, input);
    if (!siteId) return null;
    const site = siteOf.get(siteId);
    if (!site || !takesSite(survey, site)) {
      throw invalid('siteId', 'siteId is not a site of this survey');
    }
    if (site.archived) throw invalid('siteId', 'The site of this siteId is archived');
    return site;
  };
}

/** When a record counts as answered. A device's clock may run a little ahead of ours. */
export function admitTime(given, now) {
  if (Number.isNaN(given)) throw invalid('answeredAt', `answeredAt must be ${AN_INSTANT}`);
  const answeredAt = given ?? now;
  const refuse = (fault) =>
    invalid(
      'answeredAt',
      `answeredAt ${isoTime(answeredAt)} is ${fault}. Check the device's clock`,
    );
  if (answeredAt - now > DAY_MS) throw refuse('more than a day in the future');
  if (now - answeredAt > LIMITS.answerAgeDays * DAY_MS) {
    throw refuse(`more than ${LIMITS.answerAgeDays} days ago`);
  }
  return Math.min(answeredAt, now);
}
