import { http } from '@/data/api/http';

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
  updateOrganisation: (changes) => http.patch('/organisation', changes),
};
