import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

/** The shortest that Android allows. Both systems may wait much longer. */
const EVERY_MINUTES = 15;

/** Call it while the bundle loads, because the system may start the app for this work alone. */
export function defineBackgroundWork(name, work) {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    TaskManager.defineTask(name, () =>
        work().then(
            () => Success,
            () => Failed,
        ),
    );
    return {
        start: () => BackgroundTask.registerTaskAsync(name, { minimumInterval: EVERY_MINUTES }),
        stop: () => BackgroundTask.unregisterTaskAsync(name),
    };
}
