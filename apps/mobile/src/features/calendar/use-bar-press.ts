import { useRef, useState } from "react";
import type { PressableProps } from "react-native";

import { type Bar, tripNear } from "./bars";

/** Makes one press area serve every bar. */
export function useBarPress(bars: Bar[], onOpen: (tripId: string) => void) {
  const [pressed, setPressed] = useState<string | null>(null);
  // A browser's press event has no location, and a quick tap ends before the state is drawn.
  const touched = useRef<string>(null);

  const handlers: PressableProps = {
    onPressIn: ({ nativeEvent }) => {
      touched.current = tripNear(bars, { x: nativeEvent.locationX, y: nativeEvent.locationY });
      setPressed(touched.current);
    },
    onPressOut: () => setPressed(null),
    onPress: () => touched.current && onOpen(touched.current),
  };
  return { pressedBars: bars.filter(({ tripId }) => tripId === pressed), handlers };
}
