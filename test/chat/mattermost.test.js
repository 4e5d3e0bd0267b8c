import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toMarkdown } from '../../server/chat/mattermost-markdown.js';
import { addComment } from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { MATTERMOST } from './support/platforms.js';
import {
  connect,
  openThread,
  saveChannel,
  unconnected,
  untilIntegration,
  untilPosted,
  untilReplies,
  withThread,
} from './support/scene.js';

test('lines are escaped, and a quote is fenced by more backticks than it holds', () => {
  const markdown = toMarkdown({ lines: ['1. *a* [b](c) @all :x: &amp;'], quote: 'x ```` @all' });
  const visible = markdown.replaceAll('\u200b', '·');
  assert.equal(visible, '·1. \\*a\\* \\[b\\](c) @·all :·x: &·amp;\n`````\nx ```` @all\n`````');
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
  const { pending, lastError } = await untilIntegration(admin, platform, (each) => each.lastError);
  assert.deepEqual([pending, lastError], [1, 'Can not post to deleted channel.']);
  expectRefusal(await saveChannel(admin, platform, channel.ref), 422);
});

test('posts switch off links and previews', async (t) => {
  const { channel } = await withThread(t, MATTERMOST);
  assert.equal((await untilPosted(channel, 1))[0].raw.props.unsafe_links, 'true');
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
