import { sql } from 'kysely';
import { keywordsOf } from '../../domain/keywords.js';

/** Narrows to rows that have every word of `q` in one of their folded `columns`. */
export const withKeywords = (query, columns, q) =>
  keywordsOf(q).reduce((narrowed, word) => {
    const pattern = `%${word.replace(/[%_!]/g, '!$&')}%`;
    const has = (column) => sql`${sql.ref(column)} like ${pattern} escape '!'`;
    return narrowed.where((eb) => eb.or(columns.map(has)));
  }, query);

/** A text column in a form for which no index is used. */
export const unindexed = (column) => sql`${sql.ref(column)} || ''`;

/** The same for a number. */
export const unindexedNumber = (column) => (eb) => eb(column, '+', eb.lit(0));

/** Narrows by each of `values` that is set. */
export const withEqual = (query, values, refer = sql.ref) =>
  Object.entries(values).reduce(
    (narrowed, [column, value]) =>
      value === undefined ? narrowed : narrowed.where(refer(column), '=', value),
    query,
  );
