import {captureException} from '@sentry/react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type {BackgroundTasks} from '../devicePorts';

const MINIMUM_INTERVAL_MINUTES = 15;

/** The system throttles an app that leaves a `taskId` unfinished. */
async function runTask(
  taskId: string,
  task: () => Promise<void>,
): Promise<void> {
  try {
    await task();
  } catch (error) {
    captureException(error);
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

/** Registers the task that Android runs after the app was terminated. Call at module scope. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(taskId, task);
    }
  });
}

export const backgroundTasks: BackgroundTasks = {
  async schedulePeriodicTask(task) {
    // configure rejects when the user has turned off Background App Refresh on iOS.
    if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
      return;
    }
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      taskId => runTask(taskId, task),
      taskId => BackgroundFetch.finish(taskId),
    );
  },
};
