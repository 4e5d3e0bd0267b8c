import { http, path } from '@/data/api/http';

export const responsesApi = {
  list: (query) => http.get('/responses', query),
  get: (id) => http.get(path`/responses/${id}`),
  erase: (id) => http.delete(path`/responses/${id}`),
  eraseMatching: (body) => http.post('/responses/erase', body),
};
