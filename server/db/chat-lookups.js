/** Organisations share a bot, so its jobs have to find them from a platform or a channel. */
export function createChatLookups(kysely) {
  const on = (platform) => kysely.selectFrom('integrations').where('platform', '=', platform);
  const inUse = (platform, now) =>
    on(platform)
      .selectAll()
      .where((eb) => eb('connected', '=', 1).or('codeExpiresAt', '>', now));

  return {
    /** Those that are connected, or waiting for a code that is still good. */
    integrationsInUse: (platform, now) => inUse(platform, now).execute(),

    integrationsOfChannel: (platform, channelId, now) =>
      inUse(platform, now).where('channelId', '=', channelId).execute(),

    async ownerOfChannel(platform, channelId) {
      const owner = await on(platform)
        .select('orgId')
        .where((eb) => eb.and({ channelId, connected: 1 }))
        .executeTakeFirst();
      return owner?.orgId;
    },

    integrationsWithBacklog: (platform) =>
      on(platform)
        .select('orgId')
        .where((eb) =>
          eb.exists(
            eb
              .selectFrom('chat_outbox')
              .select('seq')
              .whereRef('chat_outbox.orgId', '=', 'integrations.orgId')
              .whereRef('chat_outbox.platform', '=', 'integrations.platform'),
          ),
        )
        .execute(),
  };
}
