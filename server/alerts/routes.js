import { alertQuery } from '../../domain/inputs/queries.js';
import { nothing } from '../http/replies.js';
import { listAlerts } from './inbox.js';
import { markAllRead, markRead } from './read-marks.js';
import { alertPage } from './replies.js';

export const alertRoutes = [
  {
    route: 'GET /alerts',
    summary: 'List alerts, newest first',
    access: 'work',
    query: alertQuery,
    reply: { 200: alertPage },
    handler: ({ db, query }) => listAlerts(db, query),
  },
  {
    route: 'POST /alerts/:id/read',
    summary: 'Mark an alert read',
    access: 'work',
    reply: nothing,
    handler: ({ write, params }) => write((tx) => markRead(tx, params.id)),
  },
  {
    route: 'POST /alerts/read-all',
    summary: 'Mark read every alert that the caller sees',
    access: 'work',
    reply: nothing,
    handler: ({ write }) => write(markAllRead),
  },
];
