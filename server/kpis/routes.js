import { kpiQuery, rankingQuery, trendQuery } from '../../domain/inputs/figures.js';
import { pageOf } from '../http/replies.js';
import { kpis, regionKpi, siteKpi, trend } from './replies.js';
import { readKpis, readTrend } from './figures.js';
import { rankRegions, rankSites } from './rankings.js';

export const kpiRoutes = [
  {
    route: 'GET /kpis',
    summary: 'NPS, CSAT and eNPS for a period, against the period before',
    access: 'monitor',
    query: kpiQuery,
    reply: { 200: kpis },
    handler: ({ db, organisation, query, now }) => readKpis(db, organisation, query, now),
  },
  {
    route: 'GET /kpis/trend',
    summary: 'One KPI by day, week or month, and its distribution of scores',
    access: 'monitor',
    query: trendQuery,
    reply: { 200: trend },
    handler: ({ db, organisation, query, now }) => readTrend(db, organisation, query, now),
  },
  {
    route: 'GET /kpis/sites',
    summary: 'One KPI by site, lowest first',
    access: 'monitor',
    query: rankingQuery,
    reply: { 200: pageOf(siteKpi) },
    handler: ({ db, organisation, query, now }) => rankSites(db, organisation, query, now),
  },
  {
    route: 'GET /kpis/regions',
    summary: 'One KPI by region, lowest first',
    access: 'monitor',
    query: rankingQuery,
    reply: { 200: pageOf(regionKpi) },
    handler: ({ db, organisation, query, now }) => rankRegions(db, organisation, query, now),
  },
];
