import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { newRequestId } from '@/data/api/request-id';
import { queryClient, refresh } from '@/data/queries/client';

/** A mutation that refetches whatever is shown under the query key `refreshes`. */
export const useWrite = (mutationFn, { refreshes, onSuccess } = {}) =>
  useMutation({
    mutationFn,
    async onSuccess(result, input) {
      await onSuccess?.(result, input);
      if (refreshes) refresh(refreshes);
    },
  });

/** Sending the same thing again after a failure reuses its requestId, in case the first arrived. */
export function useRepeatableWrite(send, options) {
  const unanswered = useRef(null);
  return useWrite(async (input) => {
    const content = JSON.stringify(input);
    if (unanswered.current?.content !== content) {
      unanswered.current = { content, requestId: newRequestId() };
    }
    const result = await send({ ...input, requestId: unanswered.current.requestId });
    unanswered.current = null;
    return result;
  }, options);
}

/** Saves a record that `useRecord` reads under the same name. */
export const useSaveRecord = (name, api) =>
  useRepeatableWrite(api.save, {
    refreshes: [name],
    onSuccess: (saved) => showRecord(name, saved),
  });

/** Merged, as a record's own route can carry more than the reply to a write. */
export function showRecord(name, saved) {
  queryClient.setQueryData([name, 'record', saved.id], (known) => known && { ...known, ...saved });
}
