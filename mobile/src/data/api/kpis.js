import { http } from '@/data/api/http';

export const kpisApi = {
  cards: (query) => http.get('/kpis', query),
  trend: (query) => http.get('/kpis/trend', query),
  bySite: (query) => http.get('/kpis/sites', query),
};
