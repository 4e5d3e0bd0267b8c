/**
 * Runs in the page, in place of the browser's service worker and notifications. A real worker
 * would fetch files behind a test's back, and a test can answer no prompt. Here the person gives
 * `answer` when asked, and it is remembered across reloads.
 */
export function standInForWorker(answer) {
  // As over plain HTTP, which a test may be trying.
  if (!('serviceWorker' in navigator)) return;
  window.shownNotifications = [];
  window.Notification = {
    get permission() {
      return sessionStorage.getItem('notification-permission') ?? 'default';
    },
    async requestPermission() {
      sessionStorage.setItem('notification-permission', answer);
      return answer;
    },
  };

  const showing = new Map();
  const registration = Object.assign(new EventTarget(), {
    async update() {},
    getNotifications: async () => [...showing.values()],
    async showNotification(title, options) {
      if (window.Notification.permission !== 'granted') throw new TypeError('No permission');
      const notification = { title, ...options, close: () => showing.delete(options.tag) };
      showing.set(options.tag, notification);
      window.shownNotifications.push(notification);
    },
  });
  const workers = Object.assign(new EventTarget(), {
    controller: { postMessage() {} },
    ready: Promise.resolve(registration),
    register: async () => registration,
    getRegistration: async () => registration,
  });
  Object.defineProperty(navigator, 'serviceWorker', { value: workers });
}

/** Every notification since the page loaded, once there are at least `count`. */
export async function notificationsOn(page, count = 0) {
  await page.waitForFunction((least) => window.shownNotifications.length >= least, count);
  return page.evaluate(() => window.shownNotifications.map(({ title, body }) => ({ title, body })));
}

export const tapNotification = (page, index = -1) =>
  page.evaluate((at) => {
    const data = { tapped: window.shownNotifications.at(at).data.notice };
    navigator.serviceWorker.dispatchEvent(new MessageEvent('message', { data }));
  }, index);
