import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { TABLES } from '../../server/db/tables.js';
import { eventually } from '../support/eventually.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { createWorld } from '../support/route-requests.js';
import { startTestServer } from '../support/server.js';
import { ENGINE } from '../support/storage.js';

const server = await startTestServer({ after });
const { storage } = server;
const names = ['organisations', ...TABLES.map(({ name }) => name)];

test('the list of tables lacks none that the schema has', async () => {
  const ofTheEngine =
    /^(migrations|socket_io_attachments|organisation_numbers|scrub_due|sqlite_\w+|\w+_terms_\w+)$/;
  assert.deepEqual(
    (await storage.tables()).filter((name) => !ofTheEngine.test(name)),
    [...names, ...TABLES.flatMap(({ terms }) => terms ?? [])].sort(),
  );
});

test('each table has a parent, and is listed after all that it refers to', async () => {
  const parentsOf = {
    sqlite: 'select "table" as parent from pragma_foreign_key_list(?)',
    postgres: `select confrelid::regclass::text as parent from pg_constraint
      where contype = 'f' and conrelid = ?::regclass`,
  }[ENGINE];
  for (const { name } of TABLES) {
    const parents = await storage.query(parentsOf, [name]);
    assert.ok(parents.length > 0, name);
    for (const { parent } of parents) assert.ok(names.indexOf(parent) < names.indexOf(name), name);
  }
});

test('deleting an organisation ends every way in at once, and then leaves none of its rows', async () => {
  const [doomed, neighbour] = [
    await createWorld(server, 'Doomed'),
    await createWorld(server, 'Next door'),
  ];
  const { admin, staff, intakeKey } = doomed;
  const invite = await admin.create('/invites', { role: 'admin' });
  const reset = await admin.create(`/members/${staff.userId}/reset-code`);
  const socket = await staff.listen();
  const wrong = expectRefusal(await admin.delete('/organisation', { password: 'a guess' }), 422);
  assert.deepEqual(wrong.fields, { password: 'Password is wrong' });
  await staff.read('/me');

  const { email, password } = admin;
  expectStatus(await admin.delete('/organisation', { password }), 204);
  async function expectNoWayIn() {
    expectRefusal(await server.intake({ intakeKey, score: 9 }), 422, /intakeKey/);
    for (const member of [admin, staff]) expectRefusal(await member.get('/me'), 401);
    expectRefusal(await server.post('/auth/signin', { email: staff.email, password }), 401);
    expectRefusal(await server.post('/auth/reset', { code: reset.code, password }), 422);
    expectRefusal(
      await server.post('/auth/invite', {
        code: invite.code,
        name: 'Jo',
        email: 'jo@example.org',
        password,
      }),
      422,
    );
  }
  await Promise.all([expectNoWayIn(), server.signUp({ email })]);
  await socket.closed();
  await eventually(async () =>
    assert.deepEqual(await storage.tablesWith(admin.organisation.id), []),
  );
  assert.deepEqual(await storage.tablesWith('Doomed'), []);
  await expectNoWayIn();
  assert.equal((await neighbour.admin.all('/responses', { q: 'next door' })).length, 5);
});
