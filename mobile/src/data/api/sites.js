import { LIMITS } from '@domain/limits';
import { collection } from '@/data/api/collection';
import { http } from '@/data/api/http';

export const sitesApi = {
  ...collection('sites'),
  addMany: (list) => http.post('/sites/bulk', list),

  async listAll(query) {
    const { items, nextCursor: cursor } = await sitesApi.list({ ...query, limit: LIMITS.page });
    return cursor ? [...items, ...(await sitesApi.listAll({ ...query, cursor }))] : items;
  },
};
