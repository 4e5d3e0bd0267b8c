import { CHAT_QUEUED } from '../outbox/entries.js';
import { pause } from '../time.js';
import {
  attemptOf,
  beginAttempt,
  dropEntry,
  endAttempt,
  finishAttempt,
  firstInLine,
  maySend,
} from './attempts.js';
import { endHold } from './holds.js';
import { createLanes } from './lanes.js';
import { PlatformError, ThreadGone } from './platform-api.js';
import { createPoster } from './poster.js';
import { getIntegration, note } from './queries.js';
import { forgetThread } from './threads.js';
import { createTurns } from './turns.js';

// Ends holds, and covers an announcement that was lost between processes.
const LOOK_ROUND_MS = 5000;

const laneOf = ({ orgId, regionId }) => `${orgId} ${regionId}`;

/** Sends each channel's outbox to one platform, until the signal. */
export async function keepSending(services, { platform, bot, signal }) {
  const { database, bus, clock, log } = services;
  const { integrationsWithBacklog, endedHolds } = database.lookups;
  const post = createPoster(services, bot);

  async function deliver(channel) {
    const { orgId, channelId } = channel;
    const write = (work) => database.write(orgId, work);
    const finish = (key, remoteId) => write((tx) => finishAttempt(tx, channel, key, remoteId));

    const earlier = attemptOf(channel);
    const sentEarlier = earlier && (await bot.findSent({ ...earlier, channelId }));
    if (sentEarlier) return finish(earlier.key, sentEarlier);

    const attempt = await write((tx) => beginAttempt(tx, channel));
    if (!attempt) return;
    const { key, entry, ticketId, rootId, isRetry } = attempt;
    try {
      const posted = await post(database.read(orgId), attempt);
      if (posted) await finish(key, posted.remoteId);
    } catch (error) {
      // It is sure not to have been taken, so something more pressing can go first.
      if (error.retryAfterMs && !isRetry) await write((tx) => endAttempt(tx, channel, key));
      if (!(error instanceof ThreadGone)) throw error;
      await write((tx) =>
        ticketId ? forgetThread(tx, platform, ticketId, rootId) : dropEntry(tx, entry),
      );
    }
  }

  async function sendNext(orgId, regionId) {
    const db = database.read(orgId);
    const channel = await getIntegration(db, { platform, regionId });
    if (!maySend(channel)) return false;
    if (!channel.attempt && !(await firstInLine(db, channel))) {
      await note(database, channel, 'sendError', null);
      return false;
    }
    try {
      await deliver(channel);
      return true;
    } catch (error) {
      if (error instanceof PlatformError && !signal.aborted) {
        await note(database, channel, 'sendError', error.message);
      }
      throw error;
    }
  }

  const readRanks = async () =>
    new Map((await integrationsWithBacklog(platform)).map((one) => [laneOf(one), one.rank]));
  const inTurn = createTurns(readRanks, signal);

  function step(lane) {
    const [orgId, regionId] = lane.split(' ');
    return inTurn({ orgId, lane }, () => sendNext(orgId, regionId));
  }
  const lanes = createLanes({ step, signal, log });

  async function lookRound() {
    for (const lane of (await readRanks()).keys()) lanes.wake(lane);
    for (const hold of await endedHolds(platform, clock())) {
      await database.write(hold.orgId, (tx) => endHold(tx, hold), { evenIfDeleted: true });
    }
  }

  const unsubscribe = bus.subscribe((orgId, announcements) => {
    for (const { name, payload } of announcements) {
      if (name === CHAT_QUEUED && payload.platform === platform)
        lanes.wake(laneOf({ orgId, ...payload }));
    }
  });
  while (!signal.aborted) {
    await lookRound().catch((err) => log.warn({ err }, 'Could not look for chat messages to send'));
    await pause(LOOK_ROUND_MS, signal);
  }
  unsubscribe();
  await lanes.stopped();
}
