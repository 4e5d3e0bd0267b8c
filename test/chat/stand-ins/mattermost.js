// Written from Mattermost's API reference and source. It has never been compared with a live server.
import { WebSocketServer } from 'ws';
import { onCleanup } from '../../support/cleanup.js';
import { onLoopback } from '../support/loopback.js';
import { jsonServer, tokenOf } from './json-server.js';
import { createPosts, newId, refusal } from './mattermost-posts.js';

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

/** A Mattermost server with two teams, a bot and a person. A test may change its `settings`. */
export async function startMattermost(t) {
  const settings = {
    maxPostSize: 16_383,
    pendingPostMs: 30_000,
    showFullName: true,
    clockOffsetMs: 0,
  };
  const bot = { id: newId(), username: 'feedback', first_name: '', last_name: '', is_bot: true };
  const human = { id: newId(), username: 'hana', first_name: 'Hana', last_name: 'Human' };
  const tokens = new Map([bot, human].map((user) => [newId(), user]));
  const teams = ['hotel', 'spa'].map((name) => ({ id: newId(), name }));
  const channels = [];
  const members = new Map();
  const sockets = new WebSocketServer({ noServer: true });

  function emit(socket, event, data, broadcast) {
    socket.send(JSON.stringify({ event, data, broadcast, seq: socket.seq++ }));
  }

  function publish(event, post) {
    for (const socket of sockets.clients) {
      if (!members.get(post.channel_id).has(socket.user?.id)) continue;
      const data = { post: JSON.stringify(post), sender_name: '@anyone-can-set-this' };
      emit(socket, event, data, { channel_id: post.channel_id });
    }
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
  const byName = (user, teamId, name) =>
    readable(user, (channel) => channel.team_id === teamId && channel.name === name);
  const userWith = (id, me) => (id === 'me' ? me : [bot, human].find((user) => user.id === id));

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
    'GET /users/:id': ({ user, params }) => {
      const asked = found(
        userWith(params.id, user),
        'app.user.missing_account.const',
        'Unable to find the user.',
      );
      return settings.showFullName ? asked : { ...asked, first_name: '', last_name: '' };
    },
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
    'DELETE /channels/:id': ({ params }) => {
      channels.find(({ id }) => id === params.id).delete_at = posts.now();
      return { status: 'OK' };
    },
    'POST /channels/:id/members': ({ user, params, body }) => {
      members.get(params.id).add(body.user_id);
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
  server.on('upgrade', (request, connection, head) => {
    if (request.url !== '/api/v4/websocket') return connection.destroy();
    sockets.handleUpgrade(request, connection, head, (socket) => {
      // A bad token is upgraded too. It only never hears `hello`.
      Object.assign(socket, { user: tokens.get(tokenOf(request)), seq: 0 }).on('error', () => {});
      if (socket.user)
        emit(socket, 'hello', { connection_id: newId() }, { user_id: socket.user.id });
    });
  });
  const url = await onLoopback(t, server);
  onCleanup(t, () => sockets.clients.forEach((socket) => socket.terminate()));

  const [botToken, humanToken] = tokens.keys();
  return { url, botToken, humanToken, settings };
}
