import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { sql } from 'kysely';
import { keywordsOf } from '../../domain/keywords.js';
import { storable } from '../../domain/text.js';
import { invalid } from '../problems.js';

export const NUMBER = Number.isSafeInteger;
export const TEXT = (value) => typeof value === 'string' && storable(value) === value;

/** The position that a cursor holds, one value for each of `checks`; undefined on a first page. */
export function readCursor(cursor, checks) {
  if (cursor === undefined) return undefined;
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    const fits = Array.isArray(values) && values.length === checks.length;
    if (fits && checks.every((check, index) => check(values[index]))) return values;
  } catch {
    // Refused below, like any other text that is not a cursor.
  }
  throw invalid('cursor', 'cursor must be a nextCursor that this list gave');
}

/** `rows` has one more than `limit` if the list goes on. */
export function toPage(rows, limit, positionOf, toRecord) {
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(positionOf(rows[limit - 1]))).toString('base64url')
      : null;
  return { items: rows.slice(0, limit).map((row) => toRecord(row)), nextCursor };
}

/** Orders the query by the columns, starting after `position` if there is one. */
export function inOrderAfter(query, columns, direction, position) {
  const ordered = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query);
  if (!position) return ordered;
  const key = sql`(${sql.join(columns.map((column) => sql.ref(column)))})`;
  return ordered.where(key, direction === 'asc' ? '>' : '<', sql`(${sql.join(position)})`);
}

/** `order.keys` maps each column of a unique sort key to NUMBER or TEXT. */
export async function keysetPage(query, order, { cursor, limit }, toRecord) {
  const columns = Object.keys(order.keys);
  const position = readCursor(cursor, Object.values(order.keys));
  const rows = await inOrderAfter(query, columns, order.direction, position)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => columns.map((column) => row[column]), toRecord);
}

/** The `column` of the `count`th row of an ordered query; undefined if it has fewer. */
export async function valueAtRow(query, column, count) {
  const nth = query
    .clearSelect()
    .select(column)
    .limit(1)
    .offset(count - 1);
  return (await nth.executeTakeFirst())?.[column];
}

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

export const NEWEST_FIRST = { keys: { seq: NUMBER }, direction: 'desc' };

/** Narrows to rows whose folded `column` contains every word of `q`. */
export const withKeywords = (query, column, q) =>
  keywordsOf(q).reduce((narrowed, word) => {
    const pattern = `%${word.replace(/[%_!]/g, '!$&')}%`;
    return narrowed.where(sql`${sql.ref(column)} like ${pattern} escape '!'`);
  }, query);

/** Narrows by each of `values` that is set. */
export const withEqual = (query, values) =>
  Object.entries(values).reduce(
    (narrowed, [column, value]) =>
      value === undefined ? narrowed : narrowed.where(column, '=', value),
    query,
  );
