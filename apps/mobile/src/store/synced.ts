import type { Plan } from "@leeway/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Account } from "@/data/auth";

export interface Synced {
  account: Account | null;
  /** Missing until the first reply, and null for an account that has not been set up. */
  plan?: Plan | null;
}

const initialState: Synced = { account: null };

/** The last plan that the server sent, and whose it is. */
export const synced = createSlice({
  name: "synced",
  initialState,
  reducers: {
    signedIn: (state, { payload: account }: PayloadAction<Account>) =>
      state.account?.id === account.id ? state : { account },
    signedOut: (_state, _action: PayloadAction<{ unasked: boolean }>) => initialState,
    planArrived(state, { payload }: PayloadAction<Plan | null>) {
      state.plan = payload;
    },
  },
});

export const { signedIn, signedOut, planArrived } = synced.actions;
