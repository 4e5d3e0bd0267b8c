import { LIMITS } from '@domain/limits';
import { may } from '@domain/roles';
import { maySeeTicket } from '@domain/sight';
import { matchesTicketFilter, numberSought, SEGMENTS } from '@domain/tickets';
import { ticketsApi } from '@/data/api/tickets';
import { queryClient } from '@/data/queries/client';
import { forgetQuery, keptOffline } from '@/data/queries/offline';
import { editRows, pagedQuery, rowsOf } from '@/data/queries/pages';
import { useSession } from '@/stores/session';

/** Replies and socket events can cross, so the higher version wins. */
const newer = (known, arrived) => (known && known.version > arrived.version ? known : arrived);

/** All that is kept of a ticket that has left the member's sight. Its version stops older events. */
export const goneTicket = ({ id, version }) => ({ id, version, isGone: true });

export const isInSight = (ticket, member) => !ticket.isGone && maySeeTicket(member, ticket);

export const ticketBelongsIn = (filter, ticket, member) =>
  isInSight(ticket, member) && matchesTicketFilter(ticket, filter, member);

/** A list's rows after some tickets, given by id, have changed. */
const withChanges = (rows, changed, filter) =>
  rows.flatMap((row) => {
    if (!changed.has(row.id)) return [row];
    const ticket = newer(row, changed.get(row.id));
    return ticketBelongsIn(filter, ticket, useSession.getState().member) ? [ticket] : [];
  });

/** For each read under way, the tickets that have changed since it was sent. */
const readsUnderWay = new Set();

/**
 * Only a change that overtook a reply can be newer than it. Whatever was known before the request
 * gives way, whatever its version: restoring a backup takes versions back.
 */
async function withOvertakers(read) {
  const changed = new Map();
  readsUnderWay.add(changed);
  return [await read().finally(() => readsUnderWay.delete(changed)), changed];
}

/** Staff with no scope see only their own tickets, so for them Open would repeat Mine. */
export const segmentsOf = (member) =>
  SEGMENTS.filter(
    (segment) => segment !== 'open' || may(member, 'manageTickets') || member.siteIds,
  );

/** Whether all of the segment is kept on the device: one's own tickets, and all that staff see. */
export function isStoredSegment(segment) {
  const { member } = useSession.getState();
  return may(member, 'manageTickets') ? segment === 'mine' : segmentsOf(member).includes(segment);
}

export function ticketListQuery(filter) {
  const queryKey = ['tickets', filter];
  const isStored = isStoredSegment(filter.segment);
  // As long as the stored page, so that one can take the other's place under the reader.
  const limit = isStored ? LIMITS.page : undefined;
  const fetchPage = (position) => ticketsApi.list({ ...filter, limit, ...position });
  return {
    ...pagedQuery({ queryKey, fetchPage }),
    ...(!isStored && keptOffline(queryKey, { pinned: Object.keys(filter).length === 1 })),
  };
}

/** The page of a stored segment that stands in offline for its list, under any search or filter. */
export function storedTicketsQuery(segment) {
  const filter = { segment };
  const queryKey = ['tickets', 'stored', filter];
  async function fetchPage() {
    const read = () => ticketsApi.list({ segment, limit: LIMITS.page });
    const [page, changed] = await withOvertakers(read);
    return { ...page, items: withChanges(page.items, changed, filter) };
  }
  return { ...pagedQuery({ queryKey, fetchPage }), ...keptOffline(queryKey, { pinned: true }) };
}

/** The stored page for a filter. A ticket that is sought by its number may be in any of them. */
export function storedTicketsFor({ segment, q }) {
  const sought = numberSought(q);
  const hasSought = ({ queryKey }) =>
    rowsOf(queryClient.getQueryData(queryKey)).some(({ number }) => number === sought);
  const holder = sought && SEGMENTS.map(storedTicketsQuery).find(hasSought);
  return holder || storedTicketsQuery(segment);
}

export function ticketQuery(id) {
  const queryKey = ['ticket', id];
  return {
    queryKey,
    async queryFn() {
      const [ticket, changed] = await withOvertakers(() => ticketsApi.get(id));
      return newer(changed.get(id), ticket);
    },
    ...keptOffline(queryKey),
  };
}

export function responseTicketsQuery(responseId) {
  const queryKey = ['response-tickets', responseId];
  const fetchSegment = (segment) => ticketsApi.list({ responseId, segment });
  return {
    queryKey,
    async queryFn() {
      const pages = await Promise.all(['open', 'resolved'].map(fetchSegment));
      return rowsOf({ pages }).sort((a, b) => a.number - b.number);
    },
    ...keptOffline(queryKey),
  };
}

export function timelineQuery(id) {
  const queryKey = ['timeline', id];
  return {
    ...pagedQuery({ queryKey, fetchPage: (page) => ticketsApi.events({ id, ...page }) }),
    ...keptOffline(queryKey),
  };
}

export function answersQuery(id) {
  const queryKey = ['ticket-answers', id];
  return {
    ...pagedQuery({ queryKey, fetchPage: (page) => ticketsApi.answers({ id, ...page }) }),
    ...keptOffline(queryKey),
  };
}

function showOnItsScreen(arrived) {
  const queryKey = ['ticket', arrived.id];
  const loaded = queryClient.getQueryState(queryKey);
  const ticket = newer(loaded?.data, arrived);
  const isSeen = isInSight(ticket, useSession.getState().member);
  if (loaded) queryClient.setQueryData(queryKey, isSeen ? ticket : goneTicket(ticket));
  if (isSeen) return;
  if (!loaded) forgetQuery(queryKey);
  for (const query of [timelineQuery, answersQuery]) forgetQuery(query(ticket.id).queryKey);
}

/** Shows changed tickets wherever they are already loaded. Their order waits for a refetch. */
export function showTickets(tickets) {
  const latest = new Map();
  for (const ticket of tickets) {
    for (const changed of [latest, ...readsUnderWay]) {
      changed.set(ticket.id, newer(changed.get(ticket.id), ticket));
    }
    showOnItsScreen(ticket);
  }
  editRows(['tickets'], (rows, { filter }) => withChanges(rows, latest, filter));
}

export function showEvent(event) {
  editRows(['timeline', event.ticketId], (rows, { isFirstPage }) =>
    isFirstPage && !rows.some(({ id }) => id === event.id)
      ? [event, ...rows].sort((a, b) => b.seq - a.seq)
      : rows,
  );
}
