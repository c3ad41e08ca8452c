import { renderHook } from "@testing-library/react-native";
import { useIsFocused } from "expo-router";
import { Platform } from "react-native";
import { useBackButton } from "@/platform/back-button";
import { pressBack } from "./support/back-button";

jest.mock("expo-router", () => ({ useIsFocused: jest.fn() }));

test("a step takes Android's back button only while it is there and its screen is in front", () => {
  const onBack = jest.fn();
  const step = renderHook(() => useBackButton(onBack));
  for (const focused of [false, true]) {
    jest.mocked(useIsFocused).mockReturnValue(focused);
    step.rerender({});
    pressBack();
  }
  step.unmount();
  pressBack();
  expect(onBack).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});
