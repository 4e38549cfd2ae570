import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

import type { BackgroundTaskAdapter } from "../background-task";

const TASK_NAME = "background-sync";
/** The shortest interval that Android allows. iOS treats it as a lower bound. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTaskAdapter = {
  define: (runTask) => {
    TaskManager.defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },
  register: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
