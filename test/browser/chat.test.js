import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clockAt, DAY_MS, HOUR_MS } from '../../domain/calendar.js';
import { MATRIX, PLATFORMS, startPlatform } from '../chat/support/platforms.js';
import {
  connect,
  inRegion,
  integrationOf,
  openThread,
  untilPosted,
  untilReplies,
} from '../chat/support/scene.js';
import { eventually } from '../support/eventually.js';
import { addComment, addRegion, addSite, addTicket } from '../support/fixtures.js';
import { startApp } from './support/app.js';
import { openSetting, pick, see, tap } from './support/controls.js';
import { assertAccessible, screenshot } from './support/inspect.js';
import { comment, openTicket } from './support/lists.js';

async function startWithChat(t, kind) {
  const platform = await startPlatform(t, kind);
  const { server, open } = await startApp(t, { env: platform.serverEnv });
  const admin = await server.signUp();
  const page = await open({ as: admin });
  await openSetting(page, 'Integrations');
  const card = page.getByRole('group', { name: kind.name, exact: true });

  async function save(channelRef) {
    await card.getByRole('textbox').fill(channelRef);
    await tap(card, `Connect ${kind.name}`);
  }

  return { platform, server, admin, page, card, save };
}

for (const kind of PLATFORMS) {
  test(`check 8: a comment reaches the ${kind.name} thread, and a reply the timeline`, async (t) => {
    const { platform, admin, page, card, save } = await startWithChat(t, kind);
    const channel = await platform.person.createChannel({ withBot: false });
    await card.getByText(platform.person.botHandle).waitFor();
    await save(channel.ref);
    await card.getByText(/^Invite @|^The bot sees no such/).waitFor();
    await channel.addBot();
    await save(channel.ref);
    await channel.say(await card.getByTestId('connect code').textContent());
    await tap(card, 'Send test message');
    await card.getByText('Test message sent.').waitFor();
    await assertAccessible(page);
    await screenshot(page, `integrations-${kind.id}`);

    const ticket = await addTicket(admin);
    await tap(page, 'Back');
    const timeline = await openTicket(page, ticket);
    await comment(page, 'Can somebody refill it?');
    const [, root, posted] = await untilPosted(channel, 3);
    assert.deepEqual(
      [posted.rootId, posted.text],
      [root.id, 'Ada Admin commented\nCan somebody refill it?'],
    );

    await channel.reply(root.id, 'On my way <b>now</b>');
    await timeline.getByText('On my way <b>now</b>').waitFor();
    await timeline.getByText(platform.person.name).waitFor();
    await timeline.getByText(kind.name).waitFor();
    await comment(page, 'Thank you');
    await untilPosted(channel, 4);
    await untilReplies(admin, ticket, ['On my way <b>now</b>']);
    assert.equal(await timeline.getByText('On my way <b>now</b>').count(), 1);
    assert.equal(await timeline.getByText('Can somebody refill it?').count(), 1);
    await screenshot(page, `timeline-${kind.id}`);
  });

  test(`a broken ${kind.name} channel shows why, and is mended without losing a message`, async (t) => {
    const { platform, admin, page, card } = await startWithChat(t, kind);
    const channel = await connect(admin, platform);
    const ticket = await addTicket(admin);
    await untilPosted(channel, 1);
    await channel.removeBot();
    await see(card, 'Stopped');
    await card.getByText('The bot was removed').waitFor();
    await addComment(admin, ticket);
    await card.getByText('1 message waiting to be sent').waitFor();
    await screenshot(page, `integrations-stopped-${kind.id}`);

    await channel.addBot();
    await card.getByText('No messages waiting').waitFor();
    await untilPosted(channel, 2);
  });
}

test('waiting messages follow a change of channel, and Disconnect says how many it drops', async (t) => {
  const { platform, admin, page, card, save } = await startWithChat(t, MATRIX);
  await (await connect(admin, platform)).removeBot();
  await addComment(admin, await addTicket(admin));
  const [mistaken, wanted] = [
    await platform.person.createChannel(),
    await platform.person.createChannel(),
  ];
  for (const { ref } of [mistaken, wanted]) {
    await tap(card, 'Use another channel');
    await save(ref);
    await see(card, ref);
  }
  await see(card, '2 messages waiting to be sent');
  await tap(card, 'Disconnect');
  await page.getByText('2 waiting messages will be dropped').waitFor();
  await screenshot(page, 'integrations-disconnect');
  await tap(page, 'Cancel');
  await wanted.say(await card.getByTestId('connect code').textContent());
  await untilPosted(wanted, 2);
});

test('an outage is told once, with the next step, and no test result outlives it', async (t) => {
  const { platform, admin, page, card } = await startWithChat(t, MATRIX);
  await connect(admin, platform);
  await tap(card, 'Send test message');
  await see(card, 'Test message sent.');
  platform.network.fault = () => 'dropped';
  platform.network.dropListeners();
  await see(card, 'Delayed');
  assert.equal(await card.getByText('Test message sent.').count(), 0);
  await tap(card, 'Send test message');
  await see(card, 'The test message was not sent.');
  assert.equal(await card.getByText("Can't reach Matrix. Messages wait").count(), 1);
  await screenshot(page, 'integrations-outage');
  platform.network.fault = () => {};
  await see(card, 'Connected');
  assert.equal(await card.getByText(/Can't reach|not sent/).count(), 0);
});

test('a region is given its own channel, whose alerts can be switched off', async (t) => {
  const { platform, admin, page } = await startWithChat(t, MATRIX);
  const [region, room] = [await addRegion(admin), await platform.person.createChannel()];
  await connect(admin, platform);
  await tap(page, 'Add a Matrix channel for a region');
  const form = page.getByRole('group', { name: 'Add a Matrix channel' });
  await form.getByRole('textbox').fill(room.ref);
  await tap(form, 'Connect Matrix');
  await see(form, 'Choose a region');
  await screenshot(page, 'integrations-add-region');
  await pick(page, 'Region', 'North');
  await form.getByRole('button', { name: 'Connect Matrix' }).dblclick();

  const card = page.getByRole('group', { name: 'Matrix for North' });
  await room.say(await card.getByTestId('connect code').textContent());
  await card.getByRole('switch', { name: 'Post alerts' }).click();
  await eventually(
    async () => !(await integrationOf(admin, inRegion(platform, region))).postAlerts,
  );
  await assertAccessible(page);
  await screenshot(page, 'integrations-region');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 844 });
  await screenshot(page, 'integrations-region-dark-narrow');
  const site = await addSite(admin, 'Pier', { regionId: region.id });
  await openThread(admin, room, { siteId: site.id });
});

test('the timeline marks an edit, and dates a late reply by when it was written', async (t) => {
  const { platform, server, admin, page } = await startWithChat(t, MATRIX);
  const room = await connect(admin, platform);
  const { ticket, rootId } = await openThread(admin, room);
  server.clock.advance(2 * DAY_MS + 3 * HOUR_MS);
  await room.edit(await room.reply(rootId, 'At ten'), 'At eleven');
  const [{ writtenAt }] = await untilReplies(admin, ticket, ['At ten', 'At eleven']);
  await tap(page, 'Back');
  const timeline = await openTicket(page, ticket);
  await timeline.getByText(RegExp(`^via Matrix · .*, ${clockAt(writtenAt, 'UTC')}$`)).waitFor();
  await timeline.getByText('Edited in Matrix').waitFor();
  await screenshot(page, 'timeline-edited');
});
