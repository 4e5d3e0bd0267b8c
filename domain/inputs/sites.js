import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { exactly, flag, id, name, nullable, record, requestId } from './fields.js';

export const regionInput = record({ name: name('Name', LIMITS.siteName), requestId });

export const siteInput = regionInput.extend({
  regionId: nullable(id('Region')),
  assigneeId: nullable(id('Assignee')),
});

export const siteChanges = siteInput.extend({ archived: flag('archived') }).partial();

const idList = (label) =>
  z
    .array(id(label), { error: `${label} must be a list of ids` })
    .max(LIMITS.scopeIds, `A scope can have at most ${LIMITS.scopeIds} ${label}`)
    .default([]);

export const scope = exactly('scope', {
  regionIds: idList('regionIds'),
  siteIds: idList('siteIds'),
}).nullable();
