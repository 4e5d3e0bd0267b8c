// The bots, as routes use them.
import { setTimeout as delay } from 'node:timers/promises';
import { PLATFORM_NAMES, PLATFORMS } from '../../domain/ticket-events.js';
import { notFound, Problem } from '../problems.js';
import { PlatformError } from './platform-api.js';
import { botOn, isSetUp } from './platforms.js';

const PATIENCE_MS = 2000;

export function knownPlatform(platform) {
  if (!PLATFORMS.includes(platform)) throw notFound('Platform');
  return platform;
}

/** A map from each platform that is set up to its bot. */
export const createBots = (settings) =>
  new Map(
    Object.entries(settings.chat)
      .filter(([, access]) => isSetUp(access))
      .map(([platform, access]) => [platform, botOn(platform, access)]),
  );

const notSetUp = (message) => new Problem('chat_not_set_up', message);

export function requireSetUp(settings, platform, problem = notSetUp) {
  const names = settings.chat[knownPlatform(platform)].missing.join(' and ');
  if (!names) return;
  throw problem(
    `${PLATFORM_NAMES[platform]} is not set up. Whoever runs the server must set ${names}`,
  );
}

/** A screen must not wait on a platform that is slow or down, so it then gets null. */
export function ifAnswered(asking) {
  const orNull = asking.catch((error) => {
    if (error instanceof PlatformError) return null;
    throw error;
  });
  return Promise.race([orNull, delay(PATIENCE_MS, null, { ref: false })]);
}
