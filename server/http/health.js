import { unavailable } from '../problems.js';
import { health } from './replies.js';

const READY_LIMIT_MS = 4000;
const OK = { status: 'ok' };

const answersInTime = (database) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, READY_LIMIT_MS, false);
    database
      .ping()
      .then(() => resolve(true))
      .catch(() => resolve(false))
      .finally(() => clearTimeout(timer));
  });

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
      if (!(await answersInTime(database))) throw unavailable();
      return OK;
    },
  },
];
