import { collection } from '@/data/api/collection';
import { http, path } from '@/data/api/http';

export const surveysApi = {
  ...collection('surveys'),
  rotateKey: (id) => http.post(path`/surveys/${id}/rotate-key`),
  rotateForm: (id) => http.post(path`/surveys/${id}/rotate-form`),
  posterKey: (id) => http.get(path`/surveys/${id}/poster-key`),
};
