// Asks the server what has happened since the last catch-up.
import { LIMITS } from '@domain/limits';
import { accountApi } from '@/data/api/account';
import { alertsApi } from '@/data/api/alerts';
import { newsApi } from '@/data/api/news';
import { erasuresOf, useSession } from '@/stores/session';

const ATTEMPTS = 2;

// A restored backup turns sequence numbers back, and a corrected clock times, so either will do.
const isAfter = (alert, mark) => !mark || alert.seq > mark.seq || alert.firedAt > mark.firedAt;

async function readSince(mark) {
  const [alerts, news] = await Promise.all([
    alertsApi.list({ limit: LIMITS.page }),
    newsApi.list({ since: mark?.since }),
  ]);
  const [newest] = alerts.items;
  const nextMark = {
    alert: newest && { seq: newest.seq, firedAt: newest.firedAt },
    since: news.nextSince,
    events: news.items.map(({ event }) => event.id),
  };
  // After signing in, what is already there is not news.
  if (!mark) return { alerts: [], news: [], mark: nextMark };
  return {
    alerts: alerts.items.filter((alert) => !alert.read && isAfter(alert, mark.alert)).reverse(),
    news: news.items.filter(({ event }) => !mark.events.includes(event.id)).reverse(),
    mark: nextMark,
  };
}

const knownErasures = () => erasuresOf(useSession.getState());

/**
 * Gives `{ alerts, news }`, oldest first, and the `mark` to go on from. What was read may quote an
 * answer that has been erased since, so it stands only if the count of erasures is the same after
 * it. Null while erasing goes on; the next catch-up then finds the same news.
 */
export async function fetchMissed(mark) {
  let before = knownErasures();
  for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
    const known = knownErasures();
    const missed = await readSince(mark);
    if (missed.alerts.length + missed.news.length === 0) return missed;
    const after = erasuresOf(await accountApi.get());
    // Word of a still later erasure can overtake that reply.
    if (after === before && [known, after].includes(knownErasures())) return missed;
    before = after;
  }
  return null;
}
