import { collection } from '@/data/api/collection';
import { http, path } from '@/data/api/http';

export const ticketsApi = {
  ...collection('tickets'),
  events: ({ id, ...query }) => http.get(path`/tickets/${id}/events`, query),
  answers: ({ id, ...query }) => http.get(path`/tickets/${id}/responses`, query),
  take: (id) => http.post(path`/tickets/${id}/take`),
  changeMany: (request) => http.post('/tickets/bulk', request),
  comment: ({ id, ...comment }) => http.post(path`/tickets/${id}/comments`, comment),
};
