import { record, text } from './fields.js';

export const channelInput = record({ channelRef: text('Channel', 1000).trim() });
