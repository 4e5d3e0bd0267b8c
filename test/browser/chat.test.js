import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PLATFORMS, startPlatform } from '../chat/support/platforms.js';
import { connect, untilPosted, untilReplies } from '../chat/support/scene.js';
import { addComment, addTicket } from '../support/fixtures.js';
import { startApp } from './support/app.js';
import { openSetting, tap } from './support/controls.js';
import { assertAccessible, screenshot } from './support/inspect.js';
import { comment, openTicket } from './support/lists.js';

async function startWithChat(t, kind) {
  const platform = await startPlatform(t, kind);
  const { server, open } = await startApp(t, { env: platform.serverEnv });
  const admin = await server.signUp();
  const page = await open({ as: admin });
  await openSetting(page, 'Integrations');
  const card = page.getByRole('group', { name: kind.name });

  async function save(channelRef) {
    await card.getByRole('textbox').fill(channelRef);
    await tap(card, `Connect ${kind.name}`);
  }

  return { platform, admin, page, card, save };
}

for (const kind of PLATFORMS) {
  test(`check 8: a comment reaches the ${kind.name} thread, and a reply the timeline`, async (t) => {
    const { platform, admin, page, card, save } = await startWithChat(t, kind);
    const channel = await platform.person.createChannel({ withBot: false });
    await save(channel.ref);
    await card
      .getByText(/^(Add|Invite) @/)
      .first()
      .waitFor();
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
    const { platform, admin, card, save } = await startWithChat(t, kind);
    const channel = await connect(admin, platform);
    const ticket = await addTicket(admin);
    await untilPosted(channel, 1);
    await channel.removeBot();
    await addComment(admin, ticket);
    await card.getByText(platform.notInChannel).waitFor();
    await card.getByText('1 message waiting to be sent').waitFor();

    await channel.addBot();
    await save(channel.ref);
    await card.getByText('No messages waiting').waitFor();
    await untilPosted(channel, 2);
  });
}
