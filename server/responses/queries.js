import { timeSpanOf } from '../../domain/responses.js';
import { rowsAt } from '../db/candidates.js';
import { NUMBER, readCursor, toPage } from '../db/paging.js';
import { originOf, regionOf } from '../db/rows.js';
import { notFound } from '../problems.js';
import { sitesInView } from '../sites/scopes.js';
import { isoTime } from '../time.js';
import { findResponses } from './search.js';
import { answersIfShort, countThatFit } from './sizes.js';
import { feedPosition, spanOf } from './spans.js';

export function toResponse(row) {
  const answers = JSON.parse(row.answers);
  return {
    id: row.id,
    orgId: row.orgId,
    seq: row.seq,
    surveyId: row.surveyId,
    surveyName: row.surveyName,
    kind: row.kind,
    siteId: row.siteId,
    siteName: row.siteName,
    regionId: row.regionId,
    score: row.score,
    comment: row.comment,
    answers,
    questions: JSON.parse(row.questions) ?? Object.keys(answers),
    anonymous: row.anonymous === 1,
    ticketId: row.ticketId,
    answeredAt: isoTime(row.answeredAt),
    receivedAt: isoTime(row.answeredAt + row.lateByMs),
  };
}

const ticketOf = (db) =>
  db.unscoped
    .select('response_tickets')
    .select('ticketId')
    .whereRef('responseId', '=', 'responses.id');

const selectResponses = (db, answers = 'answers', responses = db.select('responses')) =>
  responses
    .select(['id', 'orgId', 'seq', 'surveyId', 'siteId', 'score', 'comment'])
    .select(answers)
    .select(['questions', 'anonymous', 'answeredAt', 'lateByMs', ticketOf(db).as('ticketId')])
    .select([...originOf(db, 'responses'), regionOf(db, 'responses')]);

export const findResponseRow = (db, id) =>
  selectResponses(db).where('id', '=', id).executeTakeFirst();

export async function getResponse(db, id) {
  const row = await findResponseRow(db, id);
  if (!row) throw notFound('Response');
  return toResponse(row);
}

/** Long answers end a page early, before they are read, so that many readers fit in memory. */
export async function listResponses(db, organisation, filter) {
  const position = readCursor(filter.cursor, [NUMBER, NUMBER]);
  const span = spanOf(timeSpanOf(filter, organisation.timeZone), position);
  const found = await findResponses(
    db,
    organisation,
    (responses) => selectResponses(db, answersIfShort, responses),
    { ...filter, siteIds: await sitesInView(db, filter) },
    span,
    filter.limit + 1,
  );
  const limit = Math.min(filter.limit, countThatFit(found));
  const { items: rows, nextCursor } = toPage(found, limit, feedPosition, (row) => row);
  const whole = rows.some(({ answers }) => answers === null)
    ? await rowsAt(
        selectResponses(db),
        'seq',
        rows.map(({ seq }) => seq),
      )
    : rows;
  return { items: whole.map(toResponse), nextCursor };
}
