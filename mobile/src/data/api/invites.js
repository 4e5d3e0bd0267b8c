import { http, path } from '@/data/api/http';

export const invitesApi = {
  list: (query) => http.get('/invites', query),
  create: (invite) => http.post('/invites', invite),
  withdraw: (id) => http.delete(path`/invites/${id}`),
};
