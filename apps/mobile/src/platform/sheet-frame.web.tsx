import type { NativeStackNavigationOptions } from "expo-router";

/** In a browser a form sheet would be a whole page. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: "transparentModal",
  contentStyle: { backgroundColor: "transparent" },
};

export { Overlay as SheetFrame } from "@/ui/overlay";
