import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addComment, addTicket, createTeam, timelineOf } from '../support/fixtures.js';
import { expectRefusal } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });
const { admin, manager } = await createTeam(server);

const pathOf = ({ id }) => `/tickets/${id}`;
const now = () => new Date(server.clock.now()).toISOString();
const movesOf = async (ticket) =>
  (await timelineOf(admin, ticket)).slice(1).map(({ kind, from, to }) => [kind, from, to]);

async function ticketAt(status, details) {
  const ticket = await addTicket(manager, details);
  if (status === 'closed') await manager.change(pathOf(ticket), { status: 'resolved' });
  return manager.change(pathOf(ticket), { status });
}

const MOVES = {
  open: { in_progress: ['in_progress'], resolved: ['in_progress', 'resolved'], closed: null },
  in_progress: { open: null, resolved: ['resolved'], closed: null },
  resolved: { open: ['open'], in_progress: null, closed: ['closed'] },
  closed: { open: null, in_progress: null, resolved: null },
};

for (const [from, targets] of Object.entries(MOVES)) {
  for (const [to, steps] of Object.entries(targets)) {
    test(`${from} to ${to} ${steps ? `is recorded as ${steps.join(', then ')}` : 'is 409 and changes nothing'}`, async () => {
      const ticket = await ticketAt(from);
      const before = await movesOf(ticket);
      if (steps) {
        assert.equal((await manager.change(pathOf(ticket), { status: to })).status, to);
      } else {
        expectRefusal(await manager.patch(pathOf(ticket), { title: 'Changed', status: to }), 409);
        assert.deepEqual(await manager.read(pathOf(ticket)), ticket);
      }
      const written = (steps ?? []).map((step, index) => [
        'status',
        steps[index - 1] ?? from,
        step,
      ]);
      assert.deepEqual(await movesOf(ticket), [...before, ...written]);
    });
  }
}

test('resolving sets resolvedAt, reopening clears it and closing keeps it', async () => {
  const ticket = await addTicket(manager);
  async function resolvedAtAfter(status) {
    server.clock.advance(1000);
    return (await manager.change(pathOf(ticket), { status })).resolvedAt;
  }
  assert.equal(await resolvedAtAfter('resolved'), now());
  assert.equal(await resolvedAtAfter('open'), null);
  const resolvedAt = await resolvedAtAfter('resolved');
  assert.equal(await resolvedAtAfter('resolved'), resolvedAt);
  assert.equal(await resolvedAtAfter('closed'), resolvedAt);
});

test('a closed ticket still takes comments, listed newest first', async () => {
  const ticket = await ticketAt('closed');
  const first = await addComment(manager, ticket, ' <b>Done</b>\n');
  const second = await addComment(admin, ticket, 'Thanks', { requestId: 'thanks' });
  assert.deepEqual(
    [first.kind, first.text, first.requestId, second.requestId],
    ['comment', ' <b>Done</b>\n', null, 'thanks'],
  );
  assert.deepEqual((await admin.read(`${pathOf(ticket)}/events`, { limit: 2 })).items, [
    second,
    first,
  ]);
});

test('two people resolving at once write the move once', async () => {
  const ticket = await addTicket(manager);
  await Promise.all(
    [admin, manager].map((member) => member.change(pathOf(ticket), { status: 'resolved' })),
  );
  assert.equal((await movesOf(ticket)).length, 2);
});
