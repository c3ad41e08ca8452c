import { dateOf } from "@leeway/core";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Alert, Platform } from "react-native";
import { dateText } from "@/i18n/dates";
import { ask } from "@/platform/ask";
import { addCost, addTrip, costOf, type Planner } from "../support/plans";
import { openApp, signInAs } from "./support/app";
import { during, inDays, newSaver } from "./support/world";

const alert = jest.spyOn(Alert, "alert").mockImplementation(() => {});
const onAndroid = Platform.OS === "android";
const press = (name: string | RegExp) => fireEvent.press(screen.getByRole("button", { name }));

async function answer(title: string, button: string) {
  await waitFor(() => expect(alert.mock.lastCall?.[0]).toBe(title));
  const buttons = alert.mock.lastCall![2]!;
  alert.mockClear();
  buttons.find(({ text }) => text === button)!.onPress!();
}

async function pickDueDate(day: string) {
  if (onAndroid) {
    const dialog = jest.requireActual("@react-native-community/datetimepicker/jest");
    dialog.mockAndroidDialogDateChange(dateOf(day));
  }
  press(/^Due: /);
  if (!onAndroid) {
    await screen.findByText("Done");
    const nativeEvent = { timestamp: dateOf(day).getTime() };
    fireEvent(screen.UNSAFE_getByProps({ displayIOS: "inline" }), "change", { nativeEvent });
    press("Done");
  }
  await screen.findByLabelText(`Due: ${dateText(day)}`);
}

describe("Edit cost", () => {
  let planner: Planner;
  let costId: string;

  beforeEach(async () => {
    planner = await newSaver();
    const tripId = await addTrip(planner, during(30, 34));
    costId = await addCost(planner, tripId, { due_date: inDays(20) });
    await signInAs(planner);
    await openApp(`/edit-cost?tripId=${tripId}&costId=${costId}`).findByDisplayValue("Hotel");
  });

  test("saves the day chosen in the system's date picker", async () => {
    await pickDueDate(inDays(25));
    press("Save");
    await waitFor(() => expect(screen.queryByLabelText("Close")).not.toBeOnTheScreen());
    expect((await costOf(planner, costId)).due).toBe(inDays(25));
    expect(alert).not.toHaveBeenCalled();
  });

  test("asks before it drops what was typed", async () => {
    fireEvent.changeText(screen.getByDisplayValue("Hotel"), "Hostel");
    press("Close");
    await answer("Discard your changes?", "Cancel");
    expect(await screen.findByDisplayValue("Hostel")).toBeOnTheScreen();
    press("Close");
    await answer("Discard your changes?", "Discard");
    await waitFor(() => expect(screen.queryByLabelText("Close")).not.toBeOnTheScreen());
    expect((await costOf(planner, costId)).label).toBe("Hotel");
  });

  test("is a sheet only where the system can hold one open against a swipe", () => {
    fireEvent.changeText(screen.getByDisplayValue("Hotel"), "Hostel");
    const [sheet] = screen.UNSAFE_queryAllByProps({ stackPresentation: "formSheet" });
    expect(sheet?.props.preventNativeDismiss).toBe(onAndroid ? undefined : true);
  });
});

test("a question's first choice is its main button, and dismissing it chooses nothing", async () => {
  const choices = ["Main", "Other"].map((label) => ({ label, answer: label }));
  const asked = ask({ title: "Which?", choices });
  const [, , buttons, options] = alert.mock.lastCall!;
  expect(buttons!.map(({ text }) => text)).toEqual(
    onAndroid ? ["Cancel", "Other", "Main"] : ["Cancel", "Main", "Other"],
  );
  options!.onDismiss!();
  expect(await asked).toBeNull();
});
