import { collection } from '@/data/api/collection';
import { http, path } from '@/data/api/http';

export const regionsApi = {
  ...collection('regions'),
  changeSites: ({ id, ...changes }) => http.patch(path`/regions/${id}/sites`, changes),
  remove: (id) => http.delete(path`/regions/${id}`),
};
