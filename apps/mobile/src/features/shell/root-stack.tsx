import { Stack } from "expo-router";
import { useEffect } from "react";

import { SHEET_OPTIONS } from "@/platform/sheet-frame";
import { useAppDispatch, useAppState } from "@/store/hooks";
import { watchDevice } from "@/store/watch";

import { LoadingPage } from "./loading-page";
import { useLapsedSession, useRefreshOnNavigation } from "./navigation-effects";

export function RootStack() {
  const dispatch = useAppDispatch();
  const signedIn = useAppState((state) => state.synced.account !== null);
  const needsSetup = useAppState((state) => state.synced.plan === null);
  const sessionKnown = useAppState((state) => state.connection.session !== "unknown");

  useEffect(() => dispatch(watchDevice()), [dispatch]);
  useRefreshOnNavigation();
  useLapsedSession();

  // A cached plan opens at once. Only without one is the stored session waited for.
  if (!signedIn && !sessionKnown) return <LoadingPage />;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={signedIn && !needsSetup}>
        <Stack.Screen name="(plan)" />
      </Stack.Protected>
      <Stack.Protected guard={needsSetup}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(sheets)/sign-in-again" options={SHEET_OPTIONS} />
      </Stack.Protected>
    </Stack>
  );
}
