import { LIMITS } from "@leeway/core";
import { useState } from "react";
import { useColorScheme, View } from "react-native";

import { useInputStyles } from "@/ui/field";
import { useColors } from "@/ui/theme";
import { FONT_FAMILY, TOUCH_TARGET } from "@/ui/tokens";

import type { DateInputProps } from "./date-input";

export function DateInput({ label, value, onChange, invalid }: DateInputProps) {
  const styles = useInputStyles();
  const colors = useColors();
  const colorScheme = useColorScheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        min={LIMITS.firstDay}
        max={LIMITS.lastDay}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          width: "100%",
          minWidth: 0,
          height: TOUCH_TARGET,
          padding: 0,
          border: 0,
          outline: 0,
          background: "none",
          font: `16px ${FONT_FAMILY}`,
          color: value ? colors.text : colors.muted,
          colorScheme,
        }}
      />
    </View>
  );
}
