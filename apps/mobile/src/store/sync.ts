import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";

import { failureOf } from "@/data/failure";
import { fetchPlan } from "@/data/plan";

import { sessionLapsed, wentOffline } from "./connection";
import type { Thunk } from "./state";
import { planArrived } from "./synced";
import { readClock } from "./today";

let lastAsked = 0;
let lastAnswered = 0;

/** Fetches the plan. It never throws: with no answer, the app goes offline. */
export const refresh = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  dispatch(readClock());
  const { account } = getState().synced;
  if (!account) return;

  const turn = ++lastAsked;
  const outcome = await fetchPlan().then(
    (fetched) => {
      const { plan } = getState().synced;
      // Only deleting the account takes a plan away.
      if (plan && !fetched) return sessionLapsed();
      // What did not change keeps its identity, so it is not projected, drawn or stored again.
      return planArrived(copyWithStructuralSharing(plan, fetched));
    },
    (error) => (failureOf(error).code === "session_ended" ? sessionLapsed() : wentOffline()),
  );
  if (turn < lastAnswered) return;
  lastAnswered = turn;
  if (getState().synced.account === account) dispatch(outcome);
};

/** For timers and focus, where an answer that is already on its way will do. */
export const refreshIfIdle = (): Thunk => (dispatch) => {
  if (lastAsked === lastAnswered) void dispatch(refresh());
};

/** Sends one write, then refreshes, so the change is on screen when this settles. */
export const write =
  <Result>(request: () => Promise<Result>): Thunk<Promise<Result>> =>
  async (dispatch) => {
    try {
      const result = await request();
      await dispatch(refresh());
      return result;
    } catch (error) {
      // The write may have landed with its reply lost, or been refused because the plan is stale.
      void dispatch(refresh());
      throw failureOf(error);
    }
  };
