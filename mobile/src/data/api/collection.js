import { LIMITS } from '@domain/limits';
import { http, path } from '@/data/api/http';

/** The calls that every collection of records answers alike. */
export const collection = (name) => ({
  list: (query) => http.get(path`/${name}`, query),
  get: (id) => http.get(path`/${name}/${id}`),
  /** Creates the record, or changes it if it has an id. */
  save: ({ id, ...fields }) =>
    id ? http.patch(path`/${name}/${id}`, fields) : http.post(path`/${name}`, fields),
});

/** The items on every page of a list. */
export async function readAll(route, query) {
  const { items, nextCursor: cursor } = await http.get(route, { ...query, limit: LIMITS.page });
  return cursor ? [...items, ...(await readAll(route, { ...query, cursor }))] : items;
}
