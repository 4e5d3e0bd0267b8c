import { pageOf, server, SERVER_URL } from './fake-server';
import { anOrganisation } from './records';
import { press, type } from './screens';

const ACCOUNT = {
  member: {
    userId: 'u_staff',
    name: 'Sam',
    email: 'sam@example.org',
    role: 'staff',
    pushEnabled: true,
  },
  organisation: anOrganisation(),
};

/** Fills in and sends the open form, as a staff member whom the server accepts. */
export async function submitSignIn(address = SERVER_URL) {
  server.answer({
    'POST /auth/signin': { token: 'secret-token', ...ACCOUNT },
    'POST /auth/signout': null,
    'GET /me': ACCOUNT,
    'GET /alerts': { ...pageOf([]), unreadCount: 0 },
  });
  await type({ Email: 'sam@example.org', Password: 'a password', 'Server address': address });
  await press('Sign in');
}
