import { useIsFocused, useNavigation, useRoute } from "expo-router";
import { type ComponentType, type ReactNode, useLayoutEffect, useState } from "react";
import { Provider } from "react-redux";

import { createPausableStore } from "@/store/pausable-store";
import { store } from "@/store/store";

/** Mounts `Page` on its first focus, and skips its store updates while another tab is selected. */
export function createTabScreen(Page: ComponentType) {
  return function TabScreen() {
    return (
      <LazyTab>
        <Page />
      </LazyTab>
    );
  };
}

function LazyTab({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const navigation = useNavigation();
  const route = useRoute();

  // Native tabs all mount at launch. The index tab is visible behind a deep link, without focus.
  const [isMounted, setIsMounted] = useState(route.name === "index");
  if (isFocused && !isMounted) setIsMounted(true);

  const [tabStore] = useState(() => createPausableStore(store));
  useLayoutEffect(() => {
    // The selected tab loses focus under a sheet but stays visible, so it must keep updating.
    const tabState = navigation.getState();
    const isSelected = tabState?.routes[tabState.index]?.key === route.key;
    tabStore.setPaused(!isFocused && !isSelected);
  }, [isFocused, navigation, route.key, tabStore]);

  return isMounted && <Provider store={tabStore}>{children}</Provider>;
}
