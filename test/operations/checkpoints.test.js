import assert from 'node:assert/strict';
import { open, readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { addSurvey, answer, together } from '../support/fixtures.js';
import { startServerProcess } from '../support/process.js';
import { ENGINE } from '../support/storage.js';

const SQLITE = { skip: ENGINE !== 'sqlite' && 'needs SQLite' };
const MOST_ANSWERS = 4000;

/** The log's header counts the times that it has started afresh. */
async function restartsOfLog({ dataDir }) {
  const file = await open(path.join(dataDir, 'survey-feedback.db-wal'));
  const { buffer } = await file.read(Buffer.alloc(16), 0, 16, 0).finally(() => file.close());
  return buffer.readUInt32BE(12);
}

for (const signal of ['SIGKILL', 'SIGTERM']) {
  test(`the log is reused under steady writes, and ${signal} loses none`, SQLITE, async (t) => {
    const server = await startServerProcess(t, { env: { LOG_LEVEL: 'warn' } });
    const admin = await server.signUp();
    const survey = await addSurvey(admin);
    const answers = { long: '長'.repeat(15_000) };
    let sent = 0;
    await together(4, async () => {
      while ((await restartsOfLog(server.storage)) < 2) {
        assert.ok(++sent < MOST_ANSWERS, 'the log only grows');
        await answer(server, survey, 9, { answers });
      }
    });

    const { code, stdout } = await server.kill(signal);
    assert.doesNotMatch(stdout, /write-ahead log/);
    if (signal === 'SIGTERM') {
      assert.equal(code, 0);
      assert.deepEqual(await readdir(server.storage.dataDir), [
        'survey-feedback.db',
        'survey-feedback.lock',
      ]);
    }
    const { query } = server.storage;
    assert.deepEqual(await query('select count(*) as count from responses'), [{ count: sent }]);
    assert.deepEqual(await query('pragma integrity_check'), [{ integrity_check: 'ok' }]);
  });
}
