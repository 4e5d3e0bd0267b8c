import { WebSocketServer } from 'ws';
import { tokenOf } from './json-server.js';
import { newId } from './mattermost-posts.js';

function answerTo(socket, { seq, action }) {
  const fault =
    (!(seq > 0) && 'bad_seq') ||
    (!socket.user && 'not_authenticated') ||
    (action !== 'ping' && 'bad_action');
  return fault
    ? { status: 'FAIL', seq_reply: seq, error: { id: `api.web_socket_router.${fault}.app_error` } }
    : { status: 'OK', seq_reply: seq, data: { text: 'pong' } };
}

/** Mattermost's WebSocket hub. `tokens` maps each token to its user. */
export function createSockets(tokens) {
  const server = new WebSocketServer({ noServer: true });
  const each = (action) => () => server.clients.forEach(action);

  function send(socket, event, data, to) {
    const broadcast = { user_id: '', channel_id: '', team_id: '', ...to };
    socket.send(JSON.stringify({ event, data, broadcast, seq: socket.seq++ }));
  }

  function emit(userIds, ...message) {
    for (const socket of server.clients)
      if (userIds.includes(socket.user?.id)) send(socket, ...message);
  }

  function upgrade(request, connection, head) {
    if (request.url !== '/api/v4/websocket') return connection.destroy();
    server.handleUpgrade(request, connection, head, (socket) => {
      // A bad token is upgraded too. It only never hears `hello`.
      Object.assign(socket, { user: tokens.get(tokenOf(request)), seq: 0 }).on('error', () => {});
      const pinging = setInterval(() => socket.ping(), 1000);
      socket.on('close', () => clearInterval(pinging));
      socket.on('message', (data) =>
        socket.send(JSON.stringify(answerTo(socket, JSON.parse(data)))),
      );
      if (socket.user)
        send(socket, 'hello', { connection_id: newId() }, { user_id: socket.user.id });
    });
  }

  return {
    emit,
    upgrade,
    closeAll: each((socket) => socket.terminate()),
    /** As in web_conn.go, the connection forgets its token for good, but stays open and is pinged. */
    revokeSessions: each((socket) => (socket.user = undefined)),
  };
}
