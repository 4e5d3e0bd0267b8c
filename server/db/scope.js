// The only way that feature code reaches data: every query starts out bound to one organisation.
// Names from other tables come from subqueries, which are bound in the same way, never from joins.

const ROWS_PER_INSERT = 500; // Keeps a statement under both engines' limits on parameters.

export const readScope = (kysely, orgId) => ({
  orgId,
  select: (table) => kysely.selectFrom(table).where(`${table}.orgId`, '=', orgId),
});

/** `organisation` is the locked row. `finish` saves what was changed on it. */
export function writeScope(trx, organisation, now) {
  const orgId = organisation.id;
  const changes = {};
  const announcements = [];

  function changeOrganisation(values) {
    Object.assign(changes, values);
    Object.assign(organisation, values);
  }

  const tx = {
    ...readScope(trx, orgId),
    organisation,
    now,
    changeOrganisation,
    update: (table) => trx.updateTable(table).where(`${table}.orgId`, '=', orgId),
    remove: (table) => trx.deleteFrom(table).where(`${table}.orgId`, '=', orgId),

    /** Resolves to how many rows were written. */
    async insert(table, rows, onConflict) {
      let written = 0;
      for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
        const some = rows.slice(start, start + ROWS_PER_INSERT).map((row) => ({ ...row, orgId }));
        const insert = trx.insertInto(table).values(some);
        const [result] = await (onConflict ? insert.onConflict(onConflict) : insert).execute();
        written += Number(result.numInsertedOrUpdatedRows);
      }
      return written;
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
      await trx.updateTable('organisations').set(changes).where('id', '=', orgId).execute();
    }
    return announcements;
  }

  return { tx, finish };
}
