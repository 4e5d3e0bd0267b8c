import { may } from '../../domain/roles.js';
import { announceChange } from '../announcements.js';
import { nameColumns, pageByName, whereArchived } from '../db/names.js';
import { rowById } from '../db/rows.js';
import { inBoth } from '../db/sight.js';
import { digest } from '../digest.js';
import { newId } from '../ids.js';
import { fieldProblem, invalid, notFound, unknownId } from '../problems.js';
import { isoTime } from '../time.js';
import { formOf, mergeForm } from './form-settings.js';

const newIntakeKey = () => newId('k', 24);
const newFormCode = () => newId('f', 14);

const toSurvey = (row, viewer) => ({
  id: row.id,
  orgId: row.orgId,
  name: row.name,
  kind: row.kind,
  siteIds: inBoth(JSON.parse(row.siteIds), viewer.siteIds),
  anonymous: row.anonymous === 1,
  form: formOf(row),
  ...(may(viewer, 'administer') && { intakeKey: row.intakeKey, formCode: row.formCode }),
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

export async function createSurvey(
  tx,
  { name, kind, siteIds = [], anonymous = false, form },
  viewer,
) {
  const row = {
    id: newId('v'),
    ...nameColumns(name),
    kind,
    intakeKey: newIntakeKey(),
    siteIds: await siteList(tx, siteIds),
    anonymous: Number(anonymous),
    form: mergeForm({ kind, anonymous, form: '{}' }, form),
    formCode: newFormCode(),
    archived: 0,
    createdAt: tx.now,
  };
  await tx.insert('surveys', [row]);
  announceChange(tx, 'surveys');
  return getSurvey(tx, row.id, viewer);
}

async function setColumns(tx, id, columns, viewer) {
  await tx.update('surveys').set(columns).where('id', '=', id).execute();
  announceChange(tx, 'surveys');
  return getSurvey(tx, id, viewer);
}

export async function updateSurvey(tx, id, changes, viewer) {
  const row = await getSurveyRow(tx, id);
  const { name, kind, siteIds, archived = row.archived, anonymous = row.anonymous } = changes;
  if (kind && kind !== row.kind) throw invalid('kind', "A survey's kind cannot be changed");
  if (row.anonymous && !anonymous) {
    const message = 'An anonymous survey stays anonymous, as its respondents were promised';
    throw fieldProblem('stays_anonymous', 'anonymous', message);
  }
  const columns = {
    ...nameColumns(name),
    archived: Number(archived),
    anonymous: Number(anonymous),
    form: mergeForm({ ...row, anonymous }, changes.form),
  };
  if (siteIds) columns.siteIds = await siteList(tx, siteIds);
  return setColumns(tx, id, columns, viewer);
}

export const rotateIntakeKey = (tx, id, viewer) =>
  setColumns(tx, id, { intakeKey: newIntakeKey() }, viewer);

export const rotateFormCode = (tx, id, viewer) =>
  setColumns(tx, id, { formCode: newFormCode() }, viewer);

/** Opens the posters of every site, whose names the form's link alone must not give away. */
export const posterKeyOf = ({ id, intakeKey, formCode }) =>
  digest(`${id} ${intakeKey} ${formCode}`).slice(0, 22);

export const getPosterKey = async (db, id) => ({ key: posterKeyOf(await getSurveyRow(db, id)) });
