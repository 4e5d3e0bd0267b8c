// Comments and status changes are always stored first and sent second, online or not.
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

/** `change` is `{ text }` or `{ status }`. Rejects if the device could not store it. */
export async function addToQueue(ticket, change) {
  const newest = useQueue.getState().items.at(-1)?.position ?? 0;
  // The clock orders items across tabs, and the rest keeps the order if it is put back.
  lastPosition = Math.max(Date.now(), lastPosition + 1, newest + 1);
  await queueStorage.write(currentOwner(), {
    requestId: newRequestId(),
    position: lastPosition,
    ticketId: ticket.id,
    ticketNumber: ticket.number,
    ...change,
    refusal: null,
  });
  await reloadQueue();
}

export async function markRefused(item, refusal) {
  await queueStorage.write(currentOwner(), { ...item, refusal });
  await reloadQueue();
}

export async function removeFromQueue(item) {
  await queueStorage.remove(currentOwner(), item);
  await reloadQueue();
}
