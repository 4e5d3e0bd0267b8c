// Days are local, so a new time zone means counting again. The new counts are built as a separate
// generation, in short transactions beside intake, and take over together with the zone.
import { DAY_MS, PERIODS } from '../../domain/calendar.js';
import { columnOf } from '../db/names.js';
import { conflict } from '../problems.js';
import { lastSeqBefore } from '../responses/queries.js';
import { countScores } from './counts.js';

const ROWS_PER_STEP = 200;
// The longest period and the one before it, with room for any zone. Older days are never read.
const READABLE_MS = (2 * Math.max(...PERIODS) + 3) * DAY_MS;

/** Counts the responses after `afterSeq`. Gives the seq to go on from, or null when it is done. */
async function countStep(tx, target, afterSeq) {
  if (tx.organisation.lastGeneration !== target.countsGeneration) {
    throw conflict('Someone else changed the time zone just now');
  }
  const through = afterSeq + ROWS_PER_STEP;
  const responses = await tx
    .select('responses')
    .select(['surveyId', 'siteId', 'score', 'receivedAt'])
    .select(columnOf(tx, 'surveys', 'kind', 'responses.surveyId').as('kind'))
    .where('seq', '>', afterSeq)
    .where('seq', '<=', through)
    .execute();
  await countScores(tx, target, responses);
  if (through < tx.organisation.lastResponseSeq) return through;
  tx.changeOrganisation(target);
  return null;
}

/** Removes a few days of counts from before `generation`. False when none are left. */
async function discardStep(tx, generation) {
  const first = await tx
    .select('score_counts')
    .select(['generation', 'source', 'span', 'day'])
    .where('generation', '<', generation)
    .orderBy('generation')
    .orderBy('source')
    .orderBy('span')
    .orderBy('day')
    .limit(1)
    .executeTakeFirst();
  if (!first) return false;
  const { day, ...series } = first;
  await tx
    .remove('score_counts')
    .where((eb) => eb.and(series))
    .where('day', '<', day + 20 * series.span)
    .execute();
  return true;
}

export async function moveCountsToZone(database, orgId, timeZone) {
  const write = (work) => database.write(orgId, work);
  const plan = await write(async (tx) => {
    if (tx.organisation.timeZone === timeZone) return null;
    return {
      target: { timeZone, countsGeneration: tx.next('lastGeneration') },
      afterSeq: await lastSeqBefore(tx, tx.now - READABLE_MS),
    };
  });
  if (!plan) return;
  for (let seq = plan.afterSeq; seq !== null;) {
    seq = await write((tx) => countStep(tx, plan.target, seq));
  }
  while (await write((tx) => discardStep(tx, plan.target.countsGeneration)));
}
