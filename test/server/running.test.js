import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join, relative } from 'node:path';
import { test } from 'node:test';
import { readSettings } from '../../server/settings.js';
import { testEnvironment } from '../support/environment.js';
import { eventually } from '../support/eventually.js';
import { addSurvey } from '../support/fixtures.js';
import { expectRefusal, expectStatus, send } from '../support/http.js';
import { runCommand, startServerProcess } from '../support/process.js';
import { startTestServer } from '../support/server.js';
import { createStorage } from '../support/storage.js';

test('with no settings it listens on 127.0.0.1:3000, with sign-up and rate limits on', () => {
  const { host, port, dataDir, databaseUrl, allowSignup, rateLimits } = readSettings({});
  assert.deepEqual(
    [host, port, relative('.', dataDir), allowSignup, rateLimits],
    ['127.0.0.1', 3000, 'data', true, true],
  );
  assert.ok(!databaseUrl);
});

const BAD_SETTINGS = {
  PORT: ['http', '70000', '-1', '80.5'],
  DATABASE_URL: ['mysql://127.0.0.1/surveys', 'surveys'],
  ALLOW_SIGNUP: ['perhaps'],
  RATE_LIMITS: ['perhaps'],
  TRUST_PROXY: ['my proxy', '10.0.0.0/99'],
  MATTERMOST_URL: ['chat'],
  MATRIX_URL: ['ftp://127.0.0.1'],
};

test('a bad setting is refused in one line that names it', () => {
  for (const [name, values] of Object.entries(BAD_SETTINGS)) {
    for (const value of values) {
      assert.throws(
        () => readSettings({ [name]: value }),
        { message: new RegExp(`^.*${name}.*$`) },
        `${name}=${value}`,
      );
    }
  }
});

test('a setting that cannot be used stops the start with one line that names it', async (t) => {
  const storage = await createStorage(t);
  const file = join(storage.dataDir, 'a file');
  await writeFile(file, '');
  const taken = new URL((await startTestServer(t)).url).port;
  for (const [name, value] of [
    ['ALLOW_SIGNUP', 'perhaps'],
    ['PORT', taken],
    ['DATA_DIR', file],
  ]) {
    const env = testEnvironment(storage, { DATABASE_URL: undefined, [name]: value });
    const { code, stderr } = await runCommand([], env);
    assert.equal(code, 1);
    assert.match(stderr, new RegExp(`^.*${name}.*\n$`));
  }
});

test('only starting the server creates a database, and each command says where it is', async (t) => {
  const storage = await createStorage(t);
  const env = { DATABASE_URL: undefined, DATA_DIR: relative('.', storage.dataDir) };
  const file = join(storage.dataDir, 'survey-feedback.db');
  const resetCode = (email) => runCommand(['reset-code', email], env);

  const refused = await resetCode('ada@example.org');
  assert.equal(refused.code, 1);
  assert.ok(refused.stderr.includes(file), refused.stderr);
  assert.deepEqual(await readdir(storage.dataDir), []);

  const server = await startServerProcess(t, { storage, env });
  assert.ok(server.output().includes(file), server.output());
  const { stdout, stderr } = await resetCode((await server.signUp()).email);
  assert.ok((stdout + stderr).includes(file), stdout + stderr);
});

test('reset-code lets a locked-out admin back in while the server runs', async (t) => {
  const server = await startServerProcess(t);
  const admin = await server.signUp();
  const printed = await runCommand(['reset-code', admin.email.toUpperCase()], server.storage.env);
  assert.equal(printed.code, 0, printed.stderr);
  const [code] = printed.stdout.match(/(?<=\s|^)[2-9A-Z]{8,}(?=[\s.]|$)/);
  const { member } = expectStatus(
    await server.post('/auth/reset', { code, password: 'a new password' }),
    200,
  );
  assert.deepEqual(member, admin.member);

  const unknown = await runCommand(['reset-code', 'nobody@example.org'], server.storage.env);
  assert.equal(unknown.code, 1);
  assert.match(unknown.stderr, /nobody@example\.org/);
});

test('SIGTERM finishes a request under way and then exits, despite open sockets', async (t) => {
  const server = await startServerProcess(t);
  const admin = await server.signUp();
  await admin.listen();
  const body = JSON.stringify({ intakeKey: (await addSurvey(admin)).intakeKey, score: 9 });
  const headers = {
    'content-type': 'application/json',
    'content-length': body.length,
    expect: '100-continue',
  };
  const underWay = request(`${server.url}/intake`, { method: 'POST', headers });
  const answered = once(underWay, 'response');
  await once(underWay, 'continue');

  const exited = server.kill('SIGTERM');
  await eventually(() =>
    send(server.url, 'GET', '/health').then(
      ({ status }) => status !== 200,
      () => true,
    ),
  );
  underWay.end(body);
  const [reply] = await answered;
  assert.equal(reply.resume().statusCode, 201);
  assert.equal((await exited).code, 0);

  await server.start();
  assert.equal((await admin.all('/responses')).length, 1);
});

test('the web build is served under /app/ only, and / leads there', async (t) => {
  const storage = await createStorage(t);
  const webRoot = join(storage.dataDir, 'web');
  await mkdir(webRoot);
  await writeFile(join(webRoot, 'index.html'), '<title>The app</title>');
  await writeFile(join(storage.dataDir, 'private.txt'), 'Not for the web');
  const server = await startTestServer(t, { storage, webRoot });

  assert.equal((await server.get('/')).headers.location, '/app/');
  for (const path of ['/app/', '/app/tickets/7'])
    assert.equal(await server.read(path), '<title>The app</title>');
  expectRefusal(await server.get('/index.html'), 404);
  for (const path of ['/app/../private.txt', '/app/%2e%2e/private.txt', '/app/%00', '/app/%']) {
    const { status, body } = await server.get(path);
    assert.ok(status < 500 && body !== 'Not for the web', `${path} answered ${status}`);
  }
});

test('without a web build the API still works', async (t) => {
  const storage = await createStorage(t);
  const server = await startTestServer(t, { storage, webRoot: join(storage.dataDir, 'absent') });
  expectStatus(await server.get('/health'), 200);
  expectRefusal(await server.get('/app/'), 404);
});
