import { http, path } from '@/data/api/http';

export const integrationsApi = {
  list: () => http.get('/integrations'),
  connect: ({ platform, channelRef }) => http.put(path`/integrations/${platform}`, { channelRef }),
  disconnect: (platform) => http.delete(path`/integrations/${platform}`),
  sendTest: (platform) => http.post(path`/integrations/${platform}/test`),
};
