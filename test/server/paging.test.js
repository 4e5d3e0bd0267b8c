import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  addComment,
  addRule,
  addSite,
  addSurvey,
  addTicket,
  answer,
  together,
} from '../support/fixtures.js';
import { expectRefusal } from '../support/http.js';
import { startTestServer } from '../support/server.js';

// The clock stands still and the names sort alike, so nothing but the cursor can break a tie.
const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });
const admin = await server.signUp();
const [survey, ticket] = [await addSurvey(admin), await addTicket(admin)];
await addRule(admin);

let zeros = 0;
const addFloor = () => addSite(admin, `Floor ${'0'.repeat(zeros++)}1`);

const LISTS = {
  sites: ['/sites', addFloor],
  surveys: ['/surveys', () => addSurvey(admin)],
  members: ['/members', () => admin.invite('staff', 'Sam')],
  responses: ['/responses', () => answer(server, survey, 9)],
  alerts: ['/alerts', () => answer(server, survey, 0)],
  rules: ['/alert-rules', () => addRule(admin, { enabled: false })],
  tickets: ['/tickets', () => addTicket(admin)],
  events: [`/tickets/${ticket.id}/events`, () => addComment(admin, ticket)],
  'site KPIs': [
    '/kpis/sites?kind=nps',
    async () => answer(server, survey, 9, { siteId: (await addFloor()).id }),
  ],
};

const keysOf = (rows) => rows.map((row) => row.id ?? row.userId ?? row.siteId);
const encoded = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

for (const [name, [path, addRow]] of Object.entries(LISTS)) {
  test(`${name}: cursors give each row once, whatever is written meanwhile`, async () => {
    await together(6, addRow);
    const before = keysOf(await admin.all(path));
    assert.ok(before.length >= 6);
    const paged = keysOf(await admin.all(path, { limit: 2 }, addRow));
    assert.equal(new Set(paged).size, paged.length);
    assert.deepEqual(
      paged.filter((key) => before.includes(key)),
      before,
    );
  });

  test(`${name}: the cursor is null on the last page, even when that page is full`, async () => {
    const { length } = await admin.all(path);
    assert.equal((await admin.read(path, { limit: length })).nextCursor, null);
    assert.equal(typeof (await admin.read(path, { limit: length - 1 })).nextCursor, 'string');
  });

  test(`${name}: a malformed cursor or limit is 422`, async () => {
    for (const cursor of [
      'nonsense',
      '!',
      encoded({}),
      encoded([]),
      encoded([null]),
      encoded([{}, {}]),
    ]) {
      expectRefusal(await admin.get(path, { cursor }), 422, /cursor/i, cursor);
    }
    for (const limit of [0, -1, 201, 1.5, 'all'])
      expectRefusal(await admin.get(path, { limit }), 422, /limit/i);
  });
}

test('a page holds 50 rows unless asked, and at most 200', async () => {
  await together(201, () => answer(server, survey, 9));
  assert.equal((await admin.read('/responses')).items.length, 50);
  assert.equal((await admin.read('/responses', { limit: 200 })).items.length, 200);
});

test('a cursor outlives the row that it points at', async () => {
  const { items, nextCursor } = await admin.read('/alert-rules', { limit: 2 });
  const rest = (await admin.all('/alert-rules')).slice(2);
  await admin.delete(`/alert-rules/${items[1].id}`);
  assert.deepEqual((await admin.read('/alert-rules', { cursor: nextCursor })).items, rest);
});

test('another organisation’s cursor reveals none of its rows', async () => {
  const stranger = await server.signUp();
  for (const [name, [path]] of Object.entries(LISTS).filter(([list]) => list !== 'events')) {
    const { nextCursor: cursor } = await admin.read(path, { limit: 1 });
    const seen = keysOf((await stranger.read(path, { cursor })).items);
    assert.deepEqual(
      seen.filter((key) => key !== stranger.userId),
      [],
      name,
    );
  }
});
