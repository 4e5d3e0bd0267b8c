import { flag, maybeText, stored, text } from '../http/replies.js';

export const region = stored({ name: text });
export const site = stored({
  name: text,
  regionId: maybeText,
  regionName: maybeText,
  assigneeId: maybeText,
  assigneeName: maybeText,
  archived: flag,
});
