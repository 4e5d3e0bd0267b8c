import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import which from 'which';
import { createStorage } from '../support/storage.js';

const skip = !which.sync('systemd-analyze', { nothrow: true }) && 'needs systemd-analyze';

test('systemd finds no fault in the unit that the manual gives', { skip }, async (t) => {
  const manual = await readFile(new URL('../../docs/server.md', import.meta.url), 'utf8');
  const [, unit] = manual.match(/```ini\n([^`]+)```/);
  const file = path.join((await createStorage(t)).dataDir, 'survey-feedback.service');

  // A line that it does not understand is only a warning, so its words count as well.
  async function verify(content) {
    await writeFile(file, content);
    const { status, stderr } = spawnSync('systemd-analyze', ['verify', file], { encoding: 'utf8' });
    return {
      status,
      faults: stderr.split('\n').filter((line) => line.includes('survey-feedback')),
    };
  }

  assert.deepEqual(await verify(unit), { status: 0, faults: [] });
  assert.equal((await verify(unit.replace('Restart=', 'Restrat='))).faults.length, 1);
});
