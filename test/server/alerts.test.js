import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  addRule,
  addSurvey,
  answer,
  answerAll,
  createTeam,
  idsOf,
  together,
} from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

// The clock stands still, so read marks cannot lean on time to tell old alerts from new.
const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });

async function teamWithAlerts() {
  const team = await createTeam(server);
  await addRule(team.admin, { autoTicket: true });
  const survey = await addSurvey(team.admin);
  const responseIds = await answerAll(server, survey, [0, 1, 2]);
  return { ...team, survey, responseIds, alerts: await team.admin.all('/alerts') };
}

async function expectMarks(member, marks) {
  const { items, unreadCount } = await member.read('/alerts');
  assert.deepEqual(
    items.map(({ read }) => read),
    marks,
  );
  assert.equal(unreadCount, marks.filter((read) => !read).length);
}

test('alerts are listed newest first, without saying who else has read them', async () => {
  const { alerts, responseIds } = await teamWithAlerts();
  assert.deepEqual(
    alerts.map(({ responseId }) => responseId),
    responseIds.reverse(),
  );
  assert.ok(alerts.every((alert) => !('readBy' in alert)));
});

test('reading an alert marks it for the caller alone, and can be repeated', async () => {
  const { admin, manager, alerts } = await teamWithAlerts();
  for (const reply of await together(3, () => manager.post(`/alerts/${alerts[1].id}/read`)))
    expectStatus(reply, 204);
  await expectMarks(manager, [false, true, false]);
  await expectMarks(admin, [false, false, false]);
});

test('marking all as read leaves later alerts unread', async () => {
  const { admin, manager, survey, alerts } = await teamWithAlerts();
  await manager.post(`/alerts/${alerts[0].id}/read`);
  expectStatus(await manager.post('/alerts/read-all'), 204);
  await answer(server, survey, 0);
  expectStatus(await manager.post(`/alerts/${alerts[2].id}/read`), 204);
  await expectMarks(manager, [false, true, true, true]);
  await expectMarks(admin, [false, false, false, false]);
});

test('the unread count covers every page and stops at 100', async () => {
  const { admin, survey } = await teamWithAlerts();
  assert.equal((await admin.read('/alerts', { limit: 1 })).unreadCount, 3);
  await together(100, () => answer(server, survey, 0));
  assert.equal((await admin.read('/alerts')).unreadCount, 100);
});

test('staff get the alerts of the tickets now assigned to them', async () => {
  const { admin, staff, alerts } = await teamWithAlerts();
  const assign = (assigneeId) => admin.change(`/tickets/${alerts[1].ticketId}`, { assigneeId });
  await expectMarks(staff, []);
  await assign(staff.userId);
  assert.deepEqual(idsOf(await staff.all('/alerts')), [alerts[1].id]);
  await expectMarks(staff, [false]);
  expectRefusal(await staff.post(`/alerts/${alerts[0].id}/read`), 404);
  expectStatus(await staff.post(`/alerts/${alerts[1].id}/read`), 204);
  await expectMarks(staff, [true]);
  await assign(null);
  await expectMarks(staff, []);
});

test('marking all as read does not reach alerts that staff could not yet see', async () => {
  const { admin, staff, alerts } = await teamWithAlerts();
  const assign = ({ ticketId }) =>
    admin.change(`/tickets/${ticketId}`, { assigneeId: staff.userId });
  await assign(alerts[0]);
  expectStatus(await staff.post('/alerts/read-all'), 204);
  await assign(alerts[2]);
  await expectMarks(staff, [true, false]);
});
