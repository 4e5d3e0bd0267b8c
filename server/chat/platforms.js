import { matrix } from './matrix.js';
import { mattermost } from './mattermost.js';

const PROTOCOLS = { chatA: mattermost, chatB: matrix };

/**
 * The operator's bot on a platform. Every protocol offers the same calls:
 *
 * - `enter(channelRef)` gives `{ channelId, cursor }`, or throws UnusableChannel.
 * - `leave(channelId)`
 * - `send({ channelId, key, thread, lines, quote })` gives the new message's id. The message
 *   carries `key`, so that it can be recognised later. It may throw ThreadGone.
 * - `findSent({ channelId, key, cursor })` gives the id of the message with that key, if the
 *   platform took one after `cursor`.
 * - `listen({ onReady, onBatch, onGap })` follows every channel until the connection fails.
 * - `history(channelId, cursor)` yields the batches since `cursor`, perhaps with some overlap.
 * - `displayName(channelId, authorId)`
 *
 * A batch is `{ items, cursor? }`, oldest first. An item is one of:
 *
 * - `{ kind: 'own', id, key }`: the bot wrote it.
 * - `{ kind: 'said', id, authorId, text, parentId?, replaces? }`: a person wrote it, in answer to
 *   `parentId` or, if `replaces` is set, in its place.
 * - `{ kind: 'deleted', id }`
 * - `{ kind: 'unusable', reason }`: the channel can never be used again.
 */
export const botOn = (platform, { url, token }, signal) =>
  PROTOCOLS[platform]({ url: url.replace(/\/+$/, ''), token, signal });

export const isSetUp = ({ missing }) => missing.length === 0;
