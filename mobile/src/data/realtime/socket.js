import mitt from 'mitt';
import { io } from 'socket.io-client';
import { goneTicket } from '@/data/queries/tickets';
import { dropHints, hint } from '@/data/realtime/hints';

const RECORD_EVENTS = [
  'response:new',
  'ticket:updated',
  'event:new',
  'alert:new',
  'ticket:news',
  'records:changed',
];

const arrivals = mitt();

/** Gives each record at once. Hints wait for a timer, and Android runs none in the background. */
export function onSocketEvent(name, listener) {
  arrivals.on(name, listener);
  return () => arrivals.off(name, listener);
}

/** `onDrop` is called whenever the socket closes or fails to open, for whatever reason. */
export function openSocket({ serverUrl, token }, { onDrop }) {
  const [, origin, basePath] = serverUrl.match(/^(\w+:\/\/[^/]+)(.*)$/);
  const socket = io(origin, {
    path: `${basePath}/socket.io`,
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    timeout: 8_000,
    reconnectionDelay: 500,
    reconnectionDelayMax: 15_000,
  });
  for (const name of RECORD_EVENTS) {
    socket.on(name, (record) => {
      arrivals.emit(name, record);
      hint(name, record);
    });
  }
  // As one more change of the ticket, so that it keeps its place among the others.
  socket.on('ticket:gone', (ticket) => hint('ticket:updated', goneTicket(ticket)));
  socket.on('session:changed', () => hint('resync'));
  socket.on('connect', () => hint('resync'));
  socket.on('disconnect', onDrop);
  socket.on('connect_error', onDrop);

  return {
    /** Socket.IO backs off and retries by itself, except after the server has turned it away. */
    hasGivenUp: () => !socket.active,
    reconnectNow() {
      if (!socket.connected) socket.disconnect().connect();
    },
    close() {
      socket.off().disconnect();
      dropHints();
    },
  };
}
