import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { eventually } from '../support/eventually.js';
import {
  addComment,
  addRegion,
  addRule,
  addSite,
  addSurvey,
  answer,
  setScope,
} from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { PLATFORMS } from './support/platforms.js';
import {
  commentsFromChat,
  connect,
  connected,
  drained,
  linkCodeOf,
  linked,
  untilPosted,
  untilReplies,
  withThread,
} from './support/scene.js';

const pingsOf = (accounts) => Promise.all(accounts.map((account) => account.pings()));

for (const kind of PLATFORMS) {
  describe(`linking an account on ${kind.name}`, () => {
    test('whoever first posts the code is linked, until the member unlinks', async (t) => {
      const { platform, admin, channel, ticket, rootId } = await withThread(t, kind);
      const sam = await admin.invite('staff', 'Sam Staff');
      const latecomer = await channel.admit(await platform.service.addUser('late'));
      const code = await linkCodeOf(sam, platform);
      assert.deepEqual(await sam.all('/me/chat-links'), []);
      const posted = await channel.reply(rootId, `My code: ${code.toLowerCase()}.`);
      await latecomer.say(code);
      await channel.reply(rootId, 'As a member');
      const [own] = await untilReplies(admin, ticket, ['As a member']);
      assert.deepEqual([own.authorId, own.authorName], [sam.userId, 'Sam Staff']);
      assert.deepEqual(await sam.all('/me/chat-links'), [
        { platform: kind.id, name: `Hana Human (${platform.person.handle})` },
      ]);
      assert.deepEqual(await admin.all('/me/chat-links'), []);
      await drained(admin, platform);
      assert.equal((await channel.messages()).find(({ id }) => id === posted).ticks, 1);

      expectStatus(await sam.delete(`/me/chat-links/${kind.id}`), 204);
      await channel.reply(rootId, 'As anybody');
      const [, other] = await untilReplies(admin, ticket, ['As a member', 'As anybody']);
      assert.deepEqual([other.authorId, other.authorName], [null, 'Hana Human']);
      expectRefusal(await sam.post('/me/chat-links/chatC'), 404);
    });

    test("a code is no good late, replaced, from a bot or in another's channel", async (t) => {
      const { platform, server, admin, channel, ticket, rootId } = await withThread(t, kind);
      const [sam, stranger] = [await admin.invite('staff'), await server.signUp()];
      const late = await linkCodeOf(admin, platform);
      server.clock.advance(600_000);
      const [replaced, good] = [await linkCodeOf(sam, platform), await linkCodeOf(sam, platform)];
      const elsewhere = await connect(stranger, platform);
      await elsewhere.say(good);
      await linked(stranger, platform, elsewhere);
      await channel.say(`${late} ${replaced}`);
      await channel.sayAsMachine(good);
      await channel.reply(rootId, 'End');
      await untilReplies(admin, ticket, ['End']);
      for (const member of [admin, sam]) assert.deepEqual(await member.all('/me/chat-links'), []);
    });

    test('an account passes to the next member who links it, and goes with them', async (t) => {
      const { platform, server, admin, channel, ticket, rootId } = await withThread(t, kind);
      const mona = await admin.invite('manager', 'Mona Leaver');
      const account = await linked(admin, platform, channel);
      await account.say(await linkCodeOf(mona, platform));
      await account.reply(rootId, 'Goodbye');
      await untilReplies(admin, ticket, ['Goodbye']);
      assert.deepEqual(await admin.all('/me/chat-links'), []);
      const [{ accountId }] = await server.storage.rows('chat_links');

      expectStatus(await admin.delete(`/members/${mona.userId}`), 204);
      for (const trace of ['Leaver', account.handle.slice(1), accountId]) {
        assert.deepEqual(await server.storage.tablesWith(trace), []);
      }
      assert.equal((await commentsFromChat(admin, ticket))[0].authorName, 'Former member');
    });

    test('deleting the organisation ends its channel and leaves nothing of chat', async (t) => {
      const { platform, server, admin, channel } = await withThread(t, kind);
      await linked(admin, platform, channel);
      await linkCodeOf(admin, platform);
      const survey = await addSurvey(admin);
      await addRule(admin);
      for (const score of [0, 1]) await answer(server, survey, score);
      await drained(admin, platform);
      expectStatus(await admin.delete('/organisation', { password: admin.password }), 204);
      assert.equal(await channel.hasBot(), false);
      await eventually(async () =>
        assert.deepEqual(await server.storage.tablesWith(admin.organisation.id), []),
      );
    });
  });

  describe(`mentions on ${kind.name}`, () => {
    test('an assignment highlights the assignee and nobody else', async (t) => {
      const { platform, admin, channel, ticket } = await withThread(t, kind);
      const [sam, jo] = [await admin.invite('staff', 'Sam Staff'), await admin.invite('staff')];
      const accounts = [];
      for (const member of [sam, jo, admin]) accounts.push(await linked(member, platform, channel));
      await admin.change(`/tickets/${ticket.id}`, { assigneeId: sam.userId });
      const [, post] = await untilPosted(channel, 2);
      assert.equal(post.text, `Ada Admin assigned the ticket to Sam Staff\n${accounts[0].handle}`);
      assert.deepEqual(await pingsOf([...accounts, channel]), [1, 0, 0, 0]);
    });

    test('the assignee is mentioned in just what would notify them in the app', async (t) => {
      const { platform, admin, channel, ticket } = await withThread(t, kind);
      const sam = await admin.invite('staff');
      const change = (member, fields) => member.change(`/tickets/${ticket.id}`, fields);
      await change(admin, { assigneeId: sam.userId });
      await drained(admin, platform);
      const account = await linked(sam, platform, channel);

      async function isMentionedAfter(act) {
        await act;
        await drained(admin, platform);
        return (await channel.messages()).at(-1).text.endsWith(account.handle);
      }
      assert.equal(await isMentionedAfter(addComment(admin, ticket)), true);
      assert.equal(await isMentionedAfter(addComment(sam, ticket)), false);
      assert.equal(await isMentionedAfter(change(admin, { status: 'resolved' })), false);
      assert.equal(await isMentionedAfter(change(admin, { status: 'open' })), true);
      await sam.change('/me', { pushEnabled: false });
      assert.equal(await isMentionedAfter(addComment(admin, ticket, `${account.handle} !`)), false);
      assert.equal(await account.pings(), 2);

      await sam.change('/me', { pushEnabled: true });
      const hasJoined = async () => (await sam.all('/me/chat-channels'))[0].joined;
      assert.equal(await hasJoined(), true);
      await account.leave();
      assert.equal(await hasJoined(), false);
      assert.equal(await isMentionedAfter(addComment(admin, ticket)), false);
    });

    test('an alert mentions ten of those who see it and are there, nearest first', async (t) => {
      const { platform, server, admin, channel } = await connected(t, kind);
      const region = await addRegion(admin);
      const [site, other] = [
        await addSite(admin, 'Pier', { regionId: region.id }),
        await addSite(admin),
      ];
      const atSite = { siteIds: [site.id] };
      async function join(role, scope) {
        const member = await admin.invite(role);
        await setScope(admin, member, scope);
        return linked(member, platform, channel);
      }
      const eleventh = await linked(admin, platform, channel);
      const ofEverything = await join('manager', null);
      const ofRegion = await join('manager', { regionIds: [region.id] });
      const unseeing = [await join('staff', null), await join('manager', { siteIds: [other.id] })];
      await (await join('staff', atSite)).leave();
      const ofSite = [];
      while (ofSite.length < 8) ofSite.push(await join('staff', atSite));

      await addRule(admin, { autoTicket: true });
      await answer(server, await addSurvey(admin), 0, { siteId: site.id });
      const named = (await untilPosted(channel, 2))[1].text.split('\n')[1].split(' ');
      assert.deepEqual(named.slice(8), [ofRegion.handle, ofEverything.handle]);
      assert.deepEqual(await pingsOf([...ofSite, ofRegion, ofEverything]), Array(10).fill(1));
      assert.deepEqual(await pingsOf([eleventh, ...unseeing]), [0, 0, 0]);
    });
  });
}
