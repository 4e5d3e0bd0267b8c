// Which channel takes what.
import { rowsWhereIn } from '../db/rows.js';
import { distinct } from '../distinct.js';

/** The `regionId` of an organisation's own channel. */
export const NO_REGION = '';

/** The channels that posts are queued for. */
export const selectCollecting = (db) =>
  db
    .select('integrations')
    .select(['platform', 'regionId', 'channelId', 'postAlerts'])
    .where('collecting', '=', 1);

/** An organisation that never had one is spared the query. */
export const collectingChannels = async (tx) =>
  tx.organisation.usesChat ? selectCollecting(tx).execute() : [];

/** A map from each of these sites to its region. */
export async function regionsOfSites(db, siteIds) {
  const sites = db.unscoped.select('sites').select(['id', 'regionId']);
  const rows = await rowsWhereIn(sites, 'id', distinct(siteIds));
  return new Map(rows.map(({ id, regionId }) => [id, regionId]));
}

/** The region's own among `channels`, else the organisation's, if there is either. */
export function channelFor(channels, platform, regionId) {
  const of = (id) => channels.find((one) => one.platform === platform && one.regionId === id);
  return of(regionId) ?? of(NO_REGION);
}

/** Pairs each channel that takes any of `items`, which have a `regionId`, with its share. */
export function shareOut(channels, items) {
  const shares = new Map(channels.map((channel) => [channel, []]));
  for (const platform of new Set(channels.map((channel) => channel.platform))) {
    for (const item of items) shares.get(channelFor(channels, platform, item.regionId))?.push(item);
  }
  return [...shares].filter(([, share]) => share.length > 0);
}
