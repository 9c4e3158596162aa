import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

// The OS stores this name, so renaming it orphans the task on existing installations.
const TASK_NAME = 'haulslip-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask = {
  /** Must be called while the entry module is evaluated: a background launch renders nothing. */
  define(runTask) {
    defineTask(TASK_NAME, async () =>
      (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
  },

  register() {
    return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
