import { AppState } from "react-native";

import { keepTokenFresh, watchSession } from "@/data/auth";
import { watchNetwork } from "@/platform/network";

import { wentOffline } from "./connection";
import { sessionReported } from "./session";
import type { Thunk } from "./state";
import { refresh, refreshIfIdle } from "./sync";
import { readClock } from "./today";

const RETRY_MS = 4_000;
const MINUTE_MS = 60_000;

/** Keeps the store in step with the session, the network and the clock. Returns how to stop. */
export const watchDevice = (): Thunk<() => void> => (dispatch, getState) => {
  const offline = () => !getState().connection.online;

  const stopSession = watchSession((account) => dispatch(sessionReported(account)));

  const stopNetwork = watchNetwork((connected) => {
    if (!connected) dispatch(wentOffline());
    // With no network this fails at once, and so outranks a reply that was already on its way.
    if (offline()) void dispatch(refresh());
  });
  const retries = setInterval(() => offline() && dispatch(refreshIfIdle()), RETRY_MS);

  const foreground = AppState.addEventListener("change", (status) => {
    keepTokenFresh(status === "active");
    if (status !== "active") return;
    dispatch(readClock());
    dispatch(refreshIfIdle());
  });

  // On each minute, not just at midnight, so that a change of time zone is noticed too.
  let clock: ReturnType<typeof setTimeout>;
  (function onTheMinute() {
    dispatch(readClock());
    clock = setTimeout(onTheMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
  })();

  return () => {
    stopSession();
    stopNetwork();
    foreground.remove();
    clearInterval(retries);
    clearTimeout(clock);
  };
};
