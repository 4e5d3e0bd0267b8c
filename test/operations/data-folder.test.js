import assert from 'node:assert/strict';
import { chmodSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { sql } from 'kysely';
import { openSqlite } from '../../server/db/sqlite/engine.js';
import { onCleanup } from '../support/cleanup.js';
import { testEnvironment } from '../support/environment.js';
import { addSite } from '../support/fixtures.js';
import { runCommand, startServerProcess } from '../support/process.js';
import { createStorage, ENGINE } from '../support/storage.js';
import { assertRefused } from './support/refusal.js';

const filesOf = ({ dataDir }) => readdirSync(dataDir).map((name) => join(dataDir, name));

function assertPrivate(storage) {
  const files = filesOf(storage);
  assert.ok(files.some((file) => file.endsWith('-wal')));
  for (const file of files) assert.equal(statSync(file).mode & 0o777, 0o600, file);
}

describe('SQLite’s folder', { skip: ENGINE !== 'sqlite' && 'needs SQLite' }, () => {
  test('in one that anybody can read, new files and those 0.1.0 left are private', async (t) => {
    const storage = await createStorage(t);
    chmodSync(storage.dataDir, 0o755);
    const server = await startServerProcess(t, { storage });
    assertPrivate(storage);

    await server.kill();
    for (const file of filesOf(storage)) if (file.includes('.db')) chmodSync(file, 0o644);
    await server.start();
    assertPrivate(storage);
  });

  test('a second server and rebuild are refused until the first is killed', async (t) => {
    const server = await startServerProcess(t);
    const { storage } = server;
    const admin = await server.signUp();
    for (const args of [
      ['backup', join(storage.dataDir, 'copy.db')],
      ['reset-code', admin.email],
    ]) {
      assert.equal((await runCommand(args, storage.env)).code, 0);
    }
    for (const args of [['rebuild'], []]) {
      await assertRefused(args, testEnvironment(storage), /^DATA_DIR .* is in use/);
    }
    await addSite(admin);

    await server.kill('SIGKILL');
    assert.equal((await runCommand(['rebuild'], storage.env)).code, 0);
    await server.start();
    assert.equal((await admin.all('/sites')).length, 1);
  });

  test('commits ask for the sync that reaches the disk on macOS', async (t) => {
    const engine = openSqlite({ dataDir: (await createStorage(t)).dataDir, create: true });
    onCleanup(t, engine.close);
    assert.deepEqual((await sql`pragma fullfsync`.execute(engine.kysely)).rows, [{ fullfsync: 1 }]);
  });
});
