import { Tabs } from "expo-router/js-tabs";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartLine from "lucide-react-native/icons/chart-line";
import History from "lucide-react-native/icons/history";
import Luggage from "lucide-react-native/icons/luggage";
import Users from "lucide-react-native/icons/users";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { t } from "@/i18n/translate";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";

const TABS = [
  ["index", Luggage],
  ["calendar", CalendarDays],
  ["balances", ChartLine],
  ["friends", Users],
  ["history", History],
] as const;

export function TabBar() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height: 58 + bottom },
      }}
    >
      {TABS.map(([name, glyph]) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`shell.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon glyph={glyph} size={22} ink={focused ? "text" : "muted"} />
            ),
            tabBarLabel: ({ focused, children }) => (
              <Text
                variant="tag"
                ink={focused ? "text" : "muted"}
                style={{ fontSize: 11, fontWeight: focused ? "600" : "400" }}
              >
                {children}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
