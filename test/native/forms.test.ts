import { randomUUID } from "node:crypto";
import { dateOf } from "@leeway/core";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, Alert, Platform } from "react-native";
import { dateText } from "@/i18n/dates";
import { ask } from "@/platform/ask";
import { addCost, addTrip, costOf, type Planner } from "../support/plans";
import { openApp, press, signInAs } from "./support/app";
import { describeOnAndroid, pressBack } from "./support/back-button";
import { during, inDays, newSaver } from "./support/world";

const alert = jest.spyOn(Alert, "alert").mockImplementation(() => {});
const onAndroid = Platform.OS === "android";

async function answer(title: string, button: string) {
  await waitFor(() => expect(alert.mock.lastCall?.[0]).toBe(title));
  const buttons = alert.mock.lastCall![2]!;
  alert.mockClear();
  buttons.find(({ text }) => text === button)!.onPress!();
}

/** On iOS the picker first reports each day that its wheels pass. */
async function pickDate(label: string, day: string, passing: string[] = []) {
  if (onAndroid) {
    const dialog = jest.requireActual("@react-native-community/datetimepicker/jest");
    dialog.mockAndroidDialogDateChange(dateOf(day));
  }
  press(new RegExp(`^${label}: `));
  if (!onAndroid) {
    await screen.findByText("Done");
    for (const reported of [...passing, day]) {
      const nativeEvent = { timestamp: dateOf(reported).getTime() };
      fireEvent(screen.UNSAFE_getByProps({ displayIOS: "inline" }), "change", { nativeEvent });
    }
    press("Done");
  }
  await screen.findByLabelText(`${label}: ${dateText(day)}`);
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
    await pickDate("Due", inDays(25));
    press("Save");
    await waitFor(() => expect(screen.queryByLabelText("Close")).not.toBeOnTheScreen());
    expect((await costOf(planner, costId)).due).toBe(inDays(25));
    expect(alert).not.toHaveBeenCalled();
  });

  async function expectToAskOn(leave: () => void) {
    fireEvent.changeText(screen.getByDisplayValue("Hotel"), "Hostel");
    leave();
    await answer("Discard your changes?", "Cancel");
    expect(await screen.findByDisplayValue("Hostel")).toBeOnTheScreen();
    leave();
    await answer("Discard your changes?", "Discard");
    await waitFor(() => expect(screen.queryByLabelText("Close")).not.toBeOnTheScreen());
    expect((await costOf(planner, costId)).label).toBe("Hotel");
  }

  test("asks before it drops what was typed", () => expectToAskOn(() => press("Close")));

  describeOnAndroid("the back button", () => {
    test("asks too", () => expectToAskOn(pressBack));
  });

  test("selects an amount as it takes focus, and never while it is being typed", () => {
    const amount = screen.getByLabelText("Amount");
    expect(amount).toHaveProp("selectTextOnFocus", true);
    fireEvent(amount, "focus");
    expect(amount).toHaveProp("selectTextOnFocus", false);
  });

  test("has a screen reader say why it wasn't saved", async () => {
    fireEvent.changeText(screen.getByLabelText("Amount"), "lots");
    press("Save");
    const { children } = await screen.findByRole("alert");
    const say = AccessibilityInfo.announceForAccessibility;
    await waitFor(() => expect(say).toHaveBeenLastCalledWith(`Amount: ${children[0]}`));
  });

  test("is a sheet only where the system can hold one open against a swipe", () => {
    fireEvent.changeText(screen.getByDisplayValue("Hotel"), "Hostel");
    const [sheet] = screen.UNSAFE_queryAllByProps({ stackPresentation: "formSheet" });
    expect(sheet?.props.preventNativeDismiss).toBe(onAndroid ? undefined : true);
  });
});

test("a stay's last day stays put while the first day's picker passes it and comes back", async () => {
  const planner = await newSaver();
  const stay_id = randomUUID();
  const tripId = await addTrip(planner, { ...during(30, 34), stay_id });
  await signInAs(planner);
  await openApp(`/edit-stay?tripId=${tripId}&stayId=${stay_id}`).findByText("Edit stay");
  await pickDate("First day", inDays(31), [inDays(395)]);
  expect(screen.getByLabelText(`Last day: ${dateText(inDays(34))}`)).toBeOnTheScreen();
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
