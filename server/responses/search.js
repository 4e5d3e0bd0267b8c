// Finding a page of the feed. The newest responses are scanned, which is all that most filters
// need. Further back, the search index says which rows are worth a look.
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { keywordsOf } from '../../domain/keywords.js';
import { scoresOf } from '../../domain/kpi.js';
import { rowsAt, valueAtRow, withEqual, withKeywords } from '../db/paging.js';
import { factTerm, keywordNeeds, textTerms } from '../db/terms.js';

// A query blocks the whole process on SQLite, so each covers a bounded run of the sequence: `first`
// to begin with, and `step` in any later scan. A site with under `fewAtSite` is scanned at once.
const WITH_TEXT = { first: 1200, step: 10_000, fewAtSite: 2000 };
const WITHOUT_TEXT = { first: 25_000, step: 50_000, fewAtSite: 20_000 };
// The index takes many rows far more cheaply than few. It may lag by less than the `first` scan.
const INDEXED_TOGETHER = 256;
const MAX_INDEX_STEP = 1_200_000;
const MIN_CANDIDATES = 1000;
const SCANNED_PER_LOOK_UP = 50;

const ANY_SURVEY = '';
const ALL_SCORES = scoresOf('nps');

const within = (query, { after, through }) =>
  query.where('seq', '>', after).where('seq', '<=', through);

const siteTerm = (orgId, siteId) => factTerm(orgId, 'site', siteId);
// One term for the three, so that a mix which never occurs is ruled out without reading anything.
const scoreTerm = (orgId, surveyId, score, hasComment) =>
  factTerm(orgId, 'score', surveyId, score, hasComment);

/** Indexes the runs that the organisation's latest `count` responses have completed. */
export async function indexResponses(tx, count) {
  const { orgId, organisation } = tx;
  const endOfRuns = (seq) => seq - (seq % INDEXED_TOGETHER);
  const after = endOfRuns(organisation.lastResponseSeq - count);
  const through = endOfRuns(organisation.lastResponseSeq);
  if (after === through) return;
  const rows = await within(tx.select('responses'), { after, through })
    .select(['seq', 'surveyId', 'siteId', 'score', 'hasComment', 'searchText'])
    .orderBy('seq')
    .execute();
  const entries = rows.map(({ seq, surveyId, siteId, score, hasComment, searchText }) => ({
    key: seq,
    terms: [
      ...textTerms(orgId, searchText ?? ''),
      ...[surveyId, ANY_SURVEY].map((survey) => scoreTerm(orgId, survey, score, hasComment)),
      ...(siteId ? [siteTerm(orgId, siteId)] : []),
    ],
  }));
  await tx.addTerms('response_terms', entries);
}

function factNeeds(orgId, { surveyId = ANY_SURVEY, siteId, scores, flags }) {
  const needs = siteId ? [[siteTerm(orgId, siteId)]] : [];
  if (surveyId === ANY_SURVEY && scores.length === ALL_SCORES.length) return needs;
  const termsOf = (flag) => scores.map((score) => scoreTerm(orgId, surveyId, score, flag));
  return [...needs, flags.flatMap(termsOf)];
}

/** The seqs in the range that may match, newest first; null if a scan would be quicker. */
async function likelySeqs(db, filter, range) {
  const needs = [...keywordNeeds(db.orgId, filter.q), ...factNeeds(db.orgId, filter)];
  const max = Math.max(
    MIN_CANDIDATES,
    Math.ceil((range.through - range.after) / SCANNED_PER_LOOK_UP),
  );
  return (await db.keysWith('response_terms', needs, range, max))?.reverse();
}

const newestIn = (query, range) => within(query, range).orderBy('seq', 'desc');

async function scan(query, { after, through }, step, wanted) {
  const rows = [];
  for (let top = through; top > after && rows.length < wanted; top -= step) {
    if (top < through) await yieldToOthers();
    const range = { after: Math.max(after, top - step), through: top };
    rows.push(
      ...(await newestIn(query, range)
        .limit(wanted - rows.length)
        .execute()),
    );
  }
  return rows;
}

/** The newest `wanted` rows of `responses` that pass the filter, in `after < seq <= through`. */
export async function findResponses(db, responses, filter, { after, through }, wanted) {
  const { surveyId, siteId, minScore = 0, maxScore = 10, hasComment, q } = filter;
  const hasText = keywordsOf(q).length > 0;
  const scores = ALL_SCORES.filter((score) => score >= minScore && score <= maxScore);
  const allowed = hasComment === undefined ? [0, 1] : [Number(hasComment)];
  const flags = allowed.filter((flag) => flag === 1 || !hasText);
  if (scores.length === 0 || flags.length === 0) return [];

  const query = withKeywords(
    withEqual(responses, { surveyId, siteId, hasComment: flags.length > 1 ? undefined : flags[0] })
      .where('score', '>=', minScore)
      .where('score', '<=', maxScore),
    'searchText',
    q,
  );
  const { first, step, fewAtSite } = hasText ? WITH_TEXT : WITHOUT_TEXT;
  let top = Math.max(after, through - first);
  const rows = await scan(query, { after: top, through }, first, wanted);
  const isFinished = () => top <= after || rows.length === wanted;

  if (siteId && !isFinished()) {
    const rest = { after, through: top };
    const atSite = newestIn(withEqual(responses, { siteId }), rest);
    if ((await valueAtRow(atSite, 'seq', fewAtSite)) === undefined) {
      return [...rows, ...(await scan(query, rest, top, wanted - rows.length))];
    }
  }
  while (!isFinished()) {
    await yieldToOthers();
    const missing = wanted - rows.length;
    // Twice as far as should fill the page, going by how sparse the matches have been.
    const size = Math.ceil((2 * missing * (through - top)) / (rows.length || 0.1));
    const range = { after: Math.max(after, top - Math.min(size, MAX_INDEX_STEP)), through: top };
    top = range.after;
    const seqs = await likelySeqs(db, { ...filter, scores, flags }, range);
    rows.push(
      ...(await (seqs ? rowsAt(query, 'seq', seqs, missing) : scan(query, range, step, missing))),
    );
  }
  return rows;
}
