// Native code can't run in Node, so each library's own mock stands in where it has one.
import { AppState, NativeModules } from "react-native";

jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  getLocales: () => [{ languageTag: "en-GB", regionCode: "GB", currencyCode: "GBP" }],
  getCalendars: () => [{ firstWeekday: 2 }],
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

for (const dialog of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"])
  NativeModules[`RNC${dialog}`] = {};

AppState.currentState = "active";

// Compiling blocks the thread for longer than the server keeps an idle connection open.
const nodeFetch = fetch;
globalThis.fetch = (input, init) => {
  const headers = new Headers(init?.headers);
  headers.set("connection", "close");
  return nodeFetch(input, { ...init, headers });
};
