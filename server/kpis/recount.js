// Counting everything again, for a new time zone or a rebuild. The new counts grow as a separate
// generation beside the live ones, and take over together with their zone.
import { announceOrganisationChange } from '../announcements.js';
import { nextRows } from '../db/positions.js';
import { kindOf } from '../db/rows.js';
import { clearing } from '../jobs/clearing.js';
import { startJob } from '../jobs/jobs.js';
import { COUNT_TABLES, countInto } from './counts.js';

/** The zone that the organisation has, or is moving to. */
export const intendedZone = ({ recount, timeZone }) => JSON.parse(recount)?.timeZone ?? timeZone;

/** Takes the place of any recount under way, so the last zone asked for wins. */
export function beginRecount(tx, timeZone) {
  const recount = { timeZone, countsGeneration: tx.next('lastGeneration'), position: null };
  tx.changeOrganisation({ recount: JSON.stringify(recount) });
}

export const abandonRecount = (tx) => tx.changeOrganisation({ recount: null });

async function countSome(tx, { size }) {
  if (tx.organisation.recount === null) return;
  const { position: counted, ...calendar } = JSON.parse(tx.organisation.recount);
  const responses = tx
    .select('responses')
    .select(['answeredAt', 'seq', 'surveyId', 'siteId', 'score', kindOf(tx, 'responses')]);
  const { rows, position } = await nextRows(responses, ['answeredAt', 'seq'], {
    position: counted,
    size,
  });
  await countInto(tx, calendar, rows, 1);
  if (position) {
    tx.changeOrganisation({ recount: JSON.stringify({ ...calendar, position }) });
  } else {
    tx.changeOrganisation({ ...calendar, recount: null });
    announceOrganisationChange(tx);
  }
  return { done: rows.length, position };
}

const outdated = (counts, tx) => counts.where('generation', '<', tx.organisation.countsGeneration);

export const RECOUNT_STAGES = [
  countSome,
  ...COUNT_TABLES.map((table) => clearing(table, outdated)),
];

export function startZoneChange(tx, timeZone, startedBy) {
  if (timeZone !== intendedZone(tx.organisation)) beginRecount(tx, timeZone);
  return startJob(tx, { kind: 'time_zone', total: tx.organisation.lastResponseSeq, startedBy });
}
