import { responseQuery } from '../../domain/inputs/queries.js';
import { pageOf } from '../http/replies.js';
import { getResponse, listResponses } from './queries.js';
import { response } from './replies.js';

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
