import { integrationsApi } from '@/data/api/integrations';
import { useRead } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';

const KEY = ['integrations'];
// A channel connects when somebody posts its code in chat, which no socket event announces.
const POLL_MS = 3_000;

export const useIntegrations = () =>
  useRead({
    queryKey: KEY,
    queryFn: async () => (await integrationsApi.list()).items,
    refetchInterval: POLL_MS,
  });

export const useConnectChannel = () => useWrite(integrationsApi.connect, { refreshes: KEY });

export const useDisconnectChannel = () => useWrite(integrationsApi.disconnect, { refreshes: KEY });

export const useTestMessage = () => useWrite(integrationsApi.sendTest, { refreshes: KEY });
