import { newTimeZone } from '../../domain/inputs/accounts.js';
import { announceAccessChange, announceOrganisationChange } from '../announcements.js';
import { startZoneChange } from '../kpis/recount.js';
import { invalid } from '../problems.js';

/** Days are local, so a new zone takes a job that counts them again. Gives that job, if any. */
export function updateOrganisation(tx, { name, timeZone }, { userId }) {
  if (name !== undefined) {
    tx.changeOrganisation({ name });
    announceOrganisationChange(tx);
  }
  if (timeZone === undefined) return null;
  const isStored = timeZone === tx.organisation.timeZone;
  const { error } = newTimeZone.safeParse(timeZone);
  if (error && !isStored) throw invalid('timeZone', error.issues[0].message);
  return isStored && tx.organisation.recount === null
    ? null
    : startZoneChange(tx, timeZone, userId);
}

/** Ends every token and code, and frees the emails, ahead of the members' rows. */
export async function shutOutEveryone(tx) {
  for (const table of ['sessions', 'invites', 'reset_codes']) await tx.remove(table).execute();
  await tx
    .update('members')
    .set((eb) => ({ email: eb.ref('id') }))
    .execute();
  announceAccessChange(tx);
}
