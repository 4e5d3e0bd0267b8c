import WebSocket from 'ws';
import { PlatformError } from './platform-api.js';

const HELLO_TIMEOUT_MS = 15_000;
// Mattermost pings every 60 seconds.
const SILENCE_TIMEOUT_MS = 100_000;

/** Hands each event to `onEvent`, and rejects when the socket closes, fails or falls silent. */
export async function followSocket({ url, token, signal }, onEvent) {
  signal.throwIfAborted();
  const socket = new WebSocket(url, { headers: { authorization: `Bearer ${token}` } });
  const hangUp = () => socket.terminate();
  signal.addEventListener('abort', hangUp);
  let watchdog = setTimeout(hangUp, HELLO_TIMEOUT_MS);

  try {
    await new Promise((_resolve, reject) => {
      const lost = (why) => reject(new PlatformError(`Lost the connection to Mattermost (${why})`));
      socket.on('error', (error) => lost(error.code ?? error.message));
      socket.on('close', (code) => lost(`closed with code ${code}`));
      socket.on('ping', () => watchdog.refresh());
      socket.on('message', (data) => {
        clearTimeout(watchdog);
        watchdog = setTimeout(hangUp, SILENCE_TIMEOUT_MS);
        try {
          onEvent(JSON.parse(data));
        } catch (error) {
          reject(error);
        }
      });
    });
  } finally {
    socket.removeAllListeners('message');
    signal.removeEventListener('abort', hangUp);
    clearTimeout(watchdog);
    hangUp();
  }
}
