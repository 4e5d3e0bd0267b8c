import { fold } from '../../domain/keywords.js';
import { isDone, listPosition, searchableTitle } from '../../domain/tickets.js';

/** The columns that can change, with those that lists sort and search by. */
export const changeableColumns = (ticket) => ({
  title: ticket.title,
  description: ticket.description,
  priority: ticket.priority,
  status: ticket.status,
  assigneeId: ticket.assigneeId,
  siteId: ticket.siteId,
  updatedAt: ticket.updatedAt,
  resolvedAt: ticket.resolvedAt,
  version: ticket.version,
  done: Number(isDone(ticket.status)),
  position: listPosition(ticket),
  searchText: fold(searchableTitle(ticket)),
});
