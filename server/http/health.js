import { unavailable } from '../problems.js';
import { health } from './replies.js';

const OK = { status: 'ok' };

export const healthRoutes = ({ database }) => [
  {
    route: 'GET /health',
    summary: 'Answers once the server has started',
    access: 'public',
    reply: { 200: health },
    handler: () => OK,
  },
  {
    route: 'GET /ready',
    summary: 'Answers 200 if the database does, and else 503 within 5 seconds',
    access: 'public',
    reply: { 200: health },
    async handler() {
      if (!(await database.answersInTime())) throw unavailable();
      return OK;
    },
  },
];
