import { useRef } from "react";
import type { View } from "react-native";

import { moveFocusTo } from "@/platform/focus";

/**
 * For a control whose press unmounts it. After `requestFocus()`, focus moves to the next view that
 * mounts with `focusTargetRef`.
 */
export function useFocusTransfer() {
  const isPending = useRef(false);
  return {
    requestFocus() {
      isPending.current = true;
    },
    focusTargetRef(view: View | null) {
      if (!view || !isPending.current) return;
      isPending.current = false;
      moveFocusTo(view);
    },
  };
}
