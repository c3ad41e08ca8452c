import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppState, Linking, Platform } from "react-native";
import { dateOf } from "@leeway/core";
import { startReminders } from "@/features/reminders/start-reminders";
import { dateText } from "@/i18n/dates";
import { push } from "@/platform/push";
import { deviceStorage } from "@/store/device-storage";
import { signOut } from "@/store/session";
import { store } from "@/store/store";
import { refresh } from "@/store/sync";
import type { FakePush } from "../../dev/fake-push";
import { addCost, addTrip, call, join, type Planner, tick } from "../support/plans";
import { openApp, signInAs } from "./support/app";
import { during, inDays, newSaver, today } from "./support/world";

jest.mock("@/platform/push", () => ({
  push: new (jest.requireActual("../../dev/fake-push").FakePush)(),
}));

// The tests share one phone, in order, since it asks for permission only once.
const phone = push as FakePush;
startReminders(phone);
const wakeInBackground = jest.mocked(defineTask).mock.calls[0]![1] as () => Promise<unknown>;

let planner: Planner;
let rome: string;

beforeEach(async () => {
  planner = await newSaver();
  rome = await addTrip(planner, during(30, 34));
  await signInAs(planner);
  await wakeInBackground();
  phone.rung = [];
});

const addHotel = (amount = 600_00) => addCost(planner, rome, { amount, due_date: inDays(20) });
const tokens = async () => (await planner.client.from("device_tokens").select()).data;

async function refreshUntil(assertion: () => unknown) {
  await store.dispatch(refresh());
  await waitFor(assertion);
}

test("permission is asked for once, in front, when there is a reminder; denied, none is made", async () => {
  phone.willAllow = false;
  await addHotel(2000_00);
  AppState.currentState = "background";
  await wakeInBackground();
  AppState.currentState = "active";
  expect(phone.prompts).toBe(0);

  await addHotel();
  await refreshUntil(() => expect(phone.prompts).toBe(1));
  await addHotel();
  await wakeInBackground();
  expect(phone).toMatchObject({ prompts: 1, pending: [], rung: [] });
  expect(await tokens()).toEqual([]);
  expect(registerTaskAsync).not.toHaveBeenCalled();

  openApp("/settings");
  fireEvent.press(await screen.findByRole("link", { name: "Open settings" }));
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.allowed = true;
  jest.mocked(AppState.addEventListener).mock.calls[0]![1]("active");
  await waitFor(() => expect(phone.pending).toHaveLength(1));
  expect(screen.queryByText("Open settings")).toBeNull();
});

test("an unpaid share rings three days ahead at 09:00, and paying takes the reminder away", async () => {
  const hotel = await addHotel();
  await refreshUntil(() => expect(phone.pending).toHaveLength(1));
  expect(phone.fireNext()).toMatchObject({
    title: "Rome",
    body: `Hotel is due on ${dateText(inDays(20), inDays(20))}.`,
    at: dateOf(inDays(17)).setHours(9),
  });
  await tick(planner, hotel);
  await refreshUntil(() => expect(phone).toMatchObject({ pending: [], onShow: [] }));
});

test.each([
  ["paying", (cost_id: string) => tick(planner, cost_id)],
  ["deleting the cost", (cost_id: string) => call(planner, "delete_cost", { cost_id })],
  ["deleting the trip", () => call(planner, "discard_trip", { trip_id: rome, today })],
])("%s cancels a pending reminder", async (_name, change) => {
  const hotel = await addHotel();
  await refreshUntil(() => expect(phone.pending).toHaveLength(1));
  await change(hotel);
  await refreshUntil(() => expect(phone.pending).toEqual([]));
});

test("a trip that turns short rings once, with no amount, until it is covered", async () => {
  const cost_id = await addHotel(1400_00);
  await refreshUntil(() => expect(phone.onShow).toHaveLength(1));
  await wakeInBackground();
  expect(phone.rung).toMatchObject([
    { title: "Rome", body: "Your fund won’t cover this trip. Tap to see the shortfall." },
  ]);
  await call(planner, "delete_cost", { cost_id });
  await refreshUntil(() => expect(phone.onShow).toEqual([]));
});

test("a member who joins rings once from the background, which stores that it has", async () => {
  await join(await newSaver("Companion"), planner, rome);
  await wakeInBackground();
  const stored = await deviceStorage.getItem("persist:leeway");
  expect(stored.reminders.known).toEqual([`joined/${rome}/1`]);
  await wakeInBackground();
  expect(phone.rung).toMatchObject([{ title: "Rome", body: "Companion joined the trip." }]);
});

test("signing out cancels everything and forgets the token; signing in again tells no old news", async () => {
  await addHotel(3000_00);
  await join(await newSaver("Companion"), planner, rome);
  await wakeInBackground();
  expect([phone.pending.length, phone.onShow.length]).toEqual([1, 2]);
  await waitFor(() => expect(store.getState().reminders.token).toBe(phone.token));
  expect(await tokens()).toMatchObject([{ push_token: phone.token, platform: Platform.OS }]);

  jest.mocked(unregisterTaskAsync).mockClear();
  await store.dispatch(signOut());
  await waitFor(() => expect(unregisterTaskAsync).toHaveBeenCalled());
  expect([phone.pending, phone.onShow, await tokens()]).toEqual([[], [], []]);

  await signInAs(planner);
  await wakeInBackground();
  expect([phone.pending.length, phone.onShow.length]).toEqual([1, 0]);
});

test("a switch in Settings stops its kind, and only that", async () => {
  await addHotel(1400_00);
  await wakeInBackground();
  openApp("/settings");
  fireEvent(await screen.findByLabelText("Payments due"), "valueChange", false);
  await waitFor(() => expect([phone.pending.length, phone.onShow.length]).toEqual([0, 1]));
});

test.each(["closed", "open on another page"])(
  "a tap opens the trip with the app %s",
  async (state) => {
    await addHotel();
    await wakeInBackground();
    if (state !== "closed") await openApp("/settings").findByText("Payments due");
    phone.tap(phone.fireNext());
    if (state === "closed") openApp();
    await screen.findByText("Trip total");
    expect(screen.getByLabelText("Hotel paid")).toBeOnTheScreen();
  },
);
