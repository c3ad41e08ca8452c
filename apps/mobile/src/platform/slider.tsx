import NativeSlider from "@react-native-community/slider";
import { useState } from "react";

import { useColors } from "@/ui/theme";
import { TOUCH_TARGET } from "@/ui/tokens";

export interface SliderProps {
  label: string;
  /** From 0 to `max`. */
  value: number;
  max: number;
  valueText: string;
  onChange: (value: number) => void;
}

/** Slides through whole numbers. */
export function Slider({ label, value, max, valueText, onChange }: SliderProps) {
  const colors = useColors();
  // A new `value` moves the thumb, so it is held still while a finger does that.
  const [held, setHeld] = useState<number | null>(null);
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={held ?? value}
      maximumValue={max}
      step={1}
      tapToSeek
      onValueChange={onChange}
      onSlidingStart={() => setHeld(value)}
      onSlidingComplete={() => setHeld(null)}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.primary}
      style={{ height: TOUCH_TARGET }}
    />
  );
}
