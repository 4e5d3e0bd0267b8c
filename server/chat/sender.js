import { CHAT_QUEUED } from '../tickets/chat-queue.js';
import { selectTickets } from '../tickets/queries.js';
import { getEvent, withoutEarlierWording } from '../tickets/timeline.js';
import { pause } from '../time.js';
import { createLanes } from './lanes.js';
import { beginAttempt, finishAttempt, firstInLine, maySend } from './outbox.js';
import { PlatformError, ThreadGone } from './platform-api.js';
import { forgetThread, getIntegration, note } from './queries.js';
import { createTurns } from './turns.js';
import { refusalNotice, threadOpening, threadUpdate } from './wording.js';

// Covers an announcement that was lost between processes.
const LOOK_FOR_BACKLOG_MS = 5000;
const SERVER_ERRORS_BEFORE_NOTICE = 8;

/** Sends each organisation's outbox to one platform, until the signal. */
export async function keepSending({ database, bus, log }, { platform, bot, signal }) {
  const inTurn = createTurns(signal);
  const serverErrors = new Map();

  /** Whether to suspect the message itself: it was refused, or it keeps causing a 500. */
  function isSuspect(orgId, { status }) {
    const count = status === 500 ? (serverErrors.get(orgId) ?? 0) + 1 : 0;
    serverErrors.set(orgId, count);
    return status === 400 || status === 413 || count >= SERVER_ERRORS_BEFORE_NOTICE;
  }

  async function send(db, { eventId, ticketId, ...address }) {
    const ticket = await selectTickets(db).where('id', '=', ticketId).executeTakeFirstOrThrow();
    const event = withoutEarlierWording(await getEvent(db, eventId), ticket);
    const message = address.thread ? threadUpdate(event) : threadOpening(ticket, event);
    try {
      return await bot.send({ ...address, ...message });
    } catch (error) {
      if (!isSuspect(db.orgId, error)) throw error;
      // If the notice fails too the fault is the channel's, and the message goes on waiting.
      const remoteId = await bot.send({ ...address, ...refusalNotice(ticket) });
      log.warn({ err: error, eventId }, 'Posted a notice in place of a message that chat refused');
      return remoteId;
    }
  }

  async function deliver({ orgId, channelId }, { attemptKey, attemptCursor }) {
    const write = (work) => database.write(orgId, work);
    async function finish(key, remoteId) {
      serverErrors.delete(orgId);
      await write((tx) => finishAttempt(tx, platform, key, remoteId));
    }

    const earlier =
      attemptKey && (await bot.findSent({ channelId, key: attemptKey, cursor: attemptCursor }));
    if (earlier) return finish(attemptKey, earlier);

    const attempt = await write((tx) => beginAttempt(tx, platform));
    if (!attempt) return;
    try {
      await finish(attempt.key, await send(database.read(orgId), attempt));
    } catch (error) {
      if (!(error instanceof ThreadGone)) throw error;
      await write((tx) => forgetThread(tx, platform, attempt.ticketId, attempt.thread.rootId));
    }
  }

  async function sendNext(orgId) {
    const db = database.read(orgId);
    const [integration, entry] = await Promise.all([
      getIntegration(db, platform),
      firstInLine(db, platform),
    ]);
    if (!maySend(integration)) return false;
    if (!entry) {
      await note(database, integration, 'sendError', null);
      return false;
    }
    try {
      await deliver(integration, entry);
      return true;
    } catch (error) {
      if (error instanceof PlatformError && !signal.aborted) {
        await note(database, integration, 'sendError', error.message);
      }
      throw error;
    }
  }

  const lanes = createLanes({ step: (orgId) => inTurn(() => sendNext(orgId)), signal, log });
  const unsubscribe = bus.subscribe((orgId, announcements) => {
    const isOurs = ({ name, payload }) => name === CHAT_QUEUED && payload.platform === platform;
    if (announcements.some(isOurs)) lanes.wake(orgId);
  });
  while (!signal.aborted) {
    await database.lookups.integrationsWithBacklog(platform).then(
      (backlogs) => backlogs.forEach(({ orgId }) => lanes.wake(orgId)),
      (err) => log.warn({ err }, 'Could not look for chat messages to send'),
    );
    await pause(LOOK_FOR_BACKLOG_MS, signal);
  }
  unsubscribe();
  await lanes.stopped();
}
