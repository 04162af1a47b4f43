import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'sync-notifications';
const MINIMUM_INTERVAL_MINUTES = 30;

export interface BackgroundTask {
  /** Call it while the entry module loads, because a background launch mounts no component. */
  defineHandler(handler: () => Promise<void>): void;
  /** Asks the system to run the handler periodically. Idempotent. */
  scheduleRuns(): Promise<void>;
}

export const expoBackgroundTask: BackgroundTask = {
  defineHandler(handler) {
    defineTask(TASK_NAME, async () => {
      try {
        await handler();
        return BackgroundTaskResult.Success;
      } catch (error) {
        console.error(`background task "${TASK_NAME}" failed`, error);
        return BackgroundTaskResult.Failed;
      }
    });
  },
  scheduleRuns: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
};
