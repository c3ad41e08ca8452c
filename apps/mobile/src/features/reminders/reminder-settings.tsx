import BellOff from "lucide-react-native/icons/bell-off";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { Linking, Platform } from "react-native";

import { t } from "@/i18n/translate";
import { push } from "@/platform/push";
import type { PushService } from "@/platform/push-service";
import { useAppDispatch, useAppState } from "@/store/hooks";
import { kindSwitched } from "@/store/reminders";
import { Button } from "@/ui/button";
import { Icon } from "@/ui/icon";
import { Notice } from "@/ui/notice";
import { SectionHeading } from "@/ui/section-heading";
import { SwitchRow } from "@/ui/switch-row";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

import { readPermission } from "./update-reminders";

const KINDS = [
  ["due", CalendarClock],
  ["short", CircleAlert],
  ["joined", UserRoundPlus],
] as const;

export function ReminderSettings() {
  return (
    <>
      <SectionHeading title={t("reminders.title")} />
      {push ? (
        <>
          <PermissionNotice push={push} />
          <KindSwitches />
        </>
      ) : (
        <Notice
          tone="neutral"
          glyph={BellOff}
          title={t(`reminders.unavailable.${Platform.OS === "web" ? "browser" : "expoGo"}`)}
          message={t("reminders.unavailable.message")}
        />
      )}
    </>
  );
}

function PermissionNotice({ push }: { push: PushService }) {
  const dispatch = useAppDispatch();
  const permission = useAppState((state) => state.reminders.permission);
  if (permission === "granted") return null;
  const denied = permission === "denied";
  return (
    <Notice
      tone={denied ? "caution" : "neutral"}
      glyph={BellOff}
      title={t(`reminders.${permission}.title`)}
      message={t(`reminders.${permission}.message`)}
    >
      <Button
        kind="outline"
        role={denied ? "link" : "button"}
        label={t(`reminders.${permission}.action`)}
        onPress={() =>
          denied ? Linking.openSettings() : dispatch(readPermission(push, { ask: true }))
        }
      />
    </Notice>
  );
}

/** They belong to this device, so they work offline too. */
function KindSwitches() {
  const dispatch = useAppDispatch();
  const wanted = useAppState((state) => state.reminders.wanted);
  const denied = useAppState((state) => state.reminders.permission === "denied");
  return (
    <>
      {KINDS.map(([kind, glyph]) => (
        <SwitchRow
          key={kind}
          leading={<Icon glyph={glyph} ink="muted" />}
          title={t(`reminders.kinds.${kind}.title`)}
          detail={t(`reminders.kinds.${kind}.detail`)}
          on={wanted[kind] && !denied}
          disabled={denied}
          onChange={(on) => dispatch(kindSwitched({ kind, on }))}
        />
      ))}
      <Text variant="caption" ink="muted" style={{ marginTop: SPACE.sm }}>
        {t("reminders.timing")}
      </Text>
    </>
  );
}
