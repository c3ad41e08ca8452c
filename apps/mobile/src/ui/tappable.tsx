import type { Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";

import { pressOnSpace } from "@/platform/press-on-space";

export interface TappableProps extends Omit<PressableProps, "style" | "onPress"> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of every control: it dims when pressed and fades when disabled. */
export function Tappable({ role = "button", style, onPress, ...props }: TappableProps) {
  const press = () => onPress?.();
  return (
    <Pressable
      role={role}
      {...(role !== "button" && !props.disabled && pressOnSpace(press))}
      {...props}
      onPress={press}
      style={({ pressed }) => [props.disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
