import { unlessAlreadyGone } from '@/data/api/api-error';
import { responsesApi } from '@/data/api/responses';
import { compact } from '@/data/queries/client';
import { hint } from '@/data/realtime/hints';
import { useAgreedJob } from '@/hooks/use-agreed-job';
import { useWrite } from '@/hooks/use-write';

// What the server tells every device, in case this one's socket is down.
const showErased = () => hint('records:changed', { kinds: ['responses', 'alerts'] });

export const useEraseResponse = () =>
  useWrite((id) => responsesApi.erase(id).catch(unlessAlreadyGone), { onSuccess: showErased });

/** Gives `{ filter, total, throughSeq }`, which names those responses and none that come later. */
export const useCountMatching = () =>
  useWrite(async (query) => {
    const filter = compact(query);
    return { filter, ...(await responsesApi.eraseMatching({ filter, dryRun: true })) };
  });

/** Erases what `useCountMatching` counted. */
export const useErasure = () =>
  useAgreedJob('erase', responsesApi.eraseMatching, { onEnd: showErased });
