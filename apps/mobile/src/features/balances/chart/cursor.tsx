import type { FundStep } from "@leeway/core";
import { View } from "react-native";

import { defineStyles } from "@/ui/theme";
import { RADIUS, TOUCH_TARGET } from "@/ui/tokens";

import { PLOT_BOTTOM, type Scales } from "./scales";

const DOT = 14;

/** Plain views moved by transforms, since changing any part of an SVG redraws all of it on phones. */
export function Cursor({ step: { date, balance }, scales }: { step: FundStep; scales: Scales }) {
  const styles = useStyles();
  return (
    <View style={[styles.cursor, { transform: [{ translateX: scales.x(date) }] }]}>
      <View style={styles.hair} />
      {balance !== null && (
        <View
          style={[
            styles.dot,
            balance < 0 && styles.below,
            { transform: [{ translateY: scales.y(balance) }] },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  cursor: {
    position: "absolute",
    top: 0,
    left: -DOT / 2,
    width: DOT,
    height: PLOT_BOTTOM,
    alignItems: "center",
  },
  hair: { flex: 1, width: 1, marginTop: TOUCH_TARGET - 4, backgroundColor: colors.text },
  dot: {
    position: "absolute",
    top: -DOT / 2,
    width: DOT,
    height: DOT,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADIUS.round,
    backgroundColor: colors.text,
  },
  below: { backgroundColor: colors.danger },
}));
