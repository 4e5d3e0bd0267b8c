import { open, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { email as emailField } from '../domain/inputs/accounts.js';
import { plural } from '../domain/text.js';
import { issueResetCode } from './accounts/codes.js';
import { openDatabase } from './db/database.js';
import { copyToPostgres } from './db/move.js';
import { JOB_KINDS } from './job-kinds.js';
import { finishJobs } from './jobs/runner.js';
import { createLog } from './log.js';
import { OperatorError } from './problems.js';
import { createProgress } from './progress.js';
import { startRebuild } from './rebuild.js';
import { indexResponses } from './responses/terms.js';
import { readSettings } from './settings.js';
import { indexTickets } from './tickets/search.js';

const CLIENT_LIMIT_MS = 20_000;
const STOP_LIMIT_MS = 25_000;

/** Neither a client that never finishes nor a database that never answers may keep the server up. */
async function stopAndExit(server) {
  setTimeout(() => server.app.server.closeAllConnections(), CLIENT_LIMIT_MS);
  setTimeout(() => {
    console.error('Stopped without waiting any longer for the database.');
    process.exit(1);
  }, STOP_LIMIT_MS);
  await server.stop();
  process.exit(0);
}

export async function serve() {
  const settings = readSettings(process.env);
  const { startServer } = await import('./start.js');
  const server = await startServer(settings, { progress: createProgress() });
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => stopAndExit(server));
  console.log(`Database: ${server.database.location}`);
  console.log(`Listening on ${server.url}/app/`);
}

async function withDatabase(use, { alone } = {}) {
  const database = await openDatabase(readSettings(process.env), {
    alone,
    clock: Date.now,
    log: createLog('warn'),
  });
  try {
    console.log(`Database: ${database.location}`);
    await use(database);
  } finally {
    await database.close();
  }
}

function requireUpToDate({ isUpToDate }) {
  if (isUpToDate) return;
  throw new OperatorError(
    'This database is from an earlier release. Start the server to upgrade it.',
  );
}

export const printResetCode = (typedEmail) =>
  withDatabase(async (database) => {
    requireUpToDate(database);
    const email = emailField.safeParse(typedEmail).data;
    const member = email && (await database.lookups.memberByEmail(email));
    if (!member) throw new OperatorError(`No member has the email ${typedEmail}`);
    const { code } = await database.write(member.orgId, (tx) =>
      issueResetCode(tx, member.id, null),
    );
    console.log(`Reset code: ${code}`);
    console.log('It works once, for 24 hours, from the Sign in screen.');
  });

export const backUp = (file) =>
  withDatabase(async (database) => {
    const target = resolve(file);
    const refuse = ({ code, message }) => {
      const cause = code === 'EEXIST' ? 'it already exists' : message;
      throw new OperatorError(`Cannot back up to ${target}: ${cause}`);
    };
    const handle = await open(target, 'wx', 0o600).catch(refuse);
    await handle.close();
    try {
      await database.backup(target);
    } catch (error) {
      await rm(target);
      refuse(error);
    }
    console.log(`Backup: ${target}`);
  });

async function rebuildAll(database) {
  requireUpToDate(database);
  for (const { id } of await database.lookups.organisationsWithoutJob('rebuild')) {
    await database.write(id, startRebuild);
  }
  const progress = createProgress();
  await finishJobs({ database, jobKinds: JOB_KINDS }, 'rebuild', (...far) =>
    progress('Rebuilding', ...far),
  );
  console.log('Counts and search terms are rebuilt.');
}

export const rebuild = () => withDatabase(rebuildAll, { alone: true });

export async function moveToPostgres() {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl) {
    throw new OperatorError('Set DATABASE_URL to the empty PostgreSQL database to move to');
  }
  const { rows, from, to } = await copyToPostgres(settings, {
    indexers: { responses: indexResponses, tickets: indexTickets },
    progress: createProgress(),
    log: createLog('warn'),
  });
  console.log(`Copied ${plural(rows, 'row')} from ${from} to ${to}, and checked them.`);
  console.log('Start the server with DATABASE_URL set. The SQLite database is unchanged.');
}
