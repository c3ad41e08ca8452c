import { useNavigation } from "expo-router";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** How much of a page's foot is covered. Only on iOS does a tab run on under the tab bar. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const inTabs = useNavigation().getState()?.type === "tab";
  return inTabs && Platform.OS !== "ios" ? 0 : bottom;
}
