import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import {
  addComment,
  addRule,
  addSite,
  addSurvey,
  addTicket,
  answer,
  createTeam,
  timelineOf,
  together,
} from '../support/fixtures.js';
import { startApp } from './support/app.js';
import { button, field, openTab, pick, text } from './support/controls.js';
import {
  applyFilters,
  comment,
  expectRows,
  listOn,
  openTicket,
  rowsOf,
  scrollBy,
} from './support/lists.js';
import { networkOf, untilStored } from './support/network.js';
import { notificationsOn } from './support/notifications.js';

const NUMBER = /^#(\d+)/;

async function startTeam(t) {
  const { server, open } = await startApp(t);
  return { server, open, ...(await createTeam(server)) };
}

test('check 7: staff cannot reassign, and resolving adds to the timeline', async (t) => {
  const { open, manager, staff } = await startTeam(t);
  const ticket = await addTicket(manager, { assigneeId: staff.userId });
  await addTicket(manager, { title: 'For somebody else' });
  const page = await open({ as: staff });
  await expectRows(listOn(page, 'Tickets'), NUMBER, ['1']);
  assert.equal(await button(page, 'New ticket').count(), 0);

  const timeline = await openTicket(page, ticket);
  assert.equal(await button(page, /^(Assignee|Priority|Edit ticket)/).count(), 0);
  await button(page, 'Resolve').click();
  await timeline.getByText('Sam Staff changed the status from In progress to Resolved').waitFor();
  await button(page, 'Reopen').waitFor();
  assert.equal(await button(page, 'Close ticket').count(), 0);
  assert.equal((await manager.read(`/tickets/${ticket.id}`)).status, 'resolved');

  await button(page, 'Back').click();
  await page.getByText('Nothing is assigned to you').waitFor();
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await expectRows(listOn(page, 'Tickets'), NUMBER, ['1']);
});

test('a manager makes a ticket from a response, then assigns, edits and closes it', async (t) => {
  const { server, open, admin, manager, staff } = await startTeam(t);
  const siteId = (await addSite(admin)).id;
  const responseId = await answer(server, await addSurvey(admin), 3, {
    comment: 'No soap',
    siteId,
  });
  const page = await open({ as: manager });
  await openTab(page, 'Feed');
  await button(page, /No soap$/).click();
  await button(page, 'Create ticket').click();
  assert.equal(await field(page, 'Title').inputValue(), 'No soap · Lobby (NPS 3/10)');
  await field(page, 'Title').fill(' ');
  await button(page, 'Create ticket').click();
  await page.getByText('Title is required').waitFor();
  await field(page, 'Title').fill('Refill the soap');
  await button(page, 'Create ticket').click();

  // The form has an Assignee too, and stays until the ticket is saved.
  const timeline = page.getByRole('log');
  await timeline.getByText('opened the ticket').waitFor();
  await pick(page, 'Assignee', 'Sam Staff');
  await timeline.getByText('assigned the ticket to Sam Staff').waitFor();
  await button(page, 'Edit ticket').click();
  await field(page, 'Title').fill('Refill both dispensers');
  const [{ id }] = await manager.all('/tickets');
  await admin.change(`/tickets/${id}`, { priority: 'urgent' });
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: 'Refill both dispensers' }).waitFor();
  await button(page, 'Resolve').click();
  await button(page, 'Close ticket').click();
  await button(page, 'Close for good').click();
  await timeline.getByText('from Resolved to Closed').waitFor();

  const saved = await manager.read(`/tickets/${id}`);
  assert.deepEqual(
    [saved.responseId, saved.siteId, saved.assigneeId, saved.priority, saved.status],
    [responseId, siteId, staff.userId, 'urgent', 'closed'],
  );
  await button(page, 'Back').click();
  await button(page, 'View ticket').waitFor();
});

