// The answers behind a ticket, for whoever sees it, though staff may list no other response.
import { quotableReasons } from '../../domain/responses.js';
import { rowsAt } from '../db/candidates.js';
import { keysetPage, NUMBER } from '../db/paging.js';
import { columnOf, rowById } from '../db/rows.js';
import { isoTime } from '../time.js';
import { getTicketRow } from './queries.js';

const NEWEST_FIRST = { keys: { responseAt: NUMBER, responseSeq: NUMBER }, direction: 'desc' };

function toAnswer({ id, score, comment, answers, answeredAt }, kind) {
  const reasons = quotableReasons({ kind, answers: JSON.parse(answers) });
  return { id, score, comment, answeredAt: isoTime(answeredAt), ...(reasons && { reasons }) };
}

export async function listTicketAnswers(db, ticketId, page) {
  const ticket = await getTicketRow(db, ticketId);
  const { unscoped: all, viewer } = db;
  const kind = ticket.surveyId && (await rowById(all, 'surveys', ticket.surveyId)).kind;
  // A ticket can be moved, so its answers may be from a site that the viewer does not see.
  const siteIds = ticket.assigneeId === viewer.userId ? undefined : viewer.siteIds;
  const siteOfAnswer = columnOf(all, 'responses', 'siteId', 'response_tickets.responseId');
  const links = all
    .select('response_tickets')
    .selectAll()
    .where('ticketId', '=', ticketId)
    .$if(Boolean(siteIds), (query) => query.where(siteOfAnswer, 'in', siteIds));
  const { items: linked, nextCursor } = await keysetPage(
    links,
    NEWEST_FIRST,
    page,
    (link) => link.responseId,
  );
  if (kind === 'enps') return { items: [], nextCursor: null, kind };

  // A response is linked only to its first ticket.
  const ids =
    linked.length === 0 && !page.cursor && ticket.responseId ? [ticket.responseId] : linked;
  const responses = all
    .select('responses')
    .select(['id', 'siteId', 'score', 'comment', 'answers', 'answeredAt']);
  const rows = (await rowsAt(responses, 'id', ids)).filter(
    ({ siteId }) => siteIds?.includes(siteId) ?? true,
  );
  return { items: rows.map((row) => toAnswer(row, kind)), nextCursor, kind };
}
