import { matrix } from './matrix.js';
import { mattermost } from './mattermost.js';

const PROTOCOLS = { chatA: mattermost, chatB: matrix };

/**
 * The operator's bot on a platform. Every protocol offers the same calls:
 *
 * - `handle()` gives the name by which people add the bot.
 * - `enter(channelRef)` gives `{ channelId, cursor }`, or throws UnusableChannel.
 * - `whyUnusable(channelId)` takes up any new invitation, and gives what is wrong, or null.
 * - `leave(channelId)`
 * - `send({ channelId, key, thread, lines, quote, mentions, link })` gives the new message's id. The
 *   message carries `key`, so that it can be recognised later. It may throw ThreadGone.
 * - `react({ channelId, key, messageId })` marks a message with a tick, and is safe to repeat.
 * - `findSent({ channelId, key, cursor })` gives the id of the message with that key, if the
 *   platform took one after `cursor`.
 * - `listen({ onReady, onBatch, onGap })` follows every channel until the connection fails.
 * - `history(channelId, cursor)` yields the batches since `cursor`, perhaps with some overlap.
 * - `describePerson(channelId, accountId)` gives `{ name?, handle }`.
 * - `whoIsIn(channelId, accountIds)` gives those of them who are in the channel, in order.
 *
 * A batch is `{ items, cursor? }`, oldest first. An item is one of:
 *
 * - `{ kind: 'own', id, key }`: the bot wrote it.
 * - `{ kind: 'said', id, authorId, text, writtenAt, edited?, parentId?, replaces? }`: a person wrote
 *   it, in answer to `parentId` or, if `replaces` is set, in its place.
 * - `{ kind: 'deleted', id }`
 */
export const botOn = (platform, { url, token }, signal) =>
  PROTOCOLS[platform]({ url: url.replace(/\/+$/, ''), token, signal });

export const isSetUp = ({ missing }) => missing.length === 0;
