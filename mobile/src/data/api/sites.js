import { collection, readAll } from '@/data/api/collection';
import { http } from '@/data/api/http';

export const sitesApi = {
  ...collection('sites'),
  addMany: (list) => http.post('/sites/bulk', list),
  listAll: (query) => readAll('/sites', query),
};
