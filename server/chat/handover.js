// When a channel is disconnected, what waits for it goes where it would have gone without it.
import { withEqual } from '../db/filters.js';
import { regionOf } from '../db/rows.js';
import { wakeSender } from '../outbox/entries.js';
import { NO_REGION, selectCollecting, shareOut } from '../outbox/routing.js';

/** The region that an entry's ticket, or else its alert, is in now. */
const regionOfEntry = (db) => (eb) => {
  const about = (table, column) =>
    db.unscoped.select(table).whereRef(`${table}.id`, '=', `chat_outbox.${column}`);
  const alert = about('alerts', 'alertId').where('chat_outbox.ticketId', 'is', null);
  return eb.fn.coalesce(
    about('tickets', 'ticketId').select(regionOf(db, 'tickets')),
    alert.select(regionOf(db, 'alerts')),
    alert.select('pooledRegionId'),
    eb.val(NO_REGION),
  );
};

/** The bot's own remarks answer messages in the channel, so they mean nothing elsewhere. */
const movable = (query, { platform, regionId }) =>
  withEqual(query, { platform, regionId }).where('remoteId', 'is', null);

/** Pairs each other channel that would take any with its lots, which count a region's entries. */
async function heirsOf(db, channel) {
  const others = await selectCollecting(db)
    .where('platform', '=', channel.platform)
    .where('regionId', '!=', channel.regionId)
    .execute();
  if (others.length === 0) return [];
  const lots = await movable(db.select('chat_outbox'), channel)
    .select((eb) => [regionOfEntry(db)(eb).as('home'), 'held'])
    .select(({ fn }) => [fn.countAll().as('count'), fn.count('alertId').as('alerts')])
    .groupBy(['home', 'held'])
    .execute();
  return shareOut(
    others,
    lots.map(({ home, ...lot }) => ({ ...lot, regionId: home })),
  );
}

/** How many of the posts that `countWaiting` counts `handOver` would save. */
export async function countHandedOver(db, channel) {
  const counts = (await heirsOf(db, channel)).flatMap(([{ postAlerts }, lots]) =>
    lots.filter(({ held }) => !held).map(({ count, alerts }) => count - (postAlerts ? 0 : alerts)),
  );
  return counts.reduce((total, count) => total + count, 0);
}

export async function handOver(tx, channel) {
  for (const [heir, lots] of await heirsOf(tx, channel)) {
    const regionIds = lots.map(({ regionId }) => regionId);
    await movable(tx.update('chat_outbox'), channel)
      .set({ regionId: heir.regionId })
      .where(regionOfEntry(tx), 'in', regionIds)
      .$if(!heir.postAlerts, (query) => query.where('alertId', 'is', null))
      .execute();
    wakeSender(tx, heir);
  }
}
