// Finds what a member should be told, once each: as it happens, or on catching up after a break.
import { LIMITS } from '@domain/limits';
import { alertsApi } from '@/data/api/alerts';
import { ticketsApi } from '@/data/api/tickets';
import { alertNotice, assignmentNotice } from '@/data/push/notices';
import { onHint } from '@/data/realtime/hints';
import { readCached, saveCached } from '@/data/storage/cache';
import { useSession } from '@/stores/session';
import { throttle } from '@/utils/throttle';

const SEEN = 'seen';
/** Twice what catching up fetches, so that nothing it finds has been forgotten. */
const REMEMBERED = 2 * LIMITS.page;

export function watchNews(tell) {
  const stored = readCached(SEEN)?.data;
  const seen = { alerts: new Set(stored?.alerts), tickets: new Set(stored?.tickets) };
  // After signing in, what is already there is not news.
  let hasBaseline = Boolean(stored);
  let stopped = false;

  const isMe = (userId) => userId === useSession.getState().member.userId;
  const isNew = (ids, id) => !ids.has(id) && Boolean(ids.add(id));

  function remember() {
    const alerts = [...seen.alerts].slice(-REMEMBERED);
    const tickets = [...seen.tickets].slice(-REMEMBERED);
    Object.assign(seen, { alerts: new Set(alerts), tickets: new Set(tickets) });
    if (hasBaseline) saveCached(SEEN, { alerts, tickets }, { pinned: true });
  }

  function onAlerts(alerts) {
    for (const alert of alerts) if (isNew(seen.alerts, alert.id)) tell(alertNotice(alert));
    remember();
  }

  // An event names its ticket only by id; the ticket itself comes just before it.
  const myTickets = new Map();
  function onTickets(tickets) {
    for (const ticket of tickets) {
      if (isMe(ticket.assigneeId)) myTickets.set(ticket.id, ticket);
      else [myTickets, seen.tickets].forEach((known) => known.delete(ticket.id));
    }
  }

  function onEvents(events) {
    const assignments = events.filter(({ kind, to }) => kind === 'assign' && isMe(to));
    for (const { ticketId, authorId } of assignments) {
      const ticket = myTickets.get(ticketId);
      if (ticket && isNew(seen.tickets, ticketId) && !isMe(authorId))
        tell(assignmentNotice(ticket));
    }
    if (assignments.length > 0) remember();
  }

  async function catchUp() {
    const [alerts, tickets] = await Promise.all([
      alertsApi.list({ limit: LIMITS.page }),
      ticketsApi.list({ segment: 'mine', limit: LIMITS.page }),
    ]);
    if (stopped) return;
    const missed = [
      ...tickets.items.filter(({ id }) => isNew(seen.tickets, id)).map(assignmentNotice),
      ...[...alerts.items]
        .reverse()
        .filter(({ id, read }) => isNew(seen.alerts, id) && !read)
        .map(alertNotice),
    ];
    if (hasBaseline) missed.forEach((notice) => tell(notice, { missed: true }));
    hasBaseline = true;
    remember();
  }

  const stops = [
    onHint('alert:new', onAlerts),
    onHint('ticket:updated', onTickets),
    onHint('event:new', onEvents),
    // A failed catch-up leaves the app offline, and coming back online starts another.
    onHint(
      'resync',
      throttle(() => catchUp().catch(() => {}), 0),
    ),
  ];
  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
  };
}
