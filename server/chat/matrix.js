import { randomUUID } from 'node:crypto';
import { endingOf, EVENT_TYPES, itemsOf, KEY_FIELD, WATCHED_TYPES } from './matrix-events.js';
import { matrixRooms } from './matrix-rooms.js';
import { nullIfHidden, path, platformApi, ThreadGone } from './platform-api.js';

const POLL_MS = 30_000;
const SYNC_TIMEOUT_MS = 90_000;
const PAGE_SIZE = 100;
const NOTHING = { not_types: ['*'] };

const syncFilter = (room) =>
  JSON.stringify({
    presence: NOTHING,
    account_data: NOTHING,
    room: { state: NOTHING, ephemeral: NOTHING, account_data: NOTHING, ...room },
  });

/** The Matrix Client-Server API. A cursor is a sync token. */
export function matrix({ url, token, signal }) {
  const call = platformApi({
    name: 'Matrix',
    baseUrl: `${url}/_matrix/client/v3`,
    token,
    signal,
    readError: (body) => ({ message: body.error, code: body.errcode, waitMs: body.retry_after_ms }),
  });
  const find = (route) => call('GET', route).catch(nullIfHidden);
  const sync = (query) =>
    call('GET', '/sync', {
      query: { ...query, set_presence: 'offline' },
      timeoutMs: SYNC_TIMEOUT_MS,
    });

  let botId;
  let syncedTo;
  const whoAmI = async () => (botId ??= (await call('GET', '/account/whoami')).user_id);
  const itemsIn = (events) => events.flatMap((event) => itemsOf(event, botId));

  /** The bot's rooms as they are now. Synapse answers a repeated filter from a two-minute cache. */
  const snapshot = (rooms) =>
    sync({ filter: syncFilter({ rooms, timeline: { limit: 1, not_types: [randomUUID()] } }) });

  async function isMissing(roomId, eventId) {
    return !(await find(path`/rooms/${roomId}/event/${eventId}`));
  }

  async function send({ channelId, key, thread, lines, quote, mentions = [], link }) {
    const body = {
      msgtype: 'm.text',
      body: [...lines, quote, mentions.join(' '), link].filter(Boolean).join('\n').toWellFormed(),
      // Even when empty, this stops a name or "@room" in the body from highlighting people.
      'm.mentions': mentions.length > 0 ? { user_ids: mentions } : {},
      'm.relates_to': thread && {
        rel_type: 'm.thread',
        event_id: thread.rootId,
        is_falling_back: true,
        'm.in_reply_to': { event_id: thread.latestId },
      },
      [KEY_FIELD]: key,
    };
    try {
      const route = path`/rooms/${channelId}/send/m.room.message/${key}`;
      return (await call('PUT', route, { body })).event_id;
    } catch (error) {
      // Synapse's 400s share one code, so ask about the root itself.
      const isGone = thread && error.status === 400 && (await isMissing(channelId, thread.rootId));
      throw isGone ? new ThreadGone() : error;
    }
  }

  /** Synapse refuses a second one with a 400. */
  async function react({ channelId, key, messageId }) {
    const body = { 'm.relates_to': { rel_type: 'm.annotation', event_id: messageId, key: '✅' } };
    await call('PUT', path`/rooms/${channelId}/send/m.reaction/${key}`, { body }).catch(
      nullIfHidden,
    );
  }

  const page = (roomId, { filter, ...query }) =>
    call('GET', path`/rooms/${roomId}/messages`, {
      query: { ...query, limit: PAGE_SIZE, filter: JSON.stringify(filter) },
    });

  /** A transaction id stops a repeat too, but only for a day and on the same device. */
  async function findSent({ channelId, key }) {
    const filter = { senders: [await whoAmI()], types: ['m.room.message'] };
    const { chunk } = await page(channelId, { dir: 'b', filter });
    return chunk.find((event) => event.content[KEY_FIELD] === key)?.event_id;
  }

  async function* history(roomId, cursor) {
    const reached = syncedTo;
    const pageFrom = (from) => page(roomId, { dir: 'f', from, filter: { types: EVENT_TYPES } });
    let current = await pageFrom(cursor).catch((error) => {
      // The homeserver no longer knows the token, so read the room from its start.
      if (error.status === 400) return pageFrom(undefined);
      throw error;
    });
    for (;;) {
      yield { items: itemsIn(current.chunk) };
      if (!current.end) break;
      current = await pageFrom(current.end);
    }
    yield { items: [], cursor: reached };
  }

  const changesStanding = (event) => event.state_key === botId || endingOf(event);

  async function listen({ onReady, onBatch, onGap }) {
    await whoAmI();
    // Only the token is wanted: each room catches up from its own cursor.
    syncedTo = (await snapshot([])).next_batch;
    onReady();
    const filter = syncFilter({ timeline: { types: [...EVENT_TYPES, ...WATCHED_TYPES] } });
    for (;;) {
      const { next_batch: cursor, rooms } = await sync({
        since: syncedTo,
        timeout: POLL_MS,
        filter,
      });
      syncedTo = cursor;
      Object.keys({ ...rooms?.leave, ...rooms?.invite }).forEach(onGap);
      for (const [roomId, { timeline }] of Object.entries(rooms?.join ?? {})) {
        const events = timeline?.events ?? [];
        if (timeline?.limited || events.some(changesStanding)) onGap(roomId);
        else if (events.length > 0) onBatch(roomId, { items: itemsIn(events), cursor });
      }
    }
  }

  async function describePerson(roomId, accountId) {
    const member = await find(path`/rooms/${roomId}/state/m.room.member/${accountId}`);
    const name = typeof member?.displayname === 'string' ? member.displayname : null;
    return { name, handle: accountId };
  }

  async function whoIsIn(roomId, accountIds) {
    const { joined = {} } = (await find(path`/rooms/${roomId}/joined_members`)) ?? {};
    return accountIds.filter((id) => Object.hasOwn(joined, id));
  }

  return {
    ...matrixRooms({ call, find, whoAmI, snapshot }),
    ...{ handle: whoAmI, send, react, findSent, listen, history, describePerson, whoIsIn },
  };
}
