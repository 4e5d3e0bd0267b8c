// Every write to alerts. An alert carries those facts of its ticket that decide who sees it.
import { isDeepStrictEqual } from 'node:util';
import { ticketFacts } from '../../domain/sight.js';
import { announceChange, ticketAudience } from '../announcements.js';
import { columnOf } from '../db/rows.js';
import { newRisingId } from '../ids.js';
import { queueAlerts } from '../outbox/queue.js';
import { toAlert, toStaffAlert } from './records.js';

export const newAlertId = (tx) => newRisingId('a', tx.now);

const factsOf = ({ siteId, assigneeId, offeredSiteId }) => ({ siteId, assigneeId, offeredSiteId });

/** The round makes the alert new to its assignee, whatever they have marked read before. */
const handedTo = (tx, assigneeId) => ({ assigneeId, readRound: tx.organisation.lastReadRound });

/**
 * Each has an id, the names of its survey and site, and the site's `regionId`. One with a ticket also
 * has that ticket's `ticketTitle`, `assigneeId` and `offeredSiteId`.
 */
export async function addAlerts(tx, alerts) {
  const rows = alerts.map((alert) => ({
    id: alert.id,
    seq: tx.next('lastAlertSeq'),
    ruleId: alert.ruleId,
    type: alert.type,
    message: alert.message,
    responseId: alert.responseId ?? null,
    ticketId: alert.ticketId ?? null,
    openedTicket: alert.openedTicket,
    ...handedTo(tx, alert.assigneeId ?? null),
    offeredSiteId: alert.offeredSiteId ?? null,
    surveyId: alert.surveyId,
    siteId: alert.siteId,
    pooledRegionId: alert.pooledRegionId ?? null,
    firedAt: tx.now,
  }));
  await tx.insert('alerts', rows);
  const added = rows.map((row, index) => ({ ...alerts[index], ...row, orgId: tx.orgId }));
  await queueAlerts(tx, added);
  for (const alert of added) {
    const staffPayload = alert.ticketId && toStaffAlert(alert);
    tx.announce('alert:new', toAlert(alert), ticketAudience([factsOf(alert)], { staffPayload }));
  }
}

/** Tells whoever sees one of `tickets`, if any alert changed. */
async function change(tx, update, tickets) {
  if (tickets.length === 0 || !(await update.executeTakeFirst()).numUpdatedRows) return;
  const distinct = new Map(tickets.map(ticketFacts).map((facts) => [JSON.stringify(facts), facts]));
  announceChange(tx, 'alerts', ticketAudience([...distinct.values()]));
}

/** Brings alerts into step with their tickets, which have been saved. Takes `{ before, row }`s. */
export async function followTickets(tx, all) {
  const revisions = all.filter(
    ({ before, row }) => !isDeepStrictEqual(factsOf(before), factsOf(row)),
  );
  if (revisions.length === 0) return;
  const ofTicket = (column) => columnOf(tx, 'tickets', column, 'alerts.ticketId');
  function follow(column, changes = { [column]: ofTicket(column) }) {
    const changed = revisions.filter(({ before, row }) => row[column] !== before[column]);
    const ids = changed.map(({ row }) => row.id);
    const tickets = changed.flatMap(({ before, row }) => [before, row]);
    return change(tx, tx.update('alerts').set(changes).where('ticketId', 'in', ids), tickets);
  }
  await follow('assigneeId', handedTo(tx, ofTicket('assigneeId')));
  await follow('offeredSiteId');
}

/** A response's alerts lead to its first ticket. */
export function linkAlerts(tx, ticket, response) {
  const { assigneeId, offeredSiteId } = ticketFacts(ticket);
  const update = tx
    .update('alerts')
    .set({ ticketId: ticket.id, offeredSiteId, ...handedTo(tx, assigneeId) })
    .where('responseId', '=', response.id);
  return change(tx, update, [ticket, { ...ticket, siteId: response.siteId }]);
}

export async function removeAlertsAbout(tx, responseIds) {
  const alerts = await tx
    .select('alerts')
    .select('seq')
    .where('responseId', 'in', responseIds)
    .execute();
  const seqs = alerts.map(({ seq }) => seq);
  await tx.remove('alert_reads').where('alertSeq', 'in', seqs).execute();
  await tx.remove('alerts').where('seq', 'in', seqs).execute();
}
