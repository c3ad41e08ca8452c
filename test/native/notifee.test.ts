import notifee, { AlarmType, AuthorizationStatus, EventType } from "@notifee/react-native";
import { Platform } from "react-native";
import { push } from "@/platform/push";

const native = jest.mocked(notifee);
const onAndroid = Platform.OS === "android";
const note = (id: string, title = "Rome") => ({ id, title, body: "Due", link: `/trip/${id}` });

beforeEach(jest.clearAllMocks);

test("the token is steady, and the prompt shows only when asked for", async () => {
  const token = await push!.register({ ask: false });
  expect(token).toMatch(/^[\da-f-]{36}$/);
  expect(native.requestPermission).not.toHaveBeenCalled();
  expect(await push!.register({ ask: true })).toBe(token);
  expect(native.requestPermission).toHaveBeenCalledTimes(1);
});

test.each(["DENIED", "NOT_DETERMINED"] as const)("there is no token while %s", async (status) => {
  const settings = { authorizationStatus: AuthorizationStatus[status] };
  native.getNotificationSettings.mockResolvedValueOnce(settings as never);
  expect(await push!.register({ ask: false })).toBeNull();
});

test("there is no token while the channel is blocked", async () => {
  native.isChannelBlocked.mockResolvedValueOnce(true);
  expect(await push!.register({ ask: false })).toBeNull();
});

test("a schedule shows, sets an inexact alarm, and cancels what it doesn't name", async () => {
  // The mock holds the pending trigger1 and trigger2, and shows test-id.
  const at = Date.now() + 60_000;
  await push!.schedule({ now: [note("a")], later: [{ ...note("b"), at }], standing: ["trigger1"] });

  expect(native.cancelAllNotifications.mock.calls).toEqual([[["trigger2", "test-id"]]]);
  const channelId = native.createChannel.mock.lastCall![0].id;
  const android = { channelId, pressAction: { id: "default" } };
  expect(native.displayNotification.mock.calls).toMatchObject([[{ id: "a", android }]]);
  expect(native.createTriggerNotification.mock.calls).toMatchObject([
    [
      { id: "b", android, data: { link: "/trip/b" } },
      { timestamp: at, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
    ],
  ]);
});

test("a title with markup stays text", async () => {
  await push!.schedule({ now: [note("a", "<b>B&B")], later: [], standing: [] });
  const [{ title }] = native.displayNotification.mock.lastCall!;
  expect(title).toBe(onAndroid ? "&lt;b>B&amp;B" : "<b>B&B");
});

test("a tap is heard in front, behind and at launch, and a delivery is not a tap", async () => {
  const detail = (link: string) => ({
    notification: { data: { link } },
    pressAction: { id: "default" },
  });
  native.getInitialNotification.mockResolvedValueOnce(detail("launch"));
  const opened: string[] = [];
  push!.onReceive((link) => opened.push(link));

  const [inFront] = native.onForegroundEvent.mock.lastCall!;
  const [behind] = native.onBackgroundEvent.mock.lastCall!;
  inFront({ type: EventType.DELIVERED, detail: detail("delivered") });
  inFront({ type: EventType.PRESS, detail: detail("front") });
  await behind({ type: EventType.PRESS, detail: detail("behind") });
  expect(opened).toEqual(onAndroid ? ["front", "behind", "launch"] : ["front", "behind"]);
});

test("Expo Go has no service, and never loads notifee", () => {
  jest.resetModules();
  jest.doMock("expo", () => ({ isRunningInExpoGo: () => true }));
  jest.doMock("@notifee/react-native", () => {
    throw new Error("Notifee native module not found.");
  });
  expect(jest.requireActual("@/platform/push").push).toBeNull();
});
