import { ScrollView, type ScrollViewProps } from "react-native";

export { Fragment as KeyboardProvider } from "react";

export const useKeyboardHeight = () => 0;

/** Browsers keep the focused field in view by themselves. */
export function FormScroll(props: ScrollViewProps) {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}
