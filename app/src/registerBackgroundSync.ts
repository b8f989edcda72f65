import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import type { AppServices } from './services/AppServices';
import { getNotificationReconciler } from './store/notifications/NotificationReconciler';
import { runBackgroundSync } from './store/notifications/runBackgroundSync';
import { getSessionManager } from './store/SessionManager';

const TASK_NAME = 'backgroundSync';

/** Android's minimum. Both systems treat it as a lower bound, and choose the actual times. */
const MIN_INTERVAL_MINUTES = 15;

/** Call at the top level of the entry module: a background launch runs that module without mounting any component. */
export function registerBackgroundSync(services: AppServices): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    await runBackgroundSync(services);
    return BackgroundTask.BackgroundTaskResult.Success;
  });

  // Created now, so that a launch without a session also clears the notifications of an interrupted sign-out.
  getNotificationReconciler(services);

  getSessionManager(services).store.subscribe(({ status }) => {
    if (status === 'signedIn') {
      void BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
    } else if (status === 'signedOut') {
      void BackgroundTask.unregisterTaskAsync(TASK_NAME);
    }
  });
}
