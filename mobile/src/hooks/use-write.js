import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { repeatableSave } from '@/data/api/repeatable';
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

/** A collection's `save`, which can be tried again after a failure without being made twice. */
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
