import { onCleanup } from '../../support/cleanup.js';
import { startMatrix } from '../stand-ins/matrix.js';
import { startMattermost } from '../stand-ins/mattermost.js';
import { useHomeserver, USES_HOMESERVER } from './homeserver.js';
import { matrixPerson } from './matrix-person.js';
import { mattermostPerson } from './mattermost-person.js';
import { startNetwork } from './network.js';
import { checkAgainstSchemas } from './schemas.js';

export const MATTERMOST = {
  id: 'chatA',
  name: 'Mattermost',
  start: startMattermost,
  person: mattermostPerson,
  env: (url, token) => ({ MATTERMOST_URL: url, MATTERMOST_TOKEN: token }),
  badToken: /Invalid or expired session/,
  rateLimited: (ms) => ({
    status: 429,
    headers: { 'retry-after': Math.ceil(ms / 1000) },
    content: 'limit exceeded',
  }),
};

export const MATRIX = {
  id: 'chatB',
  name: 'Matrix',
  start: USES_HOMESERVER ? useHomeserver : startMatrix,
  person: matrixPerson,
  env: (url, token) => ({ MATRIX_URL: url, MATRIX_TOKEN: token }),
  badToken: /Invalid access token/,
  rateLimited: (ms) => ({
    status: 429,
    headers: { 'retry-after': Math.ceil(ms / 1000) },
    content: JSON.stringify({
      errcode: 'M_LIMIT_EXCEEDED',
      error: 'Too Many Requests',
      retry_after_ms: ms,
    }),
  }),
};

/** The platforms that scenarios run on: both stand-ins, or the homeserver in the environment. */
export const PLATFORMS = USES_HOMESERVER ? [MATRIX] : [MATTERMOST, MATRIX];

/** A running platform, a person on it, the network before it, and our server's settings for it. */
export async function startPlatform(t, kind) {
  const service = await kind.start(t, kind);
  const network = await startNetwork(t, service.url);
  onCleanup(t, () => checkAgainstSchemas(network.exchanges));
  const person = await kind.person(service);
  return { ...kind, service, network, person, serverEnv: kind.env(network.url, service.botToken) };
}
