import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR_MS } from '../../domain/calendar.js';
import { addComment, addRule, addSite, addSurvey, addTicket, answer } from '../support/fixtures.js';
import { expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';
import { isSend } from './support/network.js';
import { MATRIX, MATTERMOST, PLATFORMS, startPlatform } from './support/platforms.js';
import {
  commentsFromChat,
  connect,
  connected,
  drained,
  openThread,
  textsOf,
  untilPosted,
  untilReplies,
  withThread,
} from './support/scene.js';

for (const kind of PLATFORMS) {
  describe(`a ticket's thread on ${kind.name}`, () => {
    test('opens with the ticket and tells each change as a sentence', async (t) => {
      const { admin, channel } = await connected(t, kind);
      const [site, sam] = [await addSite(admin), await admin.invite('staff', 'Sam Staff')];
      const ticket = await addTicket(admin, {
        priority: 'high',
        siteId: site.id,
        description: 'Second floor\nBy the lift',
      });
      await untilPosted(channel, 1);
      const change = (fields) => admin.change(`/tickets/${ticket.id}`, fields);
      await change({ assigneeId: sam.userId });
      await change({ priority: 'urgent' });
      await change({ description: 'Third floor' });
      await addComment(sam, ticket, 'Refilled');
      await change({ status: 'resolved' });

      const [root, ...replies] = await untilPosted(channel, 7);
      assert.equal(
        root.text,
        'Ticket #1: Soap dispenser empty\nPriority: High · Site: Lobby\nAda Admin opened the ticket\nSecond floor\nBy the lift',
      );
      assert.deepEqual(textsOf(replies), [
        'Ada Admin assigned the ticket to Sam Staff',
        'Ada Admin changed the priority from High to Urgent',
        'Ada Admin changed the description\nThird floor',
        'Sam Staff commented\nRefilled',
        'Ada Admin changed the status from Open to In progress',
        'Ada Admin changed the status from In progress to Resolved',
      ]);
      assert.deepEqual([...new Set(replies.map(({ rootId }) => rootId))], [root.id]);
    });

    test('brings a reply live to the timeline, with its source and writer', async (t) => {
      const { platform, admin, channel, ticket, rootId } = await withThread(t, kind);
      const other = await openThread(admin, channel, { title: 'Cold soup' });
      const socket = await admin.listen();
      await channel.reply(other.rootId, 'Reheating');
      await channel.reply(rootId, '<b>On my way</b> 🧼');
      const [comment] = await untilReplies(admin, ticket, ['<b>On my way</b> 🧼']);
      assert.deepEqual(
        [comment.kind, comment.source, comment.authorName],
        ['comment', platform.id, platform.person.name],
      );
      assert.deepEqual(await socket.waitFor('event:new', ({ id }) => id === comment.id), comment);
      await untilReplies(admin, other.ticket, ['Reheating']);
    });

    test('ignores bots, system messages and talk outside it', async (t) => {
      const { admin, channel, ticket, rootId } = await withThread(t, kind);
      await addComment(admin, ticket, 'From the app');
      await untilPosted(channel, 2);
      await channel.reply(await channel.say('Lunch?'), 'Yes');
      await channel.replyAsMachines(rootId);
      await channel.reply(rootId, ' ');
      await channel.reply(rootId, 'A person');
      await untilReplies(admin, ticket, ['A person']);
    });

    test('appends edits, names files, splits long text and keeps what is deleted', async (t) => {
      const { admin, channel, ticket, rootId } = await withThread(t, kind);
      const first = await channel.reply(rootId, 'At ten');
      await channel.edit(first, 'At eleven');
      await channel.edit(first, 'At ten');
      const versions = await untilReplies(admin, ticket, ['At ten', 'At eleven', 'At ten']);
      assert.deepEqual(
        versions.map(({ edited }) => edited),
        [false, true, true],
      );
      await channel.remove(first);
      await channel.replyWithFile(rootId, 'sink.jpg');
      await channel.reply(rootId, `${'🧼'.repeat(4000)}and more`);
      await untilReplies(admin, ticket, [
        'At ten',
        'At eleven',
        'At ten',
        'sink.jpg',
        '🧼'.repeat(4000),
        'and more',
      ]);
    });

    test('takes a message once however often it comes, and equal text twice', async (t) => {
      const { server, admin, channel, ticket, rootId } = await withThread(t, kind);
      const [{ cursor }] = await server.storage.rows('integrations');
      await channel.reply(rootId, 'Done');
      await untilReplies(admin, ticket, ['Done']);
      for (const marker of ['First restart', 'Second restart']) {
        await server.stop();
        // As if the server had died before it could note how far it had read.
        await server.storage.query('update integrations set cursor = ?', [cursor]);
        await channel.reply(rootId, marker);
        await server.start();
      }
      await channel.reply(rootId, 'Done');
      await untilReplies(admin, ticket, ['Done', 'First restart', 'Second restart', 'Done']);
    });

    test("shows people's text as typed and pings nobody", async (t) => {
      const { platform, server, admin, channel } = await connected(t, kind);
      const survey = await addSurvey(admin);
      await addRule(admin, { autoTicket: true });
      await answer(server, survey, 1, { comment: '@channel no soap' });
      assert.match((await untilPosted(channel, 2))[0].text, /@channel no soap/);

      const pings = `@room @ALL \\@here &#64;channel ${platform.person.handle} ${platform.person.name}`;
      const title = `**a** [b](c) \`d\` ${pings}`;
      const ticket = await addTicket(await admin.invite('manager', '1. @all\n# Big'), { title });
      const texts = [
        `\`\`\`\n${pings}\n\`\`\`\`\n${pings}`,
        '/leave',
        `${'1\n'.repeat(1999)}@a`,
        '`'.repeat(4000),
        '\u0001🧼'.repeat(2000),
      ];
      for (const text of texts) await addComment(admin, ticket, text);
      const [root, ...replies] = (await untilPosted(channel, 8)).slice(2);
      assert.equal(
        root.text,
        `Ticket #2: ${title}\nPriority: Medium\n1. @all # Big opened the ticket`,
      );
      assert.deepEqual(
        textsOf(replies),
        texts.map((text) => `Ada Admin commented\n${text}`),
      );
      assert.equal(await channel.pings(), 0);
      await channel.pingFromBot();
      assert.equal(await channel.pings(), 1);
    });

    test('dates a reply that waited for our server by when it was written', async (t) => {
      const { server, admin, channel, ticket, rootId } = await withThread(t, kind);
      await server.stop();
      await channel.reply(rootId, 'Overnight');
      server.clock.advance(8 * HOUR_MS);
      await server.start();
      const [{ at, writtenAt }] = await untilReplies(admin, ticket, ['Overnight']);
      assert.equal(Math.round((Date.parse(at) - Date.parse(writtenAt)) / HOUR_MS), 8);
    });

    test('starts again when it is deleted', async (t) => {
      const { admin, channel, ticket, rootId } = await withThread(t, kind);
      const other = await openThread(admin, channel, { title: 'Cold soup' });
      await channel.remove(rootId);
      await channel.reply(other.rootId, 'After the deletion');
      await untilReplies(admin, other.ticket, ['After the deletion']);
      await addComment(admin, ticket, 'Still open');
      const [, root, reply] = await untilPosted(channel, 3);
      assert.match(root.text, /^Ticket #1: Soap dispenser empty/);
      assert.deepEqual([reply.rootId, reply.text], [root.id, 'Ada Admin commented\nStill open']);
      await channel.reply(root.id, 'Seen');
      await untilReplies(admin, ticket, ['Seen']);
    });

    test('starts again when the platform no longer has its first message', async (t) => {
      const { server, admin, channel, ticket } = await withThread(t, kind);
      await server.storage.query('update chat_threads set "rootId" = ?', ['$purged']);
      await addComment(admin, ticket, 'Still open');
      const [, root, reply] = await untilPosted(channel, 3);
      assert.deepEqual([root.rootId, reply.rootId], [null, root.id]);
    });

    test('does not name a member who left while their message waited', async (t) => {
      const { network, server, admin, channel, ticket } = await withThread(t, kind);
      const mona = await admin.invite('manager', 'Mona Leaver');
      network.fault = (request) => isSend(request) && 'down';
      await addComment(mona, ticket, 'Goodbye');
      expectStatus(await mona.delete('/me'), 204);
      assert.doesNotMatch(JSON.stringify(await server.storage.dump()), /Leaver/);
      await server.stop();
      network.fault = () => {};
      await server.start();
      assert.equal((await untilPosted(channel, 2))[1].text, 'Former member commented\nGoodbye');
    });
  });
}

test('a reply on one platform reaches the other and does not come back', async (t) => {
  const platforms = [await startPlatform(t, MATTERMOST), await startPlatform(t, MATRIX)];
  const server = await startTestServer(t, {
    env: { ...platforms[0].serverEnv, ...platforms[1].serverEnv },
  });
  const admin = await server.signUp();
  const [onA, onB] = [await connect(admin, platforms[0]), await connect(admin, platforms[1])];
  const ticket = await addTicket(admin);
  const [[rootA], [rootB]] = [await untilPosted(onA, 1), await untilPosted(onB, 1)];

  await onA.reply(rootA.id, 'Said on A');
  await untilPosted(onB, 2);
  await onB.reply(rootB.id, 'Said on B');
  await untilPosted(onA, 2);
  await addComment(admin, ticket, 'Said in the app');
  for (const platform of platforms) await drained(admin, platform);

  const last = 'Ada Admin commented\nSaid in the app';
  assert.deepEqual(textsOf(await untilPosted(onA, 3)).slice(1), [
    'Hana Human commented in Matrix\nSaid on B',
    last,
  ]);
  assert.deepEqual(textsOf(await untilPosted(onB, 3)).slice(1), [
    'Hana Human commented in Mattermost\nSaid on A',
    last,
  ]);
  const sources = (await commentsFromChat(admin, ticket)).map(({ source }) => source);
  assert.deepEqual(sources, ['chatA', 'chatB']);
});
