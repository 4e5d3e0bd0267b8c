// Turns hints into fresh data. Lists that can be scrolled follow theirs in hooks/use-live-list.js.
import { may } from '@domain/roles';
import { queryClient, REFETCH_REST_MS, refresh } from '@/data/queries/client';
import { forgetErased } from '@/data/queries/erasures';
import { showEvent, showTickets } from '@/data/queries/tickets';
import { followChangedRecords } from '@/data/realtime/changed-records';
import { followChosenRecords } from '@/data/realtime/chosen-records';
import { retryFailedReads } from '@/data/realtime/failed-reads';
import { onHint } from '@/data/realtime/hints';
import { useSession } from '@/stores/session';
import { throttle } from '@/utils/throttle';

const refresher = (queryKey) => throttle(() => refresh(queryKey), REFETCH_REST_MS);

export function keepQueriesLive() {
  // One for each kind of query, so that its reads rest however many kinds of hint ask for them.
  const refreshers = new Map();
  function refreshSoon(name) {
    if (!refreshers.has(name)) refreshers.set(name, refresher([name]));
    refreshers.get(name)();
  }

  function onTickets(tickets) {
    showTickets(tickets);
    refreshSoon('ticket-summary');
    // To staff an alert reads as its ticket does now.
    if (!may(useSession.getState().member, 'manageTickets')) {
      refreshSoon('alerts');
      refreshSoon('unread');
    }
    for (const ticket of tickets) {
      if (queryClient.getQueryState(['response', ticket.responseId])) {
        refresh(['response', ticket.responseId]);
      }
    }
  }

  function onEvents(events) {
    const loaded = events.filter(({ ticketId }) =>
      queryClient.getQueryState(['timeline', ticketId]),
    );
    loaded.forEach(showEvent);
    if (loaded.length > 0) refreshSoon('timeline');
  }

  const stops = [
    onHint('response:new', () => refreshSoon('kpis')),
    onHint('alert:new', () => refreshSoon('unread')),
    onHint('ticket:updated', onTickets),
    onHint('event:new', onEvents),
    onHint('resync', refresher([])),
    // Until a wider scope was known here, news of its tickets was taken to be out of sight.
    useSession.subscribe(({ member }, before) => {
      if (member.siteIds?.length > before.member.siteIds?.length) refreshSoon('tickets');
    }),
    followChangedRecords(refreshSoon),
    followChosenRecords(),
    retryFailedReads(),
    forgetErased(),
  ];
  return () => stops.forEach((stop) => stop());
}
