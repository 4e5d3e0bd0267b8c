import { LIMITS } from '../../domain/limits.js';
import { isBlank, oneLine, shorten, storable } from '../../domain/text.js';
import { digest } from '../digest.js';
import { addEntries, RANK } from '../outbox/entries.js';
import { attemptOf, finishAttempt } from './attempts.js';
import { CHANNEL_TAKEN } from './integrations.js';
import { link, memberWithAccount, ownerOfCodeIn } from './links.js';
import { getIntegration, note, updateIntegration } from './queries.js';
import { takeReply } from './thread-replies.js';
import { findMessage, forgetThread, moveIfAstray, rememberMessage } from './threads.js';
import { NOT_ADDED } from './wording.js';

/**
 * Gives `receive(batch)`, which acts on what happened in one organisation's channel. Every step is
 * safe to repeat, and the cursor moves last.
 */
export function openInbox({ database, clock }, bot, saved) {
  const { orgId, platform, channelId } = saved;
  const integration = { ...saved };
  const db = database.read(orgId);
  const people = new Map();

  /** The admin may have disconnected, or saved the channel afresh, since the batch began. */
  const write = (work) =>
    database.write(orgId, async (tx) => {
      const current = await getIntegration(tx, integration);
      const isSame =
        current?.channelId === channelId && current.connectCode === integration.connectCode;
      if (isSame) await work(tx);
    });

  async function personWith(accountId) {
    if (!people.has(accountId)) {
      const { name, handle } = await bot.describePerson(channelId, accountId);
      const given = shorten(oneLine(storable(name ?? '')) || handle, LIMITS.personName);
      people.set(accountId, { accountId, name: given, handle });
    }
    return people.get(accountId);
  }

  async function connectIfCode({ kind, text }) {
    const { connectCode } = integration;
    if (kind !== 'said' || !connectCode || !text.toUpperCase().includes(connectCode)) return;
    const isTaken = await database.lookups.ownerOfChannel(platform, channelId);
    const outcome = isTaken ? { haltReason: CHANNEL_TAKEN } : { connected: 1, collecting: 1 };
    const changes = { ...outcome, connectCode: null, codeExpiresAt: null };
    await write(async (tx) => {
      await updateIntegration(tx, integration, changes);
      tx.changeOrganisation({ usesChat: 1 });
    });
    Object.assign(integration, changes);
  }

  /** Does what a new message asks, and gives the bot's answer to it, if any. */
  async function act(tx, message, { accountId, name, handle }, parent) {
    const memberId = await ownerOfCodeIn(tx, platform, message.text, tx.now);
    if (memberId) {
      // Anybody can take a display name, so the member is shown the handle too.
      const shown = name === handle ? name : `${name} (${handle})`;
      await link(tx, { platform, memberId, accountId, name: shown });
      return { kind: 'reaction' };
    }
    if (!parent) return null;
    const root = await findMessage(tx, platform, parent.rootId);
    if (root?.ended || (await moveIfAstray(tx, integration, parent.ticketId)))
      return { kind: 'answer', text: NOT_ADDED };

    const userId = await memberWithAccount(tx, platform, accountId);
    const author = {
      // A member's name is looked up when read, so that it goes when they do.
      ...(userId ? { userId } : { chatAuthor: name }),
      source: platform,
      writtenAt: message.writtenAt > 0 ? Math.min(message.writtenAt, tx.now) : null,
    };
    return takeReply(tx, parent.ticketId, message, author);
  }

  const handlers = {
    /** A reply can come before the sender has noted its root, so the bot's echo settles that. */
    async own({ id, key }) {
      if (!key || attemptOf(await getIntegration(db, integration))?.key !== key) return;
      await write((tx) => finishAttempt(tx, integration, key, id));
    },

    async said({ id: remoteId, authorId, parentId, replaces, ...rest }) {
      const message = { ...rest, text: storable(rest.text) };
      if (isBlank(message.text)) return;
      const parent = parentId && (await findMessage(db, platform, storable(parentId)));
      const authorHash = digest(authorId);
      const isForUs = parent
        ? (!replaces || parent.authorHash === authorHash) &&
          !(await findMessage(db, platform, remoteId))
        : await ownerOfCodeIn(db, platform, message.text, clock());
      if (!isForUs) return;

      const person = await personWith(authorId);
      const { ticketId, rootId = remoteId } = parent || {};
      await write(async (tx) => {
        const known = { platform, remoteId, ticketId, rootId, authorHash };
        if (parent && !(await rememberMessage(tx, known))) return;
        const answer = await act(tx, message, person, parent);
        const about = { topic: rootId, remoteId, rank: RANK.personal };
        if (answer) await addEntries(tx, integration, [{ ...answer, ...about }]);
      });
    },

    async deleted({ id }) {
      const message = await findMessage(db, platform, storable(id));
      if (message)
        await write((tx) => forgetThread(tx, platform, message.ticketId, message.remoteId));
    },
  };

  return async function receive({ items, cursor }) {
    for (const item of items) {
      await (integration.connected ? handlers[item.kind](item) : connectIfCode(item));
    }
    if (cursor) await note(database, integration, 'cursor', cursor);
  };
}
