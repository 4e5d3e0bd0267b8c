import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const run = async (...command) => (await promisify(execFile)(...command)).stdout.trim();

async function freePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL on loopback, from the installation that `pg_config` names. */
export async function startPostgres() {
  const programs = await run('pg_config', ['--bindir']);
  const folder = await mkdtemp(path.join(tmpdir(), 'survey-feedback-postgres-'));
  const user = {};
  // PostgreSQL refuses to run as root.
  if (process.getuid() === 0) {
    user.uid = Number(await run('id', ['-u', 'postgres']));
    user.gid = Number(await run('id', ['-g', 'postgres']));
    await chown(folder, user.uid, user.gid);
  }
  const call = (program, ...args) =>
    run(path.join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...user });

  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -N 300`;
  const postgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    dataFolder: path.join(folder, 'data'),
    start: () => call('pg_ctl', '-l', 'log', '-o', options, 'start'),
    /** `fast` is an orderly shutdown; `immediate` is a crash, with recovery at the next start. */
    stop: (mode) => call('pg_ctl', '-m', mode, 'stop'),
    remove: () => postgres.stop('immediate').finally(() => rm(folder, { recursive: true })),
  };
  await call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  await postgres.start();
  return postgres;
}
