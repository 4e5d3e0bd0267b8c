import { newRequestId } from '@/data/api/request-id';
import { useJob } from '@/hooks/use-job';
import { useWrite } from '@/hooks/use-write';

/**
 * Starts a job whose `total` the member has agreed to, and follows it. `start` takes the request with
 * that total, and `agreed` gives it back. `error` is a failure to start, which `retry` can repeat safely.
 */
export function useAgreedJob(name, send, { onEnd }) {
  const { job, follow, dismiss } = useJob(name, { onEnd });
  const { mutate, reset, variables, isPending, error } = useWrite(
    ({ total, ...body }) => send(body),
    { onSuccess: follow },
  );
  return {
    job: isPending ? { state: 'running', done: 0, total: variables.total } : job,
    agreed: variables,
    error,
    start: (counted) => mutate({ ...counted, requestId: newRequestId() }),
    retry: () => mutate(variables),
    dismiss() {
      reset();
      dismiss();
    },
  };
}
