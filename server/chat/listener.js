import { pause } from '../time.js';
import { openInbox } from './inbox.js';
import { backOff, createLanes } from './lanes.js';
import { nullIfHidden, PlatformError } from './platform-api.js';
import { note } from './queries.js';

// Beyond this many unhandled batches it is cheaper to forget them and read the channel's history.
const MOST_WAITING = 1000;
// Each connection catches up every channel, so one that keeps dropping must not spin.
const RECONNECT_EVERY_MS = 1000;

/** Hears one platform until the signal, and catches each channel up after every break. */
export async function keepListening(services, { platform, bot, signal }) {
  const { database, clock, log } = services;
  const { integrationsInUse, integrationsOfChannel } = database.lookups;
  // For each channel that has missed nothing, the batches not yet handled.
  const live = new Map();

  /** Also finds out whether the bot can still use the channel, or can again. */
  async function catchUp(integration, receive) {
    const { channelId, cursor } = integration;
    const haltReason = await bot.whyUnusable(channelId);
    await note(database, integration, 'haltReason', haltReason);
    try {
      for await (const batch of bot.history(channelId, cursor)) {
        // The cursor stays, so that what is said while the bot is out is read when it is back.
        await receive(haltReason ? { items: batch.items } : batch);
      }
    } catch (error) {
      if (!haltReason) throw error;
      nullIfHidden(error);
    }
  }

  async function readChannel(channelId, failures) {
    const waiting = live.get(channelId);
    // One write of the cursor then serves a whole burst.
    const cursor = waiting?.findLast((batch) => batch.cursor)?.cursor;
    const heard = waiting && { items: waiting.flatMap((batch) => batch.items), cursor };
    live.set(channelId, []);
    let integration;
    try {
      for (integration of await integrationsOfChannel(platform, channelId, clock())) {
        const receive = openInbox(services, bot, integration);
        await (heard && !integration.haltReason ? receive(heard) : catchUp(integration, receive));
        await note(database, integration, 'listenError', null);
      }
    } catch (error) {
      live.delete(channelId);
      if (failures > 0) await report(error, [integration]);
      throw error;
    }
  }

  async function report(error, integrations) {
    if (!(error instanceof PlatformError) || signal.aborted) return;
    for (const each of integrations) await note(database, each, 'listenError', error.message);
  }

  const lanes = createLanes({ step: readChannel, signal, log });

  function onGap(channelId) {
    live.delete(channelId);
    lanes.wake(channelId);
  }

  function onBatch(channelId, batch) {
    if (live.get(channelId)?.push(batch) > MOST_WAITING) live.delete(channelId);
    lanes.wake(channelId);
  }

  const everyChannel = createLanes({
    signal,
    log,
    async step() {
      for (const { channelId } of await integrationsInUse(platform, clock())) lanes.wake(channelId);
    },
  });

  let failures = 0;
  let readyAt = -Infinity;
  function onReady() {
    failures = 0;
    readyAt = performance.now();
    live.clear();
    everyChannel.wake(platform);
  }

  while (!signal.aborted) {
    const error = await bot.listen({ onReady, onBatch, onGap }).catch((thrown) => thrown);
    if (signal.aborted) break;
    log.warn({ err: error, platform }, 'Chat sync will connect again');
    // A connection that is back at once is not worth showing to admins.
    if (failures > 0) {
      await integrationsInUse(platform, clock())
        .then((integrations) => report(error, integrations))
        .catch((err) => log.warn({ err }, 'Could not record a chat error'));
    }
    await backOff(error, (failures += 1), signal);
    await pause(Math.max(0, readyAt + RECONNECT_EVERY_MS - performance.now()), signal);
  }
  await Promise.all([everyChannel.stopped(), lanes.stopped()]);
}
