// The only code that knows how notifications are delivered. With no push vendor they are made on
// the device from socket events, so they arrive while the app is running.
import mitt from 'mitt';
import { gatherBursts } from '@/data/push/bursts';
import { deviceNotifications } from '@/data/push/device-notifications';
import { watchNews } from '@/data/push/news';
import { wordlessNotice } from '@/data/push/notices';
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

/** After an erasure, the notices that it kept from being shown, until they are summed up. */
let withdrawn = null;

async function replaceWithSummary() {
  const unshown = withdrawn;
  withdrawn = null;
  const notices = [...unshown, ...(await deviceNotifications.listShowing())];
  await deviceNotifications.dismissAll();
  if (notices.length === 0) return;
  await deliver({ ...wordlessNotice(notices), silent: unshown.length === 0 });
}

const deliverAll = throttle(async () => {
  if (withdrawn) await replaceWithSummary();
  for (const notice of undelivered.values()) {
    undelivered.delete(notice.id);
    await deliver(notice);
  }
}, 0);

function deliverSoon(notice) {
  undelivered.set(notice.id, notice);
  deliverAll();
}

/** Nothing says which notices quote an erased answer, so all give way, shown or waiting. */
function withdrawAll(bursts) {
  withdrawn = [...(withdrawn ?? []), ...undelivered.values(), ...bursts.withdraw()];
  undelivered.clear();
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
      const stopErasing = onHint('erased', () => withdrawAll(bursts));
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
    withdrawn = null;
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
