import { useRef } from "react";
import type { View } from "react-native";

import { moveFocusTo } from "@/platform/focus";

/** For a control that removes itself. After `handOver`, focus goes to the next `receiver` drawn. */
export function useFocusHandover() {
  const waiting = useRef(false);
  return {
    handOver() {
      waiting.current = true;
    },
    receiver(view: View | null) {
      if (!view || !waiting.current) return;
      waiting.current = false;
      moveFocusTo(view);
    },
  };
}
