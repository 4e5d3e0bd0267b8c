import {
  regionInput,
  regionQuery,
  regionSitesInput,
  siteChanges,
  siteInput,
  siteListInput,
  siteQuery,
} from '../../domain/inputs/sites.js';
import { nothing, pageOf } from '../http/replies.js';
import { addSites, changeRegionSites } from './many-sites.js';
import { createRegion, deleteRegion, getRegion, listRegions, renameRegion } from './regions.js';
import { addedSites, region, site } from './replies.js';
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
    route: 'POST /sites/bulk',
    summary: 'Add many sites from a list of names',
    access: 'administer',
    body: siteListInput,
    reply: { 200: addedSites },
    handler: ({ write, body }) => write((tx) => addSites(tx, body)),
  },
  {
    route: 'PATCH /sites/:id',
    summary: "Change a site's name, region or person, or archive or restore it",
    access: 'administer',
    body: siteChanges,
    reply: { 200: site },
    handler: ({ writeOnce, params, body }) =>
      writeOnce((tx) => updateSite(tx, params.id, body), getSite),
  },
];

export const regionRoutes = [
  {
    route: 'GET /regions',
    summary: 'List regions by name',
    access: 'work',
    query: regionQuery,
    reply: { 200: pageOf(region) },
    handler: ({ db, query }) => listRegions(db, query),
  },
  {
    route: 'GET /regions/:id',
    summary: 'One region',
    access: 'work',
    reply: { 200: region },
    handler: ({ db, params }) => getRegion(db, params.id),
  },
  {
    route: 'POST /regions',
    summary: 'Add a region',
    access: 'administer',
    body: regionInput,
    reply: { 201: region, 200: region },
    handler: ({ writeOnce, body }) => writeOnce((tx) => createRegion(tx, body), getRegion),
  },
  {
    route: 'PATCH /regions/:id',
    summary: 'Rename a region',
    access: 'administer',
    body: regionInput.partial(),
    reply: { 200: region },
    handler: ({ writeOnce, params, body }) =>
      writeOnce((tx) => renameRegion(tx, params.id, body), getRegion),
  },
  {
    route: 'PATCH /regions/:id/sites',
    summary: 'Move many sites into or out of a region',
    access: 'administer',
    body: regionSitesInput,
    reply: { 200: region },
    handler: ({ write, params, body }) => write((tx) => changeRegionSites(tx, params.id, body)),
  },
  {
    route: 'DELETE /regions/:id',
    summary: 'Delete a region; its sites stay',
    access: 'administer',
    reply: nothing,
    handler: ({ write, params }) => write((tx) => deleteRegion(tx, params.id)),
  },
];
