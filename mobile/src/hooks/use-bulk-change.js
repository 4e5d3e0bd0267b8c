import { ticketsApi } from '@/data/api/tickets';
import { hint } from '@/data/realtime/hints';
import { useAgreedJob } from '@/hooks/use-agreed-job';
import { useWrite } from '@/hooks/use-write';

// What the server tells every device, in case this one's socket is down.
const showChanged = () => hint('records:changed', { kinds: ['tickets', 'alerts'] });

/** Gives the request with its `total`, narrowed so that it reaches no ticket opened later. */
export const useCountForBulk = () =>
  useWrite(async (request) => ({
    ...request,
    ...(await ticketsApi.changeMany({ ...request, dryRun: true })),
  }));

export const useBulkChange = () =>
  useAgreedJob('bulk', ticketsApi.changeMany, { onEnd: showChanged });
