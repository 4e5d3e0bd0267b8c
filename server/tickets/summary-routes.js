import * as z from 'zod';
import { siteSummaryQuery, ticketSummaryQuery } from '../../domain/inputs/figures.js';
import { count, figure, pageOf, text } from '../http/replies.js';
import { listSiteSummaries, readTicketSummary } from './summary.js';

const summary = z.strictObject({
  open: count.describe('Open or in progress now'),
  unassigned: count,
  overdue: count,
  opened: count,
  resolved: count,
  medianMinutesToResolve: figure,
});

export const ticketSummaryRoutes = [
  {
    route: 'GET /tickets/summary',
    summary: 'Tickets open now, and those opened and resolved in a period',
    access: 'monitor',
    query: ticketSummaryQuery,
    reply: { 200: summary },
    handler: ({ db, organisation, query, now }) => readTicketSummary(db, organisation, query, now),
  },
  {
    route: 'GET /tickets/summary/sites',
    summary: 'The same for each site, most open first',
    access: 'monitor',
    query: siteSummaryQuery,
    reply: { 200: pageOf(summary.extend({ siteId: text, siteName: text })) },
    handler: ({ db, organisation, query, now }) => listSiteSummaries(db, organisation, query, now),
  },
];
