// A real Synapse. Each scenario registers its own bot and people, so none can disturb another.
import { createHmac, randomBytes } from 'node:crypto';
import { personApi } from './person-api.js';

const { SYNAPSE_URL: url, SYNAPSE_SECRET: secret } = process.env;

export const USES_HOMESERVER = Boolean(url && secret);

const adminApi = (token) => personApi(`${url}/_synapse/admin/v1`, token);

async function register(name, admin = false) {
  const [username, password] = [name, 'password'].map(
    (word) => `${word}-${randomBytes(8).toString('hex')}`,
  );
  const { nonce } = await adminApi()('GET', '/register');
  const signed = [nonce, username, password, admin ? 'admin' : 'notadmin'].join('\0');
  const mac = createHmac('sha1', secret).update(signed).digest('hex');
  return adminApi()('POST', '/register', { nonce, username, password, admin, mac });
}

let operator;

async function addUser(name) {
  const { user_id: userId, access_token: token } = await register(name);
  const asOperator = adminApi((await (operator ??= register('operator', true))).access_token);
  const unlimited = { messages_per_second: 0, burst_count: 0 };
  await asOperator('POST', `/users/${encodeURIComponent(userId)}/override_ratelimit`, unlimited);
  return token;
}

/** With `keepsRateLimit` the bot has the homeserver's default limit. */
export async function useHomeserver(_t, { keepsRateLimit }) {
  const botToken = keepsRateLimit ? (await register('bot')).access_token : await addUser('bot');
  return { url, botToken, humanToken: await addUser('human'), addUser };
}
