import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { testEnvironment } from '../support/environment.js';
import { expectStatus } from '../support/http.js';
import { runCommand, startServerProcess } from '../support/process.js';
import { createStorage, ENGINE } from '../support/storage.js';
import { assertRefused } from './support/refusal.js';

test('--version and --help answer without a database', async () => {
  const { version } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));
  assert.equal((await runCommand(['--version'])).stdout, `${version}\n`);
  const { code, stdout } = await runCommand(['--help']);
  assert.equal(code, 0);
  for (const word of ['reset-code', 'backup', 'rebuild', 'move-to-postgres', 'DATA_DIR'])
    assert.ok(stdout.includes(word), word);
});

test('a mistyped command starts nothing', async (t) => {
  const storage = await createStorage(t);
  const { code } = await runCommand(['bakup', 'copy.db'], testEnvironment(storage));
  assert.equal(code, 1);
  assert.deepEqual(await readdir(storage.dataDir), []);
});

test('a bad setting stops the start with one line that names it', async (t) => {
  const storage = await createStorage(t);
  const bad = [
    { PORT: 'eighty' },
    { PORT: '70000' },
    { DATABASE_URL: 'mysql://127.0.0.1/feedback' },
    { PUBLIC_URL: 'feedback.example.org' },
    { PUBLIC_URL: 'https://feedback.example.org/?from=poster' },
    { ALLOW_SIGNUP: 'perhaps' },
    { RATE_LIMITS: 'some' },
    { TRUST_PROXY: 'my proxy' },
    { LOG_LEVEL: 'loud' },
    { MATTERMOST_URL: 'not an address', MATTERMOST_TOKEN: 'token' },
    { MATRIX_URL: 'ftp://127.0.0.1', MATRIX_TOKEN: 'token' },
  ];
  for (const setting of bad) {
    await assertRefused([], testEnvironment(storage, setting), RegExp(Object.keys(setting)[0]));
  }
  assert.deepEqual(await readdir(storage.dataDir), []);
});

test('so does a port in use, a data folder that is a file, or no database there', async (t) => {
  const { url, storage } = await startServerProcess(t);
  const other = await createStorage(t);
  await assertRefused([], testEnvironment(other, { PORT: new URL(url).port }), /PORT/);

  const file = path.join(storage.dataDir, 'file');
  await writeFile(file, '');
  await assertRefused([], { PORT: '0', DATA_DIR: file }, /DATA_DIR/);

  // What answers at this address is the test's own server, which is no PostgreSQL.
  const DATABASE_URL = `postgres://feedback:hunter2@${new URL(url).host}/feedback`;
  const line = await assertRefused([], { PORT: '0', DATABASE_URL }, /DATABASE_URL/);
  assert.doesNotMatch(line, /hunter2/);
});

test('PUBLIC_URL may be given as the app’s own address', async (t) => {
  const env = { PUBLIC_URL: 'https://feedback.example.org/app/' };
  const admin = await (await startServerProcess(t, { env })).signUp();
  assert.deepEqual(await admin.read('/address'), { publicUrl: 'https://feedback.example.org' });
});

test('only starting the server creates a database', async (t) => {
  const storage = await createStorage(t);
  const line = await assertRefused(['reset-code', 'a@example.org'], storage.env, /There is no /);
  if (ENGINE === 'sqlite') {
    assert.ok(line.includes(storage.dataDir));
    const copy = path.join(storage.dataDir, 'copy.db');
    await assertRefused(['backup', copy], storage.env, /There is no /);
  } else assert.deepEqual(await storage.tables(), []);
  assert.deepEqual(await readdir(storage.dataDir), []);
});

test('reset-code lets a locked-out admin back into a running server', async (t) => {
  const server = await startServerProcess(t);
  const { env, dataDir } = server.storage;
  const admin = await server.signUp();
  await assertRefused(['reset-code', 'nobody@example.org'], env, /nobody@example\.org/);

  const { stdout } = await runCommand(['reset-code', ` ${admin.email.toUpperCase()}`], env);
  if (ENGINE === 'sqlite') {
    for (const printed of [stdout, server.output()]) assert.ok(printed.includes(dataDir));
  }
  const [, code] = stdout.match(/: ([A-Z\d]{8,})$/m);
  const password = 'a new password';
  expectStatus(await server.post('/auth/reset', { code, password }), 200);
  await server.signIn({ email: admin.email, password });
  expectStatus(await admin.get('/me'), 401);
});

test('a database made by a newer release is refused and left as it is', async (t) => {
  const server = await startServerProcess(t);
  const { storage } = server;
  const { email } = await server.signUp();
  await server.kill('SIGTERM');
  await storage.query('insert into migrations select max(number) + 1 from migrations');

  const before = await storage.dump();
  for (const args of [[], ['reset-code', email]]) {
    await assertRefused(args, testEnvironment(storage), /newer release/);
  }
  assert.deepEqual(await storage.dump(), before);
});
