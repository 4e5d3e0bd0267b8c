import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mayChangeTicket } from '../../domain/roles.js';
import { maySeeTicket } from '../../domain/sight.js';
import { describeEvent } from '../../domain/ticket-events.js';
import { listPosition, matchesTicketFilter, STATUSES, statusSteps } from '../../domain/tickets.js';

test('these are all the moves that a status can make', () => {
  const moves = STATUSES.flatMap((from) =>
    STATUSES.filter((to) => to !== from && statusSteps(from, to)).map((to) =>
      [from, ...statusSteps(from, to)].join(' → '),
    ),
  );
  assert.deepEqual(moves, [
    'open → in_progress',
    'open → in_progress → resolved',
    'in_progress → resolved',
    'resolved → open',
    'resolved → closed',
  ]);
});

test('staying at a status takes no steps', () => {
  for (const status of STATUSES) assert.deepEqual(statusSteps(status, status), []);
});

test('lists go by priority, then oldest first, but newest first once done', () => {
  const order = (status) =>
    ['low', 'high', 'urgent', 'high', 'medium']
      .map((priority, index) => ({ priority, status, number: index + 1 }))
      .sort((a, b) => listPosition(a) - listPosition(b))
      .map(({ number }) => number);
  assert.deepEqual(order('open'), [3, 2, 4, 5, 1]);
  assert.deepEqual(order('closed'), [3, 4, 2, 5, 1]);
});

test('each segment holds its statuses, and Mine only the viewer’s', () => {
  const statusesIn = (segment, assigneeId) =>
    STATUSES.filter((status) =>
      matchesTicketFilter(
        { status, assigneeId, number: 1, title: 'Leak' },
        { segment },
        { userId: 'me' },
      ),
    );
  assert.deepEqual(statusesIn('open', 'you'), ['open', 'in_progress']);
  assert.deepEqual(statusesIn('mine', 'me'), ['open', 'in_progress']);
  assert.deepEqual(statusesIn('mine', 'you'), []);
  assert.deepEqual(statusesIn('resolved', 'you'), ['resolved', 'closed']);
});

test('staff see their own tickets and may only move the status, short of closing', () => {
  const staff = { role: 'staff', userId: 'me' };
  assert.ok(maySeeTicket(staff, { assigneeId: 'me' }));
  assert.equal(maySeeTicket(staff, { assigneeId: null }), false);
  assert.ok(mayChangeTicket(staff, 'status', 'resolved'));
  assert.equal(mayChangeTicket(staff, 'status', 'closed'), false);
  assert.equal(mayChangeTicket(staff, 'assigneeId', 'me'), false);
  assert.ok(mayChangeTicket({ role: 'manager' }, 'status', 'closed'));
});

test('an event reads as a sentence about who did what', () => {
  assert.equal(
    describeEvent({ kind: 'status', authorName: 'Sam', from: 'open', to: 'in_progress' }),
    'Sam changed the status from Open to In progress',
  );
  assert.equal(
    describeEvent({ kind: 'assign', authorName: 'Mona', from: null, to: 'u1', toName: 'Sam' }),
    'Mona assigned the ticket to Sam',
  );
});
