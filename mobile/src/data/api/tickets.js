import { collection } from '@/data/api/collection';
import { http, path } from '@/data/api/http';

export const ticketsApi = {
  ...collection('tickets'),
  listDated: (query) => http.getDated('/tickets', query),
  events: ({ id, ...query }) => http.get(path`/tickets/${id}/events`, query),
  comment: ({ id, ...comment }) => http.post(path`/tickets/${id}/comments`, comment),
};
