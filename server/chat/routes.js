import { channelChanges, channelInput, channelQuery } from '../../domain/inputs/integrations.js';
import { pageQuery } from '../../domain/inputs/queries.js';
import { referencedName } from '../db/references.js';
import { nothing, pageOf } from '../http/replies.js';
import { NO_REGION } from '../outbox/routing.js';
import { createBots, knownPlatform, requireSetUp } from './bots.js';
import { createChannelLists } from './channel-lists.js';
import { createIntegrations } from './integrations.js';
import { issueLinkCode, listLinks, unlink } from './links.js';
import { chatLink, integration, linkCode, ownChannel } from './replies.js';

const inQuery = ({ query }) => query.regionId;
/** Overlooking a region in the wrong place would change the organisation's own channel. */
const inBodyOrQuery = (call) => call.body.regionId ?? inQuery(call);

function adminRoutes(integrations, lists) {
  const onChannel = (regionOf, work) => async (call) => {
    const platform = knownPlatform(call.params.platform);
    const which = { platform, regionId: regionOf(call) ?? NO_REGION };
    await referencedName(call.db, 'regionId', which.regionId);
    await work(call, which, call.body);
    return lists.getIntegration(call.db, which);
  };
  return [
    {
      route: 'GET /integrations',
      summary:
        "Each chat platform with the organisation's channel on it, then the regions' channels",
      query: pageQuery,
      reply: { 200: pageOf(integration) },
      handler: ({ db, query }) => lists.listIntegrations(db, query),
    },
    {
      route: 'PUT /integrations/:platform',
      summary: 'Save a channel and get the code to post there',
      body: channelInput,
      reply: { 200: integration },
      handler: onChannel(inBodyOrQuery, integrations.save),
    },
    {
      route: 'PATCH /integrations/:platform',
      summary: 'Choose whether alerts are posted in the channel',
      body: channelChanges,
      reply: { 200: integration },
      handler: onChannel(inBodyOrQuery, integrations.change),
    },
    {
      route: 'DELETE /integrations/:platform',
      summary: 'Disconnect the channel, dropping the waiting messages that no other can take',
      reply: nothing,
      handler: onChannel(inQuery, integrations.disconnect),
    },
    {
      route: 'POST /integrations/:platform/test',
      summary: 'Post a test message in the connected channel',
      reply: { 200: integration },
      handler: onChannel(inQuery, integrations.sendTest),
    },
  ].map((route) => ({ access: 'administer', query: channelQuery, ...route }));
}

const memberRoutes = ({ settings }, lists) =>
  [
    {
      route: 'GET /me/chat-channels',
      summary: 'The connected channels in which the caller can be mentioned',
      query: pageQuery,
      reply: { 200: pageOf(ownChannel) },
      handler: ({ db, query }) => lists.listOwnChannels(db, query),
    },
    {
      route: 'GET /me/chat-links',
      summary: "The caller's linked chat accounts",
      query: pageQuery,
      reply: { 200: pageOf(chatLink) },
      handler: ({ db, query }) => listLinks(db, query),
    },
    {
      route: 'POST /me/chat-links/:platform',
      summary: "Get a code that links whoever posts it in one of the organisation's channels",
      reply: { 201: linkCode },
      handler({ write, params: { platform } }) {
        requireSetUp(settings, platform);
        return write((tx) => issueLinkCode(tx, platform));
      },
    },
    {
      route: 'DELETE /me/chat-links/:platform',
      summary: "Unlink the caller's chat account",
      reply: nothing,
      handler: ({ write, params, member }) =>
        write((tx) => unlink(tx, knownPlatform(params.platform), member.userId)),
    },
  ].map((route) => ({ access: 'work', ...route }));

export function integrationRoutes(services) {
  const bots = createBots(services.settings);
  const lists = createChannelLists(services, bots);
  return [
    ...adminRoutes(createIntegrations(services, bots), lists),
    ...memberRoutes(services, lists),
  ];
}
