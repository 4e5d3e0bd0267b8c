import { LIMITS } from '../limits.js';
import { flag, name, record, requestId } from './fields.js';

export const siteInput = record({ name: name('Name', LIMITS.siteName), requestId });

export const siteChanges = siteInput.extend({ archived: flag('archived') }).partial();
