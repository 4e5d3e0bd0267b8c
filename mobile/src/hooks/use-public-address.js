import { addressApi } from '@/data/api/address';
import { useRead } from '@/hooks/use-read';
import { useSession } from '@/stores/session';

/** Its `data` starts each link that is handed to other people. It has no slash at its end. */
export function usePublicAddress() {
  const serverUrl = useSession((session) => session.serverUrl);
  return useRead({
    queryKey: ['address'],
    queryFn: async () => (await addressApi.get()).publicUrl ?? serverUrl,
  });
}
