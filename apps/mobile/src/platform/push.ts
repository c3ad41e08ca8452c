import { isRunningInExpoGo } from "expo";

import type { PushService } from "./push-service";

/** Null where the device can make no reminders. */
export const push: PushService | null = isRunningInExpoGo()
  ? null
  : // eslint-disable-next-line @typescript-eslint/no-require-imports -- notifee throws on import in Expo Go
    (require("./notifee-push") as typeof import("./notifee-push")).notifeePush;
