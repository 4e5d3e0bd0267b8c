import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addSite, setScope } from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { ROUTES } from '../support/route-catalogue.js';
import { call, createWorld, nameOf, requestFor } from '../support/route-requests.js';
import { PUBLIC } from '../support/routes/words.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });
const [ours, theirs] = [
  await createWorld(server, 'Ours'),
  await createWorld(server, 'Their secret'),
];
// Saving a channel takes a chat platform, so theirs is put straight into the database.
await server.storage.query(
  `insert into integrations ("orgId", platform, "channelRef", "channelId", connected, cursor)
   values (?, 'chatA', 'Their secret', 'theirs', 0, '')`,
  [theirs.admin.organisation.id],
);
const served = new Map(server.app.routeTable.map((route) => [nameOf(route), route]));
const unknownIds = Object.fromEntries(
  Object.entries(theirs.ids).map(([kind, id]) => [kind, [...id].reverse().join('')]),
);

// Everything of ours is at one site, and these two are scoped to another.
const elsewhere = await addSite(ours.admin, 'Elsewhere');
const outsiders = {
  manager: await ours.admin.invite('manager'),
  staff: await ours.admin.invite('staff'),
};
for (const one of Object.values(outsiders))
  await setScope(ours.admin, one, { siteIds: [elsewhere.id] });
const SCOPED_KINDS = ['site', 'response', 'ticket', 'alert'];

async function theirRows() {
  const rows = Object.values(await server.storage.dump())
    .flat()
    .map((row) => JSON.stringify(row));
  return rows.filter((row) => row.includes(theirs.admin.organisation.id)).sort();
}
const theirRowsAtFirst = await theirRows();

function expectNothingOfTheirs({ body }) {
  for (const secret of [
    'Their secret',
    theirs.admin.organisation.id,
    theirs.intakeKey,
    ...Object.values(theirs.ids),
  ]) {
    assert.ok(!JSON.stringify(body).includes(secret), `The reply holds ${secret}`);
  }
}

function expectDescribed(name, { status, body }) {
  if (status === 204) return assert.equal(body, '');
  if (status >= 300) return;
  const schema = served.get(name).schema?.response?.[status];
  assert.ok(schema, `${name} does not describe its ${status}`);
  // Parsing drops unknown fields, so this also fails for a field that the description lacks.
  assert.deepEqual(schema.parse(body), body);
}

const withoutMatches = (body) => !/"count":[1-9]|"items":\[\{/.test(JSON.stringify(body));

test('the catalogue has an entry for every route of the server, and no others', () => {
  assert.deepEqual([...served.keys()].sort(), Object.keys(ROUTES).sort());
});

test('the public OpenAPI description lists the same routes', async () => {
  const { paths } = await server.read('/openapi.json');
  const described = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) =>
      nameOf({ method: method.toUpperCase(), url: path.replace(/\{(\w+)\}/, ':$1') }),
    ),
  );
  assert.deepEqual(described.sort(), Object.keys(ROUTES).sort());
});

test('the catalogue names every field that a route takes', async () => {
  for (const [name, { schema }] of served) {
    const { fields = {} } = await requestFor(name, ours);
    const taken = Object.keys((schema?.body ?? schema?.querystring)?.shape ?? {});
    assert.deepEqual(
      taken.filter((field) => !(field in fields) && !ROUTES[name].triedElsewhere?.includes(field)),
      [],
      name,
    );
  }
});

for (const [name, { roles, status = 200, id, endsSession, refusal = 403 }] of Object.entries(
  ROUTES,
)) {
  async function expectServed(client) {
    const reply = await call(client, await requestFor(name, ours));
    expectStatus(reply, status, client.member?.role);
    expectDescribed(name, reply);
    expectNothingOfTheirs(reply);
  }

  test(`${name} is for ${roles === PUBLIC ? 'anybody' : roles.join(', ')}`, async () => {
    if (roles === PUBLIC) return expectServed(server);
    for (const stranger of [server, server.as({ token: 'not-a-token' })]) {
      expectRefusal(await call(stranger, await requestFor(name, ours)), 401);
    }
    for (const role of ['staff', 'manager', 'admin']) {
      const client = endsSession ? await ours.admin.invite(role) : ours[role];
      if (roles.includes(role)) await expectServed(client);
      else
        expectRefusal(await call(client, await requestFor(name, ours)), refusal, undefined, role);
    }
  });

  const request = await requestFor(name, ours);

  for (const role of Object.keys(outsiders).filter((one) => roles.includes(one) && !endsSession)) {
    test(`${name} treats what is outside a ${role}’s scope like what does not exist`, async () => {
      const replyWith = (ids) =>
        call(outsiders[role], {
          ...request,
          path: id ? request.pathWith(ids[id]) : request.path,
          fields: request.fields && Object.assign({}, request.fields, ...request.references(ids)),
        });
      const missing = Object.fromEntries(SCOPED_KINDS.map((kind) => [kind, unknownIds[kind]]));
      const [hidden, unknown] = [
        await replyWith(ours.ids),
        await replyWith({ ...ours.ids, ...missing }),
      ];
      assert.equal(hidden.status, unknown.status);
      if (hidden.status !== 201) assert.deepEqual(hidden.body, unknown.body);
      if (SCOPED_KINDS.includes(id)) expectRefusal(hidden, 404);
      if (request.method !== 'GET') return;
      const { body } = await outsiders[role].get(request.path, { kind: request.fields?.kind });
      for (const kind of SCOPED_KINDS)
        assert.ok(!JSON.stringify(body).includes(ours.ids[kind]), kind);
      assert.doesNotMatch(JSON.stringify(body), /"(count|open|opened)":[1-9]/);
    });
  }

  if (!id && request.references(theirs.ids).length === 0) continue;

  test(`${name} treats another organisation’s ids like ids that do not exist`, async () => {
    const variants = (ids) => [
      ...(id ? [{ ...request, path: request.pathWith(ids[id]), refusal: 404 }] : []),
      ...request.references(ids).map((field) => ({
        ...request,
        fields: { ...request.fields, ...field },
        refusal: request.method === 'GET' ? null : 422,
      })),
    ];
    for (const role of roles === PUBLIC ? ['admin'] : roles) {
      for (const [index, variant] of variants(theirs.ids).entries()) {
        const reply = await call(ours[role], variant);
        const context = `${role} ${variant.path} ${JSON.stringify(variant.fields)}`;
        if (variant.refusal) expectRefusal(reply, variant.refusal, undefined, context);
        else assert.ok(withoutMatches(expectStatus(reply, 200, context)), context);
        assert.deepEqual(
          reply.body,
          (await call(ours[role], variants(unknownIds)[index])).body,
          context,
        );
      }
    }
  });
}

test('with no filters, lists and figures hold only the caller’s organisation', async () => {
  const newcomer = await server.signUp();
  for (const [name, { query, id }] of Object.entries(ROUTES)) {
    if (!query || id || ['GET /members', 'GET /integrations'].includes(name)) continue;
    assert.ok(withoutMatches(await newcomer.read(name.split(' ')[1], { kind: query.kind })), name);
  }
  assert.deepEqual(await newcomer.all('/members'), [newcomer.member]);
});

test('after all that, no row of the other organisation has changed', async () => {
  assert.ok(theirRowsAtFirst.length > 15);
  assert.deepEqual(await theirRows(), theirRowsAtFirst);
});
