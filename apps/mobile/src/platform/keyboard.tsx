import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

export { KeyboardProvider } from "react-native-keyboard-controller";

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
