import { may } from '../../domain/roles.js';
import { announceChange } from '../announcements.js';
import { nameColumns, pageByName, whereArchived } from '../db/names.js';
import { newId } from '../ids.js';
import { invalid, notFound, unknownId } from '../problems.js';
import { isoTime } from '../time.js';

const newIntakeKey = () => newId('k', 24);

const toSurvey = (row, viewer) => ({
  id: row.id,
  orgId: row.orgId,
  name: row.name,
  kind: row.kind,
  siteIds: row.siteIds?.split(' ') ?? [],
  ...(may(viewer, 'administer') && { intakeKey: row.intakeKey }),
  archived: row.archived === 1,
  createdAt: isoTime(row.createdAt),
});

const siteIdsOf = (db) =>
  db
    .select('survey_sites')
    .select((eb) =>
      eb.fn
        .agg('string_agg', ['siteId', eb.val(' ')])
        .orderBy('position')
        .as('ids'),
    )
    .whereRef('surveyId', '=', 'surveys.id');

const selectSurveys = (db) => db.select('surveys').selectAll().select(siteIdsOf(db).as('siteIds'));

async function getSurveyRow(db, id) {
  const row = await selectSurveys(db).where('id', '=', id).executeTakeFirst();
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
  const query = whereArchived(selectSurveys(db), archived);
  return pageByName(query, page, (row) => toSurvey(row, viewer));
}

async function replaceSites(tx, surveyId, givenIds) {
  const siteIds = [...new Set(givenIds)];
  const known = await sitesWith(tx, siteIds);
  if (known.length < siteIds.length) throw unknownId('siteIds', 'Site');
  await tx.remove('survey_sites').where('surveyId', '=', surveyId).execute();
  await tx.insert(
    'survey_sites',
    siteIds.map((siteId, position) => ({ surveyId, siteId, position })),
  );
}

export async function createSurvey(tx, { name, kind, siteIds = [] }, viewer) {
  const row = {
    id: newId('v'),
    ...nameColumns(name),
    kind,
    intakeKey: newIntakeKey(),
    archived: 0,
    createdAt: tx.now,
  };
  await tx.insert('surveys', [row]);
  await replaceSites(tx, row.id, siteIds);
  announceChange(tx, 'surveys');
  return getSurvey(tx, row.id, viewer);
}

export async function updateSurvey(tx, id, { name, kind, siteIds, archived }, viewer) {
  const row = await getSurveyRow(tx, id);
  if (kind && kind !== row.kind) throw invalid('kind', "A survey's kind cannot be changed");
  if (siteIds) await replaceSites(tx, id, siteIds);
  const columns = { ...nameColumns(name), archived: Number(archived ?? row.archived) };
  await tx.update('surveys').set(columns).where('id', '=', id).execute();
  announceChange(tx, 'surveys');
  return getSurvey(tx, id, viewer);
}

export async function rotateIntakeKey(tx, id, viewer) {
  await tx.update('surveys').set({ intakeKey: newIntakeKey() }).where('id', '=', id).execute();
  announceChange(tx, 'surveys');
  return getSurvey(tx, id, viewer);
}
