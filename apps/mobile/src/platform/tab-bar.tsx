import { NativeTabs } from "expo-router/unstable-native-tabs";
import { Platform } from "react-native";

import { t } from "@/i18n/translate";
import { useColors } from "@/ui/theme";

const TABS = [
  ["index", require("@/assets/tabs/trips.png")],
  ["calendar", require("@/assets/tabs/calendar.png")],
  ["balances", require("@/assets/tabs/balances.png")],
  ["friends", require("@/assets/tabs/friends.png")],
  ["history", require("@/assets/tabs/history.png")],
] as const;

/** Pages clear the tab bar themselves, so iOS must not add that room a second time. */
const OWN_INSETS = Platform.OS === "ios";

export function TabBar() {
  const colors = useColors();
  return (
    <NativeTabs
      backgroundColor={colors.background}
      indicatorColor={colors.fill}
      iconColor={{ default: colors.muted, selected: colors.text }}
      labelStyle={{ default: { color: colors.muted }, selected: { color: colors.text } }}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {TABS.map(([name, icon]) => (
        <NativeTabs.Trigger key={name} name={name} disableAutomaticContentInsets={OWN_INSETS}>
          <NativeTabs.Trigger.Label>{t(`shell.tabs.${name}`)}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon src={icon} renderingMode="template" />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
