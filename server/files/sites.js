// The sites that a file names: finding them, adding them, and taking those back.
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { LIMITS } from '../../domain/limits.js';
import { nameKeyOf } from '../../domain/names.js';
import { plural } from '../../domain/text.js';
import { announceChange } from '../announcements.js';
import { rowById, rowsWhereIn } from '../db/rows.js';
import { invalid } from '../problems.js';
import { addSites } from '../sites/many-sites.js';
import { removeUnusedSites } from './unused-sites.js';

const NAMES_AT_ONCE = 200;

export function* inGroups(items, size = NAMES_AT_ONCE) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Each name's site, if it has one. Of twins, that is the one spelt the same, or else one in use. */
async function findSites(db, names) {
  const sites = db.select('sites').select(['id', 'name', 'nameKey', 'archived']);
  const keys = names.map(nameKeyOf);
  const found = (await rowsWhereIn(sites, 'nameKey', keys)).sort((a, b) => a.archived - b.archived);
  return names.map((name, at) => {
    const twins = found.filter(({ nameKey }) => nameKey === keys[at]);
    return twins.find((site) => site.name === name) ?? twins[0];
  });
}

/** The names that no site has, each in the first of its spellings. */
export async function unknownSites(db, names) {
  const unknown = new Map();
  for (const group of inGroups(names)) {
    const sites = await findSites(db, group);
    for (const name of group.filter((_, at) => !sites[at])) {
      if (!unknown.has(nameKeyOf(name))) unknown.set(nameKeyOf(name), name);
    }
    await yieldToOthers();
  }
  return [...unknown.values()];
}

const listOf = async (tx, surveyId) => JSON.parse((await rowById(tx, 'surveys', surveyId)).siteIds);

async function saveList(tx, surveyId, siteIds) {
  if (siteIds.length > LIMITS.surveySites) {
    throw invalid('site', `A survey can list at most ${plural(LIMITS.surveySites, 'site')}`);
  }
  const survey = tx.update('surveys').where('id', '=', surveyId);
  await survey.set({ siteIds: JSON.stringify(siteIds) }).execute();
  announceChange(tx, 'surveys');
}

/** Makes these the names of sites that the import's survey takes, and gives their ids. */
export async function provideSites(tx, { id: importId, surveyId }, names) {
  const known = await findSites(tx, names);
  await addSites(tx, { names: names.map((name) => ({ name })) });
  const sites = await findSites(tx, names);
  const created = sites.filter((_, at) => !known[at]).map(({ id }) => id);
  const list = new Set(await listOf(tx, surveyId));
  const isMissing = ({ id, archived }) => list.size > 0 && !list.has(id) && !archived;
  const unlisted = new Set(sites.filter(isMissing).map(({ id }) => id));
  if (unlisted.size > 0) await saveList(tx, surveyId, [...list, ...unlisted]);
  await tx.insert(
    'import_sites',
    [...new Set([...created, ...unlisted])].map((siteId) => ({
      importId,
      siteId,
      created: Number(created.includes(siteId)),
    })),
    (clash) => clash.doNothing(),
  );
  return sites.map(({ id }) => id);
}

/** Takes rows of `import_sites`. A site that has since been put to use stays as it is. */
export async function withdrawSites(tx, surveyId, added) {
  const answer = tx
    .select('responses')
    .select('seq')
    .whereRef('responses.siteId', '=', 'sites.id')
    .where('surveyId', '=', surveyId)
    .limit(1);
  const unanswered = await rowsWhereIn(
    tx.select('sites').select('id').where(answer, 'is', null),
    'id',
    added.map(({ siteId }) => siteId),
  );
  const leaving = new Set(unanswered.map(({ id }) => id));
  const list = await listOf(tx, surveyId);
  const rest = list.filter((id) => !leaving.has(id));
  // An empty list would open the survey to every site.
  if (rest.length > 0 && rest.length < list.length) await saveList(tx, surveyId, rest);
  const created = added.filter((site) => site.created).map(({ siteId }) => siteId);
  await removeUnusedSites(tx, created);
}
