import { setImmediate as yieldToOthers } from 'node:timers/promises';

const KEYS_PER_QUERY = 250;

/** The query's first `wanted` rows among those whose unique `column` is in `keys`, in that order. */
export async function rowsAt(query, column, keys, wanted = Infinity) {
  const rows = [];
  for (let start = 0; start < keys.length && rows.length < wanted;) {
    if (start > 0) await yieldToOthers();
    // Enough to finish if nearly all of them match. With no ORDER BY, only one plan makes sense.
    const count = start === 0 ? Math.min(wanted + 4, KEYS_PER_QUERY) : KEYS_PER_QUERY;
    const some = keys.slice(start, (start += count));
    const found = await query.where(column, 'in', some).execute();
    const rowOf = new Map(found.map((row) => [row[column], row]));
    rows.push(...some.flatMap((key) => rowOf.get(key) ?? []));
  }
  return rows.slice(0, wanted);
}
