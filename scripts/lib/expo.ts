import { run } from "./command";

export const appFolder = "apps/mobile";

/** Runs a command in the app's folder, where Expo needs no network and reads no other .env. */
export const inApp = run({
  cwd: appFolder,
  env: {
    EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_NO_DOTENV: "1",
  },
});
