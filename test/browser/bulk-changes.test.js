import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openMany, times } from '../support/bulk.js';
import { addTicket, createTeam, finished } from '../support/fixtures.js';
import { startApp } from './support/app.js';
import { button, choose, field, openTab, pick, see, tap } from './support/controls.js';
import { networkOf, testAtBothSpeeds } from './support/network.js';
import { expectTickets } from './support/tickets.js';

const box = (page, number) => page.getByRole('checkbox', { name: new RegExp(`^#${number} `) });

async function managerWithTickets(t, count) {
  const { server, open } = await startApp(t);
  const team = await createTeam(server);
  const drafts = times(count, () => ({ title: 'Stuck kiosk' }));
  const tickets = await openMany(server, team.admin, drafts);
  const page = await open({ as: team.manager });
  await openTab(page, 'Tickets');
  return { ...team, open, tickets, page };
}

async function startSelecting(page) {
  await tap(page, 'More actions');
  await tap(page, 'Select tickets');
}

testAtBothSpeeds(
  'all that match are closed after a count, but none that came later',
  async (t, speed) => {
    const { open, admin, page } = await managerWithTickets(t, 300);
    await addTicket(admin, { title: 'Leaking tap', priority: 'low' });
    await networkOf(page, speed);
    const colleague = await open({ as: admin });
    await openTab(colleague, 'Tickets');
    await button(colleague, /^#1 /).waitFor();

    await field(page, 'Search by title or number').fill('kiosk');
    await tap(page, 'More actions');
    await see(page, 'Open · “kiosk”');
    await tap(page, 'Select tickets');
    await tap(page, 'Select all that match');
    await tap(page.getByRole('toolbar'), 'Close');
    await see(page, 'Close 300 tickets?');
    await addTicket(admin, { title: 'Kiosk on fire', priority: 'urgent' });
    await tap(page, 'Close 300 tickets');
    if (speed.latency) await page.getByRole('progressbar', { name: 'Closing tickets' }).waitFor();

    await see(page, 'Closed 300 tickets.');
    await expectTickets(page, ['302']);
    await expectTickets(colleague, ['302', '301']);
    const closed = await admin.all('/tickets', { segment: 'resolved' });
    assert.equal(closed.filter(({ status }) => status === 'closed').length, 300);
  },
);

test('ticked tickets are assigned, less one that left the list, and once after a lost reply', async (t) => {
  const { admin, staff, tickets, page } = await managerWithTickets(t, 4);
  const network = await networkOf(page);
  await button(page, /^#1 /).click({ delay: 900 });
  await box(page, 2).click();
  await box(page, 3).click();
  await see(page, '3 selected');
  await admin.change(`/tickets/${tickets[1].id}`, { status: 'resolved' });
  await see(page, '2 selected');

  await pick(page, 'New assignee', 'Sam Staff');
  await see(page, 'Assign 2 tickets to Sam Staff?');
  network.loseReply(/^POST \/tickets\/bulk/);
  await tap(page, 'Assign 2 tickets');
  await button(page, /^#3 .*Sam Staff/).waitFor();
  await admin.change(`/tickets/${tickets[2].id}`, { assigneeId: null });
  await tap(page, 'Ask again');
  await see(page, 'Assigned 2 tickets.');
  assert.deepEqual(
    (await staff.all('/tickets')).map(({ number }) => number),
    [1],
  );
  assert.deepEqual(await staff.all('/tickets', { segment: 'resolved' }), []);
});

test('another segment starts with none selected, and what cannot change is counted', async (t) => {
  const { admin, tickets, page } = await managerWithTickets(t, 4);
  for (const { id } of tickets.slice(1))
    await admin.change(`/tickets/${id}`, { status: 'resolved' });
  await admin.change(`/tickets/${tickets[1].id}`, { status: 'closed' });
  await startSelecting(page);
  await tap(page, 'Select all that match');
  await choose(page, 'Resolved');
  await see(page, '0 selected');

  await tap(page, 'Select all that match');
  await box(page, 4).click();
  await tap(page, 'Reopen');
  await tap(page, 'Reopen 2 tickets');
  await page.getByText('Reopened 1 ticket. Skipped 1 ').waitFor();
  await expectTickets(page, ['4', '2']);
});

test('a list whose loaded rows are all closed elsewhere goes on to the rest', async (t) => {
  const { admin, page } = await managerWithTickets(t, 81);
  await button(page, /^#1 /).waitFor();
  const body = { filter: {}, change: { status: 'closed' }, throughNumber: 80 };
  await finished(admin, (await admin.post('/tickets/bulk', body)).body);
  await expectTickets(page, ['81']);
});
