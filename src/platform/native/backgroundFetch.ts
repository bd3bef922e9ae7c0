import Scheduler from 'react-native-background-fetch';

import type { BackgroundFetch } from '../backgroundFetch';
import type { CrashReporter } from '../crashReporter';

const SCHEDULE = {
  minimumFetchInterval: 15,
  requiredNetworkType: Scheduler.NETWORK_TYPE_ANY,
  // On Android, these keep the task running after the app is closed or the device restarts.
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

export function createBackgroundFetch(crashReporter: CrashReporter): BackgroundFetch {
  return {
    registerTask(task) {
      // The system stops scheduling an app that leaves a task unfinished.
      const finishTask = (taskId: string): void => Scheduler.finish(taskId);

      async function runTask(taskId: string): Promise<void> {
        await task().catch(crashReporter.reportError);
        finishTask(taskId);
      }

      Scheduler.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? finishTask(taskId) : runTask(taskId),
      );
      Scheduler.configure(SCHEDULE, runTask, finishTask).catch(() => {
        // The user has turned Background App Refresh off. The app catches up when it is opened.
      });
    },
  };
}
