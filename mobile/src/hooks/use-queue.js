import { useShallow } from 'zustand/react/shallow';
import { addToQueue, markRefused, removeFromQueue } from '@/data/queue/queue';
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

/** Takes `{ text }` or `{ status }`, and succeeds once the device has stored it. */
export const useQueueChange = (ticket) =>
  useWrite(async (change) => {
    await addToQueue(ticket, change).catch(() => {
      throw new Error('This could not be saved on your device. Free some space and try again.');
    });
    sendQueue();
  });

export async function retryUnsent(item) {
  await markRefused(item, null);
  await sendQueue();
}

export const discardUnsent = removeFromQueue;
