// A signed-in manager with an open socket and no screens, on Jest's clock.
import { signInAs } from './fake-server';
import { system } from './system-notifications';
import { PushGateway } from '@/data/push/push-gateway';
import { openSocket } from '@/data/realtime/socket';
import { useSession } from '@/stores/session';
import { anEvent } from './records';

/** As the server tells of an event on the member's own ticket. */
export function newsOf(details, number = 1) {
  const ticket = { id: `t_${number}`, number, title: 'Mop the lobby' };
  return { ticket, event: anEvent({ ticketId: ticket.id, authorName: 'Sam', ...details }) };
}

export const pass = (ms = 2_000) => jest.advanceTimersByTimeAsync(ms);

export const titles = () => system.shown.map(({ content }) => content.title);

export async function register() {
  await PushGateway.requestPermission();
  return PushGateway.register();
}

let socket;

beforeEach(async () => {
  jest.useFakeTimers();
  await signInAs('manager');
  socket = openSocket(useSession.getState(), { onDrop() {} });
});

afterEach(async () => {
  socket.close();
  await PushGateway.unregister();
  await pass();
  jest.useRealTimers();
});
