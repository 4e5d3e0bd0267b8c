import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'kysely';
import { OperatorError, Problem } from '../problems.js';
import { pause } from '../time.js';
import { createChatLookups } from './chat-lookups.js';
import { createLookups } from './lookups.js';
import { hasLatestSchema, migrate } from './migrate.js';
import { openPostgres } from './postgres/engine.js';
import { createQueues } from './queues.js';
import { readScope, writeScope } from './scope.js';
import { openSqlite } from './sqlite/engine.js';

const JOB_RETRY_MS = 1000;
const ANSWER_LIMIT_MS = 4000;

async function openEngine(
  { databaseUrl, dataDir },
  { create, alone = create, log, progress, clock },
) {
  let engine;
  try {
    engine = databaseUrl
      ? openPostgres({ databaseUrl, log })
      : openSqlite({ dataDir, create, alone, log });
    if (create) await migrate(engine, progress, clock);
    await engine.schemaIsReady();
    return { engine, isUpToDate: create || (await hasLatestSchema(engine)) };
  } catch (error) {
    await engine?.close();
    if (error instanceof OperatorError) throw error;
    const setting = databaseUrl ? 'DATABASE_URL' : `DATA_DIR ${dataDir}`;
    throw new OperatorError(`${setting} cannot be opened: ${error.message || error.code}`);
  }
}

function answersInTime({ kysely }) {
  const asking = sql`select count(*) from migrations`.execute(kysely).then(
    () => true,
    () => false,
  );
  return Promise.race([asking, delay(ANSWER_LIMIT_MS, false, { ref: false })]);
}

/**
 * `create` also migrates, and tells `progress` of an upgrade; without it the database must exist.
 * `alone`, which `create` implies, refuses an SQLite folder that another such caller has open.
 * `onCommit` gets announcements.
 */
export async function openDatabase(settings, options) {
  const { clock, log, onCommit = () => {} } = options;
  const { engine, isUpToDate } = await openEngine(settings, options);
  // Waiting here rather than on the row lock keeps one busy organisation from filling the pool.
  const writes = createQueues(
    async (error) => engine.isUnavailable(error) && !(await answersInTime(engine)),
  );
  const stopping = new AbortController();
  const jobs = [];

  async function commit(orgId, work, { prepare, evenIfDeleted } = {}) {
    const { result, announcements, whenCommitted } = await engine.transaction(async (trx) => {
      await prepare?.(trx);
      const organisation = await engine
        .lockRow(trx.selectFrom('organisations').selectAll().where('id', '=', orgId))
        .executeTakeFirst();
      if (!organisation || (organisation.deletedAt && !evenIfDeleted)) {
        throw new Problem('organisation_deleted', 'This organisation has been deleted');
      }
      const { tx, finish } = writeScope(engine, trx, organisation, Math.floor(clock()));
      return { result: await work(tx), ...(await finish()) };
    });
    for (const action of whenCommitted) action();
    if (announcements.length > 0) onCommit(orgId, announcements);
    return result;
  }

  async function keepLeading(name, job) {
    const { signal } = stopping;
    while (!signal.aborted) {
      try {
        await engine.whileLeader(name, job, signal);
      } catch (err) {
        if (!signal.aborted)
          log.warn({ err }, `Background work stopped and will start again: ${name}`);
      }
      await pause(JOB_RETRY_MS, signal);
    }
  }

  return {
    location: engine.location,
    isUpToDate,
    blocksProcess: engine.blocksProcess,
    lookups: { ...createLookups(engine.kysely), ...createChatLookups(engine.kysely) },
    answersInTime: () => answersInTime(engine),
    read: (orgId) => readScope(engine, orgId),

    /** Runs `work(tx)` under the organisation's lock, and resolves once it is on disk. */
    write: (orgId, work, how) => writes.add(orgId, () => commit(orgId, work, how)),

    createOrganisation: (row, work) =>
      commit(row.id, work, {
        prepare: (trx) => trx.insertInto('organisations').values(row).execute(),
      }),

    /** Keeps `job(signal)` running in exactly one process. It must end when `signal` aborts. */
    lead: (name, job) => void jobs.push(keepLeading(name, job)),

    isUnavailable: engine.isUnavailable,
    isMissingParent: engine.isMissingParent,
    linkProcesses: engine.linkProcesses,
    backup: engine.backup,

    async close() {
      stopping.abort();
      await Promise.all(jobs);
      await writes.finished();
      await engine.close();
    },
  };
}
