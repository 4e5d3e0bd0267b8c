// Stands in for the phone's notification centre, under the parts of expo-notifications in use.
const mockSystem = {};

jest.mock('expo-notifications/build/NotificationPermissions', () => ({
  getPermissionsAsync: async () => mockSystem.permission,
  async requestPermissionsAsync() {
    mockSystem.steps.push('prompt');
    mockSystem.permission = { granted: mockSystem.allows, canAskAgain: false };
    return mockSystem.permission;
  },
}));
jest.mock('expo-notifications/build/setNotificationChannelAsync', () => ({
  async setNotificationChannelAsync() {
    if (!mockSystem.makesChannels) throw new Error('No NotificationsChannelsProvider');
    mockSystem.steps.push('channel');
  },
}));
jest.mock('expo-notifications/build/scheduleNotificationAsync', () => ({
  scheduleNotificationAsync: async (request) => mockSystem.shown.push(request),
}));
jest.mock('expo-notifications/build/dismissAllNotificationsAsync', () => ({
  dismissAllNotificationsAsync: async () => mockSystem.shown.splice(0),
}));
jest.mock('expo-notifications/build/getPresentedNotificationsAsync', () => ({
  getPresentedNotificationsAsync: async () => mockSystem.shown.map((request) => ({ request })),
}));
jest.mock('expo-notifications/build/NotificationsHandler', () => ({
  setNotificationHandler: (handler) => Object.assign(mockSystem, { handler }),
}));
jest.mock('expo-notifications/build/NotificationsEmitter', () => ({
  getLastNotificationResponse: () => mockSystem.launchTap,
  clearLastNotificationResponse: () => Object.assign(mockSystem, { launchTap: null }),
  addNotificationResponseReceivedListener(listener) {
    mockSystem.tap = (request) => listener({ notification: { request } });
    return { remove() {} };
  },
}));

beforeEach(() => {
  const permission = { granted: false, canAskAgain: true };
  Object.assign(mockSystem, {
    permission,
    allows: true,
    makesChannels: true,
    handler: null,
    steps: [],
    shown: [],
    launchTap: null,
  });
});

export const system = mockSystem;
