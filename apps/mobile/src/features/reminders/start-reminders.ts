import { AppState } from "react-native";
import { shallowEqual } from "react-redux";

import { defineBackgroundRefresh } from "@/platform/background-refresh";
import type { PushService } from "@/platform/push-service";
import { linkOpened } from "@/store/pending-link";
import { cacheOpened, cacheStored, store } from "@/store/store";
import { refresh } from "@/store/sync";

import { updateReminders } from "./update-reminders";

/** Long enough for the screen that caused a change to be drawn and to stop moving. */
const QUIET_MS = 600;

/** Runs outside React, since the system can wake the app without mounting any screen. */
export function startReminders(push: PushService) {
  let last: Promise<void> = cacheOpened;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateNow() {
    clearTimeout(timer);
    const update = () => store.dispatch(updateReminders(push));
    last = last.then(update, update);
    return last;
  }

  function updateSoon() {
    clearTimeout(timer);
    // Timers stop in the background.
    if (AppState.currentState === "background") void updateNow();
    else timer = setTimeout(updateNow, QUIET_MS);
  }

  let inputs: unknown[] = [];
  store.subscribe(() => {
    const { synced, today, connection, reminders } = store.getState();
    const before = inputs;
    inputs = [synced, today, connection, reminders.wanted, reminders.permission];
    if (!shallowEqual(before, inputs)) updateSoon();
  });
  // The permission or the time zone may have changed while the app was away.
  AppState.addEventListener("change", updateSoon);

  push.onReceive((link) => void cacheOpened.then(() => store.dispatch(linkOpened(link))));

  defineBackgroundRefresh(async () => {
    await cacheOpened;
    await store.dispatch(refresh());
    await updateNow();
    // The system may end the app straight away, and what was told would be told again.
    await cacheStored();
  });
}
