import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { KINDS } from '../../domain/kpi.js';
import { STATUSES } from '../../domain/tickets.js';
import { ROOT } from '../../scripts/commands.js';
import { onCleanup } from '../support/cleanup.js';
import { createVisitor } from '../support/client.js';
import { createStorage, ENGINE } from '../support/storage.js';

test('the demo fills its own database, never the configured one', async (t) => {
  const [storage, scratch] = [await createStorage(t), await createStorage(t)];
  const env = { ...storage.env, PORT: '0', TMPDIR: scratch.dataDir };
  const demo = spawn(process.execPath, ['scripts/demo/run.js'], { cwd: ROOT, env });
  const ended = once(demo, 'exit');
  onCleanup(t, () => demo.kill());
  demo.stderr.pipe(process.stderr);
  let printed = '';
  for await (const chunk of demo.stdout.iterator({ destroyOnReturn: false })) {
    printed += chunk;
    if (printed.includes('Ctrl+C')) break;
  }

  const [url] = printed.match(/http:\S+(?=\/app\/)/);
  const [email] = printed.match(/manager@\S+/);
  const [, password] = printed.match(/password is (\S+)\./);
  const visitor = createVisitor(t, () => url);
  const manager = await visitor.signIn({ email, password });
  assert.match(manager.organisation.name, /made up/);
  const kpis = await manager.read('/kpis', { period: 90 });
  for (const kind of KINDS) assert.notEqual(kpis[kind].change, null);
  const tickets = [
    ...(await manager.all('/tickets')),
    ...(await manager.all('/tickets', { segment: 'resolved' })),
  ];
  assert.deepEqual(new Set(tickets.map(({ status }) => status)), new Set(STATUSES));
  await (await manager.listen()).waitFor('response:new');

  const regional = await visitor.signIn({ email: 'north@example.com', password });
  const regionsOf = async (member) =>
    new Set((await member.all('/sites')).map(({ regionName }) => regionName));
  assert.deepEqual(await regionsOf(manager), new Set(['North', 'South']));
  assert.deepEqual(await regionsOf(regional), new Set(['North']));
  assert.ok(tickets.some(({ responseCount, assigneeId }) => responseCount > 1 && assigneeId));
  assert.match(await visitor.read(printed.match(/\/f\/\S+/)[0]), /made up/);

  demo.kill('SIGINT');
  await ended;
  assert.deepEqual(await readdir(scratch.dataDir), []);
  assert.deepEqual(await (ENGINE === 'sqlite' ? readdir(storage.dataDir) : storage.tables()), []);
});
