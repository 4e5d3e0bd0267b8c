import { readAll } from '@/data/api/collection';
import { http, path } from '@/data/api/http';

const routeOf = ({ platform, regionId }, rest = '') =>
  path`/integrations/${platform}` + rest + (regionId ? path`?regionId=${regionId}` : '');

export const integrationsApi = {
  list: () => readAll('/integrations'),
  connect: ({ channelRef, ...channel }) => http.put(routeOf(channel), { channelRef }),
  change: ({ postAlerts, ...channel }) => http.patch(routeOf(channel), { postAlerts }),
  disconnect: (channel) => http.delete(routeOf(channel)),
  sendTest: (channel) => http.post(routeOf(channel, '/test')),
};
