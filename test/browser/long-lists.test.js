import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../domain/calendar.js';
import { createNorthernTeam } from '../support/casework.js';
import { eventually } from '../support/eventually.js';
import { addRule, addSite, addSurvey, addTicket, answer } from '../support/fixtures.js';
import { signIn, startApp } from './support/app.js';
import { button, choose, field, openTab, pick, see, tap } from './support/controls.js';
import { assertAccessible, screenshot } from './support/inspect.js';
import { applyFilters, expectRows, listOn } from './support/lists.js';
import { storageOf } from './support/network.js';
import { expectTickets } from './support/tickets.js';

const expectOneAlert = (page, site, type) =>
  expectRows(listOn(page, 'Alerts'), new RegExp(` ${site} .*, ([\\w ]+) · `), [type]);
const chip = (page, label) => button(page, `Remove filter: ${label}`);

/** #1 is overdue in the Lobby with 30 answers, #2 is on the Pier, Sam has #3, and #4 is resolved. */
async function startBusyDay(t) {
  const { server, open } = await startApp(t, { now: Date.now() - 5 * HOUR_MS });
  const team = await createNorthernTeam(server);
  const { admin, staff, lobby, spa, pier } = team;
  const survey = await addSurvey(admin, { name: 'Washrooms', kind: 'csat' });
  await addRule(admin, { threshold: 3, autoTicket: true, groupTickets: true });
  await addRule(admin, { type: 'unresolved_ticket_over', threshold: 4 });
  const comments = ['Toilet is blocked', ...Array(27).fill(null), 'Water on the floor', 'Smells'];
  for (const comment of comments) await answer(server, survey, 1, { comment, siteId: lobby.id });
  server.clock.advance(5 * HOUR_MS);
  await server.sweepRules();
  await answer(server, survey, 2, { comment: 'No soap', siteId: pier.id });
  await addTicket(admin, { title: 'Sauna is cold', siteId: spa.id, assigneeId: staff.userId });
  const { id } = await addTicket(admin, { title: 'Dead bulb', siteId: spa.id });
  await admin.change(`/tickets/${id}`, { status: 'resolved' });
  return { server, open, survey, ...team };
}

