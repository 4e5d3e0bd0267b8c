/**
 * Runs in the page. A test can see neither the browser's prompt nor its notifications, so this
 * takes their place: the person gives `answer` when asked, and it is remembered across reloads.
 */
export function recordNotifications(answer) {
  window.shownNotifications = [];
  window.Notification = class extends EventTarget {
    static get permission() {
      return sessionStorage.getItem('notification-permission') ?? 'default';
    }

    static async requestPermission() {
      sessionStorage.setItem('notification-permission', answer);
      return answer;
    }

    constructor(title, options = {}) {
      super();
      Object.assign(this, { title, ...options });
      this.addEventListener('click', (event) => this.onclick?.(event));
      if (window.Notification.permission === 'granted') window.shownNotifications.push(this);
    }

    close() {}
  };
}

/** Every notification since the page loaded, once there are at least `count`. */
export async function notificationsOn(page, count = 0) {
  await page.waitForFunction((least) => window.shownNotifications.length >= least, count);
  return page.evaluate(() => window.shownNotifications.map(({ title, body }) => ({ title, body })));
}

export const tapNotification = (page, index = -1) =>
  page.evaluate((at) => window.shownNotifications.at(at).dispatchEvent(new Event('click')), index);
