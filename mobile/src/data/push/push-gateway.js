// The only code that knows how notifications are delivered. With no push vendor they are made on
// the device from socket events, so they arrive while the app is running.
import mitt from 'mitt';
import { gatherBursts } from '@/data/push/bursts';
import { deviceNotifications } from '@/data/push/device-notifications';
import { watchNews } from '@/data/push/news';
import { onHint } from '@/data/realtime/hints';
import { useSession } from '@/stores/session';
import { throttle } from '@/utils/throttle';

const deliveries = mitt();
let stopWatching = null;

async function deliver(notice) {
  // Either switch can change at any time, the system's without the app being told.
  if (!useSession.getState().member.pushEnabled) return;
  const permission = await deviceNotifications.getPermission();
  if (permission !== 'granted' || !stopWatching) return;
  await deviceNotifications.show(notice);
  deliveries.emit('shown', notice);
}

/** By id, so that a summary which changes faster than the system shows it skips to its latest. */
const undelivered = new Map();

const deliverAll = throttle(async () => {
  for (const notice of undelivered.values()) {
    undelivered.delete(notice.id);
    await deliver(notice);
  }
}, 0);

function deliverSoon(notice) {
  undelivered.set(notice.id, notice);
  deliverAll();
}

export const PushGateway = {
  /** Resolves to 'granted', 'denied', 'undetermined' or 'unsupported'. */
  getPermission: deviceNotifications.getPermission,
  requestPermission: deviceNotifications.requestPermission,
  /** Null where the app cannot open the system's settings. */
  openSettings: deviceNotifications.openSettings,

  /** Starts delivery for the signed-in member. Resolves to a device token, or null if not allowed. */
  async register() {
    if (!stopWatching) {
      const bursts = gatherBursts(deliverSoon);
      const stopNews = watchNews(bursts.add);
      // What is showing may quote an erased answer.
      const stopErasing = onHint('erased', deviceNotifications.dismissAll);
      stopWatching = () => [stopNews, stopErasing, bursts.stop].forEach((stop) => stop());
    }
    const { userId } = useSession.getState().member;
    await deviceNotifications.prepare();
    return (await deviceNotifications.getPermission()) === 'granted' ? `local:${userId}` : null;
  },

  /** Stops delivery and takes down what is showing, which the next member must not read. */
  async unregister() {
    stopWatching?.();
    stopWatching = null;
    undelivered.clear();
    await deviceNotifications.dismissAll();
  },

  /** Calls `listener(notice, { tapped })` when a notice is shown, and again if it is tapped. */
  onReceive(listener) {
    const onShown = (notice) => listener(notice, { tapped: false });
    deliveries.on('shown', onShown);
    const stopTaps = deviceNotifications.onTap((notice) => listener(notice, { tapped: true }));
    return () => {
      deliveries.off('shown', onShown);
      stopTaps();
    };
  },
};
