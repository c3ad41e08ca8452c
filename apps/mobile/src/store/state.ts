import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";

import { connection } from "./connection";
import { openForms } from "./open-forms";
import { pendingLink } from "./pending-link";
import { reminders } from "./reminders";
import { synced } from "./synced";
import { today } from "./today";

export const rootReducer = combineSlices(
  synced,
  connection,
  today,
  openForms,
  pendingLink,
  reminders,
);

export type State = ReturnType<typeof rootReducer>;
export type Thunk<Result = void> = ThunkAction<Result, State, undefined, UnknownAction>;
export type Dispatch = ThunkDispatch<State, undefined, UnknownAction>;
