import { http, path } from '@/data/api/http';

export const alertsApi = {
  list: (query) => http.get('/alerts', query),
  markRead: (id) => http.post(path`/alerts/${id}/read`),
  markAllRead: () => http.post('/alerts/read-all'),
};
