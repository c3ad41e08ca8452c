import type { NativeStackNavigationOptions } from "expo-router";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { OverlayProps } from "@/ui/overlay";
import { useColors } from "@/ui/theme";

/** Android's sheet can't be stopped from being swiped away, which would lose what was typed. */
const FULL_SCREEN = Platform.OS === "android";

/** One tall detent: a sheet that fits its content jumps as the keyboard and errors come and go. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = FULL_SCREEN
  ? { presentation: "modal", animation: "slide_from_bottom" }
  : { presentation: "formSheet", sheetAllowedDetents: [1], sheetGrabberVisible: true };

export function SheetFrame({ children }: OverlayProps) {
  const { raised } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const insets = { paddingTop: FULL_SCREEN ? top : 0, paddingBottom: bottom };
  // Kept as a real view: iOS resizes a scroll view that is a sheet's own child.
  return (
    <View collapsable={false} style={{ flex: 1, backgroundColor: raised, ...insets }}>
      {children}
    </View>
  );
}
