// Reading rows in order from several sites, which no one index has in order. A few are gathered
// through the sites' index and sorted. If they are many, a walk down the whole list soon meets enough.
import { unindexed } from './filters.js';
import { hasAtMost } from './rows.js';

const FEW = 2500;

const rowByRow = (column, values) => (values.length > 1 ? unindexed(column) : column);

/**
 * The `query` for one part of a table. `bound` adds the conditions that its indexes cover, and
 * `rest` any that the caller will add, to skip the pages that have been read.
 */
export async function pathTo(db, table, part, bound, rest = (query) => query) {
  const lists = Object.values(part).filter(Boolean);
  const isScattered = lists.length > 0 && lists.every((values) => values.length > 1);
  const isGathered = isScattered && (await hasAtMost(rest(bound(db.select(table, part))), FEW));
  return { query: bound(db.select(table, part, isGathered ? undefined : rowByRow)), isGathered };
}

/** The first `wanted` of the rows that several paths gave, by a unique number column. */
export function mergeRows(lists, column, direction, wanted) {
  if (lists.length === 1) return lists[0];
  const sign = direction === 'asc' ? 1 : -1;
  const distinct = new Map(lists.flat().map((row) => [row[column], row]));
  return [...distinct.values()].sort((a, b) => sign * (a[column] - b[column])).slice(0, wanted);
}
