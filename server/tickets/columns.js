import { fold } from '../../domain/keywords.js';
import { ticketFacts } from '../../domain/sight.js';
import { isDone, listPosition, searchableTitle } from '../../domain/tickets.js';

export const searchColumns = (ticket) => ({ searchText: fold(searchableTitle(ticket)) });

/** A ticket's own columns, with those that lists sort, search and choose by. */
export const toRow = ({ alertId, assigneeName, siteName, regionId, ...ticket }) => ({
  ...ticket,
  done: Number(isDone(ticket.status)),
  position: listPosition(ticket),
  ...ticketFacts(ticket),
  ...searchColumns(ticket),
});
