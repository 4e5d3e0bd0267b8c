import { getJob } from './jobs.js';
import { job } from './replies.js';

export const jobRoutes = [
  {
    route: 'GET /jobs/:id',
    summary: 'How far a job has got, for whoever started it and for admins',
    access: 'work',
    reply: { 200: job },
    handler: ({ db, params, member }) => getJob(db, params.id, member),
  },
];
