// Finding a page of the feed. The newest responses are scanned, which is all that most filters
// need. Further back, the search index says which rows are worth a look.
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { keywordsOf } from '../../domain/keywords.js';
import { rowsAt } from '../db/candidates.js';
import { unindexed, withEqual, withKeywords } from '../db/filters.js';
import { countRows, hasAtMost, rowsWhereIn } from '../db/rows.js';
import { inBoth } from '../db/sight.js';
import {
  compareInFeed,
  feedPosition,
  newestIn,
  oldestIn,
  sortedIn,
  splitSpan,
  within,
} from './spans.js';
import { ALL_SCORES, filterNeeds, timeNeeds, unindexedSeqs } from './terms.js';

// How many responses one query covers: `first` to begin with, and `step` in any later scan. Sites
// with under `fewAtSites` are scanned at once.
const WITH_TEXT = { first: 1200, step: 10_000, fewAtSites: 2000 };
const WITHOUT_TEXT = { first: 25_000, step: 50_000, fewAtSites: 20_000 };
const MAX_INDEX_STEP = 1_200_000;
const MIN_CANDIDATES = 1000;
const SCANNED_PER_LOOK_UP = 50;

const surveysOf = (db, kind) => db.select('surveys').select('surveys.id').where('kind', '=', kind);

/**
 * The feed's filter, less its times, as a `query` with the columns that `select` adds, and how best
 * to go through it. The filter has `siteIds` in place of its site and region.
 */
export function describeSearch(db, select, filter) {
  const { surveyId, kind, siteIds, minScore = 0, maxScore = 10, hasComment, q, inAnswers } = filter;
  const hasText = keywordsOf(q).length > 0;
  const allowed = hasComment === undefined ? [0, 1] : [Number(hasComment)];
  const flags = allowed.filter((flag) => flag === 1 || !hasText || inAnswers);
  const onlyFlag = flags.length > 1 ? undefined : allowed.at(-1);
  const scores = ALL_SCORES.filter((score) => score >= minScore && score <= maxScore);

  const atSites = (refer) => db.select('responses', { siteId: siteIds }, refer);
  const matching = (responses, referToSurvey) =>
    withKeywords(
      withEqual(withEqual(select(responses), { hasComment: onlyFlag }), { surveyId }, referToSurvey)
        .where('score', '>=', minScore)
        .where('score', '<=', maxScore)
        .$if(Boolean(kind), (some) => some.where(unindexed('surveyId'), 'in', surveysOf(db, kind))),
      inAnswers ? ['searchText', 'answersText'] : ['searchText'],
      q,
    );
  // No index has several sites' responses in order, so they are gathered site by site and sorted.
  const isScattered = siteIds?.length > 1;
  const query = matching(atSites());
  return {
    query,
    newest: (span, wanted) =>
      (isScattered ? sortedIn : newestIn)(query, span).limit(wanted).execute(),
    walk: isScattered && matching(atSites(unindexed)),
    // Given a few seqs, the planner might otherwise walk the whole index of a busy site.
    lookUp: matching(atSites(unindexed), unindexed),
    scores,
    flags,
    ...(hasText ? WITH_TEXT : WITHOUT_TEXT),
  };
}

async function* partsOf(db, span, step) {
  for (let rest = span, part; rest; await yieldToOthers()) {
    ({ part, rest } = await splitSpan(db, rest, step));
    yield part;
  }
}

export async function countMatches(db, { query, step }, span) {
  let count = 0;
  for await (const part of partsOf(db, span, step)) count += await countRows(within(query, part));
  return count;
}

async function scan(db, { newest, step }, span, wanted) {
  const rows = [];
  for await (const part of partsOf(db, span, step)) {
    if (rows.push(...(await newest(part, wanted - rows.length))) === wanted) break;
  }
  return rows;
}

/** The seqs that may match in a span of `size` responses, newest first; null if a scan is quicker. */
async function likelySeqs(db, organisation, needs, span, size) {
  if (needs.length === 0) return null;
  // Times cost more than they save unless they rule out most of the responses.
  const oldest = size < organisation.lastResponseSeq / 2 && (await oldestIn(db, span));
  const inTime = oldest ? timeNeeds(db.orgId, oldest[0], span.before[0]) : [];
  const max = Math.max(MIN_CANDIDATES, Math.ceil(size / SCANNED_PER_LOOK_UP));
  const indexed = await db.keysWith('response_terms', [...needs, ...inTime], max);
  if (!indexed) return null;
  const seqs = [...new Set([...indexed, ...unindexedSeqs(organisation)])];
  const times = await rowsWhereIn(
    db.unscoped.select('responses').select(['answeredAt', 'seq']),
    'seq',
    seqs,
  );
  return times
    .map(feedPosition)
    .filter((at) => compareInFeed(at, span.from) >= 0 && compareInFeed(at, span.before) < 0)
    .sort((a, b) => compareInFeed(b, a))
    .map(([, seq]) => seq);
}

async function surveysMatching(db, { surveyId, kind }) {
  const ofKind = kind && (await surveysOf(db, kind).execute()).map(({ id }) => id);
  return inBoth(surveyId && [surveyId], ofKind);
}

/** The newest `wanted` responses in the span that pass the filter. */
export async function findResponses(db, organisation, select, filter, span, wanted) {
  const search = describeSearch(db, select, filter);
  const { newest, walk, lookUp, scores, flags, first, fewAtSites } = search;
  const { siteIds } = filter;
  const surveyIds = await surveysMatching(db, filter);
  if ([scores, flags, siteIds, surveyIds].some((values) => values?.length === 0)) return [];
  const rows = [];
  let [part, rest] = [null, span];
  const isFinished = () => !rest || rows.length === wanted;

  // The more sites, the likelier that a walk down the feed fills the page, with no sorting.
  const walked = walk ? Math.min(wanted * siteIds.length, first) : 0;
  if (walk) {
    ({ part, rest } = await splitSpan(db, rest, walked));
    rows.push(...(await newestIn(walk, part).limit(wanted).execute()));
  }
  if (walked < first && !isFinished()) {
    ({ part, rest } = await splitSpan(db, rest, first));
    rows.push(...(await newest(part, wanted - rows.length)));
  }
  if (siteIds && !isFinished()) {
    const atSites = within(db.select('responses', { siteId: siteIds }), rest);
    if (await hasAtMost(atSites, fewAtSites)) {
      return [...rows, ...(await newest(rest, wanted - rows.length))];
    }
  }
  for (let covered = first; !isFinished();) {
    await yieldToOthers();
    const missing = wanted - rows.length;
    // Twice as far as should fill the page, going by how sparse the matches have been.
    const size = Math.min(
      Math.ceil((2 * missing * covered) / (rows.length || 0.1)),
      MAX_INDEX_STEP,
    );
    covered += size;
    ({ part, rest } = await splitSpan(db, rest, size));
    const needs = filterNeeds(db.orgId, { ...filter, surveyIds, scores, flags });
    const seqs = await likelySeqs(db, organisation, needs, part, size);
    rows.push(
      ...(await (seqs ? rowsAt(lookUp, 'seq', seqs, missing) : scan(db, search, part, missing))),
    );
  }
  return rows;
}
