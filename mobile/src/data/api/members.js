import { http, path } from '@/data/api/http';

export const membersApi = {
  list: (query) => http.get('/members', query),
  get: (userId) => http.get(path`/members/${userId}`),
  invite: (invite) => http.post('/invites', invite),
  changeRole: ({ userId, role }) => http.patch(path`/members/${userId}`, { role }),
  remove: (userId) => http.delete(path`/members/${userId}`),
  resetCodeState: (userId) => http.get(path`/members/${userId}/reset-code`),
  issueResetCode: (userId) => http.post(path`/members/${userId}/reset-code`),
};
