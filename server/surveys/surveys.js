import { may } from '../../domain/roles.js';
import { announceChange } from '../announcements.js';
import { nameColumns, pageByName, whereArchived } from '../db/names.js';
import { rowById } from '../db/rows.js';
import { inBoth } from '../db/sight.js';
import { newId } from '../ids.js';
import { invalid, notFound, unknownId } from '../problems.js';
import { isoTime } from '../time.js';

const newIntakeKey = () => newId('k', 24);

const toSurvey = (row, viewer) => ({
  id: row.id,
  orgId: row.orgId,
  name: row.name,
  kind: row.kind,
  siteIds: inBoth(JSON.parse(row.siteIds), viewer.siteIds),
  ...(may(viewer, 'administer') && { intakeKey: row.intakeKey }),
  archived: row.archived === 1,
  createdAt: isoTime(row.createdAt),
});

async function getSurveyRow(db, id) {
  const row = await rowById(db, 'surveys', id);
  if (!row) throw notFound('Survey');
  return row;
}

const sitesWith = (db, ids) =>
  db.select('sites').select(['id', 'name']).where('id', 'in', ids).execute();

export async function getSurvey(db, id, viewer) {
  const survey = toSurvey(await getSurveyRow(db, id), viewer);
  const sites = await sitesWith(db, survey.siteIds);
  const siteOf = new Map(sites.map((site) => [site.id, site]));
  return { ...survey, sites: survey.siteIds.map((siteId) => siteOf.get(siteId)) };
}

export function listSurveys(db, { archived, ...page }, viewer) {
  const query = whereArchived(db.select('surveys').selectAll(), archived);
  return pageByName(query, page, (row) => toSurvey(row, viewer));
}

async function siteList(tx, givenIds) {
  const siteIds = [...new Set(givenIds)];
  const known = await sitesWith(tx, siteIds);
  if (known.length < siteIds.length) throw unknownId('siteIds', 'Site');
  return JSON.stringify(siteIds);
}

export async function createSurvey(tx, { name, kind, siteIds = [] }, viewer) {
  const row = {
    id: newId('v'),
    ...nameColumns(name),
    kind,
    intakeKey: newIntakeKey(),
    siteIds: await siteList(tx, siteIds),
    archived: 0,
    createdAt: tx.now,
  };
  await tx.insert('surveys', [row]);
  announceChange(tx, 'surveys');
  return getSurvey(tx, row.id, viewer);
}

export async function updateSurvey(tx, id, { name, kind, siteIds, archived }, viewer) {
  const row = await getSurveyRow(tx, id);
  if (kind && kind !== row.kind) throw invalid('kind', "A survey's kind cannot be changed");
  const columns = { ...nameColumns(name), archived: Number(archived ?? row.archived) };
  if (siteIds) columns.siteIds = await siteList(tx, siteIds);
  await tx.update('surveys').set(columns).where('id', '=', id).execute();
  announceChange(tx, 'surveys');
  return getSurvey(tx, id, viewer);
}

export async function rotateIntakeKey(tx, id, viewer) {
  await tx.update('surveys').set({ intakeKey: newIntakeKey() }).where('id', '=', id).execute();
  announceChange(tx, 'surveys');
  return getSurvey(tx, id, viewer);
}
