// Asks the server what has happened since the last catch-up.
import { LIMITS } from '@domain/limits';
import { alertsApi } from '@/data/api/alerts';
import { ticketsApi } from '@/data/api/tickets';

const TIMELINES_AT_ONCE = 10;
/** A reply is dated after its rows were read, and perhaps by a proxy with a clock of its own. */
const DATE_SLACK_MS = 60_000;

// A restored backup turns sequence numbers back, and a corrected clock times, so either will do.
const isAfter = (alert, mark) => !mark || alert.seq > mark.seq || alert.firedAt > mark.firedAt;

/** Only its timeline shows that a ticket went to someone else and came back. */
async function latestAssignment(ticket, since = '') {
  let cursor;
  do {
    const { items, nextCursor } = await ticketsApi.events({ id: ticket.id, cursor });
    const recent = items.filter(({ at }) => at > since);
    const event = recent.find(({ kind }) => kind === 'assign');
    if (event) return [{ ticket, event }];
    cursor = recent.length === items.length && nextCursor;
  } while (cursor);
  return [];
}

/** A ticket can leave again between its list and its timeline. */
const noneIfRefused = (error) => (error.isRefusal ? [] : Promise.reject(error));

async function assignmentsAmong(tickets, { tickets: updatedAtOf, caughtUpAt }) {
  const changed = tickets.filter(({ id, updatedAt }) => updatedAt !== updatedAtOf.get(id));
  const found = [];
  while (changed.length > 0) {
    const lookups = changed
      .splice(0, TIMELINES_AT_ONCE)
      .map((ticket) =>
        latestAssignment(ticket, updatedAtOf.get(ticket.id) ?? caughtUpAt).catch(noneIfRefused),
      );
    found.push(...(await Promise.all(lookups)).flat());
  }
  return found.sort((a, b) => a.event.seq - b.event.seq);
}

/** Gives `{ alerts, assignments }`, oldest first, and moves `seen` on to the present. */
export async function fetchMissed(seen) {
  const [alerts, tickets] = await Promise.all([
    alertsApi.list({ limit: LIMITS.page }),
    ticketsApi.listDated({ segment: 'mine', limit: LIMITS.page }),
  ]);
  const unread = alerts.items.filter((alert) => !alert.read && isAfter(alert, seen.newestAlert));
  // After signing in, what is already there is not news.
  const missed = seen.hasCaughtUp
    ? { alerts: unread.reverse(), assignments: await assignmentsAmong(tickets.items, seen) }
    : {};

  const [newest] = alerts.items;
  seen.hasCaughtUp = true;
  if (tickets.servedAt) seen.caughtUpAt = new Date(tickets.servedAt - DATE_SLACK_MS).toISOString();
  seen.newestAlert = newest && { seq: newest.seq, firedAt: newest.firedAt };
  for (const { id, updatedAt } of tickets.items) {
    // Put last, so that tickets which are no longer the member's are forgotten first.
    seen.tickets.delete(id);
    seen.tickets.set(id, updatedAt);
  }
  return missed;
}
