import { SURVEY_KINDS } from '../../domain/kpi.js';
import { allFinished } from '../db/all-finished.js';
import { invalid } from '../problems.js';

const SURVEY_COLUMNS = ['id', 'name', 'kind', 'intakeKey', 'listsSites', 'archived'];

export const unknownKey = () => invalid('intakeKey', 'intakeKey is not the key of any survey');

const distinct = (values) => [...new Set(values.filter(Boolean))];

const rowsWhereIn = (query, column, values) =>
  values.length > 0 ? query.where(column, 'in', values).execute() : [];

/** Loads, once for a whole batch, the surveys and sites that its records are checked against. */
export async function loadAdmission(tx, inputs) {
  const keys = distinct(inputs.map((input) => input.intakeKey));
  const siteIds = distinct(inputs.map((input) => input.siteId));
  const [surveys, sites] = await allFinished([
    rowsWhereIn(tx.select('surveys').select(SURVEY_COLUMNS), 'intakeKey', keys),
    rowsWhereIn(tx.select('sites').select(['id', 'name', 'archived']), 'id', siteIds),
  ]);
  const surveyOf = new Map(surveys.map((survey) => [survey.intakeKey, survey]));
  const siteOf = new Map(sites.map((site) => [site.id, site]));

  const restricted = inputs.filter((input) => surveyOf.get(input.intakeKey)?.listsSites);
  const surveyIds = distinct(restricted.map((input) => surveyOf.get(input.intakeKey).id));
  const links = await rowsWhereIn(
    tx.select('survey_sites').select(['surveyId', 'siteId']).where('surveyId', 'in', surveyIds),
    'siteId',
    distinct(restricted.map((input) => input.siteId)),
  );
  const listed = new Set(links.map((link) => `${link.surveyId} ${link.siteId}`));

  /** The record's site, or null for none. Throws if the survey does not take the record. */
  function admit(survey, { score, siteId }) {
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
  }

  return { surveyOf, admit };
}
