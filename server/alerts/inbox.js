// An alert is read if it has a row in alert_reads, or the member has marked all read since. For
// that, those who see every alert keep its last `seq`. Staff keep a round instead, because the
// older alerts of a ticket that they get later are still new to them.
import { LIMITS } from '../../domain/limits.js';
import { may, maySeeTicket } from '../../domain/roles.js';
import { announceChange } from '../announcements.js';
import { keysetPage, NEWEST_FIRST } from '../db/paging.js';
import { columnOf, originOf, rowById } from '../db/rows.js';
import { notFound, notSignedIn } from '../problems.js';
import { toAlert, toStaffAlert } from './records.js';

const seesAll = (viewer) => may(viewer, 'manageTickets');

function visibleAlerts(db, viewer) {
  const all = db.select('alerts');
  return seesAll(viewer) ? all : all.where('assigneeId', '=', viewer.userId);
}

const readMarkOf = (db, viewer) =>
  db
    .select('alert_reads')
    .select('alertSeq')
    .where('memberId', '=', viewer.userId)
    .whereRef('alertSeq', '=', 'alerts.seq');

const isUnread =
  (db, viewer, { alertsReadThrough, ownAlertsReadBefore }) =>
  (eb) =>
    eb.and([
      eb('seq', '>', alertsReadThrough),
      eb('readRound', '>=', ownAlertsReadBefore).or(
        'assigneeId',
        'is distinct from',
        viewer.userId,
      ),
      eb(readMarkOf(db, viewer), 'is', null),
    ]);

function unreadAlerts(db, viewer, marks) {
  const unread = visibleAlerts(db, viewer)
    .select('seq')
    .where(isUnread(db, viewer, marks));
  if (seesAll(viewer)) return unread.orderBy('seq', 'desc');
  return unread.where('readRound', '>=', marks.ownAlertsReadBefore).orderBy('readRound', 'desc');
}

export async function listAlerts(db, page, viewer) {
  const marks = await rowById(db, 'members', viewer.userId);
  if (!marks) throw notSignedIn();
  const query = visibleAlerts(db, viewer)
    .selectAll()
    .select((eb) => eb.not(isUnread(db, viewer, marks)(eb)).as('read'))
    .select(columnOf(db, 'tickets', 'title', 'alerts.ticketId').as('ticketTitle'))
    .select(originOf(db, 'alerts'));
  const [alerts, unread] = await Promise.all([
    keysetPage(query, NEWEST_FIRST, page, seesAll(viewer) ? toAlert : toStaffAlert),
    unreadAlerts(db, viewer, marks).limit(LIMITS.unreadCount).execute(),
  ]);
  return { ...alerts, unreadCount: unread.length };
}

const tellOtherDevices = (tx, { userId }) => announceChange(tx, 'alerts', { memberIds: [userId] });

export async function markRead(tx, id, viewer) {
  const alert = await rowById(tx, 'alerts', id);
  if (!alert || !maySeeTicket(viewer, alert)) throw notFound('Alert');
  const mark = { memberId: viewer.userId, alertSeq: alert.seq };
  const isNew = await tx.insert('alert_reads', [mark], (clash) => clash.doNothing());
  if (isNew) tellOtherDevices(tx, viewer);
}

export async function markAllRead(tx, viewer) {
  const marks = seesAll(viewer)
    ? { alertsReadThrough: tx.organisation.lastAlertSeq }
    : { ownAlertsReadBefore: tx.next('lastReadRound') };
  await tx.update('members').set(marks).where('id', '=', viewer.userId).execute();
  if (seesAll(viewer))
    await tx.remove('alert_reads').where('memberId', '=', viewer.userId).execute();
  tellOtherDevices(tx, viewer);
}
