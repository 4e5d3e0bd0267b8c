import { fold } from '../../domain/keywords.js';
import { ticketFacts } from '../../domain/sight.js';
import { isDone, listPosition, searchableTitle } from '../../domain/tickets.js';

export const searchColumns = (ticket) => ({ searchText: fold(searchableTitle(ticket)) });

/** The unresolved tickets that one rule has opened for one survey and site share this. */
export const groupKeyOf = (ruleId, { surveyId, siteId }) => `${ruleId} ${surveyId} ${siteId ?? ''}`;

export const NONE_UNREPORTED = { unreported: 0, unreportedFrom: null };

const WHEN_DONE = { groupKey: null, unresolvedSince: null, ...NONE_UNREPORTED };

/** What rules find a ticket by. They have nothing more to do with one that is done. */
const ruleColumns = (ticket) =>
  isDone(ticket.status)
    ? WHEN_DONE
    : { groupKey: ticket.ruleId && groupKeyOf(ticket.ruleId, ticket) };

/** A ticket's own columns, with those that lists sort, search and choose by. */
export const toRow = ({ alertId, assigneeName, siteName, regionId, ...ticket }) => ({
  ...ticket,
  done: Number(isDone(ticket.status)),
  position: listPosition(ticket),
  ...ticketFacts(ticket),
  ...searchColumns(ticket),
  ...ruleColumns(ticket),
});
