import { LIMITS } from '@domain/limits';
import { http, path } from '@/data/api/http';

const routeOf = ({ platform, regionId }, rest = '') =>
  path`/integrations/${platform}` + rest + (regionId ? path`?regionId=${regionId}` : '');

async function listFrom(cursor) {
  const { items, nextCursor } = await http.get('/integrations', { cursor, limit: LIMITS.page });
  return nextCursor ? [...items, ...(await listFrom(nextCursor))] : items;
}

export const integrationsApi = {
  list: () => listFrom(),
  connect: ({ channelRef, ...channel }) => http.put(routeOf(channel), { channelRef }),
  change: ({ postAlerts, ...channel }) => http.patch(routeOf(channel), { postAlerts }),
  disconnect: (channel) => http.delete(routeOf(channel)),
  sendTest: (channel) => http.post(routeOf(channel, '/test')),
};
