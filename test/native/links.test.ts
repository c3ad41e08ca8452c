import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { Linking } from "react-native";
import { addTrip, planOf, tripOf } from "../support/plans";
import { launchApp, openApp, press, shownTab, signInAs } from "./support/app";
import { during, newSaver } from "./support/world";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path: string) => `leeway://${path}`,
  getLinkingURL: jest.fn(),
}));

/** The router asks Expo on iOS, and React Native on Android. */
function launchWith(url: string | null) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  return launchApp();
}

/** As the system hands a link to an app that is running. */
function receive(url: string) {
  for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) listener({ url });
}

let code: string;
let token: string;

beforeEach(async () => {
  const [planner, companion] = await Promise.all([newSaver(), newSaver("Companion")]);
  const oslo = await addTrip(companion, { title: "Oslo", ...during(50, 55) });
  code = (await tripOf(companion, oslo)).inviteCode;
  token = (await planOf(companion)).friendToken;
  await signInAs(planner);
  jest.mocked(Linking.addEventListener).mockClear();
});

test("with no link, the app starts on Trips", async () => {
  await launchWith(null).findByLabelText("Settings");
  expect(shownTab()).toBe("index");
});

describe.each(["leeway://", "https://leeway.example.com/"])("a link that starts %s", (origin) => {
  test("starts the app, joins the trip, and leaves the tabs behind it", async () => {
    await launchWith(`${origin}join/${code}`).findByText("Join trip");
    press("Join trip");
    await screen.findByText("Trip total");
    press("Back");
    await waitFor(() => expect(screen.queryByText("Trip total")).toBeNull());
    expect(shownTab()).toBe("index");
  });

  test("reaches the running app, adds the friend, and ends on Friends", async () => {
    await openApp("/settings").findByText("Payments due");
    receive(`${origin}friend/${token}`);
    await screen.findByText("Add Companion as a friend?");
    press("Add friend");
    await waitFor(() => expect(shownTab()).toBe("friends"));
    expect(screen.queryByText("Payments due")).toBeNull();
  });
});

test("a link that arrives over a half-filled form leaves the form as it was", async () => {
  fireEvent.changeText(await openApp("/edit-name").findByDisplayValue("Planner"), "Half");
  receive(`leeway://join/${code}`);
  await screen.findByText("Join trip");
  press("Close");
  expect(await screen.findByDisplayValue("Half")).toBeOnTheScreen();
});
