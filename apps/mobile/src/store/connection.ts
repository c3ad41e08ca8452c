import { createSlice } from "@reduxjs/toolkit";

import { planArrived, signedIn, signedOut } from "./synced";

interface Connection {
  online: boolean;
  /** "lapsed" is a session that ended without the user asking. */
  session: "unknown" | "live" | "none" | "lapsed";
}

const initialState: Connection = { online: true, session: "unknown" };

export const connection = createSlice({
  name: "connection",
  initialState,
  reducers: {
    wentOffline(state) {
      state.online = false;
    },
    sessionLapsed(state) {
      state.session = "lapsed";
    },
    foundNoSession(state) {
      if (state.session === "unknown") state.session = "none";
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(planArrived, (state) => {
        state.online = true;
      })
      .addCase(signedIn, (state) => {
        // Signing in by hand has just reached the server. A stored session proves nothing.
        if (state.session === "none" || state.session === "lapsed") state.online = true;
        state.session = "live";
      })
      .addCase(signedOut, (state, { payload }) => {
        state.session = payload.unasked ? "lapsed" : "none";
      }),
});

export const { wentOffline, sessionLapsed, foundNoSession } = connection.actions;
