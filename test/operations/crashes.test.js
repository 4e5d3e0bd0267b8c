import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServerProcess } from '../support/process.js';
import { startWorkload } from './support/workload.js';

test('twenty kills under intake and ticket writes lose and double nothing', async (t) => {
  const server = await startServerProcess(t);
  const workload = await startWorkload(t, server);
  for (let kill = 0; kill < 20; kill++) {
    await workload.seeMore('writes', 30 + kill * 3);
    assert.equal((await server.kill('SIGKILL')).signal, 'SIGKILL');
    await server.start();
  }
  await workload.finish();
  assert.ok(workload.counts.unreachable >= 20);
});
