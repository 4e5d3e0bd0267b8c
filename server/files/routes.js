import {
  importListQuery,
  importQuery,
  responseExportQuery,
  ticketExportQuery,
} from '../../domain/inputs/files.js';
import { pageOf } from '../http/replies.js';
import { job } from '../jobs/replies.js';
import { sendSheet } from './export.js';
import { previewImport, startImport } from './import.js';
import { getImportableSurvey, listImports } from './imports.js';
import { csv, pastImport, preview } from './replies.js';
import { responseSheet, ticketSheet } from './sheets.js';
import { takingTurns } from './turns.js';
import { undoImport } from './undo.js';

export const fileRoutes = (services) => [
  {
    route: 'GET /responses/export',
    summary: 'Every response that the same filters list, as CSV',
    access: 'monitor',
    query: responseExportQuery,
    reply: { 200: csv },
    handler: async (call) => sendSheet(services, call, await responseSheet(call)),
  },
  {
    route: 'GET /tickets/export',
    summary: 'Every ticket that the same filters list, as CSV',
    access: 'monitor',
    query: ticketExportQuery,
    reply: { 200: csv },
    handler: (call) => sendSheet(services, call, ticketSheet(call)),
  },
  {
    route: 'GET /imports',
    summary: 'List imports, newest first',
    access: 'administer',
    query: importListQuery,
    reply: { 200: pageOf(pastImport) },
    handler: ({ db, query }) => listImports(db, query),
  },
  {
    route: 'DELETE /imports/:id',
    summary: 'Undo an import: erase what it added',
    access: 'administer',
    reply: { 202: job },
    handler: ({ write, params }) => write((tx) => undoImport(tx, params.id)),
  },
];

/** These read their bodies themselves. */
export function uploadRoutes() {
  const inTurn = takingTurns();
  return [
    {
      route: 'POST /imports',
      summary: 'Import the CSV file that is the body, or with dryRun see how it would be read',
      access: 'administer',
      query: importQuery,
      reply: { 202: job, 200: preview },
      async handler(call) {
        const { db, query, reply } = call;
        const survey = await getImportableSurvey(db, query.surveyId);
        if (query.dryRun) reply.code(200);
        const read = query.dryRun ? previewImport : startImport;
        return inTurn(db.orgId, reply.request.raw, (upload) => read(call, survey, upload));
      },
    },
  ];
}
