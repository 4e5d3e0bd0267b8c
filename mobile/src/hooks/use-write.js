import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { repeatable, repeatableSave } from '@/data/api/repeatable';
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

/** A write that can be tried again after a failure without being made twice. */
export function useRepeatableWrite(send, options) {
  const [sendOnce] = useState(() => repeatable(send));
  return useWrite(sendOnce, options);
}

/** The same for a collection's `save`, where a form can be changed between the tries. */
export function useSave(api, options) {
  const [saveOnce] = useState(() => repeatableSave(api.save));
  return useWrite(saveOnce, options);
}

/** Saves a record that `useRecord` reads under the same name. */
export const useSaveRecord = (name, api) =>
  useSave(api, {
    refreshes: [name],
    onSuccess: (saved) => showRecord(name, saved),
  });

/** Merged, as a record's own route can carry more than the reply to a write. */
export function showRecord(name, saved) {
  queryClient.setQueryData([name, 'record', saved.id], (known) => known && { ...known, ...saved });
}
