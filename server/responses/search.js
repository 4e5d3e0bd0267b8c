// Finding a page of the feed. The newest responses are scanned, which is all that most filters
// need. Further back, the search index says which rows are worth a look.
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { keywordsOf } from '../../domain/keywords.js';
import { rowsAt, withEqual, withKeywords } from '../db/paging.js';
import { factTerm, keywordNeeds, textTerms } from '../db/terms.js';

// A query blocks the whole process on SQLite, so each covers a bounded run of the sequence.
const SCAN_STEP = { withText: 10_000, withoutText: 50_000 };
const FIRST_TEXT_SCAN = 1500;
const GROWTH = 8;
const MAX_INDEX_STEP = 500_000;

const ANY_SURVEY = '';

const siteTerm = (orgId, siteId) => factTerm(orgId, 'site', siteId);
// One term for the three, so that a mix which never occurs is ruled out without reading anything.
const scoreTerm = (orgId, surveyId, score, hasComment) =>
  factTerm(orgId, 'score', surveyId, score, hasComment);

export function indexResponses(tx, rows) {
  const { orgId } = tx;
  const entries = rows.map(({ seq, surveyId, siteId, score, hasComment, searchText }) => ({
    key: seq,
    terms: [
      ...textTerms(orgId, searchText ?? ''),
      ...[surveyId, ANY_SURVEY].map((survey) => scoreTerm(orgId, survey, score, hasComment)),
      ...(siteId ? [siteTerm(orgId, siteId)] : []),
    ],
  }));
  return tx.addTerms('response_terms', entries);
}

function needsOf(orgId, { surveyId, siteId, scores, flags, q }) {
  const needs = keywordNeeds(orgId, q);
  if (siteId) needs.push([siteTerm(orgId, siteId)]);
  const narrowsByScore = surveyId || scores.length <= 10;
  if (narrowsByScore || (needs.length === 0 && flags.length === 1)) {
    const termsOf = (flag) =>
      scores.map((score) => scoreTerm(orgId, surveyId ?? ANY_SURVEY, score, flag));
    needs.push(flags.flatMap(termsOf));
  }
  return needs;
}

async function scan(query, { after, through }, step, wanted) {
  const rows = [];
  for (let top = through; top > after && rows.length < wanted; top -= step) {
    if (top < through) await yieldToOthers();
    const found = await query
      .where('seq', '<=', top)
      .where('seq', '>', Math.max(after, top - step))
      .orderBy('seq', 'desc')
      .limit(wanted - rows.length)
      .execute();
    rows.push(...found);
  }
  return rows;
}

/** The newest `wanted` rows of `responses` that pass the filter, in `after < seq <= through`. */
export async function findResponses(db, responses, filter, { after, through }, wanted) {
  const { surveyId, siteId, minScore = 0, maxScore = 10, hasComment, q } = filter;
  const hasText = keywordsOf(q).length > 0;
  const scores = Array.from({ length: maxScore - minScore + 1 }, (_, index) => minScore + index);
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
  const needs = needsOf(db.orgId, { surveyId, siteId, scores, flags, q });
  const scanStep = hasText ? SCAN_STEP.withText : SCAN_STEP.withoutText;
  const rows = [];
  let size = hasText ? FIRST_TEXT_SCAN : scanStep;
  for (let top = through; top > after && rows.length < wanted;) {
    const range = { after: Math.max(after, top - size), through: top };
    const missing = wanted - rows.length;
    if (top < through) await yieldToOthers();
    const seqs = top < through && (await db.keysWith('response_terms', needs, range));
    const found = seqs
      ? await rowsAt(query, 'seq', seqs.reverse(), missing)
      : await scan(query, range, scanStep, missing);
    rows.push(...found);
    top = range.after;
    size = Math.min(size * GROWTH, MAX_INDEX_STEP);
  }
  return rows;
}
