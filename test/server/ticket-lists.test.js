import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { maySeeTicket } from '../../domain/sight.js';
import {
  listPosition,
  matchesTicketFilter,
  PRIORITIES,
  SEGMENTS,
  STATUSES,
} from '../../domain/tickets.js';
import { addSite, addTicket, createTeam, idsOf, together } from '../support/fixtures.js';
import { phrases, sometimes, WORDS } from '../support/history.js';
import { seeded } from '../support/seeded.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });
const numbersIn = async (member, query) =>
  (await member.all('/tickets', query)).map(({ number }) => number);

test('Sorting across pages: an urgent ticket leads page 1, ahead of 120 older ones', async () => {
  const admin = await server.signUp();
  await together(120, () => addTicket(admin, { priority: 'low' }));
  await addTicket(admin, { priority: 'urgent' });
  const { items } = await admin.read('/tickets');
  assert.deepEqual(
    items.slice(0, 3).map(({ number }) => number),
    [121, 1, 2],
  );
});

test('Live order: a raised ticket takes its place by age, live and after a refresh', async () => {
  const admin = await server.signUp();
  const shown = [];
  for (const priority of ['low', 'high', 'high']) shown.push(await addTicket(admin, { priority }));
  const socket = await admin.listen();
  await (await server.signIn(admin)).change(`/tickets/${shown[0].id}`, { priority: 'high' });
  shown[0] = await socket.waitFor(
    'ticket:updated',
    ({ number, priority }) => number === 1 && priority === 'high',
  );
  assert.deepEqual(
    shown.sort((a, b) => listPosition(a) - listPosition(b)).map(({ number }) => number),
    [1, 2, 3],
  );
  assert.deepEqual(await numbersIn(admin), [1, 2, 3]);
});

test('resolved tickets go by priority and then newest first', async () => {
  const admin = await server.signUp();
  for (const priority of ['low', 'high', 'low', 'high']) {
    await admin.change(`/tickets/${(await addTicket(admin, { priority })).id}`, {
      status: 'resolved',
    });
  }
  assert.deepEqual(await numbersIn(admin, { segment: 'resolved', limit: 1 }), [4, 2, 3, 1]);
  assert.deepEqual(await numbersIn(admin), []);
});

test('search finds the present title or the number, and not the description', async () => {
  const admin = await server.signUp();
  const { id } = await addTicket(admin, { title: 'Leak', description: 'Boiler' });
  await addTicket(admin, { title: 'Draught' });
  await admin.change(`/tickets/${id}`, { title: 'CAFÉ flooded' });
  const searches = { 'flood cafe': [1], leak: [], boiler: [], 2: [2], '#2': [2] };
  for (const [q, numbers] of Object.entries(searches))
    assert.deepEqual(await numbersIn(admin, { q }), numbers, q);
});

test('any mix of filters, paged while tickets change, gives each unchanged ticket once and in order', async () => {
  const team = Object.values(await createTeam(server));
  const [admin] = team;
  const site = fc.constantFrom(...idsOf([await addSite(admin), await addSite(admin, 'Pool')]));
  const assignee = fc.constantFrom(...team.map(({ userId }) => userId));
  const priority = fc.constantFrom(...PRIORITIES);
  const fields = fc.record({
    title: phrases(WORDS, 3),
    priority,
    siteId: fc.option(site, { freq: 3 }),
    assigneeId: fc.option(assignee, { freq: 4 }),
  });
  const tickets = new Map();
  const remember = (ticket) => tickets.set(ticket.id, ticket);

  const drafts = fc.sample(fc.tuple(fields, fc.constantFrom(...STATUSES)), seeded(160));
  await together(drafts.length, async (index) => {
    const [details, status] = drafts[index];
    const path = `/tickets/${(await addTicket(admin, details)).id}`;
    if (status === 'closed') await admin.change(path, { status: 'resolved' });
    remember(await admin.change(path, { status }));
  });

  const rarely = (arbitrary) => sometimes(sometimes(arbitrary));
  const filters = fc.record({
    segment: sometimes(fc.constantFrom(...SEGMENTS)),
    siteId: rarely(site),
    priority: rarely(priority),
    assigneeId: rarely(assignee),
    q: rarely(phrases([...WORDS, '1', '#2', '%'], 2)),
  });
  let rowsSeen = 0;

  await fc.assert(
    fc.asyncProperty(
      filters,
      fc.nat(2),
      fields,
      fc.nat(159),
      async (filter, role, details, position) => {
        const viewer = team[role];
        const expected = () =>
          [...tickets.values()]
            .filter(
              (ticket) =>
                maySeeTicket(viewer.member, ticket) && matchesTicketFilter(ticket, filter, viewer),
            )
            .sort((a, b) => listPosition(a) - listPosition(b));
        const before = expected();
        const target = before[position % before.length] ?? [...tickets.values()][position];
        const [paged, ...written] = await Promise.all([
          viewer.all('/tickets', { ...filter, limit: Math.ceil((before.length + 1) / 4) }),
          addTicket(admin, details),
          admin.change(`/tickets/${target.id}`, details),
        ]);
        written.forEach(remember);
        const unchanged = (list) => list.filter(({ id }) => !idsOf(written).includes(id));
        assert.deepEqual(unchanged(paged), unchanged(before));
        assert.deepEqual(await viewer.all('/tickets', filter), expected());
        rowsSeen += paged.length;
      },
    ),
    { ...seeded(100), endOnFailure: true },
  );
  assert.ok(rowsSeen > 1000, `The filters matched only ${rowsSeen} rows`);
});
