// Comments, status changes and read alerts are stored first and sent second, online or not.
import { newRequestId } from '@/data/api/request-id';
import { queueStorage } from '@/data/storage/queue-storage';
import { useQueue } from '@/stores/queue';
import { currentOwner } from '@/stores/session';

let lastPosition = 0;

/** Storage is the truth, since another tab may have changed it. */
export async function reloadQueue() {
  const owner = currentOwner();
  const items = owner ? await queueStorage.read(owner) : [];
  if (owner !== currentOwner()) return [];
  if (JSON.stringify(items) !== JSON.stringify(useQueue.getState().items))
    useQueue.setState({ items });
  return items;
}

export async function storeItem(item) {
  await queueStorage.write(currentOwner(), item);
  await reloadQueue();
}

/** Rejects if the device could not store the item. */
async function enqueue(content) {
  const newest = useQueue.getState().items.at(-1)?.position ?? 0;
  // The clock orders items across tabs, and the rest keeps the order if it is put back.
  lastPosition = Math.max(Date.now(), lastPosition + 1, newest + 1);
  await storeItem({ ...content, requestId: newRequestId(), position: lastPosition, refusal: null });
}

/** `change` is `{ text }` or `{ status }`, and `ticket` is as the member saw it. */
export const addToQueue = ({ id, number, version }, change) =>
  enqueue({ ticketId: id, ticketNumber: number, seenVersion: version, ...change });

export const queueAlertRead = (alertId) => enqueue({ alertId });

export async function removeFromQueue(item) {
  await queueStorage.remove(currentOwner(), item);
  await reloadQueue();
}