test('live order: a ticket raised on another device takes its place by age', async (t) => {
  const { open, admin, manager } = await startTeam(t);
  const first = await addTicket(admin, { priority: 'low' });
  await addTicket(admin, { priority: 'high' });
  await addTicket(admin, { priority: 'high' });
  const page = await open({ as: manager });
  await openTab(page, 'Tickets');
  await expectRows(listOn(page, 'Tickets'), NUMBER, ['2', '3', '1']);
  await admin.change(`/tickets/${first.id}`, { priority: 'high' });
  await expectRows(listOn(page, 'Tickets'), NUMBER, ['1', '2', '3']);
  await page.reload();
  await expectRows(listOn(page, 'Tickets'), NUMBER, ['1', '2', '3']);
});

test('scrolled down, a new ticket waits behind a pill and a resolved one leaves', async (t) => {
  const { open, admin, manager } = await startTeam(t);
  const added = await together(40, () => addTicket(admin));
  const page = await open({ as: manager });
  const tickets = listOn(page, 'Tickets');
  const numbers = async () => (await rowsOf(tickets)).map((name) => Number(name.match(NUMBER)[1]));
  await openTab(page, 'Tickets');
  await eventually(async () => (await numbers())[0] === 1);
  await scrollBy(tickets, 1500);
  const [first, second, third] = await eventually(async () => {
    const inView = await numbers();
    return inView.length > 4 && inView;
  });

  await addTicket(admin, { priority: 'urgent' });
  const { id } = added.find(({ number }) => number === second);
  await admin.change(`/tickets/${id}`, { status: 'resolved' });
  await eventually(async () => assert.deepEqual((await numbers()).slice(0, 2), [first, third]));
  await button(page, '1 new or changed').click();
  await eventually(async () => assert.equal((await numbers())[0], 41));
});

test('what arrived while another tab was open is not counted as new', async (t) => {
  const { open, admin, manager } = await startTeam(t);
  const page = await open({ as: manager });
  const tickets = listOn(page, 'Tickets');
  await openTab(page, 'Tickets');
  await page.getByText('No open tickets').waitFor();
  await openTab(page, 'Alerts');
  await page.getByText('No alerts', { exact: true }).waitFor();
  await together(40, () => addTicket(admin));
  // Events come in order, so the page has had the others once it tells of this one.
  await untilStored(page, '/seen');
  await addTicket(admin, { assigneeId: manager.userId });
  await notificationsOn(page, 1);

  await openTab(page, 'Tickets');
  await eventually(async () => (await rowsOf(tickets)).length > 4);
  await scrollBy(tickets, 1500);
  await addTicket(admin, { priority: 'urgent' });
  await button(page, '1 new or changed').waitFor();
});

test('tickets filter by site, priority, assignee and text', async (t) => {
  const { open, admin, manager, staff } = await startTeam(t);
  const match = { siteId: (await addSite(admin)).id, priority: 'high', assigneeId: staff.userId };
  await addTicket(admin, { ...match, title: 'Broken lift' });
  await addTicket(admin, match);
  for (const other of [{ siteId: null }, { priority: 'low' }, { assigneeId: manager.userId }]) {
    await addTicket(admin, { ...match, ...other });
  }
  const page = await open({ as: manager });
  const tickets = listOn(page, 'Tickets');
  await openTab(page, 'Tickets');
  await applyFilters(page, async () => {
    await pick(page, 'Site', 'Lobby');
    await pick(page, 'Priority', 'High');
    await pick(page, 'Assignee', 'Sam Staff');
  });
  await expectRows(tickets, NUMBER, ['1', '2']);
  await page.getByLabel('Search by title or number').fill('LIFT');
  await expectRows(tickets, NUMBER, ['1']);
  await button(page, 'Clear all').click();
  await page.getByRole('radio', { name: 'Mine' }).click();
  await expectRows(tickets, NUMBER, ['5']);
});

test('missed while away: a comment made while the socket was down appears once', async (t) => {
  const { open, admin, manager } = await startTeam(t);
  const ticket = await addTicket(admin);
  const page = await open({ as: manager });
  const network = await networkOf(page);
  const timeline = await openTicket(page, ticket);
  await network.cut({ api: false });
  await addComment(admin, ticket, 'Said while away');
  network.mend();
  await timeline.getByText('Said while away').waitFor();
  await addComment(admin, ticket, 'Said live');
  await timeline.getByText('Said live').waitFor();
  assert.equal(await timeline.getByText('Said while away').count(), 1);
});

