import { createSlice } from "@reduxjs/toolkit";

export const reminders = createSlice({ name: "reminders", initialState: {}, reducers: {} });
