import { selectionAsync } from "expo-haptics";
import { useState } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

/** Goes around the scrolling page, since Android lets a scroll view outside it take over a drag. */
export { GestureHandlerRootView as ScrubRoot } from "react-native-gesture-handler";

export interface ScrubAreaProps {
  label: string;
  /** From 0 to `max`, or null while nothing is pointed at. */
  value: number | null;
  max: number;
  onChange: (value: number | null) => void;
  valueAt: (x: number) => number;
  /** Where one step of a key or a screen reader leads. */
  stepFrom: (value: number, direction: 1 | -1) => number;
  describe: (value: number) => string;
  /** Whether a finger should feel this move. */
  ticksBetween: (from: number, to: number) => boolean;
  style: StyleProp<ViewStyle>;
}

/** Follows a finger that moves sideways or rests, and leaves the rest to the page's scroll. */
export function ScrubArea(props: ScrubAreaProps) {
  const { label, value, onChange, valueAt, stepFrom, describe, ticksBetween, style } = props;
  // A screen reader never lets go, so its place is kept apart from the finger's.
  const [spoken, setSpoken] = useState(0);

  function follow({ x }: { x: number }) {
    const next = valueAt(x);
    if (value !== null && ticksBetween(value, next)) void selectionAsync();
    onChange(next);
  }
  const release = () => onChange(null);
  const pan = () => Gesture.Pan().runOnJS(true).onStart(follow).onUpdate(follow).onEnd(release);
  const gesture = Gesture.Race(
    pan().activeOffsetX([-6, 6]).failOffsetY([-10, 10]),
    pan().activateAfterLongPress(200),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={describe(spoken)}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          setSpoken(stepFrom(spoken, nativeEvent.actionName === "increment" ? 1 : -1))
        }
        style={style}
      />
    </GestureDetector>
  );
}
