// The way in to the outbox, which chat sync empties.

export const CHAT_QUEUED = 'chat:queued';

/** Queues new ticket events for each connected platform but the one that they came from. */
export async function queueForChat(tx, eventRows) {
  const connected = await tx
    .select('integrations')
    .select('platform')
    .where('connected', '=', 1)
    .execute();
  for (const { platform } of connected) {
    const entries = eventRows
      .filter(({ source }) => source !== platform)
      .map(({ id, seq }) => ({ platform, seq, eventId: id }));
    if (await tx.insert('chat_outbox', entries)) tx.announce(CHAT_QUEUED, { platform });
  }
}
