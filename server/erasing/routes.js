import { deleteOrganisationInput, eraseInput } from '../../domain/inputs/erasing.js';
import { requirePassword } from '../accounts/profile.js';
import { createIntegrations } from '../chat/integrations.js';
import { count, nothing } from '../http/replies.js';
import { getJob } from '../jobs/jobs.js';
import { dryRun, job } from '../jobs/replies.js';
import { deleteOrganisation } from './organisation.js';
import { countErasure, describeErasure, eraseResponse, startErasure } from './responses.js';

export const erasingRoutes = (services) => [
  {
    route: 'DELETE /responses/:id',
    summary: 'Erase a response for good',
    access: 'administer',
    reply: nothing,
    handler: ({ write, params, member }) => write((tx) => eraseResponse(tx, params.id, member)),
  },
  {
    route: 'POST /responses/erase',
    summary: "Erase every response that matches the feed's filter, or count them with dryRun",
    access: 'administer',
    body: eraseInput,
    reply: { 202: job, 200: dryRun.extend({ throughSeq: count }).or(job) },
    handler: async ({ db, writeOnce, organisation, body, reply }) => {
      const task = await describeErasure(db, organisation, body);
      const total = await countErasure(db, task);
      if (!body.dryRun) return writeOnce((tx) => startErasure(tx, task, total), getJob);
      reply.code(200);
      return { total, throughSeq: task.throughSeq };
    },
  },
  {
    route: 'DELETE /organisation',
    summary: 'Delete the organisation and all its data',
    access: 'administer',
    body: deleteOrganisationInput,
    reply: nothing,
    handler: async (call) => {
      await requirePassword(services, call);
      const channels = await call.write(deleteOrganisation);
      await Promise.all(channels.map(createIntegrations(services).leave));
    },
  },
];
