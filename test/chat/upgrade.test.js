import assert from 'node:assert/strict';
import { test } from 'node:test';
import { botOn } from '../../server/chat/platforms.js';
import { releasedStorage, stored } from '../operations/upgrade/released.js';
import { startTestServer } from '../support/server.js';
import { MATTERMOST, startPlatform } from './support/platforms.js';
import { drained, untilPosted, untilReplies } from './support/scene.js';

test("0.1.0's channel, threads, waiting posts and unfinished send come through", async (t) => {
  const [platform, storage] = [await startPlatform(t, MATTERMOST), await releasedStorage(t)];
  platform.service.settings.pendingPostMs = 0;
  const channel = await platform.person.createChannel();
  const bot = botOn(platform.id, { url: platform.service.url, token: platform.service.botToken });
  const send = (key, thread) => bot.send({ channelId: channel.id, key, thread, lines: [key] });
  const rootId = await send('root');
  await send('unconfirmed', { rootId });

  const waiting = await storage.query(`select chat_outbox.seq, chat_outbox."orgId", "ticketId"
      from chat_outbox join ticket_events on id = "eventId" order by 1`);
  const [{ seq, orgId, ticketId }] = waiting;
  await storage.query(`update integrations set "channelId" = ?, cursor = '0'`, [channel.id]);
  await storage.query(`insert into chat_threads values (?, 'chatA', ?, ?, ?)`, [
    orgId,
    ticketId,
    rootId,
    rootId,
  ]);
  await storage.query(`insert into chat_messages values (?, 'chatA', ?, ?, null)`, [
    orgId,
    rootId,
    ticketId,
  ]);
  await storage.query(`update chat_outbox set "attemptKey" = 'unconfirmed', "attemptCursor" = '0',
      "attemptOpensThread" = 0 where seq = ${seq}`);

  const server = await startTestServer(t, { storage, now: stored.now, env: platform.serverEnv });
  const admin = server.as(stored.admin);
  assert.equal((await drained(admin, platform)).postAlerts, false);
  // Its two tickets' roots, and each event that was waiting.
  const posts = await untilPosted(channel, 2 + waiting.length);
  assert.equal(
    posts.filter((post) => post.rootId === rootId).length,
    waiting.filter((entry) => entry.ticketId === ticketId).length,
  );
  await channel.reply(rootId, 'Still heard');
  await untilReplies(admin, { id: ticketId }, ['Still heard']);
});
