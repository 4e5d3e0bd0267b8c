// Finds what a member should be told, once each: as it happens, or on catching up after a break.
import { fetchMissed } from '@/data/push/missed';
import { alertNotice, assignmentNotice } from '@/data/push/notices';
import { readSeen, saveSeen } from '@/data/push/seen';
import { onHint } from '@/data/realtime/hints';
import { onSocketEvent } from '@/data/realtime/socket';
import { currentOwner, useSession } from '@/stores/session';
import { throttle } from '@/utils/throttle';

const isNew = (ids, id) => !ids.has(id) && Boolean(ids.add(id));

export function watchNews(tell) {
  const owner = currentOwner();
  const { userId } = useSession.getState().member;
  const memory = readSeen(owner);
  let stopped = false;
  const isWatching = () => !stopped && currentOwner() === owner;

  const remember = throttle(() => memory.then((seen) => isWatching() && saveSeen(seen)), 0);

  async function report({ alerts = [], assignments = [] }, options) {
    const seen = await memory;
    if (!isWatching()) return;
    const notices = [
      ...assignments
        .filter(({ event }) => event.to === userId && event.authorId !== userId)
        .filter(({ event }) => isNew(seen.assignments, event.id))
        .map(assignmentNotice),
      ...alerts.filter(({ id }) => isNew(seen.alerts, id)).map(alertNotice),
    ];
    tell(notices, options);
    remember();
  }

  const catchUp = async () => report(await fetchMissed(await memory), { missed: true });

  // An event names its ticket only by id; the ticket itself comes just before it.
  const myTickets = new Map();

  function onTicket(ticket) {
    if (ticket.assigneeId === userId) myTickets.set(ticket.id, ticket);
    else myTickets.delete(ticket.id);
  }

  function onEvent(event) {
    const ticket = myTickets.get(event.ticketId);
    if (ticket && event.kind === 'assign') report({ assignments: [{ ticket, event }] });
  }

  const stops = [
    onSocketEvent('alert:new', (alert) => report({ alerts: [alert] })),
    onSocketEvent('ticket:updated', onTicket),
    onSocketEvent('event:new', onEvent),
    // A failed catch-up moves nothing on, so the next one finds the same news.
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
