import { LIMITS } from '../limits.js';
import { record, text } from './fields.js';

export const channelInput = record({ channelRef: text('Channel', LIMITS.channelRef).trim() });
