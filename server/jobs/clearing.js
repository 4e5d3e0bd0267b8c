import { nextRows, wherePosition } from '../db/positions.js';

/** A stage that removes a table's rows: all the organisation's, or those that `narrow` leaves. */
export const clearing = ({ name, key, terms }, narrow = (query) => query) =>
  async function clear(tx, step) {
    const { rows, position } = await nextRows(narrow(tx.select(name), tx).select(key), key, step);
    if (rows.length === 0) return;
    if (terms)
      await tx.removeTerms(
        terms,
        rows.map((row) => row[key[0]]),
      );
    const rest = wherePosition(narrow(tx.remove(name), tx), key, '>', step.position);
    await wherePosition(rest, key, '<=', position).execute();
    return { rows: rows.length, position };
  };
