import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from "@notifee/react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";

import { t } from "@/i18n/translate";

import type { PushNote, PushService } from "./push-service";

const CHANNEL = "reminders";
const INSTALLATION_KEY = "leeway-installation";

/** With no push vendor to issue a token, a random id names this installation. */
async function installationId() {
  const stored = await AsyncStorage.getItem(INSTALLATION_KEY);
  if (stored) return stored;
  const id = randomUUID();
  await AsyncStorage.setItem(INSTALLATION_KEY, id);
  return id;
}

const notificationOf = ({ id, title, body, link }: PushNote): Notification => ({
  id,
  title: asText(title),
  body: asText(body),
  data: { link },
  // Without a press action, a tap on Android opens nothing.
  android: { channelId: CHANNEL, smallIcon: "notification_icon", pressAction: { id: "default" } },
  ios: { sound: "default", foregroundPresentationOptions: { sound: false } },
});

/** Android reads a notification's words as HTML. */
const asText = (words: string) =>
  Platform.OS === "android" ? words.replaceAll("&", "&amp;").replaceAll("<", "&lt;") : words;

async function cancelAllBut(ids: string[]) {
  const kept = new Set(ids);
  const shown = await notifee.getDisplayedNotifications();
  const held = [
    ...(await notifee.getTriggerNotificationIds()),
    ...shown.flatMap(({ id }) => id ?? []),
  ];
  const stale = held.filter((id) => !kept.has(id));
  if (stale.length > 0) await notifee.cancelAllNotifications(stale);
}

export const notifeePush: PushService = {
  async register({ ask }) {
    const settings = await (ask ? notifee.requestPermission() : notifee.getNotificationSettings());
    const allowed = settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    return allowed && !(await notifee.isChannelBlocked(CHANNEL)) ? installationId() : null;
  },

  onReceive(open) {
    function follow(notification?: Notification) {
      const link = notification?.data?.link;
      if (typeof link === "string") open(link);
    }
    async function onEvent({ type, detail }: Event) {
      if (type === EventType.PRESS) follow(detail.notification);
    }
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    // On iOS, the tap that launched the app comes as an event too.
    if (Platform.OS === "android")
      void notifee.getInitialNotification().then((initial) => follow(initial?.notification));
  },

  async schedule({ now, later, standing }) {
    const notes = [...now, ...later];
    await cancelAllBut([...standing, ...notes.map(({ id }) => id)]);
    if (notes.length === 0) return;

    await notifee.createChannel({ id: CHANNEL, name: t("reminders.title"), sound: "default" });
    for (const note of later) {
      await notifee.createTriggerNotification(notificationOf(note), {
        type: TriggerType.TIMESTAMP,
        timestamp: note.at,
        // It rings while the phone dozes, and unlike an exact alarm needs no permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    }
    for (const note of now) await notifee.displayNotification(notificationOf(note));
  },
};
