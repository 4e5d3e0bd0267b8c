import { announceChange } from '../announcements.js';

const matching = (query, values) => query.where((eb) => eb.and(values));

export const rowWith = (db, table, values) =>
  matching(db.select(table).selectAll(), values).executeTakeFirst();

export const updateWhere = (tx, table, values, changes) =>
  matching(tx.update(table).set(changes), values).execute();

export const removeWhere = (tx, table, values) => matching(tx.remove(table), values).execute();

export const getIntegration = (db, platform) => rowWith(db, 'integrations', { platform });

/** Changes nothing if the organisation has moved to another channel since `integration` was read. */
export function updateIntegration(tx, { platform, channelId }, changes) {
  if (Object.keys(changes).some((column) => column !== 'cursor'))
    announceChange(tx, 'integrations');
  return updateWhere(tx, 'integrations', { platform, channelId }, changes);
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
    .set({ connected: 0, connectCode: null, codeExpiresAt: null })
    .returning(['platform', 'channelId'])
    .execute();

export const findMessage = (db, platform, remoteId) =>
  rowWith(db, 'chat_messages', { platform, remoteId });

/** Resolves to false if the message was known already. */
export async function rememberMessage(tx, message) {
  const isNew = await tx.insert('chat_messages', [message], (clash) => clash.doNothing());
  const { platform, ticketId, remoteId: latestId } = message;
  if (isNew) await updateWhere(tx, 'chat_threads', { platform, ticketId }, { latestId });
  return Boolean(isNew);
}

/** The ticket's next event starts a new one. */
export const forgetThread = (tx, platform, ticketId, rootId) =>
  removeWhere(tx, 'chat_threads', { platform, ticketId, rootId });
