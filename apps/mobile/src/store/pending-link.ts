import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { signedOut } from "./synced";

/** Where an invite or friend link leads. It waits here through sign-in and onboarding. */
export const pendingLink = createSlice({
  name: "pendingLink",
  initialState: null as string | null,
  reducers: {
    linkOpened: (_state, { payload }: PayloadAction<string>) => payload,
    linkFollowed: () => null,
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state, { payload }) => (payload.unasked ? state : null)),
});

export const { linkOpened, linkFollowed } = pendingLink.actions;
