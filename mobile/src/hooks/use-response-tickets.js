import { ticketsApi } from '@/data/api/tickets';
import { keptOffline } from '@/data/queries/offline';
import { useRead } from '@/hooks/use-read';

async function listAll(query, cursor) {
  const { items, nextCursor } = await ticketsApi.list({ ...query, cursor });
  return nextCursor ? [...items, ...(await listAll(query, nextCursor))] : items;
}

/** Every ticket made from a response, oldest first. Refetched whenever the response is. */
export function useResponseTickets(responseId) {
  const queryKey = ['response', responseId, 'tickets'];
  return useRead({
    queryKey,
    async queryFn() {
      const lists = ['open', 'resolved'].map((segment) => listAll({ responseId, segment }));
      // One that is resolved between the two reads is in both.
      const byId = new Map((await Promise.all(lists)).flat().map((ticket) => [ticket.id, ticket]));
      return [...byId.values()].sort((a, b) => a.number - b.number);
    },
    ...keptOffline(queryKey),
  });
}
