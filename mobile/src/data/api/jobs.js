import { http, path } from '@/data/api/http';

export const jobsApi = { get: (id) => http.get(path`/jobs/${id}`) };
