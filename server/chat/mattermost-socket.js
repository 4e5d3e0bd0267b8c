import WebSocket from 'ws';
import { unreachable } from './platform-api.js';

const PING_EVERY_MS = 5000;
const SILENCE_TIMEOUT_MS = 30_000;

/**
 * Hands each event to `onEvent`, and rejects when the socket closes, fails or falls silent. One whose
 * session was revoked stays open and is still pinged, but hears nothing. Only the refusal of the
 * `ping` action shows that.
 */
export async function followSocket({ url, token, signal }, onEvent) {
  signal.throwIfAborted();
  const socket = new WebSocket(url, { headers: { authorization: `Bearer ${token}` } });
  const hangUp = () => socket.terminate();
  signal.addEventListener('abort', hangUp);
  const watchdog = setTimeout(hangUp, SILENCE_TIMEOUT_MS);
  let pinging;
  let seq = 0;
  const ping = () => socket.send(JSON.stringify({ seq: (seq += 1), action: 'ping' }));

  try {
    await new Promise((_resolve, reject) => {
      const lost = (reason) => reject(unreachable('Mattermost', { reason }));
      socket.on('open', () => (pinging = setInterval(ping, PING_EVERY_MS)));
      socket.on('error', (error) => lost(error.code ?? error.message));
      socket.on('close', (code) => lost(`closed with code ${code}`));
      socket.on('message', (data) => {
        watchdog.refresh();
        try {
          const message = JSON.parse(data);
          if (message.status === 'FAIL') lost(message.error?.id);
          else if (message.event) onEvent(message);
        } catch (error) {
          reject(error);
        }
      });
    });
  } finally {
    socket.removeAllListeners('message');
    signal.removeEventListener('abort', hangUp);
    clearTimeout(watchdog);
    clearInterval(pinging);
    hangUp();
  }
}
