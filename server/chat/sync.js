import { setMaxListeners } from 'node:events';
import { PLATFORM_NAMES } from '../../domain/ticket-events.js';
import { keepListening } from './listener.js';
import { botOn, isSetUp } from './platforms.js';
import { keepSending } from './sender.js';

/** Runs each platform's sender and listener in exactly one process. */
export function startChatSync(services) {
  for (const [platform, settings] of Object.entries(services.settings.chat)) {
    if (!isSetUp(settings)) continue;
    services.database.lead(`${PLATFORM_NAMES[platform]} sync`, (signal) => {
      // Every channel's requests and waits listen to this signal.
      setMaxListeners(0, signal);
      const connection = { platform, bot: botOn(platform, settings, signal), signal };
      return Promise.all([keepSending(services, connection), keepListening(services, connection)]);
    });
  }
}
