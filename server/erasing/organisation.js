import { shutOutEveryone } from '../accounts/organisation.js';
import { disconnectAll } from '../chat/queries.js';
import { TABLES } from '../db/tables.js';
import { clearing } from '../jobs/clearing.js';
import { removeJobs, startJob } from '../jobs/jobs.js';

/** Ends every way in at once, and leaves the rows to a job. Gives the channels that it had. */
export async function deleteOrganisation(tx) {
  tx.changeOrganisation({ deletedAt: tx.now });
  await shutOutEveryone(tx);
  await removeJobs(tx);
  await startJob(tx, { kind: 'delete_organisation', total: 0 });
  return disconnectAll(tx);
}

/** The job's own row goes last, together with the organisation's. */
async function removeTheRest(tx) {
  await removeJobs(tx);
  await tx.removeOrganisation();
}

const childrenFirst = TABLES.filter(({ name }) => name !== 'jobs').reverse();

export const DELETE_STAGES = [...childrenFirst.map((table) => clearing(table)), removeTheRest];
