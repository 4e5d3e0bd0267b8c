import { LIMITS } from '../limits.js';
import { flag, record, requestId, text } from './fields.js';

export const siteInput = record({ name: text('Name', LIMITS.siteName), requestId });

export const siteChanges = siteInput.extend({ archived: flag('archived') }).partial();
