// The only way that feature code reaches data: every query starts out bound to one organisation.
// Names from other tables come from subqueries, which are bound in the same way, never from joins.
import { blocksAround, blocksCovering } from './terms.js';

export const readScope = (engine, orgId, kysely = engine.kysely) => ({
  orgId,
  select: (table) => kysely.selectFrom(table).where(`${table}.orgId`, '=', orgId),

  /**
   * The keys in `after < key <= through` whose terms meet all the needs (see terms.js), ascending.
   * Null if there are no needs, or more than `max` keys.
   */
  async keysWith(table, needs, range, max) {
    if (needs.length === 0) return null;
    // Blocks cost more than they save unless they rule out most of the keys.
    const inRange =
      range.after > range.through / 2 ? [...needs, blocksCovering(orgId, range)] : needs;
    const query = engine.terms.find(kysely, table, orgId, inRange, range);
    const rows = await query.limit(max + 1).execute();
    if (rows.length > max) return null;
    return [...new Set(rows.map((row) => row.key))].sort((a, b) => a - b);
  },
});

/** `organisation` is the locked row. `finish` saves what was changed on it. */
export function writeScope(engine, trx, organisation, now) {
  const orgId = organisation.id;
  const changes = {};
  const announcements = [];

  function changeOrganisation(values) {
    Object.assign(changes, values);
    Object.assign(organisation, values);
  }

  const tx = {
    ...readScope(engine, orgId, trx),
    organisation,
    now,
    changeOrganisation,
    update: (table) => trx.updateTable(table).where(`${table}.orgId`, '=', orgId),
    remove: (table) => trx.deleteFrom(table).where(`${table}.orgId`, '=', orgId),

    /** Runs a change whose result is not needed. If it fails, so does the transaction. */
    send: (query) => engine.send(trx, query),

    /** The rows must all have the same columns. Resolves to how many were written. */
    async insert(table, rows, onConflict) {
      if (rows.length === 0) return 0;
      const own = rows.map((row) => ({ ...row, orgId }));
      return engine.insertRows(trx, table, own, onConflict);
    },

    /** Puts entries, `{ key, terms }`, in a search index. */
    addTerms(table, entries) {
      const placed = entries.map(({ key, terms }) => ({
        key,
        terms: [...terms, ...blocksAround(orgId, key)],
      }));
      return engine.terms.add(trx, table, orgId, placed);
    },

    /** Counters are taken under the lock, so they have no gaps and rise in commit order. */
    next(counter) {
      changeOrganisation({ [counter]: organisation[counter] + 1 });
      return organisation[counter];
    },

    /** Heard after the commit. `alsoTo` names members who hear it whatever their role. */
    announce(name, payload, alsoTo = []) {
      announcements.push({ name, payload, alsoTo: alsoTo.filter(Boolean) });
    },
  };

  async function finish() {
    if (Object.keys(changes).length > 0) {
      await tx.send(trx.updateTable('organisations').set(changes).where('id', '=', orgId));
    }
    return announcements;
  }

  return { tx, finish };
}
