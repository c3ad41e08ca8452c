import { StyleSheet, View } from "react-native";

import { Text } from "./text";
import { hueOf } from "./theme";
import { DEEP_HUES, ON_PHOTO, RADIUS } from "./tokens";

interface Props {
  name: string;
  /** Any whole number that stays with the person. */
  hue: number;
  size?: number;
}

export function Avatar({ name, hue, size = 32 }: Props) {
  const [initial = ""] = name.trim();
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: hueOf(DEEP_HUES, hue) }]}
    >
      <Text
        variant="strong"
        allowFontScaling={false}
        style={{ color: ON_PHOTO.text, fontSize: size * 0.44, lineHeight: size }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.round, alignItems: "center", justifyContent: "center" },
});
