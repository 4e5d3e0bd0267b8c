// How feature code reaches data: every query starts out bound to one organisation. Names from other
// tables come from subqueries, which are bound in the same way, never from joins.

/** @typedef {ReturnType<typeof readScope>} Db One organisation's data, to read. Named `db`. */

export const readScope = (engine, orgId, kysely = engine.kysely) => ({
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
    ...readScope(engine, orgId, trx),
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

  return { tx, finish };
}
