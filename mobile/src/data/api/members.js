import { http, path } from '@/data/api/http';

export const membersApi = {
  list: (query) => http.get('/members', query),
  get: (userId) => http.get(path`/members/${userId}`),
  changeAccess: ({ userId, ...changes }) => http.patch(path`/members/${userId}`, changes),
  remove: (userId) => http.delete(path`/members/${userId}`),
  resetCodeState: (userId) => http.get(path`/members/${userId}/reset-code`),
  issueResetCode: (userId) => http.post(path`/members/${userId}/reset-code`),
};
