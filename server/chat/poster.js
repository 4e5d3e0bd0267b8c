import { compose } from './compose.js';
import { refusalNotice } from './wording.js';

const MOST_MENTIONS = 10;
const SERVER_ERRORS_BEFORE_NOTICE = 8;

/**
 * Gives `post(db, attempt)`, which resolves to `{ remoteId }` once the attempt needs no more tries,
 * or to null if there turned out to be nothing to post.
 */
export function createPoster({ settings, log }, bot) {
  const serverErrors = new Map();

  /** Whether to suspect the post itself: it was refused, or it keeps causing a 500. */
  function isSuspect(channelId, { status }) {
    const count = status === 500 ? (serverErrors.get(channelId) ?? 0) + 1 : 0;
    serverErrors.set(channelId, count);
    return status === 400 || status === 413 || count >= SERVER_ERRORS_BEFORE_NOTICE;
  }

  async function send({ channelId, key, thread }, { message, told = [], screen }) {
    const accountIds = told.map(({ accountId }) => accountId);
    const present = told.length > 0 ? await bot.whoIsIn(channelId, accountIds) : [];
    const mentions = present.slice(0, MOST_MENTIONS);
    const link = settings.publicUrl && screen ? `${settings.publicUrl}/app/${screen}` : undefined;
    return bot.send({ channelId, key, thread, ...message, mentions, link });
  }

  return async function post(db, attempt) {
    const { channelId, key, entry } = attempt;
    const isReaction = entry.kind === 'reaction';
    const content = isReaction || (await compose(db, attempt));
    if (!content) return null;

    function giveWay(error) {
      if (!isSuspect(channelId, error)) throw error;
      log.warn({ err: error, seq: entry.seq }, 'Chat refused a post');
      // The bot's own remarks are dropped. If a notice fails too, the fault is the channel's.
      if (entry.remoteId) return null;
      return send(attempt, { ...content, message: refusalNotice(content.ticket) });
    }

    const sending = isReaction
      ? bot.react({ channelId, key, messageId: entry.remoteId })
      : send(attempt, content);
    const remoteId = await sending.catch(giveWay);
    serverErrors.delete(channelId);
    return { remoteId };
  };
}
