import { useColors } from "@/ui/theme";
import { TOUCH_TARGET } from "@/ui/tokens";

import type { SliderProps } from "./slider";

/** The browser's own, since the library's web slider can't be moved from a keyboard. */
export function Slider({ label, value, max, valueText, onChange }: SliderProps) {
  const colors = useColors();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      value={value}
      max={max}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ width: "100%", height: TOUCH_TARGET, margin: 0, accentColor: colors.primary }}
    />
  );
}
