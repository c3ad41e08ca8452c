import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { useColors } from "@/ui/theme";

/** Keeps the clock and the battery readable over a photo of any shade. */
export function StatusBarWash({ height }: { height: number }) {
  const { background } = useColors();
  const fade = useId();
  return (
    <View style={styles.wash}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0.85} />
            <Stop offset="0.6" stopColor={background} stopOpacity={0.55} />
            <Stop offset="1" stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${fade})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  wash: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});
