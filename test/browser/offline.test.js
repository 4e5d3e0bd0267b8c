import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { addComment, addSurvey, addTicket, answerAll, timelineOf } from '../support/fixtures.js';
import { banner, pending, startWithTicket } from './offline-support.js';
import { signIn, startApp } from './support/app.js';
import { button, openTab, see } from './support/controls.js';
import { assertAccessible, screenshot } from './support/inspect.js';
import { comment, expectRows, listOn, openTicket } from './support/lists.js';
import { networkOf, storageOf, testAtBothSpeeds, untilStored } from './support/network.js';

test('check 9: a comment made in airplane mode is pending, then syncs', async (t) => {
  const { ticket, page, expectRecorded } = await startWithTicket(t);
  const timeline = await openTicket(page, ticket);
  await page.context().setOffline(true);
  await comment(page, 'On my way');
  await pending(page).waitFor();
  await banner(page).waitFor();
  await expectRecorded([]);

  await page.context().setOffline(false);
  await pending(page).waitFor({ state: 'hidden' });
  await banner(page).waitFor({ state: 'hidden' });
  assert.equal(await timeline.getByText('On my way').count(), 1);
  await expectRecorded(['On my way']);
});

testAtBothSpeeds(
  'a restart with no network keeps what was read, and a queue that replays in order',
  async (t, speed) => {
    const { server, admin, ticket, page, expectRecorded } = await startWithTicket(t, 'manager');
    await answerAll(server, await addSurvey(admin), [10, 10, 9, 5, 3]);
    const network = await networkOf(page, speed);
    await button(page, /^NPS/).getByText('20', { exact: true }).waitFor();
    await openTab(page, 'Tickets');
    await button(page, /^#1 /).waitFor();
    await openTab(page, 'Feed');
    // This ticket is never opened online: being the member's own is enough.
    await addComment(admin, ticket, 'Key is at reception');
    await untilStored(page, 'Key is at reception', 'receivedAt');

    await network.cut();
    await page.goto(`${server.url}/app/`);
    await button(page, /^NPS/).getByText('20', { exact: true }).waitFor();
    await banner(page).waitFor();
    await openTab(page, 'Feed');
    await expectRows(listOn(page, 'Responses'), /^Score (\d+)/, ['3', '5', '9', '10', '10']);
    const timeline = await openTicket(page, ticket);
    await timeline.getByText('Key is at reception').waitFor();
    await comment(page, 'First');
    await button(page, 'Start work').click();
    await comment(page, 'Second');

    await page.reload();
    await eventually(async () => assert.equal(await pending(page).count(), 3));
    network.mend();
    await eventually(async () => assert.equal(await pending(page).count(), 0));
    await expectRecorded(['Key is at reception', 'First', 'in_progress', 'Second']);
  },
);

test('a server that hangs shows a spinner over the cache, and then the banner', async (t) => {
  const { page } = await startWithTicket(t);
  await untilStored(page, 'Soap dispenser empty');
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    () => {},
  );
  await page.reload();
  await see(page, 'Updating…');
  await banner(page).waitFor();
  await button(page, /^#1 .*Soap/).waitFor();
});

testAtBothSpeeds('a reply lost after the server committed makes one comment', async (t, speed) => {
  const { ticket, page, expectRecorded } = await startWithTicket(t);
  const network = await networkOf(page, speed);
  const timeline = await openTicket(page, ticket);
  const attempts = () => network.requests.filter((request) => request.endsWith('/comments')).length;
  network.loseReply(/comments$/);
  await comment(page, 'Only once');
  await eventually(async () => attempts() > 1 && !(await storageOf(page)).includes('queue/'));
  await expectRecorded(['Only once']);
  assert.equal(await timeline.getByText('Only once').count(), 1);
});

testAtBothSpeeds(
  'a refused item keeps its text and reason, and does not hold up the rest',
  async (t, speed) => {
    const { admin, ticket, page, expectRecorded } = await startWithTicket(t);
    const network = await networkOf(page, speed);
    const timeline = await openTicket(page, ticket);
    await network.cut();
    await button(page, 'Start work').click();
    await comment(page, 'Behind the refused one');
    for (const status of ['resolved', 'closed'])
      await admin.change(`/tickets/${ticket.id}`, { status });
    network.mend();

    await expectRecorded(['in_progress', 'resolved', 'closed', 'Behind the refused one']);
    await page.reload();
    await timeline.getByText('Change the status to In progress').waitFor();
    await timeline.getByText(/^Not sent: This ticket is closed/).waitFor();
    await assertAccessible(page);
    await screenshot(page, 'ticket-refused');
    await button(page, 'Discard').click();
    await timeline.getByText(/^Not sent/).waitFor({ state: 'hidden' });
  },
);

testAtBothSpeeds(
  'a comment for a ticket that was taken away can still be read',
  async (t, speed) => {
    const { admin, ticket, page } = await startWithTicket(t);
    const network = await networkOf(page, speed);
    await openTicket(page, ticket);
    await network.cut();
    await comment(page, 'A long report');
    await button(page, 'Back').click();
    await admin.change(`/tickets/${ticket.id}`, { assigneeId: null });
    network.mend();
    await button(page, 'Review ticket #1').click();
    await page.getByText('This ticket isn’t available').waitFor();
    await page.getByText('A long report').waitFor();
    await screenshot(page, 'ticket-lost');
    await button(page, 'Discard').click();
    await button(page, 'Discard comment').click();
    await page.getByText('A long report').waitFor({ state: 'hidden' });
  },
);

testAtBothSpeeds(
  'shared phone: the next member sees and sends nothing of the last one’s',
  async (t, speed) => {
    const { manager, ticket, page, expectRecorded } = await startWithTicket(t);
    const network = await networkOf(page, speed);
    await openTicket(page, ticket);
    await network.cut();
    await comment(page, 'Private thought');
    await button(page, 'Back').click();
    await openTab(page, 'Settings');
    await button(page, /^Sign out/).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Sign out/ })
      .click();
    await page.getByLabel('Password', { exact: true }).waitFor();
    await eventually(async () =>
      assert.doesNotMatch(await storageOf(page), /Private|Soap|Sam|token/),
    );

    network.mend();
    await signIn(page, manager);
    await openTicket(page, ticket);
    await comment(page, 'From the second member');
    await expectRecorded(['From the second member']);
    assert.equal(await page.getByText('Private thought').count(), 0);
  },
);