test('tickets are narrowed to overdue, unassigned or a region, and #4 is found past any of them', async (t) => {
  const { open, admin } = await startBusyDay(t);
  const page = await open({ as: admin });
  await openTab(page, 'Tickets');
  await tap(page, 'Add filter: Overdue');
  await expectTickets(page, ['1']);
  await choose(page, 'Resolved');
  await button(page, /^#4 .*Resolved (Yesterday )?\d\d:\d\d/).waitFor();
  await choose(page, 'Open');
  await chip(page, 'Overdue').click();
  await applyFilters(page, () => pick(page, 'Region', 'North'));
  await expectTickets(page, ['1', '3']);
  await tap(page, 'Add filter: Unassigned');
  await expectTickets(page, ['1']);

  const [first, , third] = await admin.all('/tickets');
  await admin.change(`/tickets/${third.id}`, { assigneeId: null });
  await admin.post(`/tickets/${first.id}/take`);
  await expectTickets(page, ['3']);
  await tap(page, 'Add filter: Overdue');
  await field(page, 'Search by title or number').fill('#4');
  await expectTickets(page, ['4']);
});

test('a ticket counts the answers that join it, and lists them', async (t) => {
  const { server, open, staff, survey, lobby } = await startBusyDay(t);
  const page = await open({ as: staff });
  await tap(page, /^#1 .*Toilet is blocked.*and 29 more answers.*Overdue/);
  await see(page, 'Water on the floor');
  await page
    .getByRole('log')
    .getByText(/more answers? came in/)
    .first()
    .waitFor();
  await answer(server, survey, 1, { comment: 'Still blocked', siteId: lobby.id });
  await see(page, 'Still blocked');
  await tap(page, 'Read all answers');
  await page.getByRole('heading', { name: '31 answers', level: 1 }).waitFor();
  await see(listOn(page, 'Answers'), 'Water on the floor');
});

test('alerts are narrowed by place, type and whether read, and new ones follow the filter', async (t) => {
  const { server, open, admin, survey, spa } = await startBusyDay(t);
  const page = await open({ as: admin });
  await openTab(page, 'Alerts');
  await applyFilters(page, () => pick(page, 'Type', 'Overdue ticket'));
  await expectOneAlert(page, 'Lobby', 'Overdue ticket');
  await button(page, /^Unread: Toilet is blocked.*, Ticket #1 .* 4 hours, /).waitFor();
  await tap(page, 'Mark all read');
  await tap(page, 'Mark every alert read');
  await tap(page, 'Clear all');
  await tap(page, 'Add filter: Unread');
  await see(page, 'Nothing unread');

  await applyFilters(page, () => pick(page, 'Region', 'North'));
  for (const siteId of [null, spa.id]) await answer(server, survey, 1, { siteId });
  await see(page, '2 unread');
  await expectOneAlert(page, 'Spa', 'Low score');
  await tap(page, /^Unread: /);
  await tap(page, 'Back');
  await see(page, 'No alerts match');
});

test('filters outlast a restart, follow renames, drop what has gone and stay with their member', async (t) => {
  const { open, admin, manager, staff, north } = await startBusyDay(t);
  const page = await open({ as: admin });
  await openTab(page, 'Feed');
  await button(page, /No soap$/).waitFor();
  await applyFilters(page, () => pick(page, 'Region', 'North'));
  await button(page, /No soap$/).waitFor({ state: 'hidden' });
  await openTab(page, 'Tickets');
  await choose(page, 'Resolved');
  await applyFilters(page, async () => {
    await pick(page, 'Assignee', 'Sam Staff');
    await pick(page, 'Priority', 'Medium');
  });
  await page.reload();
  await page.getByRole('radio', { name: 'Resolved', checked: true }).waitFor();
  await chip(page, 'Sam Staff').waitFor();
  await staff.change('/me', { name: 'Sam Smith' });
  await chip(page, 'Sam Smith').waitFor();
  await admin.delete(`/members/${staff.userId}`);
  await expectTickets(page, ['4']);

  await openTab(page, 'Feed');
  await admin.change(`/regions/${north.id}`, { name: 'Highlands' });
  await chip(page, 'Highlands').waitFor();
  await admin.delete(`/regions/${north.id}`);
  await button(page, /No soap$/).waitFor();

  await openTab(page, 'Settings');
  await tap(page, 'Sign out');
  await eventually(async () => assert.doesNotMatch(await storageOf(page), /filters\//));
  await signIn(page, manager);
  await openTab(page, 'Tickets');
  await button(page, 'Filters').waitFor();
});

test('a link to a segment shows all of it, whatever filter was left on', async (t) => {
  const { server, open, staff } = await startBusyDay(t);
  const page = await open({ as: staff });
  await tap(page, 'Add filter: Overdue');
  await page.goto(`${server.url}/app/tickets?segment=mine`);
  await expectTickets(page, ['3']);
  await choose(page, 'Open');
  await page.reload();
  await expectTickets(page, ['1', '3']);
});

test('a café with one site is shown nothing of regions', async (t) => {
  const { server, open } = await startApp(t);
  const owner = await server.signUp();
  await addSite(owner);
  const page = await open({ as: owner });
  for (const tab of ['Feed', 'Tickets', 'Alerts']) {
    await openTab(page, tab);
    await applyFilters(page, async () => {
      await pick(page, 'Site', 'Lobby');
      assert.equal(await page.getByText(/region/i).count(), 0);
    });
  }
});

const DEVICES = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  narrow: { viewport: { width: 320, height: 640 } },
};

for (const [look, device] of Object.entries(DEVICES)) {
  test(`the screens for a long list are accessible, ${look}`, async (t) => {
    const { open, admin, staff } = await startBusyDay(t);
    async function inspect(page, name, words) {
      await see(page, words);
      await assertAccessible(page);
      await screenshot(page, `${name}-${look}`);
    }
    const page = await open({ as: admin, ...device });
    await openTab(page, 'Feed');
    await applyFilters(page, () => inspect(page, 'feed-regions', 'Region'));
    await openTab(page, 'Alerts');
    await tap(page, 'Add filter: Unread');
    await inspect(page, 'unread-alerts', /Overdue ticket/);
    await openTab(page, 'Tickets');
    await inspect(page, 'long-list', 'and 29 more answers');
    await applyFilters(page, () => inspect(page, 'ticket-regions', 'Region'));
    await tap(page, 'More actions');
    await tap(page, 'Select tickets');
    await tap(page, 'Select all that match');
    await inspect(page, 'selecting', 'All that match');

    const own = await open({ as: staff, ...device });
    await tap(own, /^#1 /);
    await inspect(own, 'offered', 'Smells');
    await tap(own, 'Read all answers');
    await listOn(own, 'Answers').getByText('Smells').waitFor();
    await inspect(own, 'answers', 'Smells');

    await tap(page, 'Close');
    await inspect(page, 'bulk-question', 'Close 3 tickets?');
    await tap(page, 'Close 3 tickets');
    await see(page, 'Closed 3 tickets.');
    await choose(page, 'Resolved');
    await inspect(page, 'bulk-done', 'and 29 more answers');
    await inspect(own, 'offer-gone', 'This ticket no longer needs you');
  });
}
