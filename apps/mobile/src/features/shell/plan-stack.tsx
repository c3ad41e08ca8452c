import { Stack } from "expo-router";
import { useEffect } from "react";

import { SHEET_OPTIONS } from "@/platform/sheet-frame";
import { useAppState } from "@/store/hooks";
import { hideSnack } from "@/ui/snackbar";

import { LoadingPage } from "./loading-page";
import { usePendingLink } from "./navigation-effects";

export function PlanGate() {
  const hasPlan = useAppState((state) => Boolean(state.synced.plan));
  return hasPlan ? <PlanStack /> : <LoadingPage />;
}

function PlanStack() {
  usePendingLink();
  // The next account must not see this one's last message.
  useEffect(() => hideSnack, []);
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(route.name.startsWith("(sheets)") && SHEET_OPTIONS),
      })}
    >
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
