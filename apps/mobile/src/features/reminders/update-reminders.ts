import { decideReminders } from "@leeway/core";
import { AppState, Platform } from "react-native";

import { forgetDevice, registerDevice } from "@/data/devices";
import { switchBackgroundRefresh } from "@/platform/background-refresh";
import type { PushSchedule, PushService } from "@/platform/push-service";
import { newsTold, permissionRead, tokenSent } from "@/store/reminders";
import { selectOutlook } from "@/store/selectors";
import type { State, Thunk } from "@/store/state";

import { inWords } from "./reminder-words";

const NOTHING: PushSchedule = { now: [], later: [], standing: [] };

export const readPermission =
  (push: PushService, { ask }: { ask: boolean }): Thunk<Promise<string | null>> =>
  async (dispatch) => {
    const token = await push.register({ ask });
    dispatch(permissionRead({ granted: token !== null, asked: ask }));
    return token;
  };

/** Brings the device's reminders in line with the plan. Run one at a time. */
export const updateReminders =
  (push: PushService): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const token = await dispatch(readPermission(push, { ask: isTimeToAsk(getState()) }));
    const { account } = getState().synced;
    const decision = decisionFor(getState());

    await push.schedule(token && decision ? inWords(decision) : NOTHING);
    if (decision && getState().synced.account === account) {
      dispatch(newsTold(decision.known));
      // No reminder waits for the network. A failure is tried again with the next update.
      dispatch(sendToken(token)).catch(() => {});
    }
    const { short, joined } = getState().reminders.wanted;
    await switchBackgroundRefresh(Boolean(token && decision) && (short || joined));
  };

function decisionFor(state: State) {
  // A session can end in the background, where no screen is there to sign out.
  const outlook = state.connection.session === "lapsed" ? null : selectOutlook(state);
  return outlook && decideReminders(outlook, state.reminders, Date.now());
}

function isTimeToAsk(state: State) {
  if (state.reminders.permission !== "unasked" || AppState.currentState !== "active") return false;
  const { now, later } = decisionFor(state) ?? NOTHING;
  return now.length + later.length > 0;
}

const sendToken =
  (token: string | null): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { token: held, accountId } = getState().reminders;
    if (token === held) return;
    if (held) await forgetDevice(held);
    if (token) await registerDevice(token, Platform.OS);
    if (getState().reminders.accountId === accountId) dispatch(tokenSent(token));
  };
