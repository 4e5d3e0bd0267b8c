import { http } from '@/data/api/http';

export const addressApi = { get: () => http.get('/address') };
