// An organisation's channels, as its admins see them and as each member does.
import { PLATFORM_NAMES, PLATFORMS } from '../../domain/ticket-events.js';
import { rowWith } from '../db/by-values.js';
import { withEqual } from '../db/filters.js';
import { readCursor, TEXT, toPage } from '../db/paging.js';
import { columnOf, nameOf } from '../db/rows.js';
import { channelFor, NO_REGION, regionsOfSites } from '../outbox/routing.js';
import { countWaiting } from './attempts.js';
import { ifAnswered } from './bots.js';
import { countHandedOver } from './handover.js';
import { errorOf } from './queries.js';

const CODE_EXPIRED = 'The code expired before it was posted. Save the channel again for a new one';

const selectChannels = (db) =>
  db
    .select('integrations')
    .selectAll()
    .select([
      nameOf(db, 'regions', 'integrations.regionId').as('regionName'),
      columnOf(db, 'regions', 'sortKey', 'integrations.regionId').as('sortKey'),
    ]);

const placeOf = ({ sortKey, regionId, platform }) =>
  regionId ? `1 ${sortKey} ${regionId} ${platform}` : `0 ${platform}`;

/** The organisation's own first, then by region. There are two at most for each, so all are read. */
async function pageOf(rows, { cursor, limit }, describe) {
  const [after = ''] = readCursor(cursor, [TEXT]) ?? [];
  const rest = rows.filter((row) => placeOf(row) > after);
  rest.sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1));
  const page = toPage(rest, limit, (row) => [placeOf(row)], describe);
  return { ...page, items: await Promise.all(page.items) };
}

const basicsOf = (row) => ({
  platform: row.platform,
  regionId: row.regionId || null,
  regionName: row.regionName ?? null,
  channelRef: row.channelRef ?? null,
  postAlerts: row.postAlerts !== 0,
});

export function createChannelLists({ settings, clock }, bots) {
  const askingName = new Map();

  /** All the channels of a list share one question to the platform. */
  function botNameOn(platform) {
    if (!askingName.has(platform)) {
      const asking = ifAnswered(bots.get(platform).handle());
      askingName.set(
        platform,
        asking.finally(() => askingName.delete(platform)),
      );
    }
    return askingName.get(platform);
  }

  async function describe(db, row) {
    const { platform, connectCode, codeExpiresAt } = row;
    const isExpired = connectCode && codeExpiresAt <= clock();
    const pending = await countWaiting(db, row);
    const handedOver = pending && (await countHandedOver(db, row));
    return {
      ...basicsOf(row),
      name: PLATFORM_NAMES[platform],
      available: bots.has(platform),
      missingSettings: settings.chat[platform].missing,
      botName: bots.has(platform) ? await botNameOn(platform) : null,
      connected: Boolean(row.connected),
      connectCode: (!isExpired && connectCode) || null,
      pending,
      // More can be queued between the two counts.
      disconnectDrops: Math.max(0, pending - handedOver),
      halted: Boolean(row.haltReason),
      lastError: isExpired ? CODE_EXPIRED : errorOf(row),
    };
  }

  async function getIntegration(db, which) {
    return describe(db, (await withEqual(selectChannels(db), which).executeTakeFirst()) ?? which);
  }

  async function listIntegrations(db, page) {
    const rows = await selectChannels(db).execute();
    const unsaved = PLATFORMS.filter((platform) => !channelFor(rows, platform, NO_REGION));
    rows.push(...unsaved.map((platform) => ({ platform, regionId: NO_REGION })));
    return pageOf(rows, page, (row) => describe(db, row));
  }

  async function hasJoined(db, { platform, channelId }) {
    const link = await rowWith(db, 'chat_links', { memberId: db.viewer.userId, platform });
    const asking = link && bots.get(platform).whoIsIn(channelId, [link.accountId]);
    return link ? ifAnswered(asking.then((present) => present.length > 0)) : null;
  }

  /** The connected channels that take the tickets and alerts of the viewer's sites. */
  async function listOwnChannels(db, page) {
    const { siteIds } = db.viewer;
    const all = await selectChannels(db).where('collecting', '=', 1).execute();
    const regionIds = [...new Set((await regionsOfSites(db, siteIds ?? [])).values())];
    const isTheirs = (row) =>
      regionIds.length === 0 || regionIds.some((id) => channelFor(all, row.platform, id) === row);
    const rows = all.filter((row) => row.connected && bots.has(row.platform) && isTheirs(row));
    return pageOf(rows, page, async (row) => ({
      ...basicsOf(row),
      working: !errorOf(row),
      joined: row.haltReason ? null : await hasJoined(db, row),
    }));
  }

  return { getIntegration, listIntegrations, listOwnChannels };
}
