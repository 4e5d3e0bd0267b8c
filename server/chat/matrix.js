import { randomUUID } from 'node:crypto';
import { unescape } from 'node:querystring';
import { ENDINGS, EVENT_TYPES, itemsOf, KEY_FIELD } from './matrix-events.js';
import { nullIfHidden, path, platformApi, ThreadGone, UnusableChannel } from './platform-api.js';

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

/** The room id or alias in what was pasted: itself, a matrix.to or Element link, or a matrix: URI. */
function roomIn(channelRef) {
  const ref = channelRef.trim();
  if (/^[#!]\S+$/.test(ref)) return ref;
  const [, type, name] = /^matrix:(r|roomid)\/([^/?#]+)/.exec(ref) ?? [];
  if (name) return (type === 'r' ? '#' : '!') + unescape(name);
  const linked = unescape(/#\/(?:room\/)?([^/?]+)/.exec(ref)?.[1] ?? '');
  return /^[#!]/.test(linked) ? linked : null;
}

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

  async function enter(channelRef) {
    const inviteFirst = new UnusableChannel(
      `Invite ${await whoAmI()} to the room, then paste the room's link, address or id`,
    );
    const room = roomIn(channelRef);
    const roomId = room?.startsWith('#')
      ? (await find(path`/directory/room/${room}`))?.room_id
      : room;
    // Anybody can join a public room, so an invitation has to be looked for.
    const now = roomId && (await snapshot([roomId]).catch(nullIfHidden));
    if (!now?.rooms?.invite?.[roomId] && !now?.rooms?.join?.[roomId]) throw inviteFirst;
    const joined = await call('POST', path`/join/${roomId}`, { body: {} }).catch(nullIfHidden);
    if (!joined) throw inviteFirst;

    for (const [type, reason] of Object.entries(ENDINGS)) {
      if (await find(path`/rooms/${roomId}/state/${type}/`)) throw new UnusableChannel(reason);
    }
    return { channelId: roomId, cursor: now.next_batch };
  }

  async function leave(roomId) {
    await call('POST', path`/rooms/${roomId}/leave`, { body: {} });
  }

  async function isMissing(roomId, eventId) {
    return !(await find(path`/rooms/${roomId}/event/${eventId}`));
  }

  async function send({ channelId, key, thread, lines, quote }) {
    const body = {
      msgtype: 'm.text',
      body: [...lines, ...(quote ? [quote] : [])].join('\n').toWellFormed(),
      // Without this, a name or "@room" in the body would highlight people.
      'm.mentions': {},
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

  async function listen({ onReady, onBatch, onGap }) {
    await whoAmI();
    // Only the token is wanted: each room catches up from its own cursor.
    syncedTo = (await snapshot([])).next_batch;
    onReady();
    const filter = syncFilter({ timeline: { types: EVENT_TYPES } });
    for (;;) {
      const { next_batch: cursor, rooms } = await sync({
        since: syncedTo,
        timeout: POLL_MS,
        filter,
      });
      syncedTo = cursor;
      for (const [roomId, { timeline }] of Object.entries({ ...rooms?.leave, ...rooms?.join })) {
        if (timeline?.limited) onGap(roomId);
        else if (timeline?.events?.length)
          onBatch(roomId, { items: itemsIn(timeline.events), cursor });
      }
    }
  }

  async function displayName(roomId, authorId) {
    const member = await find(path`/rooms/${roomId}/state/m.room.member/${authorId}`);
    return typeof member?.displayname === 'string' ? member.displayname : null;
  }

  return { enter, leave, send, findSent, listen, history, displayName };
}
