import { addDays, startOfDay } from '../../domain/calendar.js';
import { columnOf, nameOf } from '../db/names.js';
import { NUMBER, readCursor, toPage } from '../db/paging.js';
import { notFound } from '../problems.js';
import { isoTime } from '../time.js';
import { findResponses } from './search.js';

export const toResponse = (row) => ({
  id: row.id,
  orgId: row.orgId,
  surveyId: row.surveyId,
  surveyName: row.surveyName,
  kind: row.kind,
  siteId: row.siteId,
  siteName: row.siteName,
  score: row.score,
  comment: row.comment,
  answers: JSON.parse(row.answers),
  ticketId: row.ticketId,
  receivedAt: isoTime(row.receivedAt),
});

const selectResponses = (db) =>
  db
    .select('responses')
    .select(['id', 'orgId', 'seq', 'surveyId', 'siteId', 'score', 'comment', 'answers'])
    .select(['ticketId', 'receivedAt'])
    .select([
      nameOf(db, 'surveys', 'responses.surveyId').as('surveyName'),
      columnOf(db, 'surveys', 'kind', 'responses.surveyId').as('kind'),
      nameOf(db, 'sites', 'responses.siteId').as('siteName'),
    ]);

export async function getResponse(db, id) {
  const row = await selectResponses(db).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('Response');
  return toResponse(row);
}

/** `receivedAt` never falls as `seq` rises, so a time is also a place in the sequence. */
export async function lastSeqBefore(db, time) {
  const row = await db
    .select('responses')
    .select('seq')
    .where('receivedAt', '<', time)
    .orderBy('receivedAt', 'desc')
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.seq ?? 0;
}

/** The page lies in `after < seq <= through`. */
async function seqRange(db, { timeZone, lastResponseSeq }, { from, to, cursor }) {
  const [position = Infinity] = readCursor(cursor, [NUMBER]) ?? [];
  const lastBeforeDay = (day) => lastSeqBefore(db, startOfDay(day, timeZone));
  return {
    after: from ? await lastBeforeDay(from) : 0,
    through: Math.min(
      lastResponseSeq,
      position - 1,
      to ? await lastBeforeDay(addDays(to, 1)) : Infinity,
    ),
  };
}

export async function listResponses(db, organisation, filter) {
  const range = await seqRange(db, organisation, filter);
  const rows = await findResponses(db, selectResponses(db), filter, range, filter.limit + 1);
  return toPage(rows, filter.limit, (row) => [row.seq], toResponse);
}
