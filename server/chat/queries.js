import { announceChange } from '../announcements.js';
import { rowWith, updateWhere } from '../db/by-values.js';
import { wakeSender } from '../outbox/entries.js';

export const getIntegration = (db, { platform, regionId }) =>
  rowWith(db, 'integrations', { platform, regionId });

export const errorOf = (row) => row.haltReason ?? row.sendError ?? row.listenError ?? null;

const UNSHOWN = ['cursor', 'attempt'];

/** Changes nothing if another channel has been saved in its place since `integration` was read. */
export function updateIntegration(tx, integration, changes) {
  const { platform, regionId, channelId } = integration;
  if (Object.keys(changes).some((column) => !UNSHOWN.includes(column)))
    announceChange(tx, 'integrations');
  if (changes.connected || changes.haltReason === null) wakeSender(tx, integration);
  return updateWhere(tx, 'integrations', { platform, regionId, channelId }, changes);
}

/** Sets one column of an integration, without a write if it has that value already. */
export async function note(database, integration, column, value) {
  if (integration[column] === value) return;
  await database.write(integration.orgId, (tx) =>
    updateIntegration(tx, integration, { [column]: value }),
  );
}

/** Gives the channels that the organisation had. */
export const disconnectAll = (tx) =>
  tx
    .update('integrations')
    .set({ connected: 0, collecting: 0, connectCode: null, codeExpiresAt: null })
    .returning(['platform', 'channelId'])
    .execute();
