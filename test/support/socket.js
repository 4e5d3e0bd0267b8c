import { io } from 'socket.io-client';
import { eventually } from './eventually.js';

/**
 * Connects and records what the server sends. Rejects with the `connect_error` if refused.
 * `options` are socket.io-client's, such as `auth` or `extraHeaders`.
 */
export async function listen(url, options) {
  const socket = io(url, {
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  const events = [];
  let closeReason = null;
  socket.onAny((name, payload) => events.push({ name, payload }));
  socket.on('disconnect', (reason) => (closeReason = reason));
  try {
    await new Promise((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );
  } catch (error) {
    socket.close();
    throw error;
  }

  const heard = (name) =>
    events.filter((event) => event.name === name).map((event) => event.payload);

  /** The first event of this name, past or to come, that matches. */
  const waitFor = (name, matches = () => true) =>
    eventually(() => {
      const found = events.find((event) => event.name === name && matches(event.payload));
      if (!found)
        throw new Error(`No ${name} matching ${matches} in [${events.map((e) => e.name)}]`);
      return found.payload;
    });

  return {
    socket,
    events,
    heard,
    waitFor,
    /** The reason for the disconnection, once there is one. */
    closed: () => eventually(() => closeReason ?? false),
    close: () => socket.close(),
  };
}
