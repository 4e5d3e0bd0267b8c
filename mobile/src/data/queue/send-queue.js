import { ticketsApi } from '@/data/api/tickets';
import { refresh } from '@/data/queries/client';
import { showEvent, showTickets } from '@/data/queries/tickets';
import { markRefused, reloadQueue, removeFromQueue } from '@/data/queue/queue';
import { flushCache } from '@/data/storage/cache';
import { throttle } from '@/utils/throttle';

async function deliver({ ticketId: id, requestId, text, status }) {
  if (status) showTickets([await ticketsApi.save({ id, status, requestId })]);
  else showEvent(await ticketsApi.comment({ id, text, requestId }));
  // The cache takes over showing it, so it must be stored before the queue lets go.
  await flushCache();
}

/** Resolves to whether the items behind this one may go. */
async function send(item) {
  try {
    await deliver(item);
    await removeFromQueue(item);
  } catch (error) {
    if (!error.isRefusal) return false;
    await markRefused(item, error.message);
    refresh(['ticket', item.ticketId]);
  }
  refresh(['timeline', item.ticketId]);
  return true;
}

/**
 * Sends items one at a time, in order, until one fails for a passing reason. An item whose reply
 * was lost is sent again with the same requestId, which the server takes only once.
 */
export const sendQueue = throttle(async () => {
  for (;;) {
    const next = (await reloadQueue()).find(({ refusal }) => !refusal);
    if (!next || !(await send(next))) return;
  }
}, 0);
