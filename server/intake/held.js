// An anonymous survey's answers wait here, where no route reads, until there are enough of them.
import { DAY_MS } from '../../domain/calendar.js';
import { LIMITS } from '../../domain/limits.js';
import { rowById } from '../db/rows.js';
import { newId } from '../ids.js';
import { newResponse } from '../responses/record.js';
import { loadRules } from '../rules/react.js';
import { pause } from '../time.js';
import { publish } from './publish.js';

const GROUP = LIMITS.anonymousGroup;
const RELEASE_EVERY_MS = 15 * 60_000;

/** Its id is random and never leaves the server, so the order of ids is a shuffle. */
export const newHeldAnswer = (tx, survey, site, { score, comment }) => ({
  survey,
  site,
  row: {
    id: newId('h', 16),
    surveyId: survey.id,
    siteId: site?.id ?? null,
    heldAt: tx.now,
    score,
    comment: comment ?? null,
  },
});

/** KPI rules wait for a group's last response, so that no alert tells of a part of it. */
function asResponses(tx, survey, site, rows) {
  return rows
    .toSorted((a, b) => (a.id < b.id ? -1 : 1))
    .map(({ score, comment }, index) => ({
      ...newResponse(tx, survey, site, { score, comment, answers: [], answeredAt: tx.now }),
      groupGoesOn: index < rows.length - 1,
    }));
}

const placeOf = ({ surveyId, siteId }) => `${surveyId} ${siteId}`;

function waitingBeside(tx, rows) {
  const valuesOf = (column) => [...new Set(rows.map((row) => row[column]))];
  return tx
    .select('held_answers')
    .selectAll()
    .where('surveyId', 'in', valuesOf('surveyId'))
    .where((eb) => eb('siteId', 'is', null).or('siteId', 'in', valuesOf('siteId')))
    .execute();
}

async function remove(tx, rows) {
  const ids = rows.map(({ id }) => id);
  if (ids.length > 0) await tx.remove('held_answers').where('id', 'in', ids).execute();
}

/** Holds what `newHeldAnswer` gave. Gives the responses, yet to be stored, of each group now full. */
export async function hold(tx, answers) {
  if (answers.length === 0) return [];
  const arrived = answers.map(({ row }) => row);
  const waiting = await waitingBeside(tx, arrived);
  const groups = new Map();
  const released = new Set();
  const responses = [];

  function join(row) {
    const group = [...(groups.get(placeOf(row)) ?? []), row];
    groups.set(placeOf(row), group);
    return group;
  }
  waiting.forEach(join);
  for (const { survey, site, row } of answers) {
    const group = join(row);
    if (group.length < GROUP) continue;
    groups.delete(placeOf(row));
    for (const member of group) released.add(member);
    responses.push(...asResponses(tx, survey, site, group));
  }

  const leaving = waiting.filter((row) => released.has(row));
  const staying = arrived.filter((row) => !released.has(row));
  await remove(tx, leaving);
  await tx.insert('held_answers', staying);
  return responses;
}

/** Releases what the survey has held since before that time, with no site, if it makes a group. */
export async function releaseAcrossSites(tx, surveyId, before = Number.MAX_SAFE_INTEGER) {
  const rows = await tx
    .select('held_answers')
    .selectAll()
    .where('surveyId', '=', surveyId)
    .where('heldAt', '<', before)
    .execute();
  if (rows.length < GROUP) return;
  await remove(tx, rows);
  const responses = asResponses(tx, await rowById(tx, 'surveys', surveyId), null, rows);
  await publish(tx, await loadRules(tx), responses);
}

export async function releaseLongHeld({ database, clock, log }) {
  const before = Math.floor(clock()) - LIMITS.heldDays * DAY_MS;
  for (const { orgId, surveyId } of await database.lookups.surveysHolding(GROUP, before)) {
    try {
      await database.write(orgId, (tx) => releaseAcrossSites(tx, surveyId, before));
    } catch (err) {
      if (database.isUnavailable(err)) throw err;
      log.error({ err, surveyId }, 'Could not release held answers');
    }
  }
}

export async function keepReleasing(services, signal) {
  while (!signal.aborted) {
    await releaseLongHeld(services);
    await pause(RELEASE_EVERY_MS, signal);
  }
}
