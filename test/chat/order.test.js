import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { openMany, times } from '../support/bulk.js';
import { eventually } from '../support/eventually.js';
import { addComment, addTicket, finished } from '../support/fixtures.js';
import { expectStatus } from '../support/http.js';
import { USES_HOMESERVER } from './support/homeserver.js';
import { isSend } from './support/network.js';
import { PLATFORMS } from './support/platforms.js';
import {
  botMessages,
  connect,
  connected,
  drained,
  linked,
  regionWithChannel,
  textsOf,
  untilIntegration,
  untilPosted,
  withThread,
} from './support/scene.js';

/** Lets through one send for each refusal, as a rate limit does once its burst is used up. */
function limitRate({ network, rateLimited }) {
  let tries = 0;
  network.fault = (request) => isSend(request) && tries++ % 2 === 0 && rateLimited(1000);
}

/** The bodies of the next sends that the platform takes. */
async function nextSent({ network }, count) {
  const sent = [];
  network.onAccepted = ({ body }) => sent.push(JSON.stringify(body));
  await eventually(() => sent.length >= count, { timeout: 60_000 });
  return sent.slice(0, count);
}

const backlog = (count, details) => times(count, () => ({ title: 'Backlog', ...details }));

const untilLimited = (admin, platform) =>
  untilIntegration(admin, platform, ({ lastError }) => /Too Many Requests/.test(lastError));

const changeInBulk = async (admin, tickets, change) => {
  const ids = tickets.map(({ id }) => id);
  await finished(admin, expectStatus(await admin.post('/tickets/bulk', { ids, change }), 202));
};

async function halt({ admin, platform, channel }) {
  await channel.removeBot();
  await untilIntegration(admin, platform, ({ halted }) => halted);
}

for (const kind of PLATFORMS) {
  describe(`the order of posts on ${kind.name}`, { concurrency: true }, () => {
    test('behind 5,000 posts at the rate limit, an urgent ticket is among the next three', async (t) => {
      const { platform, server, admin } = await connected(t, { ...kind, keepsRateLimit: true });
      if (!USES_HOMESERVER) limitRate(platform);
      for (let round = 0; round < 5; round += 1) await openMany(server, admin, backlog(1010));
      assert.ok((await untilLimited(admin, platform)).pending >= 5000);
      await addTicket(admin, { title: 'Flood', priority: 'urgent' });
      assert.match((await nextSent(platform, 3)).join(), /Flood/);
    });

    test("a mention passes other regions' and tickets' backlog, but not its own ticket's", async (t) => {
      const { platform, server, admin, channel } = await connected(t, kind);
      const sam = await admin.invite('staff', 'Sam Staff');
      const account = await linked(sam, platform, channel);
      const siteIds = [null];
      for (const name of 'ABCDE')
        siteIds.push((await regionWithChannel(admin, platform, name)).site.id);
      limitRate(platform);
      for (const siteId of siteIds) await openMany(server, admin, backlog(50, { siteId }));
      // Until the first refusal each channel has a send of its own under way.
      await nextSent(platform, siteIds.length);
      const ticket = await addTicket(admin, { title: 'Wanted' });
      await addComment(admin, ticket, 'Earlier');
      await admin.change(`/tickets/${ticket.id}`, { assigneeId: sam.userId });
      assert.match((await nextSent(platform, 4)).join(), /Earlier.*Sam Staff/);
      assert.match(textsOf(await botMessages(channel)).join(), /Wanted.*Earlier.*Sam Staff/s);
      assert.equal(await account.pings(), 1);
    });

    test("one organisation's urgent backlog does not starve another", async (t) => {
      const { platform, server, admin } = await connected(t, kind);
      const small = await server.signUp();
      await connect(small, platform);
      limitRate(platform);
      await openMany(server, admin, backlog(200, { priority: 'urgent' }));
      await untilLimited(admin, platform);
      await addComment(small, await addTicket(small, { priority: 'low' }), 'Modest');
      assert.match((await nextSent(platform, 5)).join(), /Modest/);
    });

    test('a bulk mention passes the backlog, and a single mention passes it', async (t) => {
      const scene = await connected(t, kind);
      const { platform, admin, channel } = scene;
      const sam = await admin.invite('staff');
      await linked(sam, platform, channel);
      await drained(admin, platform);
      await halt(scene);
      await addTicket(admin, { title: 'Backlog' });
      const assigneeId = sam.userId;
      await changeInBulk(admin, [await addTicket(admin, { title: 'Many' })], { assigneeId });
      await addTicket(admin, { title: 'Single', assigneeId });
      await channel.addBot();
      assert.match(textsOf(await untilPosted(channel, 5)).join(), /Single.*Many.*Backlog/s);
    });

    test('a bulk change to closed tickets drops nothing that waits, and starts no thread', async (t) => {
      const scene = await connected(t, kind);
      const { platform, admin, channel } = scene;
      await halt(scene);
      const [single, cleared] = [await addTicket(admin), await addTicket(admin)];
      for (const status of ['resolved', 'closed'])
        await admin.change(`/tickets/${single.id}`, { status });
      await changeInBulk(admin, [cleared], { status: 'closed' });
      await changeInBulk(admin, [single, cleared], { priority: 'low' });
      await channel.addBot();
      await drained(admin, platform);
      const posted = textsOf(await botMessages(channel)).join();
      assert.match(posted, /^Ticket #1.*to Closed.*to Low$/s);
      assert.doesNotMatch(posted, /Ticket #2/);
    });

    test('tickets closed in bulk are posted only where their thread has begun', async (t) => {
      const { platform, network, server, admin, channel, rootId } = await withThread(t, kind);
      let release;
      network.fault = (request) => isSend(request) && new Promise((resolve) => (release = resolve));
      await openMany(server, admin, backlog(30));
      await eventually(() => Boolean(release));
      const closing = await admin.post('/tickets/bulk', {
        filter: {},
        change: { status: 'closed' },
      });
      await finished(admin, expectStatus(closing, 202));
      network.fault = () => {};
      release();
      await drained(admin, platform);

      const [, onItsWay, ...rest] = await untilPosted(channel, 6);
      const under = (id) => textsOf(rest.filter((post) => post.rootId === id));
      assert.match(under(rootId).at(-1), /from Resolved to Closed/);
      assert.deepEqual(under(onItsWay.id), ['This ticket has since been closed.']);
    });
  });
}
