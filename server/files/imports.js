// An import is `staging` while its request stores the rows, `running` while its job records them,
// and then `done`. One that fails or is undone is `undoing`, until its row goes with the rest.
import { FORMER_MEMBER } from '../../domain/roles.js';
import { withEqual } from '../db/filters.js';
import { keysetPage, NEWEST_FIRST } from '../db/paging.js';
import { nameOf, rowById } from '../db/rows.js';
import { invalid, Problem, unknownId } from '../problems.js';
import { isoTime } from '../time.js';

const toImport = (row) => ({
  id: row.id,
  orgId: row.orgId,
  surveyId: row.surveyId,
  surveyName: row.surveyName,
  fileName: row.fileName,
  state: row.state,
  total: row.total,
  skipped: row.skipped,
  jobId: row.jobId,
  createdBy: row.createdBy,
  createdByName: row.createdByName ?? FORMER_MEMBER,
  createdAt: isoTime(row.createdAt),
});

export function listImports(db, { surveyId, ...page }) {
  const imports = withEqual(db.select('imports'), { surveyId })
    .where('state', '!=', 'staging')
    .selectAll()
    .select([
      nameOf(db, 'surveys', 'imports.surveyId').as('surveyName'),
      nameOf(db, 'members', 'imports.createdBy').as('createdByName'),
    ]);
  return keysetPage(imports, NEWEST_FIRST, page, toImport);
}

export const updateImport = (tx, id, columns) =>
  tx.update('imports').set(columns).where('id', '=', id).execute();

/** The last run of sequence numbers, `{ firstSeq, lastSeq }`, whose responses are the import's. */
export const latestSpan = (db, importId) =>
  db
    .select('import_spans')
    .selectAll()
    .where('importId', '=', importId)
    .orderBy('firstSeq', 'desc')
    .limit(1)
    .executeTakeFirst();

export async function getImportableSurvey(db, id) {
  const survey = await rowById(db, 'surveys', id);
  if (!survey) throw unknownId('surveyId', 'Survey');
  if (survey.anonymous) {
    throw invalid(
      'surveyId',
      'An anonymous survey takes no imports, as they can point to a person',
    );
  }
  if (survey.archived) throw invalid('surveyId', 'The survey is archived. Restore it first');
  return survey;
}

export const importsOfFile = (db, { surveyId, fileHash }, states) =>
  withEqual(db.select('imports'), { surveyId, fileHash })
    .select('id')
    .where('state', 'in', states)
    .execute();

export const isImported = async (db, file) =>
  (await importsOfFile(db, file, ['running', 'done'])).length > 0;

export const alreadyImported = () =>
  new Problem('already_imported', 'This file has already been imported into this survey');

export const interrupted = () =>
  new Problem('unavailable', 'The import was interrupted, and nothing was imported. Try again');
