import { HOUR_MS } from '../../domain/calendar.js';
import { PLATFORM_NAMES, PLATFORMS } from '../../domain/ticket-events.js';
import { announceChange } from '../announcements.js';
import { readCursor, toPage } from '../db/paging.js';
import { newCode } from '../ids.js';
import { fieldProblem, invalid, notFound, Problem } from '../problems.js';
import { abandonAttempt, countWaiting, newMessageKey } from './outbox.js';
import { PlatformError, UnusableChannel } from './platform-api.js';
import { botOn, isSetUp } from './platforms.js';
import { getIntegration, removeWhere, updateIntegration } from './queries.js';
import { testMessage } from './wording.js';

export const CHANNEL_TAKEN = 'Another organisation is connected to that channel';
const CODE_EXPIRED = 'The code expired before it was posted. Save the channel again for a new one';
const CODE_LIFE_MS = HOUR_MS;

const isPlatform = (value) => PLATFORMS.includes(value);

function asProblem(error) {
  if (error instanceof UnusableChannel) throw invalid('channelRef', error.message);
  throw error instanceof PlatformError ? new Problem('chat_failed', error.message) : error;
}

/** What an admin can do with their organisation's channels. `db` is bound to that organisation. */
export function createIntegrations({ settings, database, clock, log }) {
  const bot = (platform) => botOn(platform, settings.chat[platform]);
  const { ownerOfChannel } = database.lookups;

  function mustExist(platform) {
    if (!isPlatform(platform)) throw notFound('Platform');
  }

  function whatIsMissing(platform) {
    const names = settings.chat[platform].missing.join(' and ');
    return `${PLATFORM_NAMES[platform]} is not set up. Whoever runs the server must set ${names}`;
  }

  async function describe(db, platform) {
    const row = (await getIntegration(db, platform)) ?? {};
    const isExpired = row.connectCode && row.codeExpiresAt <= clock();
    return {
      platform,
      name: PLATFORM_NAMES[platform],
      available: isSetUp(settings.chat[platform]),
      missingSettings: settings.chat[platform].missing,
      channelRef: row.channelRef ?? null,
      connected: Boolean(row.connected),
      connectCode: (!isExpired && row.connectCode) || null,
      pending: await countWaiting(db, platform),
      lastError: isExpired
        ? CODE_EXPIRED
        : (row.haltReason ?? row.sendError ?? row.listenError ?? null),
    };
  }

  async function list(db, { cursor, limit }) {
    const [after] = readCursor(cursor, [isPlatform]) ?? [];
    const rest = PLATFORMS.slice(PLATFORMS.indexOf(after) + 1);
    const records = await Promise.all(rest.map((platform) => describe(db, platform)));
    return toPage(
      records,
      limit,
      ({ platform }) => [platform],
      (record) => record,
    );
  }

  /** The admin's change stands even if the platform will not let the bot go. */
  async function leave({ platform, channelId }) {
    if (!isSetUp(settings.chat[platform]) || (await ownerOfChannel(platform, channelId))) return;
    await bot(platform)
      .leave(channelId)
      .catch((err) => log.warn({ err, platform }, 'The bot could not leave a channel'));
  }

  /** Threads stay behind in an old channel, but messages that were waiting go to the new one. */
  async function store(tx, channel) {
    const { platform, channelId, channelRef } = channel;
    const before = await getIntegration(tx, platform);
    if (before?.connected && before.channelId === channelId) {
      await updateIntegration(tx, before, { channelRef });
      return before;
    }
    const row = {
      ...channel,
      connected: 0,
      connectCode: newCode(),
      codeExpiresAt: tx.now + CODE_LIFE_MS,
      haltReason: null,
      sendError: null,
      listenError: null,
    };
    await tx.insert('integrations', [row], (clash) =>
      clash.columns(['orgId', 'platform']).doUpdateSet(row),
    );
    await removeWhere(tx, 'chat_threads', { platform });
    await removeWhere(tx, 'chat_messages', { platform });
    await abandonAttempt(tx, platform);
    announceChange(tx, 'integrations');
    return before;
  }

  async function save({ db, write }, platform, channelRef) {
    mustExist(platform);
    if (!isSetUp(settings.chat[platform])) throw invalid('channelRef', whatIsMissing(platform));
    const { channelId, cursor } = await bot(platform).enter(channelRef).catch(asProblem);
    const owner = await ownerOfChannel(platform, channelId);
    if (owner && owner !== db.orgId)
      throw fieldProblem('channel_taken', 'channelRef', CHANNEL_TAKEN);
    const before = await write((tx) => store(tx, { platform, channelId, channelRef, cursor }));
    if (before && before.channelId !== channelId) await leave(before);
    return describe(db, platform);
  }

  async function disconnect({ db, write }, platform) {
    mustExist(platform);
    const before = await getIntegration(db, platform);
    await write((tx) => {
      announceChange(tx, 'integrations');
      return removeWhere(tx, 'integrations', { platform });
    });
    if (before) await leave(before);
  }

  async function sendTest({ db, write }, platform) {
    mustExist(platform);
    if (!isSetUp(settings.chat[platform]))
      throw new Problem('chat_not_set_up', whatIsMissing(platform));
    // In a write, which checks the caller again.
    const { connected, channelId, haltReason } =
      (await write((tx) => getIntegration(tx, platform))) ?? {};
    if (!connected) throw new Problem('chat_not_connected', 'Connect a channel first');
    if (haltReason) throw new Problem('chat_failed', haltReason);
    const message = testMessage(await database.lookups.organisationById(db.orgId));
    await bot(platform)
      .send({ channelId, key: newMessageKey(), ...message })
      .catch(asProblem);
    return describe(db, platform);
  }

  return { list, save, disconnect, leave, sendTest };
}
