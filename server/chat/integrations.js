import { HOUR_MS } from '../../domain/calendar.js';
import { announceChange } from '../announcements.js';
import { removeWhere, rowWith } from '../db/by-values.js';
import { withEqual } from '../db/filters.js';
import { referencedName } from '../db/references.js';
import { newCode } from '../ids.js';
import { fieldProblem, invalid, Problem } from '../problems.js';
import { newMessageKey } from './attempts.js';
import { createBots, requireSetUp } from './bots.js';
import { handOver } from './handover.js';
import { PlatformError, UnusableChannel } from './platform-api.js';
import { getIntegration, updateIntegration } from './queries.js';
import { testMessage } from './wording.js';

export const CHANNEL_TAKEN = 'Another organisation is connected to that channel';
const CODE_LIFE_MS = HOUR_MS;

const taken = (message) => fieldProblem('channel_taken', 'channelRef', message);
const notConnected = () => new Problem('chat_not_connected', 'Connect a channel first');

function asProblem(error) {
  if (error instanceof UnusableChannel) throw invalid('channelRef', error.message);
  throw error instanceof PlatformError ? new Problem('chat_failed', error.message) : error;
}

const dropWaiting = (tx, which, column) =>
  withEqual(tx.remove('chat_outbox'), which).where(column, 'is not', null).execute();

async function refuseSecondUse(tx, { platform, regionId }, channelId) {
  const other = await rowWith(tx, 'integrations', { platform, channelId });
  if (!other || other.regionId === regionId) return;
  const user = (await referencedName(tx, 'regionId', other.regionId)) ?? 'the whole organisation';
  throw taken(`That channel is already saved for ${user}. Each needs a channel of its own`);
}

/** Posts that wait, and those queued until its code is posted, go to a channel's replacement. */
async function store(tx, which, { channelId, channelRef, cursor }) {
  await referencedName(tx, 'regionId', which.regionId);
  await refuseSecondUse(tx, which, channelId);
  const before = await getIntegration(tx, which);
  if (before?.connected && before.channelId === channelId) {
    await updateIntegration(tx, before, { channelRef, haltReason: null });
    return before;
  }
  const row = {
    ...{ ...which, channelId, channelRef, cursor },
    ...{ connected: 0, connectCode: newCode(), codeExpiresAt: tx.now + CODE_LIFE_MS },
    ...{ attempt: null, haltReason: null, sendError: null, listenError: null },
  };
  await tx.insert('integrations', [{ ...row, postAlerts: 1 }], (clash) =>
    clash.columns(['orgId', 'platform', 'regionId']).doUpdateSet(row),
  );
  // These answer messages in the old channel.
  await dropWaiting(tx, which, 'remoteId');
  announceChange(tx, 'integrations');
  return before;
}

/** What an admin can do with one of their channels. `which` is its `{ platform, regionId }`. */
export function createIntegrations(services, bots = createBots(services.settings)) {
  const { settings, database, clock, log } = services;
  const { ownerOfChannel, integrationsOfChannel } = database.lookups;

  /** The admin's change stands even if the platform will not let the bot go. */
  async function leave({ platform, channelId }) {
    if ((await integrationsOfChannel(platform, channelId, clock())).length > 0) return;
    await bots
      .get(platform)
      ?.leave(channelId)
      .catch((err) => log.warn({ err, platform }, 'The bot could not leave a channel'));
  }

  async function save({ db, write }, which, { channelRef }) {
    const { platform } = which;
    requireSetUp(settings, platform, (message) => invalid('channelRef', message));
    const { channelId, cursor } = await bots.get(platform).enter(channelRef).catch(asProblem);
    const owner = await ownerOfChannel(platform, channelId);
    if (owner && owner !== db.orgId) throw taken(CHANNEL_TAKEN);
    const before = await write((tx) => store(tx, which, { channelId, channelRef, cursor }));
    if (before && before.channelId !== channelId) await leave(before);
  }

  const change = ({ write }, which, { postAlerts }) =>
    write(async (tx) => {
      const channel = await getIntegration(tx, which);
      if (!channel) throw notConnected();
      await updateIntegration(tx, channel, { postAlerts: Number(postAlerts) });
      if (!postAlerts) await dropWaiting(tx, which, 'alertId');
    });

  async function disconnect({ write }, which) {
    const before = await write(async (tx) => {
      const channel = await getIntegration(tx, which);
      await handOver(tx, which);
      await removeWhere(tx, 'integrations', which);
      announceChange(tx, 'integrations');
      return channel;
    });
    if (before) await leave(before);
  }

  async function sendTest({ write }, which) {
    requireSetUp(settings, which.platform);
    // In a write, which checks the caller again.
    const message = await write(async (tx) => {
      const { connected, channelId, haltReason } = (await getIntegration(tx, which)) ?? {};
      if (!connected) throw notConnected();
      if (haltReason) throw new Problem('chat_failed', haltReason);
      const regionName = await referencedName(tx, 'regionId', which.regionId);
      return { channelId, key: newMessageKey(), ...testMessage(tx.organisation, regionName) };
    });
    await bots.get(which.platform).send(message).catch(asProblem);
  }

  return { save, change, disconnect, leave, sendTest };
}
