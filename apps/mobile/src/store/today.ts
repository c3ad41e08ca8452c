import type { Day } from "@leeway/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { deviceToday } from "@/platform/clock";

export const today = createSlice({
  name: "today",
  initialState: deviceToday,
  reducers: { dayChanged: (_state, { payload }: PayloadAction<Day>) => payload },
});

export const readClock = () => today.actions.dayChanged(deviceToday());
