// Written from Mattermost's API reference and source. It has never been compared with a live server.
import { onCleanup } from '../../support/cleanup.js';
import { onLoopback } from '../support/loopback.js';
import { jsonServer } from './json-server.js';
import { createPosts, newId, refusal } from './mattermost-posts.js';
import { createSockets } from './mattermost-sockets.js';

const CODE_BLOCK = /^(`{3,})\n[^]*?\n {0,3}\1`* *$/gm;

/** Whether a post notifies a user. Code is exempt, a backslash is no help and entities count. */
function mentions(message, { username }) {
  const prose = message.replace(CODE_BLOCK, '').replaceAll('\\', '').replaceAll('&#64;', '@');
  const words = prose.toLowerCase().split(/[^\p{L}\p{N}@_]+/u);
  return ['@channel', '@all', '@here', `@${username}`].some((word) => words.includes(word));
}

const forbidden = () =>
  refusal(403, 'api.context.permissions.app_error', 'You do not have the appropriate permissions.');

function found(record, id, message) {
  if (!record) throw refusal(404, id, message);
  return record;
}

/** The server sorts a list of ids, and refuses an empty one. */
function someIds(ids) {
  if (ids.length > 0) return ids.toSorted();
  throw refusal(400, 'api.context.invalid_body_param.app_error', 'Invalid or missing user_ids.');
}

/** A Mattermost server with two teams, a bot and a person. A test may change its `settings`. */
export async function startMattermost(t) {
  const settings = {
    maxPostSize: 16_383,
    pendingPostMs: 30_000,
    showFullName: true,
    clockOffsetMs: 0,
  };
  const tokens = new Map();
  const teams = ['hotel', 'spa'].map((name) => ({ id: newId(), name }));
  const channels = [];
  const members = new Map();
  const sockets = createSockets(tokens);

  function publish(event, post) {
    const data = { post: JSON.stringify(post), sender_name: '@anyone-can-set-this' };
    sockets.emit([...members.get(post.channel_id)], event, data, { channel_id: post.channel_id });
  }

  const posts = createPosts({ settings, publish });

  /** Anybody on the team can read a public channel, but only members hear it or post to it. */
  function readable(user, matches) {
    const channel = found(
      channels.find(matches),
      'app.channel.get.existing.app_error',
      'Unable to find the existing channel.',
    );
    if (channel.type !== 'O' && !members.get(channel.id).has(user.id)) throw forbidden();
    const last = posts.where((post) => post.channel_id === channel.id).at(-1);
    return { ...channel, last_post_at: last?.create_at ?? 0 };
  }
  const byId = (user, id) => readable(user, (channel) => channel.id === id);
  /** By name, a hidden or archived channel looks like one that does not exist. */
  const byName = (user, teamId, name) =>
    readable(
      user,
      ({ id, type, ...channel }) =>
        channel.team_id === teamId &&
        channel.name === name &&
        !channel.delete_at &&
        (type === 'O' || members.get(id).has(user.id)),
    );
  const userWith = (id, me) =>
    id === 'me' ? me : [...tokens.values()].find((user) => user.id === id);
  const profileOf = (user) =>
    settings.showFullName ? user : { ...user, first_name: '', last_name: '' };

  function setArchived(id, at, event) {
    channels.find((channel) => channel.id === id).delete_at = at;
    sockets.emit([...members.get(id)], event, { channel_id: id }, {});
    return { status: 'OK' };
  }

  function membership(channelId, user) {
    const message = 'No channel member found for that user ID and channel ID.';
    found(members.get(channelId).has(user.id), 'app.channel.get_member.missing.app_error', message);
    const pings = posts.where(
      (post) =>
        post.channel_id === channelId && post.user_id !== user.id && mentions(post.message, user),
    );
    return { channel_id: channelId, user_id: user.id, mention_count: pings.length };
  }

  const routes = {
    'GET /users/:id': ({ user, params }) =>
      profileOf(
        found(
          userWith(params.id, user),
          'app.user.missing_account.const',
          'Unable to find the user.',
        ),
      ),
    'POST /users/ids': ({ body }) => someIds(body).map((id) => profileOf(userWith(id))),
    'PUT /users/me/patch': ({ user, body }) => Object.assign(user, body),
    'GET /users/:id/teams': () => teams,
    'GET /teams/name/:team/channels/name/:name': ({ user, params }) =>
      byName(user, teams.find(({ name }) => name === params.team)?.id, params.name),
    'GET /teams/:teamId/channels/name/:name': ({ user, params }) =>
      byName(user, params.teamId, params.name),
    'POST /channels': ({ user, body }) => {
      const channel = { id: newId(), delete_at: 0, ...body };
      channels.push(channel);
      members.set(channel.id, new Set([user.id]));
      return channel;
    },
    'GET /channels/:id': ({ user, params }) => byId(user, params.id),
    'DELETE /channels/:id': ({ params }) => setArchived(params.id, posts.now(), 'channel_deleted'),
    'POST /channels/:id/restore': ({ params }) => setArchived(params.id, 0, 'channel_restored'),
    'POST /channels/:id/members/ids': ({ user, params, body }) =>
      someIds(body)
        .filter((id) => members.get(byId(user, params.id).id).has(id))
        .map((id) => ({ channel_id: params.id, user_id: id })),
    'POST /channels/:id/members': ({ user, params, body }) => {
      members.get(params.id).add(body.user_id);
      sockets.emit([...members.get(params.id)], 'user_added', body, { channel_id: params.id });
      posts.create(user, {
        channel_id: params.id,
        type: 'system_add_to_channel',
        message: 'Somebody was added to the channel.',
        props: { addedUserId: body.user_id },
      });
      return membership(params.id, userWith(body.user_id));
    },
    'GET /channels/:id/members/:userId': ({ user, params }) =>
      membership(byId(user, params.id).id, userWith(params.userId, user)),
    'DELETE /channels/:id/members/:userId': ({ user, params }) => {
      membership(params.id, userWith(params.userId, user));
      members.get(params.id).delete(params.userId);
      const [who, where] = [{ user_id: params.userId }, { channel_id: params.id }];
      sockets.emit([...members.get(params.id)], 'user_removed', who, where);
      sockets.emit([params.userId], 'user_removed', where, who);
      return { status: 'OK' };
    },
    'GET /channels/:id/posts': ({ user, params, query }) =>
      posts.list(byId(user, params.id).id, query),
    'POST /posts': ({ user, body, reply }) => {
      if (!members.get(body.channel_id)?.has(user.id)) throw forbidden();
      if (byId(user, body.channel_id).delete_at) {
        const id = 'api.post.create_post.can_not_post_to_deleted.error';
        throw refusal(400, id, 'Can not post to deleted channel.');
      }
      reply.statusCode = 201;
      return posts.create(user, body);
    },
    'POST /reactions': ({ user, body }) => {
      const { id, delete_at: archived } = byId(user, posts.existing(body.post_id).channel_id);
      if (body.user_id !== user.id || archived || !members.get(id).has(user.id)) throw forbidden();
      posts.react(body);
      return body;
    },
    'PUT /posts/:id/patch': ({ params, body }) => posts.edit(params.id, body.message),
    'DELETE /posts/:id': ({ params }) => {
      posts.remove(params.id);
      return { status: 'OK' };
    },
  };

  function authenticate(token) {
    if (tokens.has(token)) return tokens.get(token);
    const message = 'Invalid or expired session, please login again.';
    throw refusal(401, 'api.context.session_expired.app_error', message);
  }

  const server = jsonServer({ prefix: '/api/v4', routes, authenticate });
  server.on('upgrade', sockets.upgrade);
  const url = await onLoopback(t, server);
  onCleanup(t, sockets.closeAll);

  function addUser(username, details) {
    const token = newId();
    tokens.set(token, { id: newId(), username, first_name: '', last_name: '', ...details });
    return token;
  }
  const botToken = addUser('feedback', { is_bot: true });
  const humanToken = addUser('hana', { first_name: 'Hana', last_name: 'Human' });
  return { url, botToken, humanToken, addUser, settings, revokeSessions: sockets.revokeSessions };
}
