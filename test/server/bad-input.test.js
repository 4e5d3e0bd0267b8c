import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addSurvey } from '../support/fixtures.js';
import { expectRefusal, expectStatus, withQuery } from '../support/http.js';
import { ROUTES } from '../support/route-catalogue.js';
import { call, createWorld, requestFor } from '../support/route-requests.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after });
const world = await createWorld(server, 'Ours');
const KB = 1024;

const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
const encoded = (json) => Buffer.from(json).toString('base64url');

const ODD_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83d',
  'a\ude00',
  '__proto__',
  'constructor',
  "'; --",
  '\ufdfa'.repeat(60),
];

// As JSON text, since some cannot be made from a JavaScript value.
const ODD_VALUES = [
  ...[
    ...ODD_TEXT,
    'x'.repeat(5000),
    null,
    true,
    0,
    -1,
    1.5,
    2 ** 31,
    2 ** 53,
    [],
    [null],
    ['\0'],
    {},
    { '\0': '\ud83d' },
    { toString: 1 },
  ].map((value) => JSON.stringify(value)),
  '1e999',
  '1e-320',
  '-0',
  nested(20_000),
  `${'{"a":'.repeat(10_000)}1${'}'.repeat(10_000)}`,
];

const ODD_CURSORS = [
  '1',
  '"a"',
  'null',
  '[1]',
  '["a"]',
  '[1.5]',
  '[-1]',
  '[1e30]',
  '[1e999]',
  '[9007199254740991]',
  '[true]',
  '["\\u0000"]',
  '[1,1]',
  '["a","a"]',
  '[1,"a"]',
  '["a",1]',
  '[1.5,"a"]',
  '[1e30,"a"]',
  '[4294967296,"a"]',
  '["\\u0000","\\ud83d"]',
  '[1,"\\u0000"]',
  '[1,1,1]',
  nested(2000),
].map(encoded);

const ODD_PARAMETERS = [
  '',
  '%20',
  '%00',
  'a%00b',
  '%',
  '%ff',
  '%ED%A0%BD',
  '%F0%9F',
  '-1',
  '1.5',
  '1e30',
  '99999999999999999999',
  'null',
  '__proto__',
  'constructor',
  '0000-00-00',
  '1000-01-01',
  '2999-12-31',
  '2026-02-30',
  '%22%27%5C',
  '%CC%81',
  'x'.repeat(5000),
  encodeURIComponent('\ufdfa'.repeat(200)),
  encodeURIComponent(
    Array.from({ length: 100 }, (_, index) => String.fromCodePoint(0x4e00 + index)).join(' '),
  ),
];

/** Sends each `[label, request]` and expects success or a refusal in words: never a 500. */
async function expectHandled(requests) {
  const faults = [];
  for (const [label, send] of requests) {
    const { status, body } = await send();
    const explained = status < 400 || (status < 500 && /\p{L}/u.test(body.message ?? ''));
    if (!explained)
      faults.push(`${label.slice(0, 80)} → ${status} ${JSON.stringify(body).slice(0, 120)}`);
  }
  assert.deepEqual(faults, []);
}