async function openLongTimeline(t) {
  const { open, admin, manager } = await startTeam(t);
  const ticket = await addTicket(admin);
  for (let index = 1; index <= 60; index += 1) await addComment(admin, ticket, `Note ${index}`);
  const page = await open({ as: manager });
  await openTab(page, 'Tickets');
  await button(page, /^#1 /).click();
  await text(page, 'Note 60').waitFor();
  return { admin, ticket, page };
}

test('a long timeline pages back, and says when more arrives out of sight', async (t) => {
  const { admin, ticket, page } = await openLongTimeline(t);
  await button(page, 'Show earlier activity').click();
  await page.getByText('opened the ticket').waitFor();
  await addComment(admin, ticket, 'Note 61');
  await button(page, '1 new').click();
  // Matched whole, since "Note 6" runs on into a time such as 10:20.
  await eventually(async () => (await text(page, 'Note 61').boundingBox()).y < 844);
  const notes = await page.getByText(/^Note \d+$/).allTextContents();
  assert.deepEqual(
    notes,
    Array.from({ length: 61 }, (_, index) => `Note ${index + 1}`),
  );
});

test('earlier activity loads when it is asked for between two refetches', async (t) => {
  const { admin, ticket, page } = await openLongTimeline(t);
  await button(page, 'Back').click();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/events', (route) => released.then(() => route.continue()));
  await Promise.all([page.waitForRequest('**/events'), button(page, /^#1 /).click()]);
  await addComment(admin, ticket, 'Said meanwhile');
  await text(page, 'Said meanwhile').waitFor();
  await button(page, 'Show earlier activity').click();
  release();
  await page.getByText('opened the ticket').waitFor();
});

test('leaving a ticket with an unsent comment asks first', async (t) => {
  const { open, admin } = await startTeam(t);
  const page = await open({ as: admin });
  await openTicket(page, await addTicket(admin));
  await page.getByLabel('Comment', { exact: true }).fill('Half a thought');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  assert.equal(await page.getByLabel('Comment', { exact: true }).inputValue(), 'Half a thought');
});

test('a demoted manager keeps nothing that staff may not read', async (t) => {
  const { open, admin, manager } = await startTeam(t);
  await addTicket(admin, { title: 'For managers only' });
  const page = await open({ as: manager });
  await openTab(page, 'Tickets');
  await expectRows(listOn(page, 'Tickets'), NUMBER, ['1']);
  await admin.change(`/members/${manager.userId}`, { role: 'staff' });
  await page.getByText('Nothing is assigned to you').waitFor();
  await eventually(() =>
    page.evaluate(() => !JSON.stringify(localStorage).includes('managers only')),
  );
});

test('markup in names and comments shows as text', async (t) => {
  const markup = '<img src=x onerror=alert(1)><b>hi</b>';
  const { server, open, admin } = await startTeam(t);
  await admin.change('/me', { name: markup });
  await addRule(admin, { autoTicket: true });
  const details = {
    comment: markup,
    siteId: (await addSite(admin, markup)).id,
    answers: { [markup]: markup },
  };
  await answer(server, await addSurvey(admin, { name: markup }), 0, details);
  const page = await open({ as: admin });

  async function assertShownAsText() {
    await page.getByText(markup).filter({ visible: true }).first().waitFor();
    assert.equal(await page.locator('img[src=x], b').count(), 0);
  }

  for (const tab of ['Feed', 'Alerts', 'Tickets']) {
    await openTab(page, tab);
    await assertShownAsText();
  }
  await openTicket(page, { number: 1 });
  await comment(page, markup);
  await assertShownAsText();
  const [ticket] = await admin.all('/tickets');
  await eventually(async () => assert.equal((await timelineOf(admin, ticket)).at(-1).text, markup));
  await button(page, 'View response').click();
  await page.getByRole('heading', { name: 'Answers' }).waitFor();
  await assertShownAsText();
});
