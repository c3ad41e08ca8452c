import type { NativeStackNavigationOptions } from "expo-router";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { OverlayProps } from "@/ui/overlay";
import { useColors } from "@/ui/theme";

/** One tall detent: a sheet that fits its content jumps as the keyboard and errors come and go. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: "formSheet",
  sheetAllowedDetents: [1],
  sheetGrabberVisible: true,
};

export function SheetFrame({ children }: OverlayProps) {
  const { raised } = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <View collapsable={false} style={{ flex: 1, paddingBottom: bottom, backgroundColor: raised }}>
      {children}
    </View>
  );
}
