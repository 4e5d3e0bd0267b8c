import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNorthernTeam } from '../support/casework.js';
import { eventually } from '../support/eventually.js';
import { addComment, addRule, addSurvey, addTicket, answer } from '../support/fixtures.js';
import { startApp } from './support/app.js';
import { button, choose, field, openTab, pick, see, tap } from './support/controls.js';
import { comment, openTicket } from './support/lists.js';
import { networkOf, storageOf, testAtBothSpeeds, untilStored } from './support/network.js';
import { expectTickets } from './support/tickets.js';

async function startTeam(t) {
  const { server, open } = await startApp(t);
  return { server, open, ...(await createNorthernTeam(server)) };
}

/** Holds each page's take until all have been sent, so that none hears of another's first. */
async function holdTakes(pages) {
  const senders = new Set();
  for (const page of pages) {
    await page.route(/\/take$/, async (route) => {
      senders.add(page);
      await eventually(() => senders.size === pages.length);
      await route.fallback();
    });
  }
}

testAtBothSpeeds(
  'of two staff who take one ticket, one gets it and the other is thanked',
  async (t, speed) => {
    const { open, admin, staff, colleague, lobby } = await startTeam(t);
    const ticket = await addTicket(admin, { siteId: lobby.id });
    const pages = [await open({ as: staff }), await open({ as: colleague })];
    for (const page of pages) {
      await networkOf(page, speed);
      await openTicket(page, ticket);
      await see(page, 'Take this ticket to comment on it or change its status.');
      assert.equal(await button(page, /^(Resolve|Start work|Send)$/).count(), 0);
    }
    await holdTakes(pages);
    await Promise.all(pages.map((page) => button(page, 'Take it').dblclick()));

    const { assigneeId } = await eventually(async () => {
      const now = await admin.read(`/tickets/${ticket.id}`);
      return now.assigneeId !== null && now;
    });
    const [winner, loser] = assigneeId === staff.userId ? pages : pages.toReversed();
    await see(loser, 'A colleague got there first');
    await tap(loser, 'See other tickets');
    await see(loser, 'No open tickets');

    await comment(winner, 'On my way');
    await tap(winner, 'Start work');
    await winner.getByText('from Open to In progress').waitFor();
    await tap(winner, 'Back');
    await choose(winner, 'Mine');
    await expectTickets(winner, ['1']);
  },
);

test('an offer that a colleague takes leaves the screen, the alerts and the device, until it is freed', async (t) => {
  const { server, open, admin, staff, colleague, lobby } = await startTeam(t);
  await addRule(admin, { autoTicket: true });
  const page = await open({ as: staff });
  await see(page, 'No open tickets');
  await answer(server, await addSurvey(admin), 0, { comment: 'Wombat loose', siteId: lobby.id });
  const [ticket] = await admin.all('/tickets');
  await addComment(admin, ticket, 'Bring a quokka');
  await openTab(page, 'Alerts');
  await see(page, '1 unread');
  await openTicket(page, ticket);
  await untilStored(page, 'Wombat', 'quokka');

  await colleague.post(`/tickets/${ticket.id}/take`);
  await see(page, 'This ticket no longer needs you');
  await eventually(async () => assert.doesNotMatch(await storageOf(page), /Wombat|quokka/));
  await tap(page, 'Back');
  await see(page, 'No open tickets');
  await openTab(page, 'Alerts');
  await see(page, 'No alerts');

  await admin.change(`/tickets/${ticket.id}`, { assigneeId: null });
  await tap(page, /^Unread: Wombat loose/);
  await button(page, 'Take it').waitFor();
  await see(page, 'Bring a quokka');
});

test('offline, staff still search their offers and find a resolved ticket, but cannot take one', async (t) => {
  const { open, admin, staff, lobby } = await startTeam(t);
  const offer = await addTicket(admin, { title: 'Leaking tap', siteId: lobby.id });
  await addTicket(admin, { title: 'Torn carpet', assigneeId: staff.userId });
  const done = await addTicket(admin, { title: 'Dead bulb', assigneeId: staff.userId });
  await admin.change(`/tickets/${done.id}`, { status: 'resolved' });
  const page = await open({ as: staff });
  const network = await networkOf(page);
  await untilStored(page, 'Leaking tap', 'Dead bulb');
  await network.cut();
  await page.reload();

  await expectTickets(page, ['1', '2']);
  await tap(page, 'Add filter: Unassigned');
  await expectTickets(page, ['1']);
  await field(page, 'Search by title or number').fill('#3');
  await expectTickets(page, ['3']);
  await field(page, 'Search by title or number').fill('tap');
  await tap(page, /^#1 /);
  await tap(page, 'Take it');
  await see(page, "Can't connect, try again");
  network.mend();
  await page.getByText('opened the ticket').waitFor();
  assert.equal((await admin.read(`/tickets/${offer.id}`)).assigneeId, null);
});

test('a regional manager’s ticket needs one of their sites, and their edit outlasts its moving away', async (t) => {
  const { open, admin, manager, pier } = await startTeam(t);
  const page = await open({ as: manager });
  await openTab(page, 'Tickets');
  await tap(page, 'New ticket');
  await field(page, 'Title').fill('Leaking tap');
  await tap(page, 'Create ticket');
  await see(page, 'Choose one of your sites');
  await pick(page, 'Site', 'Spa');
  await tap(page, 'Create ticket');
  await tap(page, 'Edit ticket');
  await field(page, 'Description').fill('Under the basin');

  const [{ id }] = await admin.all('/tickets');
  await admin.change(`/tickets/${id}`, { siteId: pier.id });
  await page.getByText('You can no longer see this ticket').waitFor();
  assert.equal(await field(page, 'Description').inputValue(), 'Under the basin');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await see(page, 'This ticket isn’t available');
  await tap(page, 'See other tickets');
  await see(page, 'No open tickets');
});
