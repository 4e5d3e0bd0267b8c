import { http } from '@/data/api/http';

export const newsApi = { list: (query) => http.get('/tickets/news', query) };
