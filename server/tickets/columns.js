import { fold } from '../../domain/keywords.js';
import { isDone, listPosition, searchableTitle } from '../../domain/tickets.js';

export const searchColumns = (ticket) => ({ searchText: fold(searchableTitle(ticket)) });

/** A ticket's own columns, with those that lists sort and search by. */
export const toRow = ({ alertId, assigneeName, siteName, ...ticket }) => ({
  ...ticket,
  done: Number(isDone(ticket.status)),
  position: listPosition(ticket),
  ...searchColumns(ticket),
});
