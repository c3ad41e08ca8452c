import { useDispatch, useSelector } from "react-redux";

import { selectOutlook } from "./selectors";
import type { Dispatch, State } from "./state";

export const useAppState = useSelector.withTypes<State>();
export const useAppDispatch = useDispatch.withTypes<Dispatch>();

export const useToday = () => useAppState((state) => state.today);

/** Offline, every control that edits is disabled. */
export const useOffline = () => useAppState((state) => !state.connection.online);

/** For screens under the `(plan)` layout, which mounts them only while there is a plan. */
export const usePlan = () => useAppState((state) => present(state.synced.plan));
export const useOutlook = () => useAppState((state) => present(selectOutlook(state)));

function present<Value>(value: Value | null | undefined): Value {
  if (!value) throw new Error("This screen needs a plan");
  return value;
}
