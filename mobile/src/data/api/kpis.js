import { http } from '@/data/api/http';

export const kpisApi = {
  cards: (query) => http.get('/kpis', query),
  trend: (query) => http.get('/kpis/trend', query),
  bySite: (query) => http.get('/kpis/sites', query),
  byRegion: (query) => http.get('/kpis/regions', query),
};

export const ticketSummaryApi = {
  total: (query) => http.get('/tickets/summary', query),
  bySite: (query) => http.get('/tickets/summary/sites', query),
};
