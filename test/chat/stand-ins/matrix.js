// Follows what Synapse does. `npm run test:matrix` runs the same scenarios against the real one.
import { once } from 'node:events';
import { isDeepStrictEqual } from 'node:util';
import { onLoopback } from '../support/loopback.js';
import { jsonServer } from './json-server.js';
import { createRooms, newId, refusal } from './matrix-rooms.js';

const MAX_EVENT_BYTES = 65_536;

function found(record, message) {
  if (!record) throw refusal(404, 'M_NOT_FOUND', message);
  return record;
}

/** A Matrix homeserver with a bot and a person. A test may change its `settings`. */
export async function startMatrix(t) {
  const settings = { remembersTransactions: true };
  const tokens = new Map();
  const rooms = createRooms();
  const aliases = new Map();
  const transactions = new Map();
  const firstSyncs = new Map();

  const setState = (roomId, sender, type, content, key = '') =>
    rooms.append(roomId, sender, { type, state_key: key, content });

  function setMembership(roomId, sender, user, membership) {
    const displayname = user.slice(1, user.indexOf(':'));
    setState(roomId, sender, 'm.room.member', { membership, displayname }, user);
    return {};
  }

  function mustBeIn(roomId, user) {
    if (rooms.membership(roomId, user) === 'join') return;
    throw refusal(403, 'M_FORBIDDEN', `User ${user} not in room ${roomId}`);
  }

  function checkMessage(roomId, content) {
    if (typeof content.body !== 'string') throw refusal(400, 'M_UNKNOWN', "'body' not in content");
    if (!content.body.isWellFormed()) throw refusal(500, 'M_UNKNOWN', 'Internal server error');
    if (Buffer.byteLength(JSON.stringify(content)) > MAX_EVENT_BYTES) {
      throw refusal(413, 'M_TOO_LARGE', 'event too large');
    }
    const relation = content['m.relates_to'];
    if (relation?.rel_type !== 'm.thread') return;
    const root = rooms.eventWith(roomId, relation.event_id);
    if (!root) throw refusal(400, 'M_UNKNOWN', "Can't send relation to unknown event");
    if (root.content['m.relates_to']?.rel_type) {
      throw refusal(400, 'M_UNKNOWN', 'Cannot start threads from an event with a relation');
    }
  }

  function checkReaction(roomId, user, { 'm.relates_to': relation }) {
    if (!rooms.eventWith(roomId, relation.event_id))
      throw refusal(400, 'M_UNKNOWN', "Can't send relation to unknown event");
    const isSame = ({ sender, content }) =>
      sender === user && isDeepStrictEqual(content['m.relates_to'], relation);
    if (rooms.stream.some(isSame))
      throw refusal(400, 'M_DUPLICATE_ANNOTATION', "Can't send same reaction twice");
  }

  function highlights(user, { type, sender, content }) {
    if (type !== 'm.room.message' || sender === user || content.msgtype === 'm.notice')
      return false;
    const mentions = content['m.mentions'];
    if (mentions) return Boolean(mentions.room || mentions.user_ids?.includes(user));
    return /@room|\bhuman\b/i.test(content.body);
  }

  async function longPoll(user, query, reply) {
    const over = new AbortController();
    const timer = setTimeout(() => over.abort(), Number(query.timeout ?? 0));
    reply.on('close', () => over.abort());
    try {
      for (;;) {
        const answer = rooms.sync(user, query);
        if (answer.rooms || over.signal.aborted) return answer;
        await once(rooms.changes, 'event', { signal: over.signal }).catch(() => {});
      }
    } finally {
      clearTimeout(timer);
    }
  }

  const routes = {
    'GET /account/whoami': ({ user }) => ({ user_id: user, device_id: 'TEST' }),
    'POST /createRoom': ({ user, body }) => {
      // As in room version 12, the id names no server.
      const roomId = newId('!');
      setMembership(roomId, user, user, 'join');
      const rule = body.preset === 'public_chat' ? 'public' : 'invite';
      setState(roomId, user, 'm.room.join_rules', { join_rule: rule });
      aliases.set(`#${body.room_alias_name}:localhost`, roomId);
      return { room_id: roomId };
    },
    'GET /directory/room/:alias': ({ params: { alias } }) => ({
      room_id: found(aliases.get(alias), `Room alias ${alias} not found`),
      servers: ['localhost'],
    }),
    'POST /join/:roomId': ({ user, params: { roomId } }) => {
      const membership = rooms.membership(roomId, user);
      const isPublic = rooms.stateOf(roomId, 'm.room.join_rules')?.content.join_rule === 'public';
      if (!isPublic && !['join', 'invite'].includes(membership)) {
        throw refusal(403, 'M_FORBIDDEN', 'You are not invited to this room.');
      }
      if (membership !== 'join') setMembership(roomId, user, user, 'join');
      return { room_id: roomId };
    },
    'POST /rooms/:roomId/invite': ({ user, params, body }) =>
      setMembership(params.roomId, user, body.user_id, 'invite'),
    'POST /rooms/:roomId/kick': ({ user, params, body }) =>
      setMembership(params.roomId, user, body.user_id, 'leave'),
    'POST /rooms/:roomId/leave': ({ user, params }) =>
      setMembership(params.roomId, user, user, 'leave'),
    'PUT /rooms/:roomId/state/:type/:key': ({ user, params: { roomId, type, key }, body }) => ({
      event_id: setState(roomId, user, type, body, key).event_id,
    }),
    'GET /rooms/:roomId/state/:type/:key': ({ user, params: { roomId, type, key } }) => {
      rooms.visibleTo(user, roomId);
      return found(rooms.stateOf(roomId, type, key), 'Event not found.').content;
    },
    'GET /rooms/:roomId/state': ({ user, params }) => rooms.stateFor(user, params.roomId),
    'GET /rooms/:roomId/joined_members': ({ user, params: { roomId } }) => {
      mustBeIn(roomId, user);
      const members = [...tokens.values()].filter((id) => rooms.membership(roomId, id) === 'join');
      return { joined: Object.fromEntries(members.map((id) => [id, {}])) };
    },
    'GET /rooms/:roomId/event/:id': ({ params }) =>
      found(rooms.eventWith(params.roomId, params.id), 'Event not found.'),
    'PUT /rooms/:roomId/send/:type/:txnId': ({ user, params: { roomId, type, txnId }, body }) => {
      const scope = [user, roomId, type, txnId].join(' ');
      if (!settings.remembersTransactions || !transactions.has(scope)) {
        mustBeIn(roomId, user);
        if (type === 'm.room.message') checkMessage(roomId, body);
        if (type === 'm.reaction') checkReaction(roomId, user, body);
        transactions.set(scope, rooms.append(roomId, user, { type, content: body }).event_id);
      }
      return { event_id: transactions.get(scope) };
    },
    'PUT /rooms/:roomId/redact/:id/:txnId': ({ user, params: { roomId, id } }) => {
      rooms.eventWith(roomId, id).content = {};
      const redaction = { type: 'm.room.redaction', content: { redacts: id } };
      return { event_id: rooms.append(roomId, user, redaction).event_id };
    },
    'GET /rooms/:roomId/messages': ({ user, params, query }) =>
      rooms.page(user, params.roomId, query),
    'GET /sync': ({ user, query, reply }) => {
      if (query.since) return longPoll(user, query, reply);
      // Synapse answers a repeated first sync from its cache.
      const asked = JSON.stringify([user, query]);
      if (!firstSyncs.has(asked)) firstSyncs.set(asked, rooms.sync(user, query));
      return firstSyncs.get(asked);
    },
    'GET /notifications': ({ user }) => ({
      notifications: rooms.stream
        .filter((event) => highlights(user, event))
        .map((event) => ({ room_id: event.room_id, event })),
    }),
  };

  function authenticate(token) {
    if (tokens.has(token)) return tokens.get(token);
    throw refusal(401, 'M_UNKNOWN_TOKEN', 'Invalid access token passed.');
  }

  const url = await onLoopback(
    t,
    jsonServer({ prefix: '/_matrix/client/v3', routes, authenticate }),
  );

  function addUser(name) {
    const token = newId('syt_');
    tokens.set(token, `@${name}:localhost`);
    return token;
  }
  return { url, botToken: addUser('bot'), humanToken: addUser('human'), addUser, settings };
}
