// Sites are archived and never deleted, but for those that came with an import that is undone.
import { announceChange } from '../announcements.js';
import { rowsWhereIn } from '../db/rows.js';

/** The tables with a foreign key to a site. A test holds this to the schema. */
export const TABLES_AT_SITES = [
  ...['responses', 'tickets', 'alerts', 'alert_rules', 'alert_site_reads'],
  ...['held_answers', 'import_sites'],
];
/** The columns that hold sites' ids in JSON. */
const LISTS_OF_SITES = { surveys: 'siteIds', members: 'scope', invites: 'scope' };

async function listedSites(tx) {
  const ids = new Set();
  for (const [table, column] of Object.entries(LISTS_OF_SITES)) {
    for (const row of await tx
      .select(table)
      .select(column)
      .where(column, 'is not', null)
      .execute()) {
      const list = JSON.parse(row[column]);
      for (const id of list.siteIds ?? list) ids.add(id);
    }
  }
  return ids;
}

/** Removes those of the sites that have no region or assignee, and that nothing refers to. */
export async function removeUnusedSites(tx, ids) {
  const firstIn = (table) =>
    tx.select(table).select('siteId').whereRef(`${table}.siteId`, '=', 'sites.id').limit(1);
  const bare = ['regionId', 'assigneeId', ...TABLES_AT_SITES.map(firstIn)].reduce(
    (sites, use) => sites.where(use, 'is', null),
    tx.select('sites').select('id'),
  );
  const listed = await listedSites(tx);
  const unlisted = ids.filter((id) => !listed.has(id));
  const unused = (await rowsWhereIn(bare, 'id', unlisted)).map(({ id }) => id);
  if (unused.length === 0) return;
  await tx.remove('sites').where('id', 'in', unused).execute();
  announceChange(tx, 'sites');
}
