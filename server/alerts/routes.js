import { pageQuery } from '../../domain/inputs/queries.js';
import { nothing } from '../http/replies.js';
import { listAlerts, markAllRead, markRead } from './inbox.js';
import { alertPage } from './replies.js';

export const alertRoutes = [
  {
    route: 'GET /alerts',
    summary: 'List alerts, newest first',
    access: 'work',
    query: pageQuery,
    reply: { 200: alertPage },
    handler: ({ db, query, member }) => listAlerts(db, query, member),
  },
  {
    route: 'POST /alerts/:id/read',
    summary: 'Mark an alert read',
    access: 'work',
    reply: nothing,
    handler: ({ write, params, member }) => write((tx) => markRead(tx, params.id, member)),
  },
  {
    route: 'POST /alerts/read-all',
    summary: 'Mark every alert read',
    access: 'work',
    reply: nothing,
    handler: ({ write, member }) => write((tx) => markAllRead(tx, member)),
  },
];
