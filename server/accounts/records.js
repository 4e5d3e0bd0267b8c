import { utcOffsetAt } from '../../domain/calendar.js';
import { asViewer } from '../sites/scopes.js';
import { isoTime } from '../time.js';

export const toMember = (row) => ({
  userId: row.id,
  orgId: row.orgId,
  name: row.name,
  email: row.email,
  role: row.role,
  scope: JSON.parse(row.scope),
  pushEnabled: row.pushEnabled === 1,
  joinedAt: isoTime(row.joinedAt),
});

export const viewerOf = (db, row) => asViewer(db, toMember(row));

export const toOrganisation = (row, now) => ({
  id: row.id,
  name: row.name,
  timeZone: row.timeZone,
  utcOffset: utcOffsetAt(now, row.timeZone),
  ownerId: row.ownerId,
  erasures: row.erasures,
  createdAt: isoTime(row.createdAt),
});
