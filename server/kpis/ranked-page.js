import { NUMBER, readCursor, TEXT, toPage } from '../db/paging.js';

/** The entries that can be on the page, whatever their names: only those names are then read. */
function contenders(entries, afterRank = -Infinity, limit) {
  const laterRanks = entries.map(({ rank }) => rank).filter((rank) => rank > afterRank);
  const lastRank = Int32Array.from(laterRanks).sort()[limit] ?? Infinity;
  return entries.filter(({ rank }) => rank >= afterRank && rank <= lastRank);
}

function comparePositions(a, b) {
  const index = a.findIndex((value, place) => value !== b[place]);
  if (index === -1) return 0;
  return a[index] < b[index] ? -1 : 1;
}

/**
 * A page of `entries`, each with the `id` of a row of `table` and a whole number for its `rank`:
 * lowest first, then by name. They come back with that `name`.
 */
export async function rankedPage(db, table, entries, { cursor, limit }) {
  const after = readCursor(cursor, [NUMBER, TEXT, TEXT]);
  const entryOf = new Map(contenders(entries, after?.[0], limit).map((one) => [one.id, one]));
  const named = await db
    .select(table)
    .select(['id', 'name', 'sortKey'])
    .where('id', 'in', [...entryOf.keys()])
    .execute();
  const positionOf = ({ id, sortKey }) => [entryOf.get(id).rank, sortKey, id];
  const ranked = named
    .map((row) => ({ ...row, position: positionOf(row) }))
    .filter(({ position }) => !after || comparePositions(position, after) > 0)
    .sort((a, b) => comparePositions(a.position, b.position));
  return toPage(ranked, limit, positionOf, ({ id, name }) => ({ ...entryOf.get(id), name }));
}
