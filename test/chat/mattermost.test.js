import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toMarkdown } from '../../server/chat/mattermost-markdown.js';
import { addComment } from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { MATTERMOST } from './support/platforms.js';
import {
  connect,
  linked,
  openThread,
  saveChannel,
  unconnected,
  untilIntegration,
  untilPosted,
  untilReplies,
  withThread,
} from './support/scene.js';

const visible = (message) => toMarkdown(message).replaceAll('\u200b', '·');

test('lines are escaped, so that nothing in them is formatted or becomes a link', () => {
  assert.equal(
    visible({ lines: ['1. *a* [b](c) @all :x: &amp; https://www.a.org/b'] }),
    '·1. \\*a\\* \\[b\\](c) @·all :·x: &·amp; https:·//www\\.a\\.org/b',
  );
});

test('a long comment is a quotation, with nothing that would make it a code block', () => {
  const message = { lines: ['Said'], quote: '```\r    @all\n\nend', usernames: ['_jo_b'] };
  assert.equal(
    visible({ ...message, link: 'https://example.org/app' }),
    'Said\n> \\`\\`\\`\n> ·    @·all\n> \n> end\n\n@\\_jo_b [Open in the app](https://example.org/app)',
  );
});

test('a connection whose session was revoked is noticed and made again', async (t) => {
  const { platform, admin, channel, ticket, rootId } = await withThread(t, MATTERMOST);
  platform.service.revokeSessions();
  await channel.reply(rootId, 'Unheard at first');
  await untilReplies(admin, ticket, ['Unheard at first']);
});

test('a mention follows a change of username, and spares whoever takes the old one', async (t) => {
  const { platform, admin, channel, ticket } = await withThread(t, MATTERMOST);
  const sam = await admin.invite('staff');
  const account = await linked(sam, platform, channel);
  await account.changeUsername('samuel');
  const namesake = await channel.admit(platform.service.addUser(account.handle.slice(1)));
  await admin.change(`/tickets/${ticket.id}`, { assigneeId: sam.userId });
  await untilPosted(channel, 2);
  assert.deepEqual([await account.pings(), await namesake.pings()], [1, 0]);
});

test('a name that two teams use needs a link, and a name may look like an id', async (t) => {
  const { platform, admin } = await unconnected(t, MATTERMOST);
  const name = 'a'.repeat(26);
  await platform.person.createChannel({ name });
  expectStatus(await saveChannel(admin, platform, name), 200);
  const second = await platform.person.createChannel({ name, team: 1 });
  expectRefusal(await saveChannel(admin, platform, name), 422, /Several teams/);
  await connect(admin, platform, second);
});

test('an archived channel keeps its messages waiting and cannot be saved', async (t) => {
  const { platform, admin, channel, ticket } = await withThread(t, MATTERMOST);
  await channel.archive();
  await addComment(admin, ticket);
  const { pending, lastError } = await untilIntegration(admin, platform, (each) => each.halted);
  assert.equal(pending, 1);
  assert.match(lastError, /is archived/);
  expectRefusal(await saveChannel(admin, platform, channel.ref), 422);
  await channel.unarchive();
  await untilPosted(channel, 2);
});

test('posts switch off links and previews, unless that would switch off our own link', async (t) => {
  const { server, admin, channel } = await withThread(t, MATTERMOST);
  await server.restart({ PUBLIC_URL: 'https://feedback.example.org' });
  await openThread(admin, channel);
  const switches = (await untilPosted(channel, 2)).map(({ raw }) => raw.props.unsafe_links);
  assert.deepEqual(switches, ['true', undefined]);
});

test('a hidden full name gives way to the username, and a burning post is not kept', async (t) => {
  const { platform, admin, channel, ticket, rootId } = await withThread(t, MATTERMOST);
  platform.service.settings.showFullName = false;
  await channel.post({ root_id: rootId, message: 'Secret', type: 'burn_on_read' });
  await channel.reply(rootId, 'Hello');
  assert.equal((await untilReplies(admin, ticket, ['Hello']))[0].authorName, 'hana');
});

test('an old database with a small post size gets a notice for a long comment', async (t) => {
  const { platform, admin, channel, ticket } = await withThread(t, MATTERMOST);
  platform.service.settings.maxPostSize = 4000;
  await addComment(admin, ticket, 'a'.repeat(4000));
  assert.match((await untilPosted(channel, 2))[1].text, /Read it in the app/);
});

test('a catch-up past the cap of 1,000 posts misses nothing, even among ties', async (t) => {
  const { server, admin, channel, ticket, rootId } = await withThread(t, MATTERMOST);
  await server.stop();
  const texts = [];
  for (let round = 0; round < 35; round += 1) {
    texts.push(`Round ${round}`);
    await channel.reply(rootId, texts.at(-1));
    await Promise.all(Array.from({ length: 35 }, () => channel.say('Chatter')));
  }
  await server.start();
  await untilReplies(admin, ticket, texts);
});

test("catch-up goes by Mattermost's clock, and overlaps for a post that was saved late", async (t) => {
  const { platform, server, admin } = await unconnected(t, MATTERMOST);
  platform.service.settings.clockOffsetMs = -3_600_000;
  const channel = await connect(admin, platform);
  const { ticket, rootId } = await openThread(admin, channel);
  await channel.reply(rootId, 'First');
  await untilReplies(admin, ticket, ['First']);
  await server.stop();
  platform.service.settings.clockOffsetMs -= 20_000;
  await channel.reply(rootId, 'Stamped earlier');
  await server.start();
  await untilReplies(admin, ticket, ['First', 'Stamped earlier']);
});
