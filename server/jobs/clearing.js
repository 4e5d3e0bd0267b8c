import { nextRows, positionOf, wherePosition } from '../db/positions.js';

/** A stage that removes a table's rows: all the organisation's, or the first run that `narrow` leaves. */
export const clearing = ({ name, key, terms }, narrow = (query) => query) =>
  async function clear(tx, step) {
    const { rows, position } = await nextRows(narrow(tx.select(name), tx).select(key), key, step);
    if (rows.length === 0) return;
    if (terms)
      await tx.removeTerms(
        terms,
        rows.map((row) => row[key[0]]),
      );
    const rest = wherePosition(tx.remove(name), key, '>', step.position);
    await wherePosition(rest, key, '<=', positionOf(rows.at(-1), key)).execute();
    return { rows: rows.length, position };
  };
