import { useNavigation } from "expo-router";

import { goBack } from "@/features/shell/go-back";

/** Returns a callback for after a write. It does nothing if the user has navigated away. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) goBack();
  };
}
