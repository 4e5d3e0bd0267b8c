import { siteQuery } from '../../domain/inputs/queries.js';
import { siteChanges, siteInput } from '../../domain/inputs/sites.js';
import { pageOf } from '../http/replies.js';
import { site } from './replies.js';
import { createSite, getSite, listSites, updateSite } from './sites.js';

export const siteRoutes = [
  {
    route: 'GET /sites',
    summary: 'List sites by name',
    access: 'work',
    query: siteQuery,
    reply: { 200: pageOf(site) },
    handler: ({ db, query }) => listSites(db, query),
  },
  {
    route: 'GET /sites/:id',
    summary: 'One site',
    access: 'work',
    reply: { 200: site },
    handler: ({ db, params }) => getSite(db, params.id),
  },
  {
    route: 'POST /sites',
    summary: 'Add a site',
    access: 'administer',
    body: siteInput,
    reply: { 201: site, 200: site },
    handler: ({ writeOnce, body }) => writeOnce((tx) => createSite(tx, body), getSite),
  },
  {
    route: 'PATCH /sites/:id',
    summary: 'Rename, archive or restore a site',
    access: 'administer',
    body: siteChanges,
    reply: { 200: site },
    handler: ({ writeOnce, params, body }) =>
      writeOnce((tx) => updateSite(tx, params.id, body), getSite),
  },
];
