/** Organisations share a bot, so its jobs have to find them from a platform or a channel. */
export function createChatLookups(kysely) {
  const on = (platform, table = 'integrations') =>
    kysely.selectFrom(table).where('platform', '=', platform);
  const inUse = (platform, now) =>
    on(platform)
      .selectAll()
      .where((eb) => eb('connected', '=', 1).or('codeExpiresAt', '>', Math.floor(now)));
  const rankOfFirst = (eb) =>
    eb
      .selectFrom('chat_outbox')
      .select('rank')
      .whereRef('chat_outbox.orgId', '=', 'integrations.orgId')
      .whereRef('chat_outbox.platform', '=', 'integrations.platform')
      .whereRef('chat_outbox.regionId', '=', 'integrations.regionId')
      .where('held', '=', eb.lit(0))
      .orderBy('rank')
      .limit(1);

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

    /** Each with the `rank` of its most pressing post. */
    integrationsWithBacklog: (platform) =>
      on(platform)
        .select((eb) => ['orgId', 'regionId', rankOfFirst(eb).as('rank')])
        .where((eb) => eb(rankOfFirst(eb), 'is not', null))
        .execute(),

    endedHolds: (platform, now) =>
      on(platform, 'chat_holds').selectAll().where('endsAt', '<=', Math.floor(now)).execute(),
  };
}
