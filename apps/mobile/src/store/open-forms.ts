import { createSlice } from "@reduxjs/toolkit";

/** How many forms are on screen, whose typing a sign-out would lose. */
export const openForms = createSlice({
  name: "openForms",
  initialState: 0,
  reducers: {
    formOpened: (count) => count + 1,
    formClosed: (count) => count - 1,
  },
});

export const { formOpened, formClosed } = openForms.actions;
