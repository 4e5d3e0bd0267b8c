import { LIMITS } from '../../domain/limits.js';
import { may } from '../../domain/roles.js';
import { unindexed, unindexedNumber, withEqual } from '../db/filters.js';
import { NUMBER, readCursor, toPage } from '../db/paging.js';
import { mergeRows, pathTo } from '../db/paths.js';
import { nameOf, originOf, regionOf } from '../db/rows.js';
import { sitesMatching } from '../sites/scopes.js';
import { loadReadMarks } from './read-marks.js';
import { toAlert, toStaffAlert } from './records.js';

const whole = (part) => [{ part, bound: (query) => query }];

// An alert stays at its site when its ticket moves to another.
const titleIfInSight = (db) =>
  db.select('tickets').select('title').whereRef('tickets.id', '=', 'alerts.ticketId');

async function countUnread(db, { isUnread, stretches }) {
  const unreadIn = ({ part, bound }) =>
    bound(db.select('alerts', part))
      .select('seq')
      .where(isUnread)
      .limit(LIMITS.unreadCount)
      .execute();
  const lists = await Promise.all(db.parts('alerts').flatMap(stretches).map(unreadIn));
  return mergeRows(lists, 'seq', 'desc', LIMITS.unreadCount).length;
}

async function findAlerts(db, marks, { unread, type, cursor, limit, ...where }) {
  const [before = Number.MAX_SAFE_INTEGER] = readCursor(cursor, [NUMBER]) ?? [];
  const isRead = (eb) => eb.not(marks.isUnread(eb));

  async function newestIn({ part, bound }) {
    const older = (query) => bound(query).where('seq', '<', before);
    const { query, isGathered } = await pathTo(db, 'alerts', part, older);
    const hasOwnIndex = isGathered || Object.values(part).some((values) => values?.length === 1);
    return withEqual(query, { type }, hasOwnIndex ? unindexed : undefined)
      .$if(unread !== undefined, (alerts) => alerts.where(unread ? marks.isUnread : isRead))
      .selectAll()
      .select((eb) => isRead(eb).as('read'))
      .select(titleIfInSight(db).as('ticketTitle'))
      .select([...originOf(db, 'alerts'), regionOf(db, 'alerts')])
      .select(nameOf(db, 'regions', 'alerts.pooledRegionId').as('pooledRegionName'))
      .orderBy(isGathered ? unindexedNumber('seq') : 'seq', 'desc')
      .limit(limit + 1)
      .execute();
  }

  const parts = db.parts('alerts', { siteId: await sitesMatching(db, where) });
  const lists = await Promise.all(parts.flatMap(unread ? marks.stretches : whole).map(newestIn));
  return mergeRows(lists, 'seq', 'desc', limit + 1);
}

export async function listAlerts(db, filter) {
  const marks = await loadReadMarks(db);
  const [rows, unreadCount] = await Promise.all([
    findAlerts(db, marks, filter),
    countUnread(db, marks),
  ]);
  const toRecord = may(db.viewer, 'manageTickets') ? toAlert : toStaffAlert;
  return { ...toPage(rows, filter.limit, ({ seq }) => [seq], toRecord), unreadCount };
}
