import { flag, stored, text } from '../http/replies.js';

export const site = stored({ name: text, archived: flag });
