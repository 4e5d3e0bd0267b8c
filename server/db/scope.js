// How feature code reaches data: every query starts out bound to one organisation, and for a member
// to what they may see. Names from other tables come from subqueries, never from joins.
import { partsInSight, selectInSight } from './sight.js';

/**
 * @typedef {object} Db One organisation's data, to read. Named `db`.
 * @property {Viewer} [viewer] Whose sight it has. The server's own work has none, and sees all.
 * @property {(table, part?) => object} select Starts a query of the rows in sight.
 * @property {(table, part?) => Part[]} parts What is in sight, in pieces that are quick to list.
 * @property {(viewer) => Db} as The same handle with a member's sight.
 * @property {Db} unscoped The same without one: for what follows from a record that is in sight.
 */
function withSight(handle, viewer, unscoped) {
  const bound = {
    ...handle,
    viewer,
    select: selectInSight(handle.select, viewer),
    parts: (table, part = {}) => partsInSight(viewer, table, part),
    as: (member) => withSight(handle, member, bound.unscoped),
  };
  return Object.assign(bound, { unscoped: unscoped ?? bound });
}

export const readScope = (engine, orgId) => withSight(reading(engine, orgId, engine.kysely));

const reading = (engine, orgId, kysely) => ({
  orgId,
  select: (table) => kysely.selectFrom(table).where(`${table}.orgId`, '=', orgId),
  organisationColumn: (column) =>
    kysely.selectFrom('organisations').select(column).where('id', '=', orgId),

  /**
   * The keys in a search index that meet all the needs, each need by any one of its terms. Null if
   * there are no needs, or more than `max` keys.
   */
  async keysWith(table, needs, max) {
    if (needs.length === 0) return null;
    const query = engine.terms.find(kysely, table, orgId, needs);
    const rows = await query.limit(max + 1).execute();
    return rows.length > max ? null : rows.map((row) => row.key);
  },
});

/**
 * @typedef {Db & object} Tx One write under the organisation's lock, with the methods below. Named
 *   `tx`. Statements run in the order given, and any that fails ends the write. For reads
 *   side by side use `allFinished`.
 * @property {object} organisation The locked row.
 * @property {number} now The time of everything in this write.
 */

/** `finish` saves what was changed on the organisation, and gives what is to follow the commit. */
export function writeScope(engine, trx, organisation, now) {
  const orgId = organisation.id;
  const changes = {};
  const announcements = [];
  const whenCommitted = [];

  function changeOrganisation(values) {
    Object.assign(changes, values);
    Object.assign(organisation, values);
  }

  const tx = {
    ...reading(engine, orgId, trx),
    organisation,
    now,
    changeOrganisation,
    removeOrganisation: () => trx.deleteFrom('organisations').where('id', '=', orgId).execute(),
    update: (table) => trx.updateTable(table).where(`${table}.orgId`, '=', orgId),
    remove: (table) => trx.deleteFrom(table).where(`${table}.orgId`, '=', orgId),

    /** The rows must all have the same columns. Resolves to how many were written. */
    async insert(table, rows, onConflict) {
      if (rows.length === 0) return 0;
      const own = rows.map((row) => ({ ...row, orgId }));
      tx.afterCommit(() => engine.noteWritten(table, rows.length));
      return engine.insertRows(trx, table, own, onConflict);
    },

    /** Puts entries, `{ key, terms }`, in a search index, in place of any with those keys. */
    async putTerms(table, entries) {
      if (entries.length > 0) await engine.terms.put(trx, table, orgId, entries);
    },

    removeTerms: (table, keys) => engine.terms.remove(trx, table, orgId, keys),

    /** Counters are taken under the lock, so they have no gaps and rise in commit order. */
    next(counter) {
      changeOrganisation({ [counter]: organisation[counter] + 1 });
      return organisation[counter];
    },

    afterCommit: (action) => void whenCommitted.push(action),

    /** Heard after the commit. See announcements.js for the audience. */
    announce(name, payload, audience) {
      announcements.push({ name, payload, audience });
    },
  };

  async function finish() {
    if (Object.keys(changes).length > 0) {
      await trx.updateTable('organisations').set(changes).where('id', '=', orgId).execute();
    }
    return { announcements, whenCommitted };
  }

  return { tx: withSight(tx), finish };
}
