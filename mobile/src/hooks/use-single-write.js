import { useRef } from 'react';
import { useWrite } from '@/hooks/use-write';

/** A write that ignores a second tap, which can come before its button shows that it is busy. */
export function useSingleWrite(send, options) {
  const isBusy = useRef(false);
  const write = useWrite((input) => send(input).finally(() => (isBusy.current = false)), options);

  function mutate(...call) {
    if (isBusy.current) return;
    isBusy.current = true;
    write.mutate(...call);
  }

  return { ...write, mutate };
}
