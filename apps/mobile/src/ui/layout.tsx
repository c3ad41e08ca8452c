import { StyleSheet, View, type ViewProps } from "react-native";

import { defineStyles } from "./theme";
import { RADIUS, SPACE } from "./tokens";

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes an equal part of the room left in its parent. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...props }: Props) {
  return <View {...props} style={[grow && styles.grow, gap && { gap: SPACE[gap] }, style]} />;
}

interface RowProps extends Props {
  align?: "center" | "flex-start" | "flex-end" | "baseline" | "stretch";
  /** Pushes the children to either end. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ align = "center", spread, wrap, style, ...props }: RowProps) {
  return (
    <Column
      {...props}
      style={[
        styles.row,
        { alignItems: align },
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

/** A hairline box. */
export function Panel({ style, ...props }: Props) {
  const { panel } = usePanelStyles();
  return <Column {...props} style={[panel, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: "row" },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" },
});

const usePanelStyles = defineStyles((colors) => ({
  panel: { borderWidth: 1, borderColor: colors.border, borderRadius: RADIUS.lg, padding: SPACE.md },
}));
