// Notifications go through the service worker: Android's browsers show no others, and a tap on one
// can open the app after its tab has closed.
import { Link } from 'expo-router';
import { APP_PATH, findWorker, workers } from '@/data/web-app/worker';

// Browsers offer both only over HTTPS or on localhost.
const isSupported = () => Boolean(workers) && 'Notification' in window;

const statusOf = (permission) => (permission === 'default' ? 'undetermined' : permission);

const showing = async () => (isSupported() && (await findWorker())?.getNotifications()) || [];

const listeners = new Set();
let launchTap = null;

export function listenForTaps() {
  workers?.addEventListener('message', ({ data: { tapped } }) => {
    if (listeners.size === 0) launchTap = tapped;
    for (const listener of listeners) listener(tapped);
  });
}

export const deviceNotifications = {
  getPermission: async () => (isSupported() ? statusOf(Notification.permission) : 'unsupported'),

  requestPermission: async () =>
    isSupported() ? statusOf(await Notification.requestPermission()) : 'unsupported',

  /** A page cannot open the browser's settings. */
  openSettings: null,

  prepare: async () => workers?.ready,

  /** A notice replaces an earlier one with the same id, also one from another tab. */
  async show(notice) {
    const { id, title, body, link, silent } = notice;
    const registration = await workers.ready;
    await registration.showNotification(title, {
      body,
      tag: id,
      icon: `${APP_PATH}/icons/192.png`,
      badge: `${APP_PATH}/icons/badge.png`,
      data: { notice, address: APP_PATH + Link.resolveHref(link) },
      ...(silent && { silent }),
    });
  },

  listShowing: async () => (await showing()).map(({ data }) => data.notice),

  async dismissAll() {
    for (const notification of await showing()) notification.close();
  },

  /** Also reports the tap that opened the app. */
  onTap(listener) {
    if (launchTap) listener(launchTap);
    launchTap = null;
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
