// Reading and changing the rows whose columns have given values.
import { withEqual } from './filters.js';

export const rowWith = (db, table, values) =>
  withEqual(db.select(table).selectAll(), values).limit(1).executeTakeFirst();

export const updateWhere = (tx, table, values, changes) =>
  withEqual(tx.update(table).set(changes), values).execute();

export const removeWhere = (tx, table, values) => withEqual(tx.remove(table), values).execute();
