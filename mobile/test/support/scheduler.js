// Stands in for the native halves of expo-background-task and expo-task-manager, so that their own
// JavaScript runs.
import { BackgroundTaskStatus } from 'expo-background-task/build/BackgroundTask.types';

const mockScheduler = { tasks: new Map() };

// jest-expo passes for Expo Go, which has no background tasks.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () => ({
  getStatusAsync: async () => mockScheduler.status,
  registerTaskAsync: async (name, options) => void mockScheduler.tasks.set(name, options),
  unregisterTaskAsync: async (name) => void mockScheduler.tasks.delete(name),
}));
jest.mock('expo-task-manager/build/ExpoTaskManager', () => ({
  __expo_module_name__: 'ExpoTaskManager',
  addListener: (event, execute) => Object.assign(mockScheduler, { execute }),
  isTaskRegisteredAsync: async (name) => mockScheduler.tasks.has(name),
  unregisterTaskAsync: async (name) => void mockScheduler.tasks.delete(name),
  notifyTaskFinishedAsync: async (name, { result }) => mockScheduler.onFinished(result),
}));

beforeEach(() => {
  mockScheduler.status = BackgroundTaskStatus.Available;
  mockScheduler.tasks.clear();
});

export const scheduler = mockScheduler;

/** Runs the registered task. Gives what `look(result)` sees as it ends, when the app is suspended. */
export const wakeApp = (look) =>
  new Promise((resolve) => {
    const [taskName] = scheduler.tasks.keys();
    scheduler.onFinished = (result) => resolve(look(result));
    scheduler.execute({ data: {}, error: null, executionInfo: { eventId: '1', taskName } });
  });
