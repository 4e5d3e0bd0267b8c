// Stands in for the server's HTTP and socket, so that the app's own data layer runs unchanged.
// It shows how the app handles answers; the browser tests show that the calls are right.
import './keychain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import mockEmitter from 'mitt';
import { queryClient } from '@/data/queries/client';
import { beginSession, endSession } from '@/data/session';
import { currentOwner } from '@/stores/session';
import { anOrganisation } from './records';

const mockSocketEvents = mockEmitter();

jest.mock('socket.io-client', () => ({
  io() {
    const socket = {
      connected: true,
      active: true,
      on: mockSocketEvents.on,
      off() {
        mockSocketEvents.all.clear();
        return socket;
      },
      disconnect: () => socket,
    };
    return socket;
  },
}));

export const SERVER_URL = 'https://feedback.test';

export const pageOf = (items, nextCursor = null) => ({ items, nextCursor });

const CODES = [
  [401, 'not_signed_in', 'wrong_credentials', 'organisation_deleted'],
  [403, 'forbidden', 'signup_closed'],
  [404, 'not_found'],
  [409, 'last_admin', 'email_taken', 'name_taken', 'request_reused', 'record_removed'],
  [409, 'status_move', 'ticket_reopened', 'wording_changed', 'too_many_rules', 'ticket_taken'],
  [422, 'invalid'],
  [429, 'too_many_requests'],
  [500, 'server_fault'],
  [502, 'chat_failed'],
  [503, 'unavailable'],
];

/** `cause` is one of the server's codes, or a status, which stands for its first code. */
export function refusal(cause, message, fields) {
  const [status, usual] = CODES.find((row) => row.includes(cause));
  const code = cause === status ? usual : cause;
  return { refusal: { status, body: { code, message, fields } } };
}

export const server = {
  /** 'GET /tickets' to a body, a `refusal`, or a function of `{ query, body }` that gives one. */
  routes: {},
  requests: [],
  reachable: true,
  answer: (routes) => Object.assign(server.routes, routes),
  bodiesOf: (route) =>
    server.requests.filter((sent) => sent.route === route).map(({ body }) => body),
  emit: (name, record) => act(() => mockSocketEvents.emit(name, record)),
};

async function answerRequest(address, options) {
  if (!server.reachable) throw new TypeError('Network request failed');
  const [path, search] = address.replace(/^https?:\/\/[^/]+/, '').split('?');
  const request = {
    address,
    authorization: options.headers.authorization,
    route: `${options.method} ${path}`,
    query: Object.fromEntries(new URLSearchParams(search)),
    body: options.body && JSON.parse(options.body),
  };
  server.requests.push(request);
  const unset = options.method === 'GET' ? pageOf([]) : refusal(404, 'Not found');
  const route = request.route in server.routes ? server.routes[request.route] : unset;
  const body = typeof route === 'function' ? await route(request) : route;
  const status = body === null ? 204 : (body.refusal?.status ?? 200);
  return { status, ok: status < 300, json: async () => body.refusal?.body ?? body };
}

export async function signInAs(role, details, organisation = anOrganisation()) {
  const account = {
    member: {
      userId: `u_${role}`,
      name: 'Robin Reed',
      email: 'robin@example.org',
      role,
      pushEnabled: true,
      ...details,
    },
    organisation,
  };
  server.answer({ 'GET /me': account, 'GET /alerts': { ...pageOf([]), unreadCount: 0 } });
  await beginSession({ serverUrl: SERVER_URL, token: `token-${role}`, ...account });
  return account.member;
}

const NO_SURVEYS = { from: '2025-05-03', to: '2025-06-01', kinds: [] };

beforeEach(() => {
  Object.assign(server, {
    routes: { 'GET /kpis': NO_SURVEYS },
    requests: [],
    reachable: true,
  });
  global.fetch = answerRequest;
  // Timers that collect unused queries would keep Jest from exiting.
  const defaults = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    ...defaults,
    queries: { ...defaults.queries, gcTime: Infinity },
  });
});

afterEach(async () => {
  await act(() => endSession(currentOwner()));
  await AsyncStorage.clear();
});
