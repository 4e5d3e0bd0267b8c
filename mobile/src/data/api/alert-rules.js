import { collection } from '@/data/api/collection';
import { http, path } from '@/data/api/http';

export const alertRulesApi = {
  ...collection('alert-rules'),
  remove: (id) => http.delete(path`/alert-rules/${id}`),
};
