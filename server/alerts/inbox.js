// An alert is read if it is within the member's `alertsReadThrough` or has a row in alert_reads.
import { LIMITS } from '../../domain/limits.js';
import { may, maySeeTicket } from '../../domain/roles.js';
import { getMemberRow } from '../accounts/member-rows.js';
import { columnOf, nameOf, rowById } from '../db/names.js';
import { keysetPage, NEWEST_FIRST } from '../db/paging.js';
import { notFound } from '../problems.js';
import { isoTime } from '../time.js';

export const toAlert = (row, readThrough = 0) => ({
  id: row.id,
  orgId: row.orgId,
  ruleId: row.ruleId,
  type: row.type,
  message: row.message,
  responseId: row.responseId,
  ticketId: row.ticketId,
  surveyId: row.surveyId,
  surveyName: row.surveyName,
  kind: row.kind,
  siteId: row.siteId,
  siteName: row.siteName,
  firedAt: isoTime(row.firedAt),
  read: row.seq <= readThrough || Boolean(row.readMark),
});

function visibleAlerts(db, viewer) {
  const all = db.select('alerts');
  return may(viewer, 'manageTickets') ? all : all.where('assigneeId', '=', viewer.userId);
}

const readMarkOf = (db, viewer) =>
  db
    .select('alert_reads')
    .select('alertSeq')
    .where('memberId', '=', viewer.userId)
    .whereRef('alertSeq', '=', 'alerts.seq');

const unreadAlerts = (db, viewer, readThrough) =>
  visibleAlerts(db, viewer)
    .select('seq')
    .where('seq', '>', readThrough)
    .where(readMarkOf(db, viewer), 'is', null)
    .orderBy('seq', 'desc');

export async function listAlerts(db, page, viewer) {
  const { alertsReadThrough } = await getMemberRow(db, viewer.userId);
  const query = visibleAlerts(db, viewer)
    .selectAll()
    .select([
      readMarkOf(db, viewer).as('readMark'),
      nameOf(db, 'surveys', 'alerts.surveyId').as('surveyName'),
      columnOf(db, 'surveys', 'kind', 'alerts.surveyId').as('kind'),
      nameOf(db, 'sites', 'alerts.siteId').as('siteName'),
    ]);
  const [alerts, unread] = await Promise.all([
    keysetPage(query, NEWEST_FIRST, page, (row) => toAlert(row, alertsReadThrough)),
    unreadAlerts(db, viewer, alertsReadThrough).limit(LIMITS.unreadCount).execute(),
  ]);
  return { ...alerts, unreadCount: unread.length };
}

function addReadMarks(tx, viewer, alerts) {
  const marks = alerts.map(({ seq }) => ({ memberId: viewer.userId, alertSeq: seq }));
  return tx.insert('alert_reads', marks, (clash) => clash.doNothing());
}

export async function markRead(tx, id, viewer) {
  const alert = await rowById(tx, 'alerts', id);
  if (!alert || !maySeeTicket(viewer, alert)) throw notFound('Alert');
  await addReadMarks(tx, viewer, [alert]);
}

export async function markAllRead(tx, viewer) {
  const { id, alertsReadThrough } = await getMemberRow(tx, viewer.userId);
  // Staff mark only what they can see, so the alerts of a ticket they get later are still new.
  if (!may(viewer, 'manageTickets')) {
    await addReadMarks(tx, viewer, await unreadAlerts(tx, viewer, alertsReadThrough).execute());
    return;
  }
  await tx
    .update('members')
    .set({ alertsReadThrough: tx.organisation.lastAlertSeq })
    .where('id', '=', id)
    .execute();
  await tx.remove('alert_reads').where('memberId', '=', id).execute();
}
