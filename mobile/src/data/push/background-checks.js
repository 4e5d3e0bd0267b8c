// Asks the system to wake the app now and then. It decides when, and whether at all.
import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'check-for-news';
/** The shortest that Android allows. */
const INTERVAL_MINUTES = 15;

/** False in Expo Go and on the iOS simulator. */
const areAvailable = async () => (await getStatusAsync()) === BackgroundTaskStatus.Available;

export const backgroundChecks = {
  areAvailable,

  /** Must be called as the script loads: the library drops a task that comes due undefined. */
  define: (check) =>
    defineTask(TASK, () =>
      check().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),

  async setEnabled(enabled) {
    if (!(await areAvailable())) return;
    if (enabled) await registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
    else await unregisterTaskAsync(TASK);
  },
};
