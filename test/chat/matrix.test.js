import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { addComment } from '../support/fixtures.js';
import { expectRefusal } from '../support/http.js';
import { inThread } from './support/matrix-person.js';
import { isListen } from './support/network.js';
import { MATRIX } from './support/platforms.js';
import {
  connect,
  integrationOf,
  saveChannel,
  unconnected,
  untilIntegration,
  untilPosted,
  untilReplies,
  withThread,
} from './support/scene.js';

const ENDINGS = [
  ['m.room.encryption', { algorithm: 'm.megolm.v1.aes-sha2' }, /encrypted/],
  ['m.room.tombstone', { body: 'Upgraded', replacement_room: '!new:localhost' }, /replaced/],
];

for (const [type, content, words] of ENDINGS) {
  test(`a room with ${type} is refused`, async (t) => {
    const { platform, admin } = await unconnected(t, MATRIX);
    const room = await platform.person.createChannel();
    await room.setState(type, content);
    expectRefusal(await saveChannel(admin, platform, room.ref), 422, words);
  });

  test(`after ${type} in a connected room, messages wait for another room`, async (t) => {
    const { platform, admin, channel, ticket } = await withThread(t, MATRIX);
    await channel.setState(type, content);
    await untilIntegration(admin, platform, ({ lastError }) => words.test(lastError));
    await addComment(admin, ticket, 'Held');
    expectRefusal(await admin.post('/integrations/chatB/test'), 502, words);
    assert.equal((await integrationOf(admin, platform)).pending, 1);
    await untilPosted(await connect(admin, platform), 2);
    await untilPosted(channel, 1);
  });
}

test('a thread message is plain text that answers the latest one', async (t) => {
  const { admin, channel, ticket, rootId } = await withThread(t, MATRIX);
  const latest = await channel.reply(rootId, 'Any news?');
  await untilReplies(admin, ticket, ['Any news?']);
  await addComment(admin, ticket, '<i>Soon</i>');
  const { content } = (await untilPosted(channel, 2))[1].raw;
  assert.deepEqual(content['m.relates_to'], {
    ...inThread(rootId),
    'm.in_reply_to': { event_id: latest },
  });
  assert.deepEqual(
    [content.msgtype, content['m.mentions'], content.formatted_body],
    ['m.text', {}, undefined],
  );
});

test('replies from clients without threads are followed, less their quotation', async (t) => {
  const { admin, channel, ticket, rootId } = await withThread(t, MATRIX);
  const answer = (id, body, thread) =>
    channel.post({ body, 'm.relates_to': { ...thread, 'm.in_reply_to': { event_id: id } } });
  const first = await answer(rootId, '> <@bot:localhost> Ticket #1\n> Priority\n\nTo the root');
  await answer(first, '> <@human:localhost> To the root\n\nTo a reply');
  const thread = { rel_type: 'm.thread', event_id: rootId };
  await answer(first, '> * <@human:localhost> waves\n>\n> twice\n\n>3 left\nIn the thread', thread);
  await answer(first, '>5 guests complained\n> about the lift\nThis morning');
  await answer(await channel.say('Lunch?'), 'To something else');
  await channel.reply(rootId, '> my own quotation\n\nKept');
  await untilReplies(admin, ticket, [
    'To the root',
    'To a reply',
    '>3 left\nIn the thread',
    '>5 guests complained\n> about the lift\nThis morning',
    '> my own quotation\n\nKept',
  ]);
});

test("edits of somebody else's message and malformed content are ignored", async (t) => {
  const { admin, channel, ticket, rootId } = await withThread(t, MATRIX);
  await channel.edit(rootId, 'Forged');
  await channel.post({
    body: 'a',
    'm.relates_to': { 'm.in_reply_to': { event_id: { not: 'text' } } },
  });
  await channel.post({ body: 'b', 'm.relates_to': { 'm.in_reply_to': { event_id: '$\u0000' } } });
  await channel.post({ body: 'c', 'm.relates_to': 'nothing' });
  await channel.post({ algorithm: 'x' }, 'm.room.encryption');
  const file = { msgtype: 'm.file', filename: 'plan.pdf', url: 'mxc://example.org/a' };
  await channel.post({ ...file, body: 'The plan', 'm.relates_to': inThread(rootId) });
  await channel.reply(rootId, 'N\u0000UL');
  await untilReplies(admin, ticket, ['The plan\nplan.pdf', 'NUL']);
  assert.equal((await integrationOf(admin, MATRIX)).lastError, null);
});

test("a writer has the room's name for them, or else their id", async (t) => {
  const { platform, admin, channel, ticket, rootId } = await withThread(t, MATRIX);
  await channel.rename('Hana at Reception');
  await channel.reply(rootId, 'One');
  await untilReplies(admin, ticket, ['One']);
  await channel.rename(' ');
  await channel.reply(rootId, 'Two');
  const names = (await untilReplies(admin, ticket, ['One', 'Two'])).map((each) => each.authorName);
  assert.deepEqual(names, ['Hana at Reception', platform.person.handle]);
});

test('the gap in a limited sync is filled first', async (t) => {
  const { network, admin, channel, ticket, rootId } = await withThread(t, MATRIX);
  let release;
  await eventually(network.isListening);
  network.fault = (request) => isListen(request) && new Promise((resolve) => (release = resolve));
  const texts = Array.from({ length: 15 }, (_, index) => `Burst ${index}`);
  for (const text of texts) await channel.reply(rootId, text);
  await eventually(() => Boolean(release));
  network.fault = () => {};
  network.exchanges.length = 0;
  release();
  await untilReplies(admin, ticket, texts);
  const sync = network.exchanges.find(isListen);
  assert.equal(sync.answer.rooms.join[channel.id].timeline.limited, true);
});

test('a token that the homeserver does not know loses nothing', async (t) => {
  const { server, admin, channel, ticket, rootId } = await withThread(t, MATRIX);
  await channel.reply(rootId, 'Before');
  await untilReplies(admin, ticket, ['Before']);
  await server.stop();
  await server.storage.query('update integrations set cursor = ?', ['malformed']);
  await channel.reply(rootId, 'After');
  await server.start();
  await untilReplies(admin, ticket, ['Before', 'After']);
});
