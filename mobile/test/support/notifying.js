// A signed-in manager with an open socket and no screens, on Jest's clock.
import { signInAs } from './fake-server';
import { system } from './system-notifications';
import { PushGateway } from '@/data/push/push-gateway';
import { openSocket } from '@/data/realtime/socket';
import { useSession } from '@/stores/session';

export const ME = 'u_manager';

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
