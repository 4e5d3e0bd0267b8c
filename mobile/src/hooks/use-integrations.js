import { integrationsApi } from '@/data/api/integrations';
import { queryClient } from '@/data/queries/client';
import { useRead } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';

const KEY = ['integrations'];
// No socket event tells how many messages are waiting.
const POLL_MS = 3_000;

export const useIntegrations = () =>
  useRead({ queryKey: KEY, queryFn: integrationsApi.list, refetchInterval: POLL_MS });

function showSaved(saved) {
  const isIt = (one) => one.platform === saved.platform && one.regionId === saved.regionId;
  queryClient.setQueryData(KEY, (known) =>
    known?.some(isIt) ? known.map((one) => (isIt(one) ? saved : one)) : known?.concat(saved),
  );
}

const SAVING = { refreshes: KEY, onSuccess: showSaved };

export const useConnectChannel = () => useWrite(integrationsApi.connect, SAVING);

export const useChangeChannel = () => useWrite(integrationsApi.change, SAVING);

export const useDisconnectChannel = () => useWrite(integrationsApi.disconnect, { refreshes: KEY });

export const useTestMessage = () => useWrite(integrationsApi.sendTest, { refreshes: KEY });
