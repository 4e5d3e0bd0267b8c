import { channelInput } from '../../domain/inputs/integrations.js';
import { pageQuery } from '../../domain/inputs/queries.js';
import { nothing, pageOf } from '../http/replies.js';
import { integration } from './replies.js';
import { createIntegrations } from './integrations.js';

export function integrationRoutes(services) {
  const integrations = createIntegrations(services);
  return [
    {
      route: 'GET /integrations',
      summary: "Each chat platform and the organisation's channel on it",
      access: 'administer',
      query: pageQuery,
      reply: { 200: pageOf(integration) },
      handler: ({ db, query }) => integrations.list(db, query),
    },
    {
      route: 'PUT /integrations/:platform',
      summary: 'Save a channel and get the code to post there',
      access: 'administer',
      body: channelInput,
      reply: { 200: integration },
      handler: (call) => integrations.save(call, call.params.platform, call.body.channelRef),
    },
    {
      route: 'DELETE /integrations/:platform',
      summary: 'Disconnect the channel, dropping any messages that wait for it',
      access: 'administer',
      reply: nothing,
      handler: (call) => integrations.disconnect(call, call.params.platform),
    },
    {
      route: 'POST /integrations/:platform/test',
      summary: 'Post a test message in the connected channel',
      access: 'administer',
      reply: { 200: integration },
      handler: (call) => integrations.sendTest(call, call.params.platform),
    },
  ];
}
