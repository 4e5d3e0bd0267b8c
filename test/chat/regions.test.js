import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  addComment,
  addRegion,
  addRule,
  addSite,
  addSurvey,
  addTicket,
  answer,
  answerAll,
  repeat,
  setScope,
} from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { PLATFORMS } from './support/platforms.js';
import {
  commentsFromChat,
  connected,
  drained,
  inRegion,
  integrationOf,
  openThread,
  pathOf,
  regionWithChannel,
  saveChannel,
  textsOf,
  unconnected,
  untilIntegration,
  untilPosted,
  untilReplies,
} from './support/scene.js';

const headlinesIn = async (channel, count) =>
  (await untilPosted(channel, count)).map(({ text }) => text.split('\n')[0]);

for (const kind of PLATFORMS) {
  describe(`a channel for each region on ${kind.name}`, () => {
    test("a region's tickets and alerts reach only its channel", async (t) => {
      const { platform, server, admin, channel } = await connected(t, kind);
      const north = await regionWithChannel(admin, platform, 'North');
      const south = await regionWithChannel(admin, platform, 'South');
      const east = await addSite(admin, 'Dunes', { regionId: (await addRegion(admin, 'East')).id });
      await addTicket(admin, { title: 'Northern', siteId: north.site.id });
      await addTicket(admin, { title: 'Eastern', siteId: east.id });
      await addTicket(admin, { title: 'Nowhere' });
      const survey = await addSurvey(admin);
      await addRule(admin);
      await addRule(admin, { type: 'kpi_below', threshold: 0, regionId: south.region.id });
      await answer(server, survey, 0, { siteId: south.site.id, comment: 'Cold' });
      await answerAll(server, survey, repeat(5, 4), { siteId: south.site.id });

      for (const each of [platform, north.platform, south.platform]) await drained(admin, each);
      assert.deepEqual(await headlinesIn(north.channel, 1), ['Ticket #1: Northern']);
      assert.match((await headlinesIn(south.channel, 2)).join(), /^Alert: Cold.*,Alert: NPS.*fell/);
      assert.deepEqual(await headlinesIn(channel, 2), ['Ticket #2: Eastern', 'Ticket #3: Nowhere']);

      const sam = await admin.invite('staff');
      const channelsOfSam = async () =>
        (await sam.all('/me/chat-channels', { limit: 1 })).map(({ regionName }) => regionName);
      assert.deepEqual(await channelsOfSam(), [null, 'North', 'South']);
      await setScope(admin, sam, { siteIds: [south.site.id] });
      assert.deepEqual(await channelsOfSam(), ['South']);
    });

    test('a ticket that moves gets a new thread, and the old one says so and ends', async (t) => {
      const { platform, admin, channel } = await connected(t, kind);
      const north = await regionWithChannel(admin, platform, 'North');
      const { ticket, rootId } = await openThread(admin, channel);
      await admin.change(`/tickets/${ticket.id}`, { siteId: north.site.id });
      const [root, change] = await untilPosted(north.channel, 2);
      assert.deepEqual(
        [change.rootId, change.text],
        [root.id, 'Ada Admin changed the site to North gate'],
      );
      const [, moved] = await untilPosted(channel, 2);
      assert.equal(moved.rootId, rootId);
      assert.match(moved.text, /has moved/);

      await channel.reply(rootId, 'Too late');
      assert.match((await untilPosted(channel, 3))[2].text, /^That was not added/);
      await north.channel.reply(root.id, 'Here now');
      await untilReplies(admin, ticket, ['Here now']);

      await admin.change(`/sites/${north.site.id}`, { regionId: null });
      await north.channel.reply(root.id, 'Before it said so');
      const back = (await untilPosted(channel, 4))[3];
      const ending = textsOf(await untilPosted(north.channel, 4)).slice(2);
      assert.match(ending.join(), /^This ticket has moved.*,That was not added/);
      await channel.reply(back.id, 'Back again');
      await untilReplies(admin, ticket, ['Here now', 'Back again']);
    });

    test('a ticket that is left with no channel ends its thread, however that comes to light', async (t) => {
      const { platform, admin } = await unconnected(t, kind);
      const { channel, site, region } = await regionWithChannel(admin, platform, 'North');
      const open = () => openThread(admin, channel, { siteId: site.id });
      const [moved, commented, answered] = [await open(), await open(), await open()];
      const expectLast = async (count, { rootId }, words) => {
        const last = (await untilPosted(channel, count)).at(-1);
        assert.equal(last.rootId, rootId);
        assert.match(last.text, words);
      };

      await admin.change(`/tickets/${moved.ticket.id}`, { siteId: null });
      await expectLast(4, moved, /^This ticket has moved/);
      await channel.reply(moved.rootId, 'Too late');
      await expectLast(5, moved, /^That was not added/);

      await admin.change(`/sites/${site.id}`, { regionId: null });
      await addComment(admin, commented.ticket, 'Private');
      await expectLast(6, commented, /^This ticket has moved/);
      await channel.reply(answered.rootId, 'Too late');
      await expectLast(8, answered, /^That was not added/);
      for (const { ticket } of [moved, answered])
        assert.deepEqual(await commentsFromChat(admin, ticket), []);

      await admin.change(`/sites/${site.id}`, { regionId: region.id });
      await addComment(admin, answered.ticket, 'Back');
      await channel.reply((await untilPosted(channel, 10))[8].id, 'Heard');
      await untilReplies(admin, answered.ticket, ['Heard']);
    });

    test('Disconnect passes on what another channel can take, and counts only what it drops', async (t) => {
      const { platform, server, admin, channel } = await connected(t, kind);
      const survey = await addSurvey(admin);
      await addRule(admin);
      async function disconnectWithBacklog(name) {
        const own = await regionWithChannel(admin, platform, name);
        await own.channel.removeBot();
        await untilIntegration(admin, own.platform, ({ halted }) => halted);
        await addComment(
          admin,
          await addTicket(admin, { title: name, siteId: own.site.id }),
          'Gas',
        );
        await answer(server, survey, 0, { siteId: own.site.id, comment: 'Cold' });
        const { pending, disconnectDrops } = await integrationOf(admin, own.platform);
        expectStatus(await admin.delete(pathOf(own.platform)), 204);
        await drained(admin, platform);
        return [pending, disconnectDrops];
      }

      assert.deepEqual(await disconnectWithBacklog('North'), [3, 0]);
      assert.match(textsOf(await untilPosted(channel, 3)).join(), /North.*Gas,Alert: Cold/s);
      await admin.change(pathOf(platform), { postAlerts: false });
      assert.deepEqual(await disconnectWithBacklog('South'), [3, 1]);
      assert.match(textsOf(await untilPosted(channel, 5)).join(), /South.*Gas$/s);
      await admin.delete(pathOf(platform));
      assert.deepEqual(await disconnectWithBacklog('East'), [3, 3]);
    });

    test('a broken channel holds up no other, and what waits follows its ticket in order', async (t) => {
      const { platform, admin, channel } = await connected(t, kind);
      const north = await regionWithChannel(admin, platform, 'North');
      await north.channel.removeBot();
      await untilIntegration(admin, north.platform, ({ halted }) => halted);
      const ticket = await addTicket(admin, { siteId: north.site.id });
      await addComment(admin, ticket, 'Waiting');
      await admin.change(`/tickets/${ticket.id}`, { siteId: null });
      assert.deepEqual(textsOf(await untilPosted(channel, 3)).slice(1), [
        'Ada Admin commented\nWaiting',
        'Ada Admin removed the site',
      ]);

      await addTicket(admin, { siteId: north.site.id });
      await admin.change(`/sites/${north.site.id}`, { regionId: null });
      await north.channel.addBot();
      await untilPosted(channel, 4);
      await untilPosted(north.channel, 0);
    });

    test('each is listed, tested, switched and disconnected by its region', async (t) => {
      const { platform, server, admin } = await unconnected(t, kind);
      const north = await regionWithChannel(admin, platform, 'North');
      const listed = await admin.all('/integrations', { limit: 1 });
      assert.deepEqual(
        listed.map(({ regionName }) => regionName),
        [null, null, 'North'],
      );
      await addTicket(admin, { title: 'For no channel' });
      expectRefusal(await admin.post(pathOf(platform, '/test')), 409);
      expectStatus(await admin.post(pathOf(north.platform, '/test')), 200);
      assert.match((await untilPosted(north.channel, 1))[0].text, /Harbour Hotel in North/);
      await admin.change(pathOf(north.platform), { postAlerts: false });
      assert.equal((await integrationOf(admin, north.platform)).postAlerts, false);
      expectRefusal(await saveChannel(admin, platform, north.channel.ref), 409, /saved for North/);

      const theirs = inRegion(platform, await addRegion(await server.signUp()));
      expectRefusal(await admin.delete(pathOf(theirs)), 422, /Region not found/);
      expectRefusal(await admin.delete(`/regions/${north.region.id}`), 409, /chat channel/);
      expectStatus(await admin.delete(pathOf(north.platform)), 204);
      assert.equal(await north.channel.hasBot(), false);
      expectStatus(await admin.delete(`/regions/${north.region.id}`), 204);
    });
  });
}
