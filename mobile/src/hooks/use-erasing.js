import { newRequestId } from '@/data/api/request-id';
import { responsesApi } from '@/data/api/responses';
import { compact } from '@/data/queries/client';
import { hint } from '@/data/realtime/hints';
import { useJob } from '@/hooks/use-job';
import { useWrite } from '@/hooks/use-write';

// What the server tells every device, in case this one's socket is down.
const showErased = () => hint('records:changed', { kinds: ['responses', 'alerts'] });

// Not found is what a second try hears when the first one's reply was lost.
function unlessAlreadyGone(error) {
  if (error.code !== 'not_found') throw error;
}

export const useEraseResponse = () =>
  useWrite((id) => responsesApi.erase(id).catch(unlessAlreadyGone), { onSuccess: showErased });

/** Gives `{ filter, total, throughSeq }`, which names those responses and none that come later. */
export const useCountMatching = () =>
  useWrite(async (query) => {
    const filter = compact(query);
    return { filter, ...(await responsesApi.eraseMatching({ filter, dryRun: true })) };
  });

/** Erases what `useCountMatching` counted, and follows the job. `error` is a failure to start. */
export function useErasure() {
  const { job, follow, dismiss } = useJob('erase', { onEnd: showErased });
  const { mutate, reset, variables, isPending, error } = useWrite(
    ({ total, ...body }) => responsesApi.eraseMatching(body),
    { onSuccess: follow },
  );
  return {
    job: isPending ? { state: 'running', done: 0, total: variables.total } : job,
    error,
    start: (counted) => mutate({ ...counted, requestId: newRequestId() }),
    retry: () => mutate(variables),
    dismiss() {
      reset();
      dismiss();
    },
  };
}