testAtBothSpeeds(
  'a 401 wipes the cache and keeps the queue for the same member',
  async (t, speed) => {
    const { server, staff, manager, ticket, page, expectRecorded } = await startWithTicket(t);
    const network = await networkOf(page, speed);
    await openTicket(page, ticket);
    await network.cut();
    await comment(page, 'Still wanted');
    const endSession = async () =>
      server.as({ token: await page.evaluate(() => localStorage.token) }).post('/auth/signout');
    await endSession();
    network.mend();
    await page.getByLabel('Password', { exact: true }).waitFor();
    await eventually(async () => assert.doesNotMatch(await storageOf(page), /Soap/));

    await signIn(page, manager);
    await openTicket(page, ticket);
    await comment(page, 'In between');
    await expectRecorded(['In between']);
    await endSession();

    await signIn(page, staff);
    await expectRecorded(['In between', 'Still wanted']);
  },
);

test('two tabs keep each other’s queued comments, and sign out together', async (t) => {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  const ticket = await addTicket(admin);
  const first = await open({ as: admin });
  await openTicket(first, ticket);
  const [second] = await Promise.all([
    first.waitForEvent('popup'),
    first.evaluate(() => void window.open(location.href)),
  ]);
  await second.getByText('opened the ticket').waitFor();

  await first.context().setOffline(true);
  await comment(first, 'One');
  await comment(second, 'Two');
  await comment(first, 'Three');
  await eventually(async () => assert.equal(await pending(second).count(), 3));
  await first.context().setOffline(false);
  await eventually(async () => assert.doesNotMatch(await storageOf(first), /queue\//));
  const texts = (await timelineOf(admin, ticket)).slice(1).map(({ text }) => text);
  assert.deepEqual(texts, ['One', 'Two', 'Three']);

  await button(first, 'Back').click();
  await openTab(first, 'Settings');
  await button(first, /^Sign out/).click();
  await second.getByLabel('Password', { exact: true }).waitFor();
});
