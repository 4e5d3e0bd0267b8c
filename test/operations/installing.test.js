import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../../scripts/commands.js';
import { onCleanup } from '../support/cleanup.js';
import { eventually } from '../support/eventually.js';
import { createStorage } from '../support/storage.js';
import { assertRefused } from './support/refusal.js';

const INSTALL = 'scripts/install.js';
const preloading = (code) => ({
  NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(code)}`,
});
const OLD_NODE = preloading(`Object.defineProperty(process.versions, 'node', { value: '20.9.0' })`);
// This is how Node refuses an add-on that was compiled for another version.
const CHANGED_NODE = preloading(`const { dlopen } = process;
  process.dlopen = (module, file) => {
    if (!file.includes('sqlite')) return dlopen(module, file);
    throw Object.assign(new Error('NODE_MODULE_VERSION'), { code: 'ERR_DLOPEN_FAILED' });
  }`);

/** A folder with a stand-in for npm, which prints its arguments and lasts until its input ends. */
async function withStandIn(t) {
  const { dataDir: folder } = await createStorage(t);
  const env = { npm_execpath: join(folder, 'npm.cjs'), npm_config_loglevel: 'silent' };
  writeFileSync(
    env.npm_execpath,
    `console.log('npm', ...process.argv.slice(2)); process.stdin.resume()`,
  );
  return { folder, env };
}

const install = (env) =>
  spawnSync(process.execPath, [INSTALL], { cwd: ROOT, env, encoding: 'utf8' });

test('an install says that it is still working, and lets npm report errors', async (t) => {
  const { folder, env } = await withStandIn(t);
  mkdirSync(join(folder, 'server'));
  for (const name of ['scripts', 'server/check-node.js', 'package.json', 'package-lock.json']) {
    cpSync(join(ROOT, name), join(folder, name), { recursive: true });
  }
  const child = spawn(process.execPath, [INSTALL], { cwd: folder, env });
  onCleanup(t, () => child.stdin.end());
  let printed = '';
  child.stdout.on('data', (text) => (printed += text));
  await eventually(() => assert.match(printed, /npm install .*--loglevel=error[^]*Still working/), {
    timeout: 60_000,
  });
});

test('after a change of Node, a checkout rebuilds SQLite’s driver, and only then', async (t) => {
  const { env } = await withStandIn(t);
  assert.doesNotMatch(install(env).stdout, /rebuild/);
  assert.match(install({ ...env, ...CHANGED_NODE }).stdout, /^npm rebuild better-sqlite3/m);
});

test('the installed command says in one line how to rebuild it', async (t) => {
  const env = { PORT: '0', DATA_DIR: (await createStorage(t)).dataDir, ...CHANGED_NODE };
  await assertRefused([], env, /Run "npm rebuild better-sqlite3" in /);
});

test('a Node that is too old is named in one line', async () => {
  const line = await assertRefused(['--version'], OLD_NODE, /needs Node 20\.19 or later/);
  assert.equal(install(OLD_NODE).stderr, line);
});
