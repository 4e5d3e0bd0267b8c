import { DAY_MS } from '../../domain/calendar.js';
import { SURVEY_KINDS } from '../../domain/kpi.js';
import { LIMITS } from '../../domain/limits.js';
import { rowsWhereIn } from '../db/rows.js';
import { invalid } from '../problems.js';
import { isoTime } from '../time.js';

export const unknownKey = () => invalid('intakeKey', 'intakeKey is not the key of any survey');

const distinct = (values) => [...new Set(values.filter(Boolean))];

/** Maps each intake key in a batch of records to its survey. */
export async function loadSurveys(tx, inputs) {
  const keys = distinct(inputs.map((input) => input.intakeKey));
  const columns = ['id', 'name', 'kind', 'intakeKey', 'archived', 'siteIds'];
  const surveys = await rowsWhereIn(tx.select('surveys').select(columns), 'intakeKey', keys);
  return new Map(surveys.map((survey) => [survey.intakeKey, survey]));
}

// The list can hold thousands of ids, so it is searched as text.
const takesSite = ({ siteIds }, { id }) => siteIds === '[]' || siteIds.includes(`"${id}"`);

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
  return function admit(survey, { score, siteId }) {
    if (survey.archived) throw invalid('intakeKey', 'The survey of this intakeKey is archived');
    const { label, minScore, maxScore } = SURVEY_KINDS[survey.kind];
    if (score < minScore || score > maxScore) {
      throw invalid('score', `score must be from ${minScore} to ${maxScore} for ${label}`);
    }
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
