import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { BackHandler } from "react-native";

/** For a step within a screen, which Android's back button should leave before the screen. */
export function useBackButton(onBack: () => void) {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [focused, onBack]);
}
