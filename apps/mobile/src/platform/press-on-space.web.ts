import type { KeyboardEvent } from "react";

/** react-native-web presses only buttons on Space, not checkboxes, radios or tabs. */
export const pressOnSpace = (press: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== " ") return;
    event.preventDefault();
    press();
  },
});
