import { http } from '@/data/api/http';

// A new time zone is answered once every figure is counted again, which can take minutes.
const RECOUNT_TIMEOUT_MS = 600_000;

const enterBy =
  (route) =>
  ({ serverUrl, ...fields }) =>
    http.post(route, fields, serverUrl);

export const accountApi = {
  signUp: enterBy('/auth/signup'),
  signIn: enterBy('/auth/signin'),
  join: enterBy('/auth/invite'),
  resetPassword: enterBy('/auth/reset'),
  signOut: () => http.post('/auth/signout'),
  get: () => http.get('/me'),
  update: (changes) => http.patch('/me', changes),
  remove: () => http.delete('/me'),
  updateOrganisation: (changes) => http.patch('/organisation', changes, RECOUNT_TIMEOUT_MS),
};
