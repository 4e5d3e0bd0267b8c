// The only code that knows how notifications are delivered. With no push vendor they are made on
// the device: from socket events while the app runs, and on a phone when the system wakes it.
import mitt from 'mitt';
import { accountApi } from '@/data/api/account';
import { backgroundChecks } from '@/data/push/background-checks';
import { gatherBursts } from '@/data/push/bursts';
import { deviceNotifications } from '@/data/push/device-notifications';
import { watchNews } from '@/data/push/news';
import { wordlessNotice } from '@/data/push/notices';
import { onHint } from '@/data/realtime/hints';
import { restoreSession, updateAccount } from '@/data/session';
import { currentOwner, erasuresOf, useSession } from '@/stores/session';
import { oneAtATime } from '@/utils/one-at-a-time';

const deliveries = mitt();
let watch = null;

async function deliver(notice) {
  const own = watch;
  await own?.prepared;
  // Either switch can change at any time, the system's without the app being told.
  if (!useSession.getState().member.pushEnabled) return;
  const permission = await deviceNotifications.getPermission();
  if (permission !== 'granted' || !own || watch !== own) return;
  if (withdrawn) return void withdrawn.push(notice);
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
  await deliver({ ...wordlessNotice(notices), silent: unshown.every(({ silent }) => silent) });
}

const deliverAll = oneAtATime(async () => {
  if (withdrawn) await replaceWithSummary();
  for (const notice of undelivered.values()) {
    undelivered.delete(notice.id);
    await deliver(notice);
  }
});

function deliverSoon(notice) {
  undelivered.set(notice.id, notice);
  deliverAll();
}

/** Nothing says which notices quote an erased answer, so all give way, shown or waiting. */
function withdrawAll() {
  withdrawn = [...(withdrawn ?? []), ...undelivered.values(), ...watch.bursts.withdraw()];
  undelivered.clear();
  deliverAll();
}

/** Android can close the screens of a member who is still signed in, and the checks must go on. */
const followSession = oneAtATime(() => backgroundChecks.setEnabled(Boolean(currentOwner())));

function startWatching() {
  const bursts = gatherBursts(deliverSoon);
  const news = watchNews(bursts.add);
  const stops = [news.stop, bursts.stop, onHint('erased', withdrawAll)];
  return {
    bursts,
    news,
    prepared: deviceNotifications.prepare(),
    stop: () => stops.forEach((stop) => stop()),
  };
}

/** Leaves nothing waiting, as the system suspends the app as soon as this is done. */
async function catchUpAndShow() {
  const { news, bursts } = (watch ??= startWatching());
  const erasures = erasuresOf(useSession.getState());
  await updateAccount(await accountApi.get());
  if (erasuresOf(useSession.getState()) !== erasures) withdrawAll();
  await deliverAll();
  await news.catchUp();
  bursts.present();
  await deliverAll();
}

export const PushGateway = {
  /** Resolves to 'granted', 'denied', 'undetermined' or 'unsupported'. */
  getPermission: deviceNotifications.getPermission,
  requestPermission: deviceNotifications.requestPermission,
  /** Null where the app cannot open the system's settings. */
  openSettings: deviceNotifications.openSettings,
  /** Resolves to whether the system can wake this device's app to look for news. */
  canCheckInBackground: backgroundChecks.areAvailable,

  /** Starts delivery for the signed-in member. Resolves to a device token, or null if not allowed. */
  async register() {
    const { userId } = useSession.getState().member;
    watch ??= startWatching();
    await Promise.all([watch.prepared, followSession()]);
    return (await deviceNotifications.getPermission()) === 'granted' ? `local:${userId}` : null;
  },

  /** Stops delivery and takes down what is showing, which the next member must not read. */
  async unregister() {
    watch?.stop();
    watch = null;
    withdrawn = null;
    undelivered.clear();
    await Promise.all([deviceNotifications.dismissAll(), followSession()]);
  },

  /** Shows what was missed. The app may have been started for this alone, with no screen. */
  async checkInBackground() {
    if (!currentOwner()) await restoreSession();
    if (!currentOwner()) return;
    try {
      await catchUpAndShow();
    } finally {
      // The server may have refused the token.
      if (!currentOwner()) await PushGateway.unregister();
    }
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
