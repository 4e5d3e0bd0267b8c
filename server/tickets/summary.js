// Whether problems get fixed: what is open now, and what was opened and resolved in a period.
import { dayFromNumber, startOfDay } from '../../domain/calendar.js';
import { unindexed } from '../db/filters.js';
import { rankedPage } from '../kpis/ranked-page.js';
import { spanEnding } from '../kpis/spans.js';
import { sitesInView, sitesMatching } from '../sites/scopes.js';
import {
  findMiddleWaits,
  tallyResolved,
  tallyUnresolved,
  tallyWithWaits,
  toSummary,
  totalOf,
} from './tallies.js';

function timesOf(period, organisation, now) {
  const { first, last } = spanEnding(now, organisation, period);
  const startOf = (day) => startOfDay(dayFromNumber(day), organisation.timeZone);
  return { start: startOf(first), end: startOf(last + 1) };
}

/** Each tally of each of `parts`, which are queries that share no ticket. */
const readTallies = (parts, tallies, times) =>
  Promise.all(
    parts.flatMap((part) => tallies.map((tally) => tally(part, times).executeTakeFirst())),
  );

async function summariseAll(db, times) {
  // Site by site, the index passes over all that was resolved before the period.
  const parts = [
    db.select('tickets').where('siteId', 'in', db.select('sites').select('id')),
    db.select('tickets').where('siteId', 'is', null),
  ];
  const tallies = await readTallies(parts, [tallyUnresolved, tallyResolved], times);
  return toSummary(tallies, await findMiddleWaits(db, times, totalOf(tallies, 'resolved')));
}

/** The list also shows a manager their own tickets outside their scope. */
async function ownTicketsElsewhere(db, filter) {
  const { userId, siteIds } = db.viewer;
  if (!siteIds) return [];
  const own = db.unscoped
    .select('tickets', { siteId: await sitesMatching(db, filter) }, unindexed)
    .where('assigneeId', '=', userId);
  return [own.where((eb) => eb('siteId', 'is', null).or(eb.not(eb('siteId', 'in', siteIds))))];
}

export async function readTicketSummary(db, organisation, query, now) {
  const times = timesOf(query.period, organisation, now);
  const siteIds = await sitesInView(db, query);
  if (!siteIds) return summariseAll(db, times);
  const parts = [
    db.select('tickets', { siteId: siteIds }),
    ...(await ownTicketsElsewhere(db, query)),
  ];
  return toSummary(await readTallies(parts, [tallyUnresolved, tallyWithWaits], times));
}

/** Most open first. An archived site is listed while it has open tickets. */
export async function listSiteSummaries(db, organisation, query, now) {
  const times = timesOf(query.period, organisation, now);
  async function bySite(tally, siteIds) {
    const tickets = db.select('tickets', { siteId: siteIds }).select('siteId').groupBy('siteId');
    return new Map((await tally(tickets, times).execute()).map((row) => [row.siteId, row]));
  }

  const siteIds = await sitesInView(db, query);
  const [sites, unresolved] = await Promise.all([
    db.select('sites', { siteId: siteIds }).select(['id', 'archived']).execute(),
    bySite(tallyUnresolved, siteIds),
  ]);
  const entries = sites
    .filter(({ id, archived }) => !archived || unresolved.has(id))
    .map(({ id }) => ({ id, rank: -(unresolved.get(id)?.open ?? 0) }));
  const { items, nextCursor } = await rankedPage(db, 'sites', entries, query);
  const resolved = await bySite(
    tallyWithWaits,
    items.map(({ id }) => id),
  );
  const toRecord = ({ id, name }) => ({
    siteId: id,
    siteName: name,
    ...toSummary([unresolved, resolved].flatMap((tallies) => tallies.get(id) ?? [])),
  });
  return { items: items.map(toRecord), nextCursor };
}
