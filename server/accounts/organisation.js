import { moveCountsToZone } from '../kpis/rezone.js';
import { toOrganisation } from './records.js';

export async function updateOrganisation(database, orgId, { name, timeZone }) {
  if (timeZone !== undefined) await moveCountsToZone(database, orgId, timeZone);
  return database.write(orgId, (tx) => {
    if (name !== undefined) tx.changeOrganisation({ name });
    tx.announce('session:changed');
    return toOrganisation(tx.organisation);
  });
}
