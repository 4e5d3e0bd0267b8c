import { intakeInput } from '../../domain/inputs/intake.js';
import { responseQuery } from '../../domain/inputs/queries.js';
import { pageOf, receipt, response } from '../http/replies.js';
import { createIntake } from './intake.js';
import { getResponse, listResponses } from './queries.js';

export function intakeRoutes({ database, limits }) {
  const intake = createIntake(database);
  return [
    {
      route: 'POST /intake',
      summary: 'Submit a survey response, as JSON or as an HTML form',
      access: 'public',
      body: intakeInput,
      reply: { 201: receipt, 200: receipt },
      handler: async ({ body, ip, reply }) => {
        const orgId = await intake.organisationOf(body.intakeKey);
        await limits.intakePost(ip, body.intakeKey);
        const { id, repeated } = await intake.submit(orgId, body);
        if (repeated) reply.code(200);
        return { id };
      },
    },
  ];
}

export const responseRoutes = [
  {
    route: 'GET /responses',
    summary: 'List responses, newest first',
    access: 'monitor',
    query: responseQuery,
    reply: { 200: pageOf(response) },
    handler: ({ db, organisation, query }) => listResponses(db, organisation, query),
  },
  {
    route: 'GET /responses/:id',
    summary: 'One response',
    access: 'monitor',
    reply: { 200: response },
    handler: ({ db, params }) => getResponse(db, params.id),
  },
];
