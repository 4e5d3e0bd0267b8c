import { storable } from '../../domain/text.js';
import { invalid } from '../problems.js';
import { inOrderAfter, positionOf } from './positions.js';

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
export function toPage(rows, limit, placeOf, toRecord) {
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(placeOf(rows[limit - 1]))).toString('base64url')
      : null;
  return { items: rows.slice(0, limit).map((row) => toRecord(row)), nextCursor };
}

/** `order.keys` maps each column of a unique sort key to NUMBER or TEXT. */
export async function keysetPage(query, order, { cursor, limit }, toRecord) {
  const columns = Object.keys(order.keys);
  const position = readCursor(cursor, Object.values(order.keys));
  const rows = await inOrderAfter(query, columns, order.direction, position)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => positionOf(row, columns), toRecord);
}

export const NEWEST_FIRST = { keys: { seq: NUMBER }, direction: 'desc' };
