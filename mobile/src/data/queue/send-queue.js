import { alertsApi } from '@/data/api/alerts';
import { ticketsApi } from '@/data/api/tickets';
import { newestAlertsQuery, showAsRead } from '@/data/queries/alerts';
import { refresh } from '@/data/queries/client';
import { showEvent, showTickets } from '@/data/queries/tickets';
import { reloadQueue, removeFromQueue, storeItem } from '@/data/queue/queue';
import { flushCache } from '@/data/storage/cache';
import { throttle } from '@/utils/throttle';

const TICKET_CHANGE = {
  async deliver({ ticketId: id, requestId, text, status, seenVersion }) {
    if (status) showTickets([await ticketsApi.save({ id, status, seenVersion, requestId })]);
    else showEvent(await ticketsApi.comment({ id, text, requestId }));
  },
  async onRefusal(item, error) {
    await storeItem({ ...item, refusal: error.message });
    refresh(['ticket', item.ticketId]);
  },
  shownUnder: ({ ticketId }) => ['timeline', ticketId],
};

const ALERT_READ = {
  async deliver({ alertId }) {
    await alertsApi.markRead(alertId);
    await showAsRead(alertId);
  },
  // The alert is gone, or no longer the member's, which leaves them nothing to review.
  onRefusal: removeFromQueue,
  shownUnder: () => newestAlertsQuery().queryKey,
};

/** Resolves to whether the items behind this one may go. */
async function send(item) {
  const kind = item.alertId ? ALERT_READ : TICKET_CHANGE;
  try {
    await kind.deliver(item);
    // The cache takes over showing it, so it must be stored before the queue lets go.
    await flushCache();
    await removeFromQueue(item);
  } catch (error) {
    if (!error.isRefusal) return false;
    await kind.onRefusal(item, error);
  }
  refresh(kind.shownUnder(item));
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
