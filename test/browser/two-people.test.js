import assert from 'node:assert/strict';
import { cp } from 'node:fs/promises';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { addComment, addSurvey, addTicket, answer } from '../support/fixtures.js';
import { createStorage, ENGINE } from '../support/storage.js';
import { expectInView, startWithTicket } from './offline-support.js';
import { button, choose, field, fill, openTab, see, tap, text } from './support/controls.js';
import { assertAccessible, screenshot } from './support/inspect.js';
import { comment, openTicket } from './support/lists.js';
import { networkOf, SLOW_MS, storageOf, untilStored } from './support/network.js';

/** Taps a button and, 200 ms later by the page's own timers, whatever is then in its place. */
async function doubleTap(page, name) {
  await button(page, name).click({ trial: true });
  await button(page, name).evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    element.click();
    await new Promise((resolve) => setTimeout(resolve, 200));
    document.elementFromPoint(x + width / 2, y + height / 2).click();
  });
}

test('a double tap on Resolve, Reopen or Start work makes one move', async (t) => {
  const { ticket, page, expectRecorded } = await startWithTicket(t);
  await openTicket(page, ticket);
  for (const name of ['Resolve', 'Reopen', 'Start work']) await doubleTap(page, name);
  await comment(page, 'Behind every move');
  await expectRecorded(['in_progress', 'resolved', 'open', 'in_progress', 'Behind every move']);
});

test('the second to edit a description is told, keeps their text, and can then save it', async (t) => {
  const { admin, ticket, page, expectRecorded } = await startWithTicket(t, 'manager');
  const address = `/tickets/${ticket.id}`;
  await networkOf(page, { latency: SLOW_MS });
  await openTicket(page, ticket);
  await tap(page, 'Edit ticket');
  await fill(page, { Description: 'Use the blue refill' });
  await admin.change(address, { title: 'No soap', description: 'Ask Kim', priority: 'urgent' });
  await untilStored(page, 'Ask Kim');
  await tap(page, 'Save');
  await see(page, /changed the description after you last saw it$/);
  await see(page, /now reads:\s+“Ask Kim”/);
  assert.equal(await field(page, 'Description').inputValue(), 'Use the blue refill');
  assert.equal((await admin.read(address)).description, 'Ask Kim');
  await assertAccessible(page);
  await screenshot(page, 'ticket-edit-clash');

  await tap(page, 'Save');
  await expectRecorded(['title', 'description', 'urgent', 'description']);
  assert.equal((await admin.read(address)).description, 'Use the blue refill');
});

test('resolving offline does not undo a manager’s reopening, unless it is tried again', async (t) => {
  const { manager, ticket, page, expectRecorded } = await startWithTicket(t);
  const network = await networkOf(page, { latency: SLOW_MS });
  await openTicket(page, ticket);
  await network.cut();
  await tap(page, 'Resolve');
  for (const status of ['resolved', 'open'])
    await manager.change(`/tickets/${ticket.id}`, { status });
  network.mend();
  await expectInView(text(page, /^Not sent: Mona Manager reopened this ticket/));
  await see(page, /from Resolved to Open$/);
  await expectRecorded(['in_progress', 'resolved', 'open']);
  await screenshot(page, 'ticket-reopened');

  await untilStored(page, String.raw`\"version\":3`);
  await tap(page, 'Try again');
  await expectRecorded(['in_progress', 'resolved', 'open', 'in_progress', 'resolved']);
});

test('a new ticket whose reply is lost, retried with another priority, is one ticket', async (t) => {
  const { admin, page } = await startWithTicket(t, 'manager');
  const network = await networkOf(page);
  await openTab(page, 'Tickets');
  await tap(page, 'New ticket');
  await fill(page, { Title: 'Broken lift' });
  await Promise.all([network.loseReply(/^POST \/tickets$/), tap(page, 'Create ticket')]);
  await choose(page, 'Urgent');
  await tap(page, 'Create ticket');
  await see(page, /^Ticket #\d$/);
  const made = await admin.all('/tickets', { q: 'lift' });
  assert.deepEqual(
    made.map(({ priority }) => priority),
    ['urgent'],
  );
});

test('a draft outlasts its ticket being reassigned, and can be sent when it comes back', async (t) => {
  const { admin, staff, ticket, page, expectRecorded } = await startWithTicket(t);
  await openTicket(page, ticket);
  await fill(page, { Comment: 'The pump is cracked' });
  await admin.change(`/tickets/${ticket.id}`, { assigneeId: null });
  await see(page, 'This ticket isn’t available');
  assert.equal(await field(page, 'Comment').inputValue(), 'The pump is cracked');
  assert.ok(await button(page, 'Send').isDisabled());
  await assertAccessible(page);
  await screenshot(page, 'ticket-lost-draft');

  await admin.change(`/tickets/${ticket.id}`, { assigneeId: staff.userId });
  await tap(page, 'Send');
  await expectRecorded([null, staff.userId, 'The pump is cracked']);
});

test('the form names a response’s tickets, whose timelines tell of its erasing', async (t) => {
  const { server, admin, page } = await startWithTicket(t, 'manager');
  const responseId = await answer(server, await addSurvey(admin), 2, { comment: 'Ring 0123' });
  const { id } = await addTicket(admin, { responseId });
  await admin.change(`/tickets/${id}`, { title: 'Ring 0123', status: 'resolved' });
  await page.goto(`${server.url}/app/ticket/new?responseId=${responseId}`);
  await see(page, /^This response already has a ticket/);
  await addTicket(admin, { responseId });
  await see(page, /^This response already has 2 tickets/);
  await screenshot(page, 'ticket-new-again');

  await fill(page, { Title: 'Call back' });
  await tap(page, 'View #2 · Resolved');
  await see(page, /changed the title to “Ring 0123”$/);
  await admin.delete(`/responses/${responseId}`);
  await see(page, /erased the response$/);
  await see(page, /changed the title$/);
  await eventually(async () => assert.equal(await text(page, /0123/).count(), 0));
  await screenshot(page, 'ticket-erased');

  await tap(page, 'Back');
  await see(page, /^This response has been erased/);
  assert.equal(await field(page, 'Title').inputValue(), 'Call back');
});

const SQLITE_ONLY = { skip: ENGINE !== 'sqlite' && 'needs SQLite' };

test('a restored backup replaces the ticket and timeline on a device', SQLITE_ONLY, async (t) => {
  const { server, admin, ticket, page } = await startWithTicket(t);
  const backup = await createStorage(t);
  await server.stop();
  await cp(server.storage.dataDir, backup.dataDir, { recursive: true });
  await server.start();
  await admin.change(`/tickets/${ticket.id}`, { title: 'Later title' });
  await admin.change(`/tickets/${ticket.id}`, { status: 'in_progress' });
  await addComment(admin, ticket, 'Later comment');
  await openTicket(page, ticket);
  await see(page, 'Later comment');
  await untilStored(page, 'Later title', 'Later comment');

  await server.restart(backup.env);
  await page.getByRole('heading', { name: ticket.title }).waitFor();
  await text(page, 'Later comment').waitFor({ state: 'hidden' });
  await eventually(async () => assert.doesNotMatch(await storageOf(page), /Later/));
  await admin.change(`/tickets/${ticket.id}`, { priority: 'urgent' });
  await see(page, 'Urgent priority');
});
