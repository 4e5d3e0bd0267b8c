import { LIMITS } from '../../domain/limits.js';
import { isBlank, oneLine, shorten, storable } from '../../domain/text.js';
import { rowById } from '../db/rows.js';
import { digest } from '../digest.js';
import { CHAT_QUEUED } from '../tickets/chat-queue.js';
import { recordEvents } from '../tickets/events.js';
import { CHANNEL_TAKEN } from './integrations.js';
import { finishAttempt, firstInLine } from './outbox.js';
import {
  findMessage,
  forgetThread,
  getIntegration,
  note,
  rememberMessage,
  updateIntegration,
} from './queries.js';

const COMMENT_PARTS = new RegExp(`[^]{1,${LIMITS.ticketComment}}`, 'gu');

/**
 * Gives `receive(batch)`, which acts on what happened in one organisation's channel. Every step is
 * safe to repeat, and the cursor moves last.
 */
export function openInbox(database, bot, saved) {
  const { orgId, platform, channelId } = saved;
  const integration = { ...saved };
  const db = database.read(orgId);
  const names = new Map();

  /** The admin may have disconnected, or saved the channel afresh, since the batch began. */
  const write = (work) =>
    database.write(orgId, async (tx) => {
      const current = await getIntegration(tx, platform);
      const isSame =
        current?.channelId === channelId && current.connectCode === integration.connectCode;
      if (isSame) await work(tx);
    });

  async function nameOf(authorId) {
    if (!names.has(authorId)) {
      const given = oneLine(storable((await bot.displayName(channelId, authorId)) ?? ''));
      names.set(authorId, shorten(given || authorId, LIMITS.personName));
    }
    return names.get(authorId);
  }

  async function connectIfCode({ kind, text }) {
    const { connectCode } = integration;
    if (kind !== 'said' || !connectCode || !text.toUpperCase().includes(connectCode)) return;
    const isTaken = await database.lookups.ownerOfChannel(platform, channelId);
    const outcome = isTaken ? { haltReason: CHANNEL_TAKEN } : { connected: 1 };
    const changes = { ...outcome, connectCode: null, codeExpiresAt: null };
    await write(async (tx) => {
      await updateIntegration(tx, integration, changes);
      tx.announce(CHAT_QUEUED, { platform });
    });
    Object.assign(integration, changes);
  }

  const handlers = {
    /** A reply can come before the sender has noted its root, so the bot's echo settles that. */
    async own({ id, key }) {
      if (!key || (await firstInLine(db, platform))?.attemptKey !== key) return;
      await write((tx) => finishAttempt(tx, platform, key, id));
    },

    async said({ id, authorId, parentId, replaces, text: typed }) {
      const text = storable(typed);
      const parent =
        parentId && !isBlank(text) && (await findMessage(db, platform, storable(parentId)));
      const authorHash = digest(authorId);
      if (!parent || (replaces && parent.authorHash !== authorHash)) return;
      if (await findMessage(db, platform, id)) return;

      const author = { source: platform, chatAuthor: await nameOf(authorId) };
      const { ticketId } = parent;
      await write(async (tx) => {
        if (!(await rememberMessage(tx, { platform, remoteId: id, ticketId, authorHash }))) return;
        const ticket = await rowById(tx, 'tickets', ticketId);
        const comments = text
          .match(COMMENT_PARTS)
          .map((part) => ({ ticket, kind: 'comment', text: part }));
        await recordEvents(tx, comments, author);
      });
    },

    async deleted({ id }) {
      const message = await findMessage(db, platform, storable(id));
      if (message)
        await write((tx) => forgetThread(tx, platform, message.ticketId, message.remoteId));
    },

    unusable: ({ reason }) => note(database, integration, 'haltReason', reason),
  };

  return async function receive({ items, cursor }) {
    for (const item of items) {
      if (integration.connected || item.kind === 'unusable') await handlers[item.kind](item);
      else await connectIfCode(item);
    }
    if (cursor) await note(database, integration, 'cursor', cursor);
  };
}
