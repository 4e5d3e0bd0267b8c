import assert from 'node:assert/strict';
import { eventually } from '../../support/eventually.js';
import { addRegion, addSite, addTicket, timelineOf } from '../../support/fixtures.js';
import { expectStatus } from '../../support/http.js';
import { startTestServer } from '../../support/server.js';
import { startPlatform } from './platforms.js';

/** Given to the functions here in place of `platform`, it stands for that region's channel. */
export const inRegion = (platform, { id }) => ({ ...platform, regionId: id });

export const pathOf = ({ id, regionId }, rest = '') =>
  `/integrations/${id}${rest}${regionId ? `?regionId=${regionId}` : ''}`;

export const integrationOf = async (admin, { id, regionId = null }) =>
  (await admin.all('/integrations')).find(
    (each) => each.platform === id && each.regionId === regionId,
  );

export const saveChannel = (admin, { id, regionId }, channelRef) =>
  admin.put(`/integrations/${id}`, { channelRef, regionId });

export const untilIntegration = (admin, platform, matches) =>
  eventually(async () => {
    const integration = await integrationOf(admin, platform);
    assert.ok(matches(integration), `${matches} never held of ${JSON.stringify(integration)}`);
    return integration;
  });

/** Resolves once nothing waits to be sent. */
export const drained = (admin, platform) =>
  untilIntegration(admin, platform, ({ pending }) => pending === 0);

/** Connects a channel as an admin does: saves it, then posts the code there. */
export async function connect(admin, platform, existing) {
  const channel = existing ?? (await platform.person.createChannel());
  const { connectCode } = expectStatus(await saveChannel(admin, platform, channel.ref), 200);
  await channel.say(connectCode);
  await untilIntegration(admin, platform, ({ connected }) => connected);
  return channel;
}

/** A new region with one site and a connected channel. */
export async function regionWithChannel(admin, on, name) {
  const region = await addRegion(admin, name);
  const site = await addSite(admin, `${name} gate`, { regionId: region.id });
  const platform = inRegion(on, region);
  return { region, site, platform, channel: await connect(admin, platform) };
}

export const linkCodeOf = async (member, platform) =>
  (await member.create(`/me/chat-links/${platform.id}`)).code;

/** Gives the member an account in the channel, linked as they would link it, and gives that. */
export async function linked(member, platform, channel) {
  const token = await platform.service.addUser(member.userId.replace('_', ''));
  const account = await channel.admit(token);
  await account.say(await linkCodeOf(member, platform));
  const isLinked = (link) => link.platform === platform.id;
  await eventually(async () => (await member.all('/me/chat-links')).some(isLinked));
  return { ...account, token };
}

export const botMessages = async (channel) =>
  (await channel.messages()).filter(({ fromBot }) => fromBot);

export const textsOf = (records) => records.map(({ text }) => text);

/** The bot's messages, once it has written `count`. Fails if it has written more. */
export async function untilPosted(channel, count) {
  const messages = await eventually(async () => {
    const posted = await botMessages(channel);
    assert.ok(posted.length >= count, `Expected ${count} posts: ${textsOf(posted).join(' | ')}`);
    return posted;
  });
  assert.equal(messages.length, count, textsOf(messages).join(' | '));
  return messages;
}

export const commentsFromChat = async (member, ticket) =>
  (await timelineOf(member, ticket)).filter(({ source }) => source !== 'app');

/**
 * Waits for the last of `texts`, then asserts that they are all that came from chat. Replies are
 * handled in order, so a last reply shows that whatever came before it was dealt with.
 */
export async function untilReplies(member, ticket, texts) {
  const comments = await eventually(async () => {
    const received = await commentsFromChat(member, ticket);
    assert.equal(received.at(-1)?.text, texts.at(-1));
    assert.ok(received.length >= texts.length, `Only ${textsOf(received).join(' | ')}`);
    return received;
  });
  assert.deepEqual(textsOf(comments), texts);
  return comments;
}

/** A new ticket and the id of the message that starts its thread. */
export async function openThread(admin, channel, details) {
  const ticket = await addTicket(admin, details);
  const opens = ({ text }) => text.startsWith(`Ticket #${ticket.number}:`);
  const root = await eventually(async () => (await botMessages(channel)).find(opens) ?? false);
  return { ticket, rootId: root.id };
}

/** A platform, our server and an organisation that has connected nothing yet. */
export async function unconnected(t, kind, start = startTestServer) {
  const platform = await startPlatform(t, kind);
  const server = await start(t, { env: platform.serverEnv });
  return { platform, network: platform.network, server, admin: await server.signUp() };
}

export async function connected(t, kind, start) {
  const scene = await unconnected(t, kind, start);
  return { ...scene, channel: await connect(scene.admin, scene.platform) };
}

export async function withThread(t, kind, start) {
  const scene = await connected(t, kind, start);
  const thread = await openThread(scene.admin, scene.channel);
  await drained(scene.admin, scene.platform);
  return { ...scene, ...thread };
}
