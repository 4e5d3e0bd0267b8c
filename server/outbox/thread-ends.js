// A thread ends when its ticket leaves the channel: it says so, and takes no more replies.
import { removeWhere, rowWith, updateWhere } from '../db/by-values.js';
import { rowsWhereIn } from '../db/rows.js';
import { addEntries, RANK } from './entries.js';

export async function endThread(tx, { platform, ticketId, channelId, rootId, latestId }) {
  await removeWhere(tx, 'chat_threads', { platform, ticketId, rootId });
  await updateWhere(tx, 'chat_messages', { platform, remoteId: rootId }, { ended: 1 });
  const channel = await rowWith(tx, 'integrations', { platform, channelId, connected: 1 });
  const entry = { kind: 'moved', topic: rootId, rank: RANK.usual, remoteId: latestId };
  if (channel) await addEntries(tx, channel, [entry]);
}

/**
 * `homes` maps tickets' ids to the channels that they belong in, if any. A thread in a channel that
 * was disconnected is kept, to resume if that comes back.
 */
export async function endStrayThreads(tx, platform, homes) {
  if (homes.size === 0) return;
  const saved = tx.select('integrations').select('channelId').where('platform', '=', platform);
  const threads = tx
    .select('chat_threads')
    .selectAll()
    .where('platform', '=', platform)
    .where('channelId', 'in', saved);
  for (const thread of await rowsWhereIn(threads, 'ticketId', [...homes.keys()])) {
    if (thread.channelId !== homes.get(thread.ticketId)?.channelId) await endThread(tx, thread);
  }
}
