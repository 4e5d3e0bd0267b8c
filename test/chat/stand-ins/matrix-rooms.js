import { randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { Refusal } from './json-server.js';

export const refusal = (status, errcode, error) => new Refusal(status, { errcode, error });

export const newId = (sigil) => sigil + randomBytes(32).toString('base64url');

const matches =
  ({ types, not_types: notTypes, senders } = {}) =>
  (event) =>
    (!types || types.includes(event.type)) &&
    !notTypes?.some((type) => type === '*' || type === event.type) &&
    (!senders || senders.includes(event.sender));

/** A homeserver's one stream of events. A token is a position between two of them. */
export function createRooms() {
  const stream = [];
  const positions = new Map();
  const roomEvents = new Map();
  const changes = new EventEmitter().setMaxListeners(0);
  const eventsIn = (roomId) => roomEvents.get(roomId) ?? [];
  const tokenBefore = (event) => `s${positions.get(event)}_1`;
  const tokenAfter = (event) => `s${positions.get(event) + 1}_1`;

  function positionOf(token) {
    const position = /^s(\d+)_1$/.exec(token)?.[1];
    if (!position) throw refusal(400, 'M_UNKNOWN', 'Invalid stream token');
    return Number(position);
  }

  const stateOf = (roomId, type, key = '') =>
    eventsIn(roomId).findLast((event) => event.type === type && event.state_key === key);
  const memberEvent = (roomId, user) => stateOf(roomId, 'm.room.member', user);
  const membership = (roomId, user) => memberEvent(roomId, user)?.content.membership;

  function append(roomId, sender, fields) {
    const event = {
      event_id: newId('$'),
      room_id: roomId,
      sender,
      origin_server_ts: Date.now(),
      ...fields,
    };
    positions.set(event, stream.length);
    stream.push(event);
    roomEvents.set(roomId, [...eventsIn(roomId), event]);
    changes.emit('event');
    return event;
  }

  /** Somebody who has left sees the room as it was when they left. */
  function visibleTo(user, roomId) {
    const member = memberEvent(roomId, user);
    if (member?.content.membership === 'join') return eventsIn(roomId);
    if (member?.content.membership === 'leave') {
      return eventsIn(roomId).filter((event) => positions.get(event) <= positions.get(member));
    }
    throw refusal(
      403,
      'M_FORBIDDEN',
      `User ${user} not in room ${roomId}, and room previews are disabled`,
    );
  }

  function sync(user, { since, filter }) {
    const { rooms: only, timeline: wanted } = JSON.parse(filter ?? '{}').room ?? {};
    const from = since ? positionOf(since) : 0;
    const rooms = {};
    for (const roomId of only ?? roomEvents.keys()) {
      const section = membership(roomId, user);
      const isNew = section && positions.get(memberEvent(roomId, user)) >= from;
      if (!section || (section !== 'join' && !isNew) || (section === 'leave' && !since)) continue;
      if (section === 'invite') {
        (rooms.invite ??= {})[roomId] = { invite_state: { events: [] } };
        continue;
      }
      // A room just joined comes with its history, as in a first sync.
      const all = visibleTo(user, roomId)
        .filter((event) => (isNew && section === 'join') || positions.get(event) >= from)
        .filter(matches(wanted));
      // A room just left is not mentioned if the filter hides all that happened in it.
      if (all.length === 0 && !(isNew && section === 'join')) continue;
      const latest = all.slice(-(wanted?.limit ?? 10));
      const timeline = {
        events: latest.map(({ room_id, ...event }) => event),
        limited: all.length > latest.length || (isNew && section === 'join'),
        prev_batch: latest.length ? tokenBefore(latest[0]) : `s${stream.length}_1`,
      };
      (rooms[section] ??= {})[roomId] = { timeline };
    }
    return { next_batch: `s${stream.length}_1`, ...(Object.keys(rooms).length > 0 && { rooms }) };
  }

  function page(user, roomId, { dir, from, limit = 10, filter }) {
    const forwards = dir === 'f';
    const start = from ?? `s${forwards ? 0 : stream.length}_1`;
    const position = positionOf(start);
    const events = visibleTo(user, roomId)
      .filter((event) => positions.get(event) >= position === forwards)
      .filter(matches(JSON.parse(filter ?? '{}')));
    const chunk = (forwards ? events : events.toReversed()).slice(0, Number(limit));
    const last = chunk.at(-1);
    return { start, chunk, end: last && (forwards ? tokenAfter : tokenBefore)(last) };
  }

  function stateFor(user, roomId) {
    const events = visibleTo(user, roomId).filter((event) => 'state_key' in event);
    return [
      ...new Map(events.map((event) => [`${event.type} ${event.state_key}`, event])).values(),
    ];
  }

  const eventWith = (roomId, id) => eventsIn(roomId).find((event) => event.event_id === id);

  return {
    stream,
    changes,
    append,
    stateOf,
    stateFor,
    membership,
    visibleTo,
    eventWith,
    sync,
    page,
  };
}
