import { AccessibilityInfo, type View } from "react-native";

export const moveFocusTo = (view: View) => AccessibilityInfo.sendAccessibilityEvent(view, "focus");
