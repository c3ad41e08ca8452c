import type { ReminderKind, ReminderMemory } from "@leeway/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { signedIn, signedOut } from "./synced";

interface Reminders extends ReminderMemory {
  /** Kept here because Android reports "denied" before it has ever asked. */
  permission: "unasked" | "granted" | "denied";
  /** Whose the other values are. */
  accountId: string | null;
  /** What the server holds for this device. */
  token: string | null;
}

const initialState: Reminders = {
  permission: "unasked",
  accountId: null,
  token: null,
  wanted: { due: true, short: true, joined: true },
  known: null,
};

const handedTo = (accountId: string | null, state: Reminders) =>
  state.accountId === accountId
    ? state
    : { ...initialState, permission: state.permission, accountId };

export const reminders = createSlice({
  name: "reminders",
  initialState,
  reducers: {
    kindSwitched(state, { payload }: PayloadAction<{ kind: ReminderKind; on: boolean }>) {
      state.wanted[payload.kind] = payload.on;
    },
    permissionRead(state, { payload }: PayloadAction<{ granted: boolean; asked: boolean }>) {
      if (payload.granted) state.permission = "granted";
      else if (payload.asked || state.permission === "granted") state.permission = "denied";
    },
    newsTold(state, { payload: known }: PayloadAction<string[]>) {
      // Any change has the whole cache written again.
      if (state.known?.join() !== known.join()) state.known = known;
    },
    tokenSent(state, { payload }: PayloadAction<string | null>) {
      state.token = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload }) => handedTo(payload.id, state))
      .addCase(signedOut, (state) => handedTo(null, state)),
});

export const { kindSwitched, permissionRead, newsTold, tokenSent } = reminders.actions;
