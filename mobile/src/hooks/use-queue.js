import { useShallow } from 'zustand/react/shallow';
import { addToQueue, removeFromQueue, storeItem } from '@/data/queue/queue';
import { sendQueue } from '@/data/queue/send-queue';
import { useWrite } from '@/hooks/use-write';
import { useQueue } from '@/stores/queue';

export const useUnsentFor = (ticketId) =>
  useQueue(useShallow(({ items }) => items.filter((item) => item.ticketId === ticketId)));

export const useRefused = () =>
  useQueue(useShallow(({ items }) => items.filter((item) => item.refusal)));

/** The status that the member last asked for and the server has yet to take, if any. */
export const usePendingStatus = (ticketId) =>
  useQueue(
    ({ items }) =>
      items.findLast((item) => item.ticketId === ticketId && item.status && !item.refusal)?.status,
  );

/** Ids of the alerts that were read here, of which the server has yet to hear. */
export const useUnsentReads = () =>
  useQueue(useShallow(({ items }) => items.flatMap((item) => item.alertId ?? [])));

/** A write that succeeds once `enqueue` has stored it on the device. */
export const useQueuedWrite = (enqueue) =>
  useWrite(async (input) => {
    await enqueue(input).catch(() => {
      throw new Error('This could not be saved on your device. Free some space and try again.');
    });
    sendQueue();
  });

/** Takes `{ text }` or `{ status }`. */
export const useQueueChange = (ticket) => useQueuedWrite((change) => addToQueue(ticket, change));

/** The member has read the reason, and now means the item for `ticket` as it is shown, if it is. */
export async function retryUnsent(item, ticket) {
  await storeItem({ ...item, refusal: null, ...(ticket && { seenVersion: ticket.version }) });
  await sendQueue();
}

export const discardUnsent = removeFromQueue;
