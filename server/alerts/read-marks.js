// An alert is read if it has a row in alert_reads, or the member has marked all read since. That
// must cover only what they could see then. So those who see every alert keep its last `seq`, and a
// manager with a scope keeps one for each site. For their own tickets members keep a round instead,
// because the older alerts of a ticket that they get later are still new to them.
import { sightOf } from '../../domain/sight.js';
import { announceChange } from '../announcements.js';
import { allFinished } from '../db/all-finished.js';
import { unindexedNumber } from '../db/filters.js';
import { overwriting, rowById } from '../db/rows.js';
import { notFound, notSignedIn } from '../problems.js';

const ofViewer = (db, table) => db.select(table).where('memberId', '=', db.viewer.userId);

function isUnread(db, { alertsReadThrough, ownAlertsReadBefore }, hasSiteMarks) {
  const mark = ofViewer(db, 'alert_reads')
    .select('alertSeq')
    .whereRef('alertSeq', '=', 'alerts.seq');
  const siteMark = ofViewer(db, 'alert_site_reads')
    .select('throughSeq')
    .whereRef('alert_site_reads.siteId', '=', 'alerts.siteId')
    .whereRef('throughSeq', '>=', 'alerts.seq');
  return (eb) =>
    eb.and([
      eb(unindexedNumber('seq'), '>', alertsReadThrough),
      eb('readRound', '>=', ownAlertsReadBefore).or(
        'assigneeId',
        'is distinct from',
        db.viewer.userId,
      ),
      ...[mark, ...(hasSiteMarks ? [siteMark] : [])].map((found) => eb(found, 'is', null)),
    ]);
}

/** The viewer's marks: a condition that `isUnread`, and the `stretches` of a part where one can be. */
export async function loadReadMarks(db) {
  const [member, siteMarks] = await allFinished([
    rowById(db, 'members', db.viewer.userId),
    ofViewer(db, 'alert_site_reads').select(['siteId', 'throughSeq']).execute(),
  ]);
  if (!member) throw notSignedIn();
  const markAt = new Map(siteMarks.map(({ siteId, throughSeq }) => [siteId, throughSeq]));
  const floorAt = (siteId) => Math.max(markAt.get(siteId) ?? 0, member.alertsReadThrough);

  function stretches(part) {
    if (part.assigneeId) {
      return [
        { part, bound: (query) => query.where('readRound', '>=', member.ownAlertsReadBefore) },
      ];
    }
    return [...new Set((part.siteId ?? [null]).map(floorAt))].map((floor) => ({
      part: { ...part, siteId: part.siteId?.filter((siteId) => floorAt(siteId) === floor) },
      bound: (query) => query.where('seq', '>', floor),
    }));
  }
  return { isUnread: isUnread(db, member, markAt.size > 0), stretches };
}

const tellOtherDevices = (tx) => announceChange(tx, 'alerts', { userId: tx.viewer.userId });

function addMarks(tx, alerts) {
  const marks = alerts.map(({ seq }) => ({ memberId: tx.viewer.userId, alertSeq: seq }));
  return tx.insert('alert_reads', marks, (clash) => clash.doNothing());
}

export async function markRead(tx, id) {
  const alert = await rowById(tx, 'alerts', id);
  if (!alert) throw notFound('Alert');
  if (await addMarks(tx, [alert])) tellOtherDevices(tx);
}

const setOnMember = (tx, marks) =>
  tx.update('members').set(marks).where('id', '=', tx.viewer.userId).execute();

async function markEvery(tx) {
  await setOnMember(tx, { alertsReadThrough: tx.organisation.lastAlertSeq });
  for (const table of ['alert_reads', 'alert_site_reads']) {
    await tx.remove(table).where('memberId', '=', tx.viewer.userId).execute();
  }
}

/** For each fact by which alerts are seen, how to mark those with these values. */
const MARK_BY = {
  assigneeId: (tx) => setOnMember(tx, { ownAlertsReadBefore: tx.next('lastReadRound') }),
  siteId(tx, siteIds) {
    const mark = { memberId: tx.viewer.userId, throughSeq: tx.organisation.lastAlertSeq };
    const marks = siteIds.map((siteId) => ({ ...mark, siteId }));
    return tx.insert('alert_site_reads', marks, overwriting(['throughSeq'], 'memberId', 'siteId'));
  },
  async offeredSiteId(tx, offeredSiteId) {
    const offered = tx.select('alerts', { offeredSiteId }).select('seq');
    await addMarks(tx, await offered.where((await loadReadMarks(tx)).isUnread).execute());
  },
};

export async function markAllRead(tx) {
  const sight = sightOf(tx.viewer, 'ticket');
  if (!sight) await markEvery(tx);
  else for (const [fact, values] of Object.entries(sight)) await MARK_BY[fact](tx, values);
  tellOtherDevices(tx);
}
