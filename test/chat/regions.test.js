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
      assert.match((await untilPosted(north.channel, 3))[2].text, /has moved/);
      await channel.reply(back.id, 'Back again');
      await untilReplies(admin, ticket, ['Here now', 'Before it said so', 'Back again']);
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
