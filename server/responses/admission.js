import { SURVEY_KINDS } from '../../domain/kpi.js';
import { allFinished } from '../db/all-finished.js';
import { invalid } from '../problems.js';

const SURVEY_COLUMNS = ['id', 'name', 'kind', 'intakeKey', 'listsSites', 'archived'];

export const unknownKey = () => invalid('intakeKey', 'intakeKey is not the key of any survey');

const distinct = (values) => [...new Set(values.filter(Boolean))];

const rowsWhereIn = (query, column, values) =>
  values.length > 0 ? query.where(column, 'in', values).execute() : [];

/** Maps each intake key in a batch of records to its survey. */
export async function loadSurveys(tx, inputs) {
  const keys = distinct(inputs.map((input) => input.intakeKey));
  const surveys = await rowsWhereIn(tx.select('surveys').select(SURVEY_COLUMNS), 'intakeKey', keys);
  return new Map(surveys.map((survey) => [survey.intakeKey, survey]));
}

/** Loads, once for a whole batch, the sites that its records are checked against. */
export async function loadAdmission(tx, inputs, surveyOf) {
  const siteIdsOf = (some) => distinct(some.map((input) => input.siteId));
  const restricted = inputs.filter((input) => surveyOf.get(input.intakeKey)?.listsSites);
  const surveyIds = distinct(restricted.map((input) => surveyOf.get(input.intakeKey).id));
  const [sites, links] = await allFinished([
    rowsWhereIn(tx.select('sites').select(['id', 'name', 'archived']), 'id', siteIdsOf(inputs)),
    rowsWhereIn(
      tx.select('survey_sites').select(['surveyId', 'siteId']).where('surveyId', 'in', surveyIds),
      'siteId',
      siteIdsOf(restricted),
    ),
  ]);
  const siteOf = new Map(sites.map((site) => [site.id, site]));
  const listed = new Set(links.map((link) => `${link.surveyId} ${link.siteId}`));

  /** The record's site, or null for none. Throws if the survey does not take the record. */
  return function admit(survey, { score, siteId }) {
    if (survey.archived) throw invalid('intakeKey', 'The survey of this intakeKey is archived');
    const { label, minScore, maxScore } = SURVEY_KINDS[survey.kind];
    if (score < minScore || score > maxScore) {
      throw invalid('score', `score must be from ${minScore} to ${maxScore} for ${label}`);
    }
    if (!siteId) return null;
    const site = siteOf.get(siteId);
    if (!site || (survey.listsSites && !listed.has(`${survey.id} ${siteId}`))) {
      throw invalid('siteId', 'siteId is not a site of this survey');
    }
    if (site.archived) throw invalid('siteId', 'The site of this siteId is archived');
    return site;
  };
}
