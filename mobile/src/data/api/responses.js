import { http, path } from '@/data/api/http';

export const responsesApi = {
  list: (query) => http.get('/responses', query),
  get: (id) => http.get(path`/responses/${id}`),
};
