import { fireEvent, screen } from "@testing-library/react-native";
import * as settings from "@/data/settings";
import { store } from "@/store/store";
import { planArrived } from "@/store/synced";
import { planOf } from "../support/plans";
import { openApp, signInAs, takeErrors } from "./support/app";
import { newSaver } from "./support/world";

jest.mock("@/data/settings", () => ({
  __esModule: true,
  ...jest.requireActual("@/data/settings"),
}));

test("a build with no settings names them", async () => {
  const replaced = jest.replaceProperty(settings, "HAS_SERVER", false);
  expect(await openApp().findByText("EXPO_PUBLIC_SUPABASE_URL")).toBeOnTheScreen();
  screen.unmount();
  replaced.restore();
});

test("a crash gets a screen of its own, from which the plan is loaded afresh", async () => {
  const planner = await newSaver();
  await signInAs(planner);
  store.dispatch(planArrived({ ...(await planOf(planner)), trips: [{} as never] }));
  await openApp().findByText("Something went wrong");
  expect(takeErrors().join()).toContain("TypeError");

  fireEvent.press(screen.getByText("Try again"));
  expect(await screen.findByText("Plan your first trip")).toBeOnTheScreen();
});
