/** Writes that queue up during one turn of the event loop share a commit, and so one disk sync. */
export function groupCommits(kysely, sqlite, afterCommit) {
  let waiting = [];

  async function attempt(work, connection) {
    sqlite.exec('savepoint work');
    try {
      const result = await work(connection);
      sqlite.exec('release work');
      return { result };
    } catch (error) {
      // After a full disk SQLite has already rolled everything back.
      if (!sqlite.inTransaction) throw error;
      sqlite.exec('rollback to work; release work');
      return { error };
    }
  }

  async function commit(group, connection) {
    sqlite.exec('begin immediate');
    try {
      // A savepoint copies every page that it changes, and a lone write has no others to spare.
      if (group.length === 1) group[0].outcome = { result: await group[0].work(connection) };
      else for (const entry of group) entry.outcome = await attempt(entry.work, connection);
      sqlite.exec('commit');
      afterCommit();
    } finally {
      if (sqlite.inTransaction) sqlite.exec('rollback');
    }
  }

  async function flush() {
    const group = waiting;
    waiting = [];
    try {
      await kysely.connection().execute((connection) => commit(group, connection));
    } catch (error) {
      for (const entry of group) entry.outcome = { error };
    }
    for (const { outcome, resolve, reject } of group) {
      if (outcome.error) reject(outcome.error);
      else resolve(outcome.result);
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(flush);
    });
}
