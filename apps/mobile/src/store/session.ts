import { Image } from "expo-image";

import { type Account, dropSession } from "@/data/auth";
import { forgetDevice } from "@/data/devices";

import { foundNoSession, sessionLapsed } from "./connection";
import type { Thunk } from "./state";
import { refresh } from "./sync";
import { signedIn, signedOut } from "./synced";

export const sessionReported =
  (account: Account | null): Thunk =>
  (dispatch, getState) => {
    const { synced, connection } = getState();
    if (!account) {
      dispatch(synced.account ? sessionLapsed() : foundNoSession());
      return;
    }
    dispatch(signedIn(account));
    if (synced.account?.id !== account.id || connection.session === "lapsed")
      void dispatch(refresh());
  };

/** Clears the device, with or without a connection. */
export const signOut =
  ({ unasked = false } = {}): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { connection, reminders } = getState();
    const online = !unasked && connection.online;
    if (online && reminders.token) await forgetDevice(reminders.token).catch(() => {});
    await dropSession({ online });
    dispatch(signedOut({ unasked }));
    await Image.clearDiskCache();
  };
