// Days are local, so a new time zone means counting again. The new counts are built as a separate
// generation, in short transactions beside intake, and take over together with the zone.
import { DAY_MS, PERIODS } from '../../domain/calendar.js';
import { columnOf } from '../db/names.js';
import { conflict } from '../problems.js';
import { lastSeqBefore } from '../responses/queries.js';
import { COUNT_TABLES, countScores } from './counts.js';

const ROWS_PER_STEP = 200;
// The longest period and the one before it, with room for any zone. Older days are never read.
const READABLE_MS = (2 * Math.max(...PERIODS) + 3) * DAY_MS;

/** Counts the responses after `counted`. Gives how far it got, or null when it is done. */
async function countStep(tx, target, counted) {
  if (tx.organisation.lastGeneration !== target.countsGeneration) {
    throw conflict('Someone else changed the time zone just now');
  }
  const through = counted.seq + ROWS_PER_STEP;
  const responses = await tx
    .select('responses')
    .select(['seq', 'surveyId', 'siteId', 'score', 'receivedAt'])
    .select(columnOf(tx, 'surveys', 'kind', 'responses.surveyId').as('kind'))
    .where('seq', '>', counted.seq)
    .where('seq', '<=', through)
    .orderBy('seq')
    .execute();
  await countScores(tx, target, counted.receivedAt, responses);
  if (through < tx.organisation.lastResponseSeq) return responses.at(-1);
  tx.changeOrganisation(target);
  return null;
}

/** Removes one day's rows from before `generation`. False when none are left. */
async function discardStep(tx, table, generation) {
  const first = await tx
    .select(table)
    .select(['generation', 'day'])
    .where('generation', '<', generation)
    .orderBy('generation')
    .orderBy('day')
    .limit(1)
    .executeTakeFirst();
  if (!first) return false;
  await tx
    .remove(table)
    .where((eb) => eb.and(first))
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
  let counted = { seq: plan.afterSeq, receivedAt: 0 };
  while (counted) counted = await write((tx) => countStep(tx, plan.target, counted));
  for (const table of COUNT_TABLES) {
    while (await write((tx) => discardStep(tx, table, plan.target.countsGeneration)));
  }
}
