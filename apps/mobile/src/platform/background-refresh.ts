import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "refresh-plan";
/** The least time between two runs. The system chooses the moment. */
const INTERVAL_MINUTES = 60;

/** Call it as the app's code loads: in the background no screen is ever mounted. */
export function defineBackgroundRefresh(work: () => Promise<void>) {
  defineTask(TASK, () => work().then(() => BackgroundTaskResult.Success));
}

export const switchBackgroundRefresh = (on: boolean) =>
  on ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }) : unregisterTaskAsync(TASK);
