import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { answer, idsOf } from '../support/fixtures.js';
import { runCommand, startServerProcess } from '../support/process.js';
import { createStorage, ENGINE, POSTGRES_ONLY } from '../support/storage.js';
import { assertConsistent, startWorkload } from './support/workload.js';

const SQLITE_ONLY = { skip: ENGINE !== 'sqlite' && 'needs SQLite' };

test('a backup taken under load restores to a working server', SQLITE_ONLY, async (t) => {
  const server = await startServerProcess(t);
  const workload = await startWorkload(t, server);
  await workload.seeMore('writes', 200);
  const earlier = idsOf(workload.acknowledged.responses);

  const storage = await createStorage(t);
  const file = path.join(storage.dataDir, 'survey-feedback.db');
  const { code, stdout, stderr } = await runCommand(['backup', file], server.storage.env);
  assert.equal(code, 0, stderr);
  assert.ok(stdout.includes(file));
  assert.deepEqual(await readdir(storage.dataDir), ['survey-feedback.db']);
  await workload.finish();

  const restored = await startServerProcess(t, { storage });
  const { responses } = await assertConsistent(await restored.signIn(workload.admin));
  const kept = new Set(idsOf(responses));
  assert.deepEqual(
    earlier.filter((id) => !kept.has(id)),
    [],
  );
  await answer(restored, workload.survey, 10);
});

test('a backup never replaces a file', SQLITE_ONLY, async (t) => {
  const { storage } = await startServerProcess(t);
  const file = path.join(storage.dataDir, 'notes.txt');
  await writeFile(file, 'Keep me');
  for (const target of [file, path.join(storage.dataDir, 'survey-feedback.db')]) {
    const { code, stderr } = await runCommand(['backup', target], storage.env);
    assert.equal(code, 1);
    assert.match(stderr, /^[^\n]*exists[^\n]*\n$/);
  }
  assert.equal(await readFile(file, 'utf8'), 'Keep me');
});

test('on PostgreSQL it points to pg_dump', POSTGRES_ONLY, async (t) => {
  const { storage } = await startServerProcess(t);
  const file = path.join(storage.dataDir, 'copy.db');
  const { code, stderr } = await runCommand(['backup', file], storage.env);
  assert.equal(code, 1);
  assert.match(stderr, /pg_dump/);
});
