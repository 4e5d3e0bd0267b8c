import { isoTime } from '../time.js';

const isOverdue = ({ type }) => type === 'unresolved_ticket_over';

/** A ticket's title is never stored in an alert, so rewording the ticket leaves no copy. */
const messageOf = (row) => (isOverdue(row) ? `${row.message}: ${row.ticketTitle}` : row.message);

export const toAlert = (row) => ({
  id: row.id,
  orgId: row.orgId,
  seq: row.seq,
  ruleId: row.ruleId,
  type: row.type,
  message: messageOf(row),
  responseId: row.responseId,
  ticketId: row.ticketId,
  surveyId: row.surveyId,
  surveyName: row.surveyName,
  kind: row.kind,
  siteId: row.siteId,
  siteName: row.siteName,
  firedAt: isoTime(row.firedAt),
  read: Boolean(row.read),
});

/** Staff read their ticket as it is now, not the words that it began with. */
export const toStaffAlert = (row) =>
  toAlert(isOverdue(row) ? row : { ...row, message: row.ticketTitle });
