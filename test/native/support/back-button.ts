import { DeviceEventEmitter, Platform } from "react-native";

export const pressBack = () => DeviceEventEmitter.emit("hardwareBackPress");

/** An iPhone has no back button. */
export function describeOnAndroid(name: string, tests: () => void) {
  if (Platform.OS === "android") describe(name, tests);
}
