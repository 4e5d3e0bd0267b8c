// Whether problems get fixed: what is open now, and what was opened and resolved in a period.
import { dayFromNumber, startOfDay } from '../../domain/calendar.js';
import { unindexed } from '../db/filters.js';
import { rankedPage } from '../kpis/ranked-page.js';
import { spanEnding } from '../kpis/spans.js';
import { sitesInView, sitesMatching } from '../sites/scopes.js';
import { tallyResolved, tallyUnresolved, toSummary } from './tallies.js';

function timesOf(period, organisation, now) {
  const { first, last } = spanEnding(now, organisation, period);
  const startOf = (day) => startOfDay(dayFromNumber(day), organisation.timeZone);
  return { start: startOf(first), end: startOf(last + 1) };
}

/** The tickets that the list has under this filter, as queries that share none and have an index. */
async function ticketsInView(db, filter) {
  const siteIds = await sitesInView(db, filter);
  const tickets = db.select('tickets', { siteId: siteIds });
  if (!siteIds) {
    const everySite = db.select('sites').select('id');
    return [tickets.where('siteId', 'in', everySite), tickets.where('siteId', 'is', null)];
  }
  if (!db.viewer.siteIds) return [tickets];
  const own = { assigneeId: [db.viewer.userId], siteId: await sitesMatching(db, filter) };
  const elsewhere = (eb) => eb('siteId', 'is', null).or(eb.not(eb('siteId', 'in', siteIds)));
  return [tickets, db.select('tickets', own, unindexed).where(elsewhere)];
}

export async function readTicketSummary(db, organisation, query, now) {
  const times = timesOf(query.period, organisation, now);
  const reads = (await ticketsInView(db, query)).flatMap((tickets) =>
    [tallyUnresolved, tallyResolved].map((tally) => tally(tickets, times).executeTakeFirst()),
  );
  return toSummary(await Promise.all(reads));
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
    tallyResolved,
    items.map(({ id }) => id),
  );
  const toRecord = ({ id, name }) => ({
    siteId: id,
    siteName: name,
    ...toSummary([unresolved, resolved].flatMap((tallies) => tallies.get(id) ?? [])),
  });
  return { items: items.map(toRecord), nextCursor };
}
