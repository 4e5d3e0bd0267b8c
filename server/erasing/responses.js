import { timeSpanOf } from '../../domain/responses.js';
import { removeAlertsAbout } from '../alerts/store.js';
import { announceChange, announceOrganisationChange } from '../announcements.js';
import { unindexedNumber } from '../db/filters.js';
import { kindOf } from '../db/rows.js';
import { startJob } from '../jobs/jobs.js';
import { notFound } from '../problems.js';
import { removeResponses } from '../responses/record.js';
import { countMatches, describeSearch } from '../responses/search.js';
import { feedPosition, newestIn, spanOf, splitSpan } from '../responses/spans.js';
import { sitesMatching } from '../sites/scopes.js';
import { unlinkResponses } from '../tickets/unlink.js';

const selectForErasing = (db, responses = db.select('responses')) =>
  responses
    .select(['id', 'seq', 'surveyId', 'siteId', 'score', 'answeredAt', kindOf(db, 'responses')])
    .select((eb) => eb('hasComment', '=', 1).or('answers', '!=', '{}').as('hasWords'));

async function erase(tx, responses, { userId }) {
  if (responses.length === 0) return;
  await removeAlertsAbout(
    tx,
    responses.map(({ id }) => id),
  );
  await unlinkResponses(tx, responses, { userId });
  await removeResponses(tx, responses);
  tx.next('erasures');
}

export function announceErasure(tx) {
  for (const kind of ['responses', 'alerts']) announceChange(tx, kind);
  announceOrganisationChange(tx);
}

export async function eraseResponse(tx, id, member) {
  const found = await selectForErasing(tx).where('id', '=', id).execute();
  if (found.length === 0) throw notFound('Response');
  await erase(tx, found, member);
  announceErasure(tx);
}

/** Erases those that are left of the responses with these sequence numbers. */
export async function eraseArrivals(tx, firstSeq, lastSeq, author) {
  const arrivals = selectForErasing(tx).where('seq', '>=', firstSeq).where('seq', '<=', lastSeq);
  await erase(tx, await arrivals.execute(), author);
}

/** Fixes what a filter means now, so that no later answer, zone or move of a site can widen it. */
export const describeErasure = async (
  db,
  { timeZone, lastResponseSeq },
  { filter, throughSeq = Infinity },
) => ({
  filter: { ...filter, siteIds: await sitesMatching(db, filter) },
  times: timeSpanOf(filter, timeZone),
  throughSeq: Math.min(throughSeq, lastResponseSeq),
  userId: db.viewer.userId,
});

const searchOf = (db, { filter, throughSeq }) =>
  describeSearch(
    db,
    (all) => selectForErasing(db, all).where(unindexedNumber('seq'), '<=', throughSeq),
    filter,
  );

export const countErasure = (db, task) => countMatches(db, searchOf(db, task), spanOf(task.times));

export const startErasure = (tx, task, total) =>
  startJob(tx, { kind: 'erase', total, task, startedBy: task.userId });

async function eraseSome(tx, { task, position, size }) {
  const { query, step } = searchOf(tx, task);
  const { part, rest } = await splitSpan(tx, spanOf(task.times, position), step);
  const responses = await newestIn(query, part).limit(size).execute();
  await erase(tx, responses, task);
  const done = responses.length;
  return { done, position: done === size ? feedPosition(responses.at(-1)) : rest?.before };
}

export const ERASE_STAGES = [eraseSome, announceErasure];