for (const [name, route] of Object.entries(ROUTES)) {
  const caller = async () => (route.endsSession ? world.admin.invite('staff') : world.admin);
  const { method, path, fields, pathWith } = await requestFor(name, world);
  const sendRaw = async (raw, type = 'application/json') =>
    (await caller()).request(method, path, { raw, headers: { 'content-type': type } });

  if (route.body) {
    test(`${name}: malformed JSON is 400, a body over 256 KB 413, and one that is no object 422`, async () => {
      for (const raw of ['{', '{"a":1,}', "{'a':1}", '{"a":"\0"}', 'null null'])
        expectRefusal(await sendRaw(raw), 400, /JSON/, raw);
      expectRefusal(
        await sendRaw(JSON.stringify({ ...fields, padding: 'x'.repeat(256 * KB) })),
        413,
      );
      for (const raw of ['null', '[]', '"text"', '7', nested(50_000)])
        expectRefusal(await sendRaw(raw), 422, undefined, raw.slice(0, 9));
    });

    test(`${name}: each field missing or with an odd value`, async () => {
      let working = fields;
      async function sendWith(field, json) {
        const others = JSON.stringify({ padding: 0, ...working, [field]: undefined }).slice(0, -1);
        const reply = await sendRaw(
          json === undefined ? `${others}}` : `${others},"${field}":${json}}`,
        );
        if (reply.status < 300) working = (await requestFor(name, world)).fields;
        return reply;
      }
      await expectHandled(
        Object.keys(fields).flatMap((field) =>
          [undefined, ...ODD_VALUES].map((json) => [
            `${field}: ${json}`,
            () => sendWith(field, json),
          ]),
        ),
      );
    });
  }

  if (method !== 'GET') {
    test(`${name}: bodies of the wrong sort`, () =>
      expectHandled([
        ['empty JSON', () => sendRaw('')],
        ['prototype keys', () => sendRaw('{"__proto__":{"a":1},"constructor":{"prototype":{}}}')],
        ['bytes that are not UTF-8', () => sendRaw(Buffer.from([0x22, 0xff, 0xfe, 0x22]))],
        [
          'a broken form',
          () => sendRaw('a=%&b[=%ff&answers[a][b][c]=1&[]', 'application/x-www-form-urlencoded'),
        ],
        ...['text/plain', 'application/xml', 'multipart/form-data', ';'].map((type) => [
          type,
          () => sendRaw('a', type),
        ]),
      ]));
  }

  if (route.query) {
    test(`${name}: odd query strings and cursors`, () => {
      const queries = Object.keys(fields).flatMap((field) => {
        const others = withQuery(path, { padding: 0, kind: fields.kind, [field]: undefined });
        const values = field === 'cursor' ? [...ODD_PARAMETERS, ...ODD_CURSORS] : ODD_PARAMETERS;
        return [
          ...values.map((value) => `${field}=${value}`),
          `${field}=7&${field}=30`,
          `${field}[a]=1`,
          field,
        ].map((query) => [query, () => world.admin.request('GET', `${others}&${query}`)]);
      });
      return expectHandled(queries);
    });
  }

  if (name.includes(':')) {
    test(`${name}: odd paths`, () =>
      expectHandled(
        [...ODD_PARAMETERS, '..', '%2F', '*'].map((id) => [
          id,
          () => call(world.admin, { method, path: pathWith(id), fields }),
        ]),
      ));
  }
}

test('an unknown route or method is 404 with a message', async () => {
  for (const [method, path] of [
    ['GET', '/nowhere'],
    ['PUT', '/tickets'],
    ['DELETE', `/tickets/${world.ids.ticket}`],
  ]) {
    expectRefusal(await world.admin.request(method, path), 404);
  }
});

test('an odd Authorization header is 401', async () => {
  for (const authorization of [
    'Bearer',
    'Basic YTpi',
    `Bearer ${'x'.repeat(5000)}`,
    'Bearer é',
    world.admin.token.slice(1),
  ]) {
    expectRefusal(await server.get('/me', {}, { headers: { authorization } }), 401);
  }
});

test('a body just under 256 KB is taken', async () => {
  const { intakeKey } = await addSurvey(world.admin);
  expectStatus(
    await server.intake({
      intakeKey,
      score: 9,
      ignored: 'x'.repeat(255 * KB),
    }),
    201,
  );
});

test('whatever was accepted can be swept and read back, a row at a time', async () => {
  await server.sweepRules();
  for (const [name, { query }] of Object.entries(ROUTES)) {
    if (!query || !('cursor' in query)) continue;
    const { path } = await requestFor(name, world);
    const rows = await world.admin.all(path, { kind: query.kind });
    assert.ok(rows.length > 0, name);
    assert.deepEqual(await world.admin.all(path, { kind: query.kind, limit: 1 }), rows, name);
  }
});
