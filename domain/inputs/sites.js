import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { readPastedNames } from '../pasted-names.js';
import { storable } from '../text.js';
import {
  exactly,
  flag,
  id,
  name,
  nullable,
  optional,
  record,
  requestId,
  string,
} from './fields.js';
import { archivableQuery, nameQuery, regionId, surveyId } from './queries.js';

export const regionInput = record({ name: name('Name', LIMITS.siteName), requestId });

export const siteInput = regionInput.extend({
  regionId: nullable(id('Region')),
  assigneeId: nullable(id('Assignee')),
});

export const siteChanges = siteInput.extend({ archived: flag('archived') }).partial();

const pastedNames = string('Names').transform((text, context) => {
  const { names, problem } = readPastedNames(storable(text));
  if (problem) context.addIssue(problem);
  return names;
});

export const siteListInput = record({
  names: pastedNames.describe('One name a line'),
  regionId: nullable(id('Region')),
  moveExisting: flag('moveExisting')
    .optional()
    .describe('Whether listed sites that exist already move to the region'),
});

const idList = (label, most) =>
  z
    .array(id(label), { error: `${label} must be a list of ids` })
    .max(most, `Choose at most ${most.toLocaleString('en')} ${label.toLowerCase()}`)
    .default([]);

export const regionSitesInput = record({
  add: idList('Sites to add', LIMITS.bulkIds),
  remove: idList('Sites to remove', LIMITS.bulkIds),
});

export const scope = exactly('scope', {
  regionIds: idList('Regions', LIMITS.scopeIds),
  siteIds: idList('Sites', LIMITS.scopeIds),
}).nullable();

const ids = optional(string('ids').transform((list) => storable(list).split(','))).describe(
  'Only these, separated by commas',
);

export const regionQuery = nameQuery.extend({ ids });

export const siteQuery = archivableQuery.extend({
  surveyId,
  regionId: regionId.describe('none lists the sites that are in no region'),
  ids,
});
