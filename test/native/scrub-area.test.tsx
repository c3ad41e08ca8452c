import "react-native-gesture-handler/jestSetup";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { ScrubArea, ScrubRoot } from "@/platform/scrub-area";

jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn() }));

const onChange = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <ScrubArea
      label="Chart"
      value={0}
      max={30}
      onChange={onChange}
      valueAt={(x) => x / 10}
      stepFrom={(value, direction) => value + 7 * direction}
      describe={(value) => `Day ${value}`}
      ticksBetween={(_from, to) => to === 9}
      style={null}
    />,
    { wrapper: ScrubRoot },
  );
});

test.each([
  ["slides and lifts", 0, State.END],
  ["rests, slides and is interrupted", 1, State.CANCELLED],
])("a finger that %s is followed, feels a stop and lets go", (_name, index, state) => {
  const pans = screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
  fireGestureHandler(pans[index], [
    { state: State.BEGAN, x: 40 },
    { state: State.ACTIVE, x: 50 },
    { x: 90 },
    { state, x: 90 },
  ]);
  expect(onChange.mock.calls.flat()).toEqual([5, 9, null]);
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test("a screen reader steps through the stops", () => {
  const area = screen.getByLabelText("Chart");
  for (const actionName of ["increment", "increment", "decrement"])
    fireEvent(area, "accessibilityAction", { nativeEvent: { actionName } });
  expect(area).toHaveAccessibilityValue({ text: "Day 7" });
});
