import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { digest } from '../../server/digest.js';
import { startRebuild } from '../../server/rebuild.js';
import { PLATFORMS } from '../chat/support/platforms.js';
import { untilPosted, untilReplies, withThread } from '../chat/support/scene.js';
import { openMany, times } from '../support/bulk.js';
import { newPerson } from '../support/client.js';
import {
  addComment,
  addSurvey,
  answer,
  finished,
  setScope,
  together,
} from '../support/fixtures.js';
import { expectStatus } from '../support/http.js';
import { launch, runCommand, startServerProcess } from '../support/process.js';
import { createWorld } from '../support/route-requests.js';
import { startTestServer } from '../support/server.js';
import { createStorage, POSTGRES_ONLY } from '../support/storage.js';
import { assertRefused } from './support/refusal.js';
import { readEverything } from './upgrade/reads.js';

const MOVE = ['move-to-postgres'];

const onSqlite =
  (start) =>
  (t, { env, ...options } = {}) =>
    start(t, { ...options, env: { ...env, DATABASE_URL: '' } });

function inOriginal({ dataDir }, use) {
  const sqlite = new Sqlite(path.join(dataDir, 'survey-feedback.db'));
  try {
    return use(sqlite);
  } finally {
    sqlite.close();
  }
}

/** SQLite's `-shm` file is an index of its log, which every reader writes. */
async function filesOf({ dataDir }) {
  const contentOf = async (name) =>
    name.endsWith('-shm') || digest(await readFile(path.join(dataDir, name), 'latin1'));
  return Promise.all((await readdir(dataDir)).map(async (name) => [name, await contentOf(name)]));
}

async function move({ storage }) {
  const before = await filesOf(storage);
  const { code, stdout, stderr } = await runCommand(MOVE, storage.env);
  assert.equal(code, 0, stderr);
  assert.match(stdout, /^Copied [\d,]+ rows/);
  assert.match(stderr, /Copying.*100%[^]*Checking.*100%[^]*Indexing.*100%/);
  assert.deepEqual(await filesOf(storage), before);
}

async function answerMany(server, survey, count) {
  for (let first = 0; first < count; first += 100) {
    await together(100, (index) =>
      answer(server, survey, 9, { comment: `Café ${first + index}!` }),
    );
  }
}

test(
  'every row comes across, and tokens, keys, codes and searches work',
  POSTGRES_ONLY,
  async (t) => {
    const server = await onSqlite(startTestServer)(t, { now: '2026-03-10T12:00:00Z' });
    const worlds = [await createWorld(server, 'Ours'), await createWorld(server, '厕所 "\\ 🚻')];
    const [{ admin, manager, ids, intakeKey }] = worlds;
    await setScope(admin, manager, { regionIds: [ids.region] });
    const survey = await addSurvey(admin, { form: { enabled: true } });
    await answerMany(server, survey, 600);
    // Past the head of the list, a ticket is found by its terms alone.
    await openMany(
      server,
      admin,
      times(600, (index) => ({ title: `Leak ${index}!` })),
    );
    const { code } = await admin.create('/invites', { role: 'staff' });
    const retried = { intakeKey, score: 7, requestId: 'once' };
    const receipt = expectStatus(await server.intake(retried), 201);
    const readers = worlds.map((world) => world.admin);
    const before = await Promise.all(readers.map(readEverything));
    await server.stop();

    await move(server);
    const inOrder = (rows) => rows.map((row) => JSON.stringify(Object.entries(row).sort())).sort();
    for (const [table, rows] of Object.entries(await server.storage.dump())) {
      if (/_terms$|^socket_io/.test(table)) continue;
      const original = inOriginal(server.storage, (db) =>
        db.prepare(`select * from ${table}`).all(),
      );
      assert.deepEqual(inOrder(rows), inOrder(original), table);
    }

    await server.start(server.storage.env);
    assert.match(server.database.location, /^PostgreSQL/);
    assert.deepEqual(await Promise.all(readers.map(readEverything)), before);
    assert.equal((await admin.all('/responses', { q: 'cafe 117!' })).length, 1);
    assert.equal((await admin.all('/tickets', { q: 'leak 599!' })).length, 1);
    const terms = () => server.storage.query('select * from response_terms order by "orgId", key');
    const copied = await terms();
    await finished(admin, await server.database.write(admin.organisation.id, startRebuild));
    assert.deepEqual(await terms(), copied);

    assert.deepEqual(expectStatus(await server.intake(retried), 200), receipt);
    await answerMany(server, survey, 300);
    expectStatus(await server.get(`/f/${survey.formCode}`), 200);
    expectStatus(await server.post('/auth/invite', { code, ...newPerson('Jo') }), 201);
    assert.deepEqual((await server.signIn(manager)).member.siteIds, [ids.site]);
  },
);

