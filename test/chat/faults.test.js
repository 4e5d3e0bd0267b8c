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
  drained,
  linked,
  openThread,
  regionWithChannel,
  textsOf,
  unconnected,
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

const numbers = Array.from({ length: MESSAGES }, (_, index) => index);

/** What is written in chat, and what it should add to the timeline. One in five is a command. */
function incoming(number) {
  const words = `In ${number}`;
  if (number % 25 === 3) return { text: `!close ${words}`, effects: [`!close ${words}`] };
  if (number % 5 !== 0) return { text: words, effects: [words] };
  const level = number % 20 < 10 ? 'high' : 'low';
  return { text: `!priority ${level} ${words}`, effects: [level, words] };
}

/** A region with its own channel, a linked member and a ticket, for every other message. */
async function setUpRegion({ admin, platform }, name, parity) {
  const region = await regionWithChannel(admin, platform, name);
  const account = await linked(await admin.invite('manager'), platform, region.channel);
  const thread = await openThread(admin, region.channel, { siteId: region.site.id });
  await drained(admin, region.platform);
  return {
    ...region,
    ...thread,
    account,
    share: numbers.filter((number) => number % 2 === parity),
  };
}

async function assertWhole(admin, { channel, ticket, rootId, share }) {
  const [, ...posted] = await botMessages(channel);
  const isRefusal = (text) => text.startsWith('Nothing changed');
  assert.deepEqual(
    textsOf(posted).filter((text) => !isRefusal(text)),
    share.map((number) => `Ada Admin commented\nOut ${number}`),
  );
  assert.ok(posted.every((message) => message.rootId === rootId));
  const written = share.map(incoming);
  assert.deepEqual(
    (await commentsFromChat(admin, ticket)).map(({ text, to }) => text ?? to),
    [...written.flatMap(({ effects }) => effects), 'End'],
  );
  assert.equal(
    textsOf(posted).filter(isRefusal).length,
    written.filter(({ text }) => text.startsWith('!close')).length,
  );
  for (const { text, ticks } of (await channel.messages()).filter((one) => one.rootId === rootId)) {
    assert.equal(ticks, Number(text.startsWith('!priority')), text);
  }
}

async function talkThroughFaults(t, kind, processes) {
  t.diagnostic(`FAULT_SEED=${SEED}`);
  const scene = await unconnected(t, kind, startServerProcess);
  const { platform, network, server, admin } = scene;
  const regions = [await setUpRegion(scene, 'North', 0), await setUpRegion(scene, 'South', 1)];
  const servers = processes === 1 ? [server] : [server, await server.sibling()];
  const clients = servers.map((each) => each.as(admin));
  const met = injectFaults(platform);
  const crashes = killOnAccepting(network, servers);
  let calls = 0;
  const anyClient = () => clients[calls++ % clients.length];

  async function writeInApp() {
    for (const number of numbers) {
      const { ticket } = regions[number % 2];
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
      const { account, rootId } = regions[number % 2];
      await account.reply(rootId, incoming(number).text);
      await eventually(() => network.exchanges.filter(isSend).length >= number - 10, {
        ...PATIENCE,
        interval: 5,
      });
    }
  }

  await Promise.all([writeInApp(), writeInChat()]);
  for (const region of regions) {
    await region.account.reply(region.rootId, 'End');
    const isOver = async () =>
      (await commentsFromChat(anyClient(), region.ticket)).at(-1).text === 'End' &&
      (await integrationOf(anyClient(), region.platform)).pending === 0;
    await eventually(isOver, PATIENCE);
  }
  await crashes.restarts;

  for (const region of regions) await assertWhole(admin, region);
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
