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
  /** Gives the organisation, or for a new time zone the job that counts its figures again. */
  updateOrganisation: (changes) => http.patch('/organisation', { ...changes, wait: false }),
  removeOrganisation: (confirmation) => http.delete('/organisation', confirmation),
};
