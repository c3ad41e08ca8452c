import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView, useKeyboardState } from "react-native-keyboard-controller";

export { KeyboardProvider } from "react-native-keyboard-controller";

export const useKeyboardHeight = () =>
  useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

/** Room under the focused field for its error and for the button that follows it. */
const CLEARANCE = 120;

export function FormScroll(props: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
