import { useEffect, useId } from "react";

import { createSlot, useSlot } from "./single-slot";

/** The ids of the mounted overlays, in mount order. */
const overlayStack = createSlot<string[]>();
const getOverlayIds = () => overlayStack.read() ?? [];

/** Registers the calling overlay, and returns true while a later overlay is mounted above it. */
export function useIsCovered() {
  const overlayId = useId();
  useEffect(() => {
    overlayStack.put([...getOverlayIds(), overlayId]);
    return () => overlayStack.put(getOverlayIds().filter((id) => id !== overlayId));
  }, [overlayId]);
  const coveredIds = useSlot(overlayStack)?.slice(0, -1) ?? [];
  return coveredIds.includes(overlayId);
}
