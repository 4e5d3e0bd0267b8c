import { LIMITS } from '../limits.js';
import { flag, id, nullable, record, text } from './fields.js';

export const channelQuery = record({ regionId: nullable(id('Region')) });

export const channelInput = channelQuery.extend({
  channelRef: text('Channel', LIMITS.channelRef).trim(),
});

export const channelChanges = channelQuery.extend({ postAlerts: flag('postAlerts') });
