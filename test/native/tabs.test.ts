import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { openApp, signInAs } from "./support/app";
import { newSaver } from "./support/world";

const queryMountedText = (text: string) =>
  screen.queryByText(text, { includeHiddenElements: true });

test("a tab is mounted from its first focus onward", async () => {
  await signInAs(await newSaver());
  await openApp().findByText("Plan your first trip");
  expect(queryMountedText("In your fund today")).toBeNull();

  act(() => router.navigate("/balances"));
  const fund = await screen.findByText("In your fund today");
  expect(queryMountedText("No past trips yet")).toBeNull();

  act(() => router.navigate("/history"));
  await screen.findByText("No past trips yet");
  expect(fund).toBeOnTheScreen();
});
