import { isoTime } from '../time.js';

/** Whether it says how many more answers have joined a ticket. */
export const isRepeat = ({ type, responseId }) => type === 'single_score_below' && !responseId;

const isAboutTicket = (row) => row.type === 'unresolved_ticket_over' || isRepeat(row);

/** A ticket's title is never stored in an alert, so rewording the ticket leaves no copy. */
const messageOf = (row) =>
  isAboutTicket(row) && row.ticketTitle ? `${row.message}: ${row.ticketTitle}` : row.message;

export const toAlert = (row) => ({
  id: row.id,
  orgId: row.orgId,
  seq: row.seq,
  ruleId: row.ruleId,
  type: row.type,
  repeat: isRepeat(row),
  message: messageOf(row),
  responseId: row.responseId,
  ticketId: row.ticketId,
  ticketTitle: isAboutTicket(row) ? row.ticketTitle : null,
  surveyId: row.surveyId,
  surveyName: row.surveyName,
  kind: row.kind,
  siteId: row.siteId,
  siteName: row.siteName,
  regionId: row.regionId,
  pooledRegion: row.pooledRegionName
    ? { id: row.pooledRegionId, name: row.pooledRegionName }
    : null,
  firedAt: isoTime(row.firedAt),
  read: Boolean(row.read),
});

/** Staff read their ticket as it is now, not the words that it began with. */
export const toStaffAlert = (row) =>
  toAlert(isAboutTicket(row) ? row : { ...row, message: row.ticketTitle });
