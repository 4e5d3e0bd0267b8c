import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onCleanup } from './cleanup.js';
import { createVisitor } from './client.js';
import { testEnvironment } from './environment.js';
import { createStorage } from './storage.js';

const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));

export function launch(args, env, cli = CLI) {
  const child = spawn(process.execPath, [cli, ...args], { env, stdio: ['ignore', 'pipe', 'pipe'] });
  const printed = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr']) {
    child[stream].setEncoding('utf8').on('data', (chunk) => (printed[stream] += chunk));
  }
  const ended = once(child, 'close').then(([code, signal]) => ({ code, signal, ...printed }));
  return { child, printed, ended };
}

/** Runs a command of the program to its end: `{ code, signal, stdout, stderr }`. */
export const runCommand = (args, env = {}) => launch(args, env).ended;

const addressOf = ({ child, printed, ended }) =>
  new Promise((resolve, reject) => {
    child.stdout.on('data', function look() {
      const [, origin] = printed.stdout.match(/Listening on (http:\/\/[^/\s]+)\//) ?? [];
      if (!origin) return;
      child.stdout.off('data', look);
      resolve(origin);
    });
    ended.then(({ stdout, stderr }) => reject(new Error(`The server ended:\n${stdout}${stderr}`)));
  });

/** `node server/cli.js` as a child process on real time, ended with `t`. */
export async function startServerProcess(t, options = {}) {
  const storage = options.storage ?? (await createStorage(t));
  let environment = testEnvironment(storage, options.env);
  let running = null;

  const server = {
    url: null,
    storage,
    get pid() {
      return running.child.pid;
    },
    output: () => running.printed.stdout + running.printed.stderr,

    /** Starts on the same database and port as before, with any settings changed. */
    async start(changes) {
      environment = { ...environment, ...changes };
      running = launch([], environment, options.cli);
      server.url = await addressOf(running);
      environment.PORT = new URL(server.url).port;
    },
    /** Resolves once the process has gone, with `{ code, signal, stdout, stderr }`. */
    async kill(signal = 'SIGKILL') {
      running.child.kill(signal);
      const outcome = await running.ended;
      server.dropConnections();
      return outcome;
    },
    async restart(changes) {
      await server.kill('SIGTERM');
      await server.start(changes);
    },
    /** Another process on the same database. PostgreSQL only. */
    sibling: () => startServerProcess(t, { ...options, storage }),
  };

  onCleanup(t, () => running && server.kill());
  Object.assign(
    server,
    createVisitor(t, () => server.url),
  );
  await server.start();
  return server;
}
