// Finds what a member should be told, once each: as it happens, or on catching up after a break.
// The server decides what is news to whom, by the rule in domain/sight.js.
import { fetchMissed } from '@/data/push/missed';
import { alertNotice, ticketNotice } from '@/data/push/notices';
import { readSeen, saveSeen } from '@/data/push/seen';
import { onHint } from '@/data/realtime/hints';
import { onSocketEvent } from '@/data/realtime/socket';
import { currentOwner } from '@/stores/session';
import { oneAtATime } from '@/utils/one-at-a-time';
import { throttle } from '@/utils/throttle';

const isNew = (ids, id) => !ids.has(id) && Boolean(ids.add(id));

export function watchNews(tell) {
  const owner = currentOwner();
  const memory = readSeen(owner);
  let stopped = false;
  const isWatching = () => !stopped && currentOwner() === owner;

  const remember = () => memory.then((seen) => isWatching() && saveSeen(seen));
  const rememberSoon = throttle(remember, 0);

  async function report({ alerts = [], news = [] }, options) {
    const seen = await memory;
    if (!isWatching()) return;
    const notices = [
      ...news.filter(({ event }) => isNew(seen.events, event.id)).map(ticketNotice),
      ...alerts.filter(({ id }) => isNew(seen.alerts, id)).map(alertNotice),
    ];
    tell(notices, options);
  }

  const catchUp = oneAtATime(async () => {
    const seen = await memory;
    const missed = isWatching() && (await fetchMissed(seen.mark));
    if (!missed) return;
    seen.mark = missed.mark;
    await report(missed, { missed: true });
    await remember();
  });

  const stops = [
    onSocketEvent('alert:new', (alert) => report({ alerts: [alert] }).then(rememberSoon)),
    onSocketEvent('ticket:news', (item) => report({ news: [item] }).then(rememberSoon)),
    // A failed catch-up moves nothing on, so the next one finds the same news.
    onHint(
      'resync',
      throttle(() => catchUp().catch(() => {}), 0),
    ),
  ];

  function stop() {
    stopped = true;
    stops.forEach((stopOne) => stopOne());
  }

  return { catchUp, stop };
}
