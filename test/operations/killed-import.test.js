import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { ALL_FOUR, exported, importFile, longFile, upload } from '../support/files.js';
import { addSurvey, finished } from '../support/fixtures.js';
import { expectStatus } from '../support/http.js';
import { startServerProcess } from '../support/process.js';
import { startTestServer } from '../support/server.js';
import { createStorage, POSTGRES_ONLY } from '../support/storage.js';

const ROWS = 30_000;
const PATIENT = { timeout: 120_000 };

async function scene(t) {
  const storage = await createStorage(t);
  const server = await startServerProcess(t, { storage, env: { TMPDIR: storage.dataDir } });
  const admin = await server.signUp();
  const count = async (table) => (await storage.query(`select count(*) as n from ${table}`))[0].n;
  return { server, storage, admin, count, survey: await addSurvey(admin) };
}

async function assertWhole({ storage, count }, admin, rows) {
  const comments = (await exported(admin, 'responses')).map(({ comment }) => comment);
  assert.deepEqual([comments.length, new Set(comments).size], [rows, rows]);
  const counted = `select sum(count) as n from day_counts where source = 'nps' and "siteId" = ''`;
  assert.equal((await storage.query(counted))[0].n, rows);
  assert.deepEqual([await count('sites'), await count('import_blocks')], [20, 0]);
}

async function killAfter({ server, count }, recorded) {
  await eventually(async () => (await count('responses')) > recorded, PATIENT);
  await server.kill();
  assert.ok((await count('responses')) < ROWS, 'The import ended before it was killed');
}

test('an import that is killed twice while it records ends whole', async (t) => {
  const running = await scene(t);
  const { server, admin, survey } = running;
  const job = expectStatus(await upload(admin, survey, longFile(ROWS), ALL_FOUR), 202);
  for (const recorded of [0, ROWS / 3]) {
    await killAfter(running, recorded);
    await server.start();
  }
  await finished(admin, job);
  await assertWhole(running, admin, ROWS);
});

test('another process finishes the import of one that is killed', POSTGRES_ONLY, async (t) => {
  const running = await scene(t);
  const { server, admin, survey } = running;
  const elsewhere = (await server.sibling()).as(admin);
  const job = expectStatus(await upload(admin, survey, longFile(ROWS), ALL_FOUR), 202);
  await killAfter(running, 0);
  await finished(elsewhere, job);
  await assertWhole(running, elsewhere, ROWS);
});

// Long rows take many writes to store.
const SLOW_TO_STORE = longFile(10_000, { comment: 'x'.repeat(1500) });

async function killBeforeAnswer({ server, admin, survey, count }) {
  const unanswered = assert.rejects(upload(admin, survey, SLOW_TO_STORE, ALL_FOUR));
  await eventually(async () => (await count('import_blocks')) > 0, PATIENT);
  await server.kill();
  await unanswered;
}

test('an import that is killed before it is answered leaves nothing', async (t) => {
  const running = await scene(t);
  const { storage, count } = running;
  await killBeforeAnswer(running);
  await startTestServer(t, { storage, now: Date.now() + 60_000 });
  await eventually(async () => (await count('imports')) === 0, PATIENT);
  for (const table of ['responses', 'sites', 'import_blocks']) assert.equal(await count(table), 0);
  assert.doesNotMatch((await readdir(storage.dataDir)).join(), /upload/);
});

test('and its file can be sent again at once', async (t) => {
  const running = await scene(t);
  const { server, admin, survey, count } = running;
  await killBeforeAnswer(running);
  await server.start();
  await importFile(admin, survey, SLOW_TO_STORE, ALL_FOUR);
  await eventually(async () => (await count('imports')) === 1, PATIENT);
  await assertWhole(running, admin, 10_000);
});
