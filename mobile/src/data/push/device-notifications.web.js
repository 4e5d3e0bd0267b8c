import mitt from 'mitt';

const taps = mitt();
const shown = new Map();

// Browsers offer notifications only over HTTPS or on localhost, and Android's only to a service worker.
const isSupported = () =>
  'Notification' in window && window.isSecureContext && !/Android/.test(navigator.userAgent);

const statusOf = (permission) => (permission === 'default' ? 'undetermined' : permission);

export const deviceNotifications = {
  getPermission: async () => (isSupported() ? statusOf(Notification.permission) : 'unsupported'),

  requestPermission: async () =>
    isSupported() ? statusOf(await Notification.requestPermission()) : 'unsupported',

  /** A page cannot open the browser's settings. */
  openSettings: null,

  async prepare() {},

  /** A notice replaces an earlier one with the same id, also one from another tab. */
  async show(notice) {
    const { id, title, body, silent } = notice;
    const notification = new Notification(title, {
      body,
      tag: id,
      data: notice,
      ...(silent && { silent }),
    });
    shown.set(id, notification);
    notification.onclose = () => shown.get(id) === notification && shown.delete(id);
    notification.onclick = () => {
      window.focus();
      notification.close();
      taps.emit('tap', notice);
    };
  },

  listShowing: async () => [...shown.values()].map(({ data }) => data),

  async dismissAll() {
    for (const notification of shown.values()) notification.close();
    shown.clear();
  },

  onTap(listener) {
    taps.on('tap', listener);
    return () => taps.off('tap', listener);
  },
};
