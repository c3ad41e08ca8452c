import { Text as NativeText, StyleSheet, type TextProps } from "react-native";

import { type Ink, useColors } from "./theme";
import { FONT_FAMILY, TYPE } from "./tokens";

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  ink?: Ink;
  align?: "center" | "right";
  /** For numbers that stand in a column or change under a finger. */
  tabular?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = "body", ink = "text", align, tabular, level, ...props }: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE[variant].fontSize > 20 ? 1.4 : 2}
      {...(level && { role: "heading", "aria-level": level })}
      {...props}
      style={[
        styles.base,
        variants[variant],
        tabular && styles.tabular,
        { color: colors[ink], textAlign: align },
        props.style,
      ]}
    />
  );
}

const variants = StyleSheet.create(TYPE);
const styles = StyleSheet.create({
  base: { fontFamily: FONT_FAMILY, flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ["tabular-nums"] },
});
