import { unknownId } from '../problems.js';
import { rowById } from './rows.js';

const REFERENCES = {
  siteId: ['sites', 'Site'],
  regionId: ['regions', 'Region'],
  surveyId: ['surveys', 'Survey'],
  assigneeId: ['members', 'Assignee'],
};

/** The name behind an id that a request's body gave, or null for no id. */
export async function referencedName(db, field, id) {
  if (!id) return null;
  const [table, label] = REFERENCES[field];
  const row = await rowById(db, table, id);
  if (!row) throw unknownId(field, label);
  return row.name;
}
