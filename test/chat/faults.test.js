import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { eventually } from '../support/eventually.js';
import { expectStatus } from '../support/http.js';
import { startServerProcess } from '../support/process.js';
import { POSTGRES_ONLY } from '../support/storage.js';
import { isSend } from './support/network.js';
import { PLATFORMS } from './support/platforms.js';
import {
  botMessages,
  commentsFromChat,
  integrationOf,
  textsOf,
  withThread,
} from './support/scene.js';

const SEED = process.env.FAULT_SEED ?? '1';
const MESSAGES = 200;
const KILLS = 4;
const PATIENCE = { timeout: 240_000, interval: 100 };

/** A repeatable stream of numbers from 0 to 1. */
function randomStream(name) {
  let count = 0;
  return () =>
    createHash('sha256').update(`${SEED} ${name} ${count++}`).digest().readUInt32BE() / 2 ** 32;
}

/** Makes about one request in five fail, and counts the kinds of failure that sends met. */
function injectFaults({ network, rateLimited }) {
  const [forSends, forOthers] = [randomStream('sends'), randomStream('others')];
  const met = { limited: 0, broken: 0, dropped: 0, replyLost: 0, deaf: 0 };
  network.fault = (request) => {
    const chance = isSend(request) ? forSends() : forOthers();
    const odds = { limited: 0.03, broken: 0.08, dropped: 0.12, replyLost: 0.19, deaf: 0.23 };
    const fault = Object.keys(odds).find((name) => chance < odds[name]);
    if (fault && isSend(request)) met[fault] += 1;
    if (fault === 'deaf') return network.dropListeners();
    return fault === 'limited' ? rateLimited(100) : fault;
  };
  return met;
}

/** Kills our server as the platform takes certain messages, before it can hear the answer. */
function killOnAccepting(network, servers) {
  const random = randomStream('kills');
  const stretch = MESSAGES / KILLS;
  const moments = Array.from({ length: KILLS }, (_, index) =>
    Math.floor((index + 0.2 + random() * 0.6) * stretch),
  );
  const state = { kills: 0, restarts: Promise.resolve() };
  let accepted = 0;
  network.onAccepted = async () => {
    if (!moments.includes(accepted++)) return;
    await state.restarts;
    // The process that is not the leader takes over, so killing them in turn meets the leader.
    const server = servers[state.kills++ % servers.length];
    const killed = server.kill('SIGKILL');
    state.restarts = killed
      .then(() => sleep(servers.length > 1 ? 3000 : 0))
      .then(() => server.start());
    await killed;
  };
  return state;
}

async function talkThroughFaults(t, kind, processes) {
  t.diagnostic(`FAULT_SEED=${SEED}`);
  const { platform, network, server, admin, channel, ticket, rootId } = await withThread(
    t,
    kind,
    startServerProcess,
  );
  const servers = processes === 1 ? [server] : [server, await server.sibling()];
  const clients = servers.map((each) => each.as(admin));
  const met = injectFaults(platform);
  const crashes = killOnAccepting(network, servers);
  const numbers = Array.from({ length: MESSAGES }, (_, index) => index);
  let calls = 0;
  const anyClient = () => clients[calls++ % clients.length];

  async function writeInApp() {
    for (const number of numbers) {
      const comment = { text: `Out ${number}`, requestId: `out-${number}` };
      await eventually(async () => {
        const reply = await anyClient().post(`/tickets/${ticket.id}/comments`, comment);
        if (reply.status !== 200) expectStatus(reply, 201);
      }, PATIENCE);
    }
  }

  /** Keeps pace with the bot, so that replies are being written at every crash. */
  async function writeInChat() {
    for (const number of numbers) {
      await channel.reply(rootId, `In ${number}`);
      await eventually(() => network.exchanges.filter(isSend).length >= number - 10, {
        ...PATIENCE,
        interval: 5,
      });
    }
  }

  await Promise.all([writeInApp(), writeInChat()]);
  await channel.reply(rootId, 'End');
  await eventually(
    async () => (await integrationOf(anyClient(), platform)).pending === 0,
    PATIENCE,
  );
  await crashes.restarts;
  await eventually(
    async () => (await commentsFromChat(admin, ticket)).at(-1).text === 'End',
    PATIENCE,
  );

  const [, ...posted] = await botMessages(channel);
  assert.deepEqual(
    textsOf(posted),
    numbers.map((number) => `Ada Admin commented\nOut ${number}`),
  );
  assert.ok(posted.every((message) => message.rootId === rootId));
  assert.deepEqual(textsOf(await commentsFromChat(admin, ticket)), [
    ...numbers.map((number) => `In ${number}`),
    'End',
  ]);
  assert.equal(crashes.kills, KILLS);
  assert.ok(
    Object.values(met).every((count) => count > 0),
    JSON.stringify(met),
  );
}

describe(`${MESSAGES} messages each way arrive once and in order`, { concurrency: true }, () => {
  for (const kind of PLATFORMS) {
    test(`${kind.name}, through faults and crashes`, (t) => talkThroughFaults(t, kind, 1));
    test(`${kind.name}, with two processes`, POSTGRES_ONLY, (t) => talkThroughFaults(t, kind, 2));
  }
});
