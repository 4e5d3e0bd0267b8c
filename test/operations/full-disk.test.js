import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { onCleanup } from '../support/cleanup.js';
import { expectRefusal } from '../support/http.js';
import { startServerProcess } from '../support/process.js';
import { createStorage, ENGINE } from '../support/storage.js';
import { startWorkload } from './support/workload.js';

const DISK_BYTES = 64 * 2 ** 20;
const onLinux = ENGINE === 'sqlite' && process.platform === 'linux';
const LINUX = { skip: !onLinux && 'needs SQLite on Linux' };
const ROOT = { skip: !(onLinux && process.getuid() === 0) && 'needs SQLite, and root to mount' };

async function assertSurvives(t, server, { fill, free }) {
  const workload = await startWorkload(t, server);
  const { admin, survey } = workload;
  for (let round = 0; round < 2; round++) {
    await workload.seeMore('writes', 50);
    await fill();
    await workload.seeMore('unavailable', 50);
    // Larger than any scrap of room that the other writes have left.
    const answers = { long: '😀'.repeat(15_000) };
    expectRefusal(await server.intake({ intakeKey: survey.intakeKey, score: 0, answers }), 503);
    assert.ok((await admin.read('/kpis')).nps.count > 0, 'reading goes on');
    await free();
  }
  await workload.seeMore('writes', 50);
  await workload.finish();
  assert.equal(workload.counts.unreachable, 0);
  const check = await server.storage.query('pragma integrity_check');
  assert.deepEqual(check, [{ integrity_check: 'ok' }]);
}

test('a full disk refuses writes clearly, and they resume once there is room', ROOT, async (t) => {
  const storage = await createStorage(t);
  execFileSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_BYTES}`, 'tmpfs', storage.dataDir]);
  onCleanup(t, () => execFileSync('umount', [storage.dataDir]));
  const ballast = path.join(storage.dataDir, 'ballast');
  await assertSurvives(t, await startServerProcess(t, { storage }), {
    fill: () => assert.rejects(writeFile(ballast, Buffer.alloc(DISK_BYTES)), { code: 'ENOSPC' }),
    free: () => rm(ballast),
  });
});

test('so does a limit on file size, until it is lifted', LINUX, async (t) => {
  const server = await startServerProcess(t);
  const limit = (bytes) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
  await assertSurvives(t, server, { fill: () => limit(1024), free: () => limit('unlimited') });
});