test('a job that a killed server left goes on after the move', POSTGRES_ONLY, async (t) => {
  const server = await onSqlite(startServerProcess)(t);
  const admin = await server.signUp();
  const survey = await addSurvey(admin);
  await answerMany(server, survey, 3000);
  const kept = await answer(server, survey, 5);
  const job = expectStatus(await admin.post('/responses/erase', { filter: { q: 'cafe' } }), 202);
  await server.kill();

  await move(server);
  assert.deepEqual(await server.storage.query('select state from jobs'), [{ state: 'running' }]);
  await server.start(server.storage.env);
  await finished(admin, job);
  assert.deepEqual(await server.storage.query('select id from responses'), [{ id: kept }]);
  assert.equal((await admin.read('/kpis')).nps.count, 1);
});

for (const platform of PLATFORMS) {
  test(`a thread on ${platform.name} carries on both ways`, POSTGRES_ONLY, async (t) => {
    const scene = await withThread(t, platform, onSqlite(startTestServer));
    const { server, admin, channel, ticket, rootId } = scene;
    await server.stop();
    await channel.reply(rootId, 'Written during the move');
    await move(server);
    await server.start(server.storage.env);
    await untilReplies(admin, ticket, ['Written during the move']);
    await addComment(admin, ticket);
    assert.equal((await untilPosted(channel, 2))[1].rootId, rootId);
  });
}

test('a killed move leaves the database empty, and can be run again', POSTGRES_ONLY, async (t) => {
  const server = await onSqlite(startTestServer)(t);
  const admin = await server.signUp();
  await server.stop();
  inOriginal(server.storage, (db) =>
    db.exec(`with recursive numbers (n) as (select 1 union all select n + 1 from numbers limit 50000)
      insert into requests select id, n, n, n from organisations, numbers`),
  );
  for (const stage of ['Copying', 'Checking']) {
    const { child, printed, ended } = launch(MOVE, server.storage.env);
    child.stderr.on('data', () => printed.stderr.includes(stage) && child.kill('SIGKILL'));
    assert.equal((await ended).signal, 'SIGKILL');
    assert.deepEqual(await server.storage.tables(), []);
  }
  await move(server);
  await server.start(server.storage.env);
  await server.signIn(admin);
});

test('a copy that differs from the original is given up', POSTGRES_ONLY, async (t) => {
  const server = await onSqlite(startTestServer)(t);
  await server.signUp();
  await server.stop();
  // SQLite lets a text column hold bytes, which PostgreSQL would store as other text.
  inOriginal(server.storage, (db) => db.exec(`update members set name = x'4a6f'`));
  const { code, stderr } = await runCommand(MOVE, server.storage.env);
  assert.equal(code, 1);
  assert.match(stderr, /^Nothing was moved.*members differs/m);
  assert.deepEqual(await server.storage.tables(), []);
});

test('it refuses a database that is not empty', POSTGRES_ONLY, async (t) => {
  const server = await onSqlite(startTestServer)(t);
  const { storage } = server;
  await server.stop();
  await storage.query('create table invoices (id integer)');
  await assertRefused(MOVE, storage.env, /is not empty/);
  await storage.query('drop table invoices');
  await runCommand(MOVE, storage.env);
  await assertRefused(MOVE, storage.env, /is not empty/);
});

test('it refuses a missing, running or outdated original, and no PostgreSQL', async (t) => {
  const storage = await createStorage(t);
  const other = await startTestServer(t);
  // What answers at this address is the test's own server, which is no PostgreSQL.
  const DATABASE_URL = `postgres://feedback:hunter2@${new URL(other.url).host}/feedback`;
  const env = { ...storage.env, DATABASE_URL };
  await assertRefused(MOVE, { DATA_DIR: storage.dataDir }, /Set DATABASE_URL/);
  await assertRefused(MOVE, env, /There is no database/);
  assert.deepEqual(await readdir(storage.dataDir), []);

  const server = await onSqlite(startServerProcess)(t, { storage });
  await assertRefused(MOVE, env, /in use by another server/);
  await server.kill('SIGTERM');
  assert.doesNotMatch(
    await assertRefused(MOVE, env, /Nothing was moved to DATABASE_URL/),
    /hunter2/,
  );
  inOriginal(storage, (db) => db.exec('delete from migrations where number > 2'));
  await assertRefused(MOVE, env, /earlier release/);
});
