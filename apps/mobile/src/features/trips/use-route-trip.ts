import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { useOutlook } from "@/store/hooks";

/** Outlives a deletion, so that a screen keeps its content while it closes. */
export function useLastKnown<Value>(value: Value | undefined) {
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) setLast(value);
  return value ?? last;
}

/** The trip that the route's `tripId` names. */
export function useRouteTrip() {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  const current = useOutlook().tripById.get(tripId);
  return { figures: useLastKnown(current), gone: !current };
}
