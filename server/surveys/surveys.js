import { may } from '../../domain/roles.js';
import { nameColumns, nameOf, pageByName, rowById } from '../db/names.js';
import { newId } from '../ids.js';
import { invalid, notFound, unknownId } from '../problems.js';
import { isoTime } from '../time.js';

const newIntakeKey = () => newId('k', 24);

const toSurvey = (row, siteIds, viewer) => ({
  id: row.id,
  orgId: row.orgId,
  name: row.name,
  kind: row.kind,
  siteIds,
  ...(may(viewer, 'administer') && { intakeKey: row.intakeKey }),
  archived: row.archived === 1,
  createdAt: isoTime(row.createdAt),
});

async function getSurveyRow(db, id) {
  const row = await rowById(db, 'surveys', id);
  if (!row) throw notFound('Survey');
  return row;
}

export async function getSurvey(db, id, viewer) {
  const row = await getSurveyRow(db, id);
  const sites = await db
    .select('survey_sites')
    .select(['siteId as id', nameOf(db, 'sites', 'survey_sites.siteId').as('name')])
    .where('surveyId', '=', id)
    .orderBy('position')
    .execute();
  const siteIds = sites.map((site) => site.id);
  return { ...toSurvey(row, siteIds, viewer), sites };
}

export function listSurveys(db, { archived = false, ...page }, viewer) {
  const siteIds = db
    .select('survey_sites')
    .select(({ fn, val, cast }) =>
      fn
        .agg('string_agg', ['siteId', cast(val(' '), 'text')])
        .orderBy('position')
        .as('ids'),
    )
    .whereRef('survey_sites.surveyId', '=', 'surveys.id');
  const query = db
    .select('surveys')
    .selectAll()
    .select(siteIds.as('siteIds'))
    .where('archived', '=', Number(archived));
  return pageByName(query, page, (row) => toSurvey(row, row.siteIds?.split(' ') ?? [], viewer));
}

async function replaceSites(tx, surveyId, givenIds) {
  const siteIds = [...new Set(givenIds)];
  await tx.remove('survey_sites').where('surveyId', '=', surveyId).execute();
  if (siteIds.length === 0) return;
  const known = await tx.select('sites').select('id').where('id', 'in', siteIds).execute();
  if (known.length < siteIds.length) throw unknownId('siteIds', 'Site');
  const rows = siteIds.map((siteId, position) => ({ surveyId, siteId, position }));
  await tx.insert('survey_sites', rows);
}

export async function createSurvey(tx, { name, kind, siteIds = [] }, viewer) {
  const row = {
    id: newId('v'),
    ...nameColumns(name),
    kind,
    intakeKey: newIntakeKey(),
    listsSites: Number(siteIds.length > 0),
    archived: 0,
    createdAt: tx.now,
  };
  await tx.insert('surveys', [row]);
  await replaceSites(tx, row.id, siteIds);
  return getSurvey(tx, row.id, viewer);
}

export async function updateSurvey(tx, id, { name, kind, siteIds, archived }, viewer) {
  const row = await getSurveyRow(tx, id);
  if (kind && kind !== row.kind) throw invalid('kind', "A survey's kind cannot be changed");
  if (siteIds) await replaceSites(tx, id, siteIds);
  const columns = {
    ...nameColumns(name),
    archived: Number(archived ?? row.archived),
    listsSites: siteIds ? Number(siteIds.length > 0) : row.listsSites,
  };
  await tx.update('surveys').set(columns).where('id', '=', id).execute();
  return getSurvey(tx, id, viewer);
}

export async function rotateIntakeKey(tx, id, viewer) {
  await tx.update('surveys').set({ intakeKey: newIntakeKey() }).where('id', '=', id).execute();
  return getSurvey(tx, id, viewer);
}
