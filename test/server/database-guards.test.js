// These go round the server, to show what the database refuses whatever the code above it does.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addRule, addSurvey, answer, timelineOf, together } from '../support/fixtures.js';
import { expectStatus } from '../support/http.js';
import { createWorld } from '../support/route-requests.js';
import { startTestServer } from '../support/server.js';
import { ENGINE } from '../support/storage.js';

const server = await startTestServer({ after });
const { query } = server.storage;
const [ours, theirs] = [await createWorld(server, 'Ours'), await createWorld(server, 'Theirs')];
const orgId = ours.admin.organisation.id;
await ours.admin.post(`/alerts/${ours.ids.alert}/read`);
await ours.admin.create(`/members/${ours.ids.member}/reset-code`);

const REFERENCES = {
  sessions: { memberId: 'member' },
  reset_codes: { memberId: 'member' },
  responses: { surveyId: 'survey', siteId: 'site' },
  tickets: { assigneeId: 'member', siteId: 'site', surveyId: 'survey', responseId: 'response' },
  alert_rules: { surveyId: 'survey', siteId: 'site' },
  alerts: {
    assigneeId: 'member',
    responseId: 'response',
    ticketId: 'ticket',
    surveyId: 'survey',
    siteId: 'site',
  },
  alert_reads: { memberId: 'member' },
};

for (const [table, columns] of Object.entries(REFERENCES)) {
  for (const [column, kind] of Object.entries(columns)) {
    test(`${table}.${column} cannot point into another organisation`, async () => {
      const pointAt = ({ ids }) =>
        query(`update ${table} set "${column}" = ? where "orgId" = ?`, [ids[kind], orgId]);
      await assert.rejects(pointAt(theirs), /foreign key/i);
    });
  }
}

test('an event cannot be added to another organisation’s ticket', async () => {
  const addEvent = ({ ids }) =>
    query(
      `insert into ticket_events ("orgId", id, seq, "ticketId", kind, source, at, text)
       values (?, 'raw', 1000, ?, 'comment', 'app', 0, 'Hello')`,
      [orgId, ids.ticket],
    );
  await assert.rejects(addEvent(theirs), /foreign key/i);
  await addEvent(ours);
});

test('an event cannot be changed or deleted, not even with its ticket', async () => {
  const ticket = { id: ours.ids.ticket };
  const before = await timelineOf(ours.admin, ticket);
  await assert.rejects(query(`update ticket_events set text = 'Rewritten'`), /append-only/);
  await assert.rejects(query('delete from ticket_events'), /append-only/);
  if (ENGINE === 'postgres')
    await assert.rejects(query('truncate ticket_events cascade'), /append-only/);
  await query('delete from alert_reads');
  await query('delete from alerts');
  await assert.rejects(query('delete from tickets'), /foreign key/i);
  assert.deepEqual(await timelineOf(ours.admin, ticket), before);
});

test('a response whose ticket cannot be stored leaves nothing behind, and fails no neighbour', async () => {
  const admin = await server.signUp();
  const survey = await addSurvey(admin);
  await addRule(admin, { autoTicket: true });
  await answer(server, survey, 0);
  const socket = await admin.listen();
  const setLastNumber = (number) =>
    query('update organisations set "lastTicketNumber" = ? where id = ?', [
      number,
      admin.organisation.id,
    ]);
  const counts = async () => [
    (await admin.read('/kpis')).nps.count,
    ...(await Promise.all(
      ['/responses', '/alerts', '/tickets'].map(async (path) => (await admin.all(path)).length),
    )),
  ];

  // The next ticket would repeat number 1, which the database refuses.
  await setLastNumber(0);
  const record = { intakeKey: survey.intakeKey, score: 0, requestId: 'retried' };
  const [failed] = await Promise.all([
    server.intake(record),
    together(8, () => answer(server, survey, 10)),
  ]);
  assert.doesNotMatch(expectStatus(failed, 500).message, /unique|constraint/i);
  assert.deepEqual(await counts(), [9, 9, 1, 1]);

  await setLastNumber(1);
  expectStatus(await server.intake(record), 201);
  assert.deepEqual(await counts(), [10, 10, 2, 2]);
  await socket.waitFor('alert:new');
  assert.equal(socket.heard('response:new').length, 9);
});
