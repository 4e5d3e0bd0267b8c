// What the search index holds for a response, and what a filter needs of it.
import { scoresOf } from '../../domain/kpi.js';
import { range } from '../../domain/range.js';
import { factTerm, keywordTerms, textTerms } from '../db/terms.js';

// The index takes many rows far more cheaply than few, so the latest arrivals wait for a full run.
const RUN = 256;
// Longer answers are not indexed word by word: every search in answers takes a look at them.
const LONG_ANSWERS = 500;
// About 5 hours, 37 hours, 12 days and 99 days.
const BLOCK_SIZES_MS = [2 ** 24, 2 ** 27, 2 ** 30, 2 ** 33];
const MAX_BLOCKS = 12;
// More sites or surveys than this cost more to ask the index for than they rule out.
const MAX_CHOICES = 60;
const ANY_SURVEY = '';
export const ALL_SCORES = scoresOf('nps');

const siteTerm = (orgId, siteId) => factTerm(orgId, 'site', siteId);
// One term for the three, so that a mix which never occurs is ruled out without reading anything.
const scoreTerm = (orgId, surveyId, score, hasComment) =>
  factTerm(orgId, 'score', surveyId, score, hasComment);
const timeTerm = (orgId, size, block) => factTerm(orgId, 'time', size, block);
const longAnswersTerm = (orgId) => factTerm(orgId, 'long answers');
// Kept apart, or a word that every form sends as an answer would slow searches of comments.
const inAnswer = (term) => term ^ 0x2aaaaaaa;

const answerTerms = (orgId, text) =>
  text.length > LONG_ANSWERS ? [longAnswersTerm(orgId)] : textTerms(orgId, text).map(inAnswer);

const termsOf = (orgId, { surveyId, siteId, score, hasComment, answeredAt, ...row }) => [
  ...textTerms(orgId, row.searchText ?? ''),
  ...answerTerms(orgId, row.answersText ?? ''),
  ...[surveyId, ANY_SURVEY].map((survey) => scoreTerm(orgId, survey, score, hasComment)),
  ...(siteId ? [siteTerm(orgId, siteId)] : []),
  ...BLOCK_SIZES_MS.map((size) => timeTerm(orgId, size, Math.floor(answeredAt / size))),
];

export const indexResponses = (tx, rows) =>
  tx.putTerms(
    'response_terms',
    rows.map((row) => ({ key: row.seq, terms: termsOf(tx.orgId, row) })),
  );

const endOfRuns = (seq) => seq - (seq % RUN);

/** The earlier rows of a run that the organisation's latest `count` responses complete. */
export async function waitingForIndex(tx, count) {
  const { lastResponseSeq } = tx.organisation;
  const lastEarlier = lastResponseSeq - count;
  if (endOfRuns(lastEarlier) === endOfRuns(lastResponseSeq)) return [];
  return tx
    .select('responses')
    .select(['seq', 'surveyId', 'siteId', 'score', 'hasComment', 'answeredAt'])
    .select(['searchText', 'answersText'])
    .where('seq', '>', endOfRuns(lastEarlier))
    .where('seq', '<=', lastEarlier)
    .orderBy('seq')
    .execute();
}

/** Indexes those of the rows whose run is complete. */
export function indexCompletedRuns(tx, rows) {
  const through = endOfRuns(tx.organisation.lastResponseSeq);
  return indexResponses(
    tx,
    rows.filter(({ seq }) => seq <= through),
  );
}

export const unindexedSeqs = ({ lastResponseSeq }) =>
  range(endOfRuns(lastResponseSeq) + 1, lastResponseSeq);

/** What a response must have to pass the filter: a list of needs, each met by any of its terms. */
export function filterNeeds(orgId, { surveyIds, siteIds, scores, flags, q, inAnswers }) {
  const needs = keywordTerms(orgId, q).map((term) =>
    inAnswers ? [term, inAnswer(term), longAnswersTerm(orgId)] : [term],
  );
  if (siteIds?.length <= MAX_CHOICES) needs.push(siteIds.map((siteId) => siteTerm(orgId, siteId)));
  const surveys = surveyIds?.length <= MAX_CHOICES ? surveyIds : [ANY_SURVEY];
  if (surveys[0] !== ANY_SURVEY || scores.length < ALL_SCORES.length) {
    const scoreTerms = (surveyId) =>
      flags.flatMap((flag) => scores.map((score) => scoreTerm(orgId, surveyId, score, flag)));
    needs.push(surveys.flatMap(scoreTerms));
  }
  return needs;
}

/** The same for having been answered between two times, roughly. None for a span of years. */
export function timeNeeds(orgId, start, end) {
  const size = BLOCK_SIZES_MS.find((one) => end - start <= one * MAX_BLOCKS);
  if (!size) return [];
  const blocks = range(Math.floor(start / size), Math.floor(end / size));
  return [blocks.map((block) => timeTerm(orgId, size, block))];
}
