// Every write to alerts. An alert carries its ticket's assignee, by whom staff's lists are indexed.
import { announceChange, ticketAudience } from '../announcements.js';
import { newRisingId } from '../ids.js';
import { toAlert, toStaffAlert } from './records.js';

export const newAlertId = (tx) => newRisingId('a', tx.now);

/** The round makes the alert new to its assignee, whatever they have marked read before. */
const handedTo = (tx, assigneeId) => ({ assigneeId, readRound: tx.organisation.lastReadRound });

/** Each has an id, the names of its survey and site, and with an assignee its `ticketTitle`. */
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
    surveyId: alert.surveyId,
    siteId: alert.siteId,
    firedAt: tx.now,
  }));
  await tx.insert('alerts', rows);
  for (const [index, row] of rows.entries()) {
    const alert = { ...alerts[index], ...row, orgId: tx.orgId };
    const theirs = row.assigneeId ? toStaffAlert(alert) : undefined;
    tx.announce('alert:new', toAlert(alert), ticketAudience([row.assigneeId], theirs));
  }
}

async function change(tx, update, assigneeIds) {
  const { numUpdatedRows } = await update.executeTakeFirst();
  if (numUpdatedRows > 0) announceChange(tx, 'alerts', ticketAudience([...new Set(assigneeIds)]));
}

/** The alerts of these tickets, given as they were, follow them to their new assignee. */
export function handOverAlerts(tx, tickets, assigneeId) {
  const ids = tickets.map(({ id }) => id);
  const update = tx.update('alerts').set(handedTo(tx, assigneeId)).where('ticketId', 'in', ids);
  return change(tx, update, [assigneeId, ...tickets.map((ticket) => ticket.assigneeId)]);
}

/** A response's alerts lead to its first ticket. */
export function linkAlerts(tx, { id: ticketId, responseId, assigneeId }) {
  const update = tx
    .update('alerts')
    .set({ ticketId, ...handedTo(tx, assigneeId) })
    .where('responseId', '=', responseId);
  return change(tx, update, [assigneeId]);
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
