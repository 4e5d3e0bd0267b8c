// Writes the post for an attempt, from the records as they are now.
import { toAlert, toStaffAlert } from '../alerts/records.js';
import { unindexedNumber } from '../db/filters.js';
import { columnOf, countRows, originOf } from '../db/rows.js';
import { isTold, nearestFirst, reachableMembers, sitesOfAlert } from '../outbox/reach.js';
import { regionsOfSites } from '../outbox/routing.js';
import { getTicketRow } from '../tickets/queries.js';
import { getEvent, withoutEarlierWording } from '../tickets/timeline.js';
import { countedBy } from './holds.js';
import {
  alertPost,
  botSays,
  moreAlertsPost,
  MOVED,
  threadOpening,
  threadUpdate,
} from './wording.js';

/**
 * @typedef {object} Post
 * @property {object} message
 * @property {object[]} [told] The members to mention, nearest first.
 * @property {string} [screen] The place in the app to link to.
 * @property {object} [ticket]
 */

async function aboutAlert(db, platform, alertId, write) {
  const alert = await db
    .select('alerts')
    .selectAll()
    .select(originOf(db, 'alerts'))
    .select(columnOf(db, 'tickets', 'title', 'alerts.ticketId').as('ticketTitle'))
    .where('id', '=', alertId)
    .executeTakeFirst();
  if (!alert) return null;
  const regions = await regionsOfSites(db, sitesOfAlert(alert));
  const members = await reachableMembers(db, platform);
  const told = members.filter((member) => isTold(member, alert, regions));
  return { ...write(alert), told: nearestFirst(told, alert) };
}

async function aboutTicket(db, { entry, thread }) {
  const { platform, ticketId, eventId, alertId, toldId } = entry;
  const ticket = await getTicketRow(db, ticketId);
  const event = eventId && withoutEarlierWording(await getEvent(db, eventId), ticket);
  const screen = `ticket/${ticketId}`;
  if (!thread) return { ticket, screen, message: threadOpening(ticket, event) };
  if (alertId) {
    // Staff read the channel too.
    const write = (alert) => ({ ticket, screen, message: alertPost(toStaffAlert(alert)) });
    return aboutAlert(db, platform, alertId, write);
  }
  const stillTheirs = toldId && toldId === ticket.assigneeId;
  const told = stillTheirs ? await reachableMembers(db, platform, [toldId]) : [];
  return { ticket, told, screen: told.length > 0 && screen, message: threadUpdate(event) };
}

async function aboutMoreAlerts(db, platform, attempt) {
  const counted = countedBy(db.select('chat_outbox'), platform, attempt);
  const count = await countRows(counted);
  const latest = await counted
    .select('alertId')
    .orderBy(unindexedNumber('seq'), 'desc')
    .limit(1)
    .executeTakeFirst();
  const write = (alert) => ({ screen: 'alerts', message: moreAlertsPost(toAlert(alert), count) });
  return latest ? aboutAlert(db, platform, latest.alertId, write) : null;
}

/** @returns {Promise<Post | null>} Null if its alert has just been erased. */
export async function compose(db, attempt) {
  const { kind, platform, ticketId, alertId, text } = attempt.entry;
  if (ticketId) return aboutTicket(db, attempt);
  if (kind === 'more_alerts') return aboutMoreAlerts(db, platform, attempt);
  if (kind !== 'alert') return { message: botSays(kind === 'moved' ? MOVED : text) };
  return aboutAlert(db, platform, alertId, (alert) => ({
    screen: alert.responseId ? `response/${alert.responseId}` : 'alerts',
    message: alertPost(toAlert(alert)),
  }));
}
