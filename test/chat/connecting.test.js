import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addComment, addTicket, createTeam } from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';
import { isSend } from './support/network.js';
import { PLATFORMS } from './support/platforms.js';
import {
  botMessages,
  connect,
  connected,
  drained,
  integrationOf,
  openThread,
  saveChannel,
  textsOf,
  unconnected,
  untilIntegration,
  untilPosted,
  untilReplies,
  withThread,
} from './support/scene.js';

const HOUR = 3_600_000;

test('a platform that is not set up names its missing settings', async (t) => {
  const server = await startTestServer(t, { env: { MATRIX_URL: 'http://127.0.0.1:1' } });
  const { admin, manager } = await createTeam(server);
  const idle = {
    regionId: null,
    regionName: null,
    available: false,
    botName: null,
    postAlerts: true,
    disconnectDrops: 0,
    halted: false,
    channelRef: null,
    connected: false,
    connectCode: null,
    pending: 0,
    lastError: null,
  };
  assert.deepEqual(await admin.read('/integrations'), {
    items: [
      {
        platform: 'chatA',
        name: 'Mattermost',
        ...idle,
        missingSettings: ['MATTERMOST_URL', 'MATTERMOST_TOKEN'],
      },
      { platform: 'chatB', name: 'Matrix', ...idle, missingSettings: ['MATRIX_TOKEN'] },
    ],
    nextCursor: null,
  });
  const paged = await admin.all('/integrations', { limit: 1 });
  assert.deepEqual(
    paged.map(({ platform }) => platform),
    ['chatA', 'chatB'],
  );
  expectRefusal(await admin.get('/integrations', { cursor: 'nonsense' }), 422);
  expectRefusal(await saveChannel(admin, { id: 'chatB' }, '#a:b'), 422, /MATRIX_TOKEN/);
  expectRefusal(await admin.post('/integrations/chatA/test'), 409);
  expectRefusal(await saveChannel(admin, { id: 'chatC' }, 'a'), 404);
  expectRefusal(await manager.get('/integrations'), 403);
});

