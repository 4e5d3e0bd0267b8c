import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { addComment, addRule, addSurvey, addTicket, answer } from '../support/fixtures.js';
import { startServerProcess } from '../support/process.js';
import { POSTGRES_ONLY } from '../support/storage.js';
import { isListen, isSend } from './support/network.js';
import { PLATFORMS } from './support/platforms.js';
import {
  botMessages,
  connect,
  connected,
  drained,
  integrationOf,
  openThread,
  untilIntegration,
  untilPosted,
  untilReplies,
  withThread,
} from './support/scene.js';

const numbered = (count, word) => Array.from({ length: count }, (_, index) => `${word} ${index}`);
const quoteOf = ({ text }) => text.split('\n').at(-1);
const carries = (request, text) => isSend(request) && JSON.stringify(request.body).includes(text);
const never = () => new Promise(() => {});

for (const kind of PLATFORMS) {
  describe(`when things go wrong with ${kind.name}`, () => {
    test('an outage is shown, and what waited goes out in order', async (t) => {
      const { platform, network, admin, channel, ticket, rootId } = await withThread(t, kind);
      network.fault = () => 'down';
      network.dropListeners();
      const texts = numbered(4, 'Waiting');
      for (const text of texts) await addComment(admin, ticket, text);
      await channel.reply(rootId, 'Meanwhile');
      const shown = await untilIntegration(admin, platform, ({ lastError }) => lastError);
      assert.equal(shown.pending, 4);
      assert.match(shown.lastError, RegExp(`^Can't reach ${kind.name}. Messages wait`));
      network.fault = () => 'dropped';
      assert.equal(
        (await admin.post(`/integrations/${kind.id}/test`)).body.message,
        shown.lastError,
      );

      network.fault = () => {};
      assert.deepEqual((await untilPosted(channel, 5)).slice(1).map(quoteOf), texts);
      await untilReplies(admin, ticket, ['Meanwhile']);
      await untilIntegration(admin, platform, ({ pending, lastError }) => !pending && !lastError);
    });

    test('a platform that hangs holds up neither intake, tickets nor a stop', async (t) => {
      const { platform, network, server, admin, ticket } = await withThread(t, kind);
      const survey = await addSurvey(admin);
      await addRule(admin, { autoTicket: true });
      network.fault = never;
      await answer(server, survey, 0);
      await addComment(admin, ticket);
      const { pending, lastError } = await integrationOf(admin, platform);
      assert.deepEqual([pending, lastError], [3, null]);
      await server.stop();
    });

    test('replies written while our server was down arrive when it returns', async (t) => {
      const { server, admin, channel, ticket, rootId } = await withThread(t, kind);
      const seen = await channel.reply(rootId, 'Before');
      await untilReplies(admin, ticket, ['Before']);
      await server.stop();
      const texts = numbered(110, 'Missed');
      for (const text of texts) await channel.reply(rootId, text);
      await channel.remove(await channel.reply(rootId, 'Thought better of it'));
      await channel.edit(seen, 'Corrected');
      await server.start();
      await untilReplies(admin, ticket, ['Before', ...texts, 'Corrected']);
    });

    test('a message whose answer was lost is not posted again', async (t) => {
      const { platform, network, admin, channel } = await connected(t, kind);
      // The platform's own memory of repeats has run out, and the bot can't hear itself either.
      Object.assign(platform.service.settings ?? {}, {
        pendingPostMs: 0,
        remembersTransactions: false,
      });
      network.fault = (request) =>
        (isSend(request) && 'replyLost') || (isListen(request) && 'down');
      network.dropListeners();
      const ticket = await addTicket(admin);
      await addComment(admin, ticket, 'Once');
      await drained(admin, platform);
      const [root, reply] = await untilPosted(channel, 2);
      assert.equal(reply.rootId, root.id);
      assert.equal(network.exchanges.filter(isSend).length, 2);
    });

    test('a crash just after the platform took a root loses neither it nor its replies', async (t) => {
      const { platform, network, server, admin, channel } = await connected(
        t,
        kind,
        startServerProcess,
      );
      network.fault = (request) => isListen(request) && 'down';
      network.dropListeners();
      network.onAccepted = never;
      const ticket = await addTicket(admin);
      const [root] = await untilPosted(channel, 1);
      await server.kill();
      await channel.reply(root.id, 'Quick off the mark');

      // With sends cut off, the root can only be recognised, never posted again.
      network.onAccepted = () => {};
      network.fault = (request) => (isSend(request) || request.query.dir === 'b') && 'down';
      await server.start();
      await untilReplies(admin, ticket, ['Quick off the mark']);
      await drained(admin, platform);
      await untilPosted(channel, 1);
    });

    test('a reply that comes before the answer to its root is kept', async (t) => {
      const { network, admin, channel } = await connected(t, kind);
      network.onAccepted = never;
      const { ticket, rootId } = await openThread(admin, channel);
      await channel.reply(rootId, 'Quick off the mark');
      await untilReplies(admin, ticket, ['Quick off the mark']);
    });

    test('a leader that loses its lock mid-send repeats nothing', POSTGRES_ONLY, async (t) => {
      const { platform, network, server, admin, channel, ticket, rootId } = await withThread(
        t,
        kind,
      );
      const viaSibling = (await server.sibling()).as(admin);
      network.onAccepted = never;
      await addComment(viaSibling, ticket, 'In flight');
      await untilPosted(channel, 2);
      network.onAccepted = () => {};
      const ended = await server.storage.query(`select pg_terminate_backend(pid) from pg_locks
        where locktype = 'advisory'
        and database = (select oid from pg_database where datname = current_database())`);
      assert.ok(ended.length > 0);
      await channel.reply(rootId, 'During the handover');
      await addComment(admin, ticket, 'After');
      await untilReplies(admin, ticket, ['During the handover']);
      await drained(admin, platform);
      assert.deepEqual((await untilPosted(channel, 3)).slice(1).map(quoteOf), [
        'In flight',
        'After',
      ]);
    });

    for (const status of [400, 413, 500]) {
      test(`a message that always gets ${status} gives way to a notice`, async (t) => {
        const { platform, network, admin, channel, ticket } = await withThread(t, kind);
        network.fault = (request) => carries(request, 'Poison') && { status, content: '{}' };
        await addComment(admin, ticket, 'Poison');
        await addComment(admin, ticket, 'Next');
        const [, notice, next] = await untilPosted(channel, 3);
        assert.match(notice.text, /^Ticket #1 has an update that could not be posted/);
        assert.equal(quoteOf(next), 'Next');
        await drained(admin, platform);
      });
    }

    test("one organisation's broken channel holds up no other", async (t) => {
      const { platform, network, server, admin, channel, ticket } = await withThread(t, kind);
      const other = await server.signUp();
      const theirs = await connect(other, platform);
      await addComment(admin, ticket, 'Sent');
      await drained(admin, platform);
      const names = (request) => JSON.stringify([decodeURIComponent(request.path), request.body]);
      network.fault = (request) => names(request).includes(channel.id) && never();
      await server.restart();
      await addComment(admin, ticket, 'Stuck');

      const thread = await openThread(other, theirs);
      await theirs.reply(thread.rootId, 'Fine here');
      await untilReplies(other, thread.ticket, ['Fine here']);
      assert.equal((await integrationOf(admin, platform)).pending, 1);
      assert.equal((await botMessages(channel)).length, 2);
    });

    test('organisations take turns at the rate limit, and Retry-After is obeyed', async (t) => {
      const { platform, network, server, admin, channel, ticket } = await withThread(t, kind);
      const small = await server.signUp();
      const thread = await openThread(small, await connect(small, platform));
      await drained(small, platform);
      let allowance = 0;
      let refusals = 0;
      network.fault = (request) => {
        if (!isSend(request)) return null;
        if (allowance > 0) return void (allowance -= 1);
        refusals += 1;
        return platform.rateLimited(1000);
      };
      const backlog = numbered(10, 'Big');
      for (const text of backlog) await addComment(admin, ticket, text);
      await addComment(small, thread.ticket, 'Small');
      const limited = await untilIntegration(admin, platform, ({ lastError }) => lastError);
      assert.match(limited.lastError, /Too Many Requests/);
      await eventually(() => refusals >= 2);

      allowance = 2;
      await drained(small, platform);
      assert.equal((await integrationOf(admin, platform)).pending, 9);
      allowance = Infinity;
      assert.deepEqual((await untilPosted(channel, 11)).slice(1).map(quoteOf), backlog);

      network.fault = (request) => isSend(request) && ++refusals && platform.rateLimited(600_000);
      refusals = 0;
      await addComment(admin, ticket, 'Told to wait');
      await untilIntegration(admin, platform, ({ lastError }) => lastError);
      await addComment(small, thread.ticket, 'Waits too');
      await channel.reply((await botMessages(channel))[0].id, 'Replies still come');
      await untilReplies(admin, ticket, ['Replies still come']);
      assert.equal(refusals, 1);
      await untilPosted(channel, 11);
    });
  });
}