for (const kind of PLATFORMS) {
  describe(`connecting ${kind.name}`, () => {
    const path = `/integrations/${kind.id}`;

    test('nothing is sent until a person posts the code in that channel', async (t) => {
      const { platform, admin } = await unconnected(t, kind);
      const channel = await platform.person.createChannel();
      const elsewhere = await platform.person.createChannel();
      expectStatus(await saveChannel(admin, platform, elsewhere.ref), 200);
      const saved = expectStatus(await saveChannel(admin, platform, channel.ref), 200);
      assert.deepEqual(
        [saved.available, saved.connected, saved.channelRef],
        [true, false, channel.ref],
      );
      assert.ok(!JSON.stringify(saved).includes(platform.service.botToken));
      const early = await addTicket(admin, { title: 'Before connecting' });
      expectRefusal(await admin.post(`${path}/test`), 409);

      await channel.say(`Here it is: ${saved.connectCode.toLowerCase()}`);
      const now = await untilIntegration(admin, platform, (each) => each.connected);
      assert.deepEqual([now.connectCode, now.pending, now.lastError], [null, 0, null]);

      await addComment(admin, early, 'After connecting');
      const [root, reply] = await untilPosted(channel, 2);
      assert.equal(root.text, 'Ticket #1: Before connecting\nPriority: Medium');
      assert.deepEqual(
        [reply.rootId, reply.text],
        [root.id, 'Ada Admin commented\nAfter connecting'],
      );
      expectStatus(await admin.post(`${path}/test`), 200);
      assert.match((await untilPosted(channel, 3))[2].text, /^Test message.*Harbour Hotel/);
    });

    test('a code is no good from a bot, in another channel or after an hour', async (t) => {
      const { platform, server, admin } = await unconnected(t, kind);
      const channel = await platform.person.createChannel();
      const stale = (await saveChannel(admin, platform, channel.ref)).body.connectCode;
      server.clock.advance(HOUR + 1);
      const expired = await integrationOf(admin, platform);
      assert.equal(expired.connectCode, null);
      assert.match(expired.lastError, /expired/);

      const [hopeful, owner] = [await server.signUp(), await server.signUp()];
      const { connectCode } = (await saveChannel(hopeful, platform, channel.ref)).body;
      const elsewhere = await connect(await server.signUp(), platform);
      await elsewhere.say(connectCode);
      await channel.sayAsMachine(connectCode);
      await channel.say(stale);
      await connect(owner, platform, channel);
      assert.equal((await integrationOf(admin, platform)).connected, false);
      assert.equal((await integrationOf(hopeful, platform)).connected, false);
    });

    test('a channel can be named in any way that a person would paste', async (t) => {
      const { platform, admin, channel } = await connected(t, kind);
      for (const ref of channel.refs) {
        const saved = expectStatus(await saveChannel(admin, platform, ref), 200, ref);
        assert.equal(saved.connected, true, ref);
      }
    });

    test('a channel that nobody added the bot to or a mistyped one is refused with its own cause', async (t) => {
      const { platform, admin } = await unconnected(t, kind);
      const open = await platform.person.createChannel({ withBot: false, isPublic: true });
      const closed = await platform.person.createChannel({ withBot: false });
      assert.equal((await integrationOf(admin, platform)).botName, platform.person.botHandle);
      const refuses = async (ref, words) =>
        expectRefusal(await saveChannel(admin, platform, ref), 422, words, ref);
      for (const ref of [open.ref, open.id]) await refuses(ref, /^(Add|Invite) @/);
      for (const ref of [closed.ref, closed.id])
        await refuses(ref, RegExp(platform.person.botHandle));
      await refuses(open.ref.replace('tickets', 'tickest'), /Check (its|the) spelling/);
      await refuses('Front desk', /has no spaces/);
      for (const ref of ['!', '%', '#\ud83d']) await refuses(ref, /^That is not a/);
      for (const ref of ['nowhere', '#no:localhost', '!no:localhost', '../users/me'])
        await refuses(ref);
      expectRefusal(await saveChannel(admin, platform, ' '), 422, /required/);
      assert.equal(await open.hasBot(), false);
      assert.equal((await integrationOf(admin, platform)).channelRef, null);

      await closed.addBot();
      expectStatus(await saveChannel(admin, platform, closed.ref), 200);
    });

    test('a connected channel belongs to one organisation', async (t) => {
      const { platform, server, admin } = await unconnected(t, kind);
      const rival = await server.signUp({ organisationName: 'Rival' });
      const channel = await platform.person.createChannel();
      const { connectCode } = (await saveChannel(rival, platform, channel.ref)).body;
      await connect(admin, platform, channel);
      await channel.say(connectCode);
      const refused = await untilIntegration(rival, platform, ({ lastError }) => lastError);
      assert.deepEqual([refused.connected, refused.connectCode], [false, null]);
      assert.match(refused.lastError, /another organisation/i);
      expectRefusal(await saveChannel(rival, platform, channel.id), 409, /another organisation/i);

      const secret = await addTicket(rival, { title: 'Secret' });
      const { ticket, rootId } = await openThread(admin, channel);
      expectStatus(await rival.delete(path), 204);
      await channel.reply(rootId, 'Still here');
      await untilReplies(admin, ticket, ['Still here']);
      await untilReplies(rival, secret, []);
      await untilPosted(channel, 1);
      assert.equal(await channel.hasBot(), true);
    });

    test('disconnecting drops what waits, and the next owner inherits nothing', async (t) => {
      const { platform, network, server, admin, channel, ticket, rootId } = await withThread(
        t,
        kind,
      );
      network.fault = (request) => isSend(request) && 'down';
      await addComment(admin, ticket, 'Never sent');
      await untilIntegration(admin, platform, ({ lastError }) => lastError);
      expectStatus(await admin.delete(path), 204);
      expectStatus(await admin.delete(path), 204);
      network.fault = () => {};
      assert.equal(await channel.hasBot(), false);
      const after = await integrationOf(admin, platform);
      assert.deepEqual([after.channelRef, after.pending, after.lastError], [null, 0, null]);

      const next = await server.signUp();
      await channel.addBot();
      await connect(next, platform, channel);
      const theirs = await addTicket(next, { title: 'Theirs' });
      const [, theirRoot] = await untilPosted(channel, 2);
      await channel.reply(rootId, 'In the old thread');
      await channel.reply(theirRoot.id, 'In the new thread');
      await untilReplies(next, theirs, ['In the new thread']);
      await untilReplies(admin, ticket, []);
    });

    test('messages that wait for a broken channel go to the one that replaces it', async (t) => {
      const { platform, admin, channel, ticket } = await withThread(t, kind);
      await channel.removeBot();
      await addComment(admin, ticket, 'Kept');
      const stuck = await untilIntegration(admin, platform, ({ halted }) => halted);
      assert.equal(stuck.pending, 1);
      expectRefusal(await admin.post(`${path}/test`), 502, /The bot was removed/);

      const replacement = await connect(admin, platform);
      const [root, reply] = await untilPosted(replacement, 2);
      assert.deepEqual([reply.rootId, reply.text], [root.id, 'Ada Admin commented\nKept']);
      assert.equal((await drained(admin, platform)).lastError, null);
      await connect(admin, platform);
      assert.equal(await replacement.hasBot(), false);
    });

    test('a ticket opened while a replacement waits for its code arrives there', async (t) => {
      const { platform, admin, channel } = await connected(t, kind);
      const replacement = await platform.person.createChannel();
      const { connectCode } = (await saveChannel(admin, platform, replacement.ref)).body;
      await addTicket(admin, { title: 'Flood', priority: 'urgent' });
      assert.equal((await integrationOf(admin, platform)).pending, 1);
      await replacement.say(connectCode);
      assert.match((await untilPosted(replacement, 1))[0].text, /^Ticket #1: Flood/);
      await untilPosted(channel, 0);
    });

    test('old threads work again when the same channel is connected again', async (t) => {
      const { platform, admin, channel, ticket, rootId } = await withThread(t, kind);
      await channel.reply(rootId, 'Before');
      await untilReplies(admin, ticket, ['Before']);
      expectStatus(await admin.delete(path), 204);
      await channel.addBot();
      await connect(admin, platform, channel);
      await channel.reply(rootId, 'After');
      await untilReplies(admin, ticket, ['Before', 'After']);
      await addComment(admin, ticket);
      assert.equal((await untilPosted(channel, 2))[1].rootId, rootId);
    });

    test('the bot stays for an organisation that is still to post its code', async (t) => {
      const { platform, server, admin } = await unconnected(t, kind);
      const [rival, channel] = [await server.signUp(), await platform.person.createChannel()];
      const { connectCode } = (await saveChannel(admin, platform, channel.ref)).body;
      expectStatus(await saveChannel(rival, platform, channel.ref), 200);
      expectStatus(await rival.delete(path), 204);
      assert.equal(await channel.hasBot(), true);
      await channel.say(connectCode);
      await untilIntegration(admin, platform, (each) => each.connected);
    });

    test('a bot that is removed says so unprompted, and carries on once it is added again', async (t) => {
      const { platform, admin, channel, ticket, rootId } = await withThread(t, kind);
      await channel.removeBot();
      const { lastError } = await untilIntegration(admin, platform, ({ halted }) => halted);
      assert.match(lastError, RegExp(`^The bot was removed.*${platform.person.botHandle}`));
      await channel.reply(rootId, 'While it was out');
      await addComment(admin, ticket, 'Kept');
      await channel.addBot();
      await untilIntegration(admin, platform, (each) => each.connected && !each.lastError);
      await untilReplies(admin, ticket, ['While it was out']);
      await drained(admin, platform);
      assert.deepEqual(textsOf(await botMessages(channel)).slice(1), ['Ada Admin commented\nKept']);
    });

    test("a bad token is reported in the platform's words", async (t) => {
      const { platform, network, server, admin, channel } = await connected(t, kind);
      await server.restart(platform.env(network.url, 'wrong'));
      await untilIntegration(admin, platform, ({ lastError }) => platform.badToken.test(lastError));
      expectRefusal(await admin.post(`${path}/test`), 502, platform.badToken);
      expectRefusal(await saveChannel(admin, platform, channel.ref), 502, platform.badToken);
      await server.restart(platform.serverEnv);
      await untilIntegration(admin, platform, ({ lastError }) => lastError === null);
    });
  });
}
