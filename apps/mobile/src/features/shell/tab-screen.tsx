import { useIsFocused, useNavigation, useRoute } from "expo-router";
import { type ComponentType, type ReactNode, useLayoutEffect, useState } from "react";
import { Provider } from "react-redux";

import { pausable } from "@/store/pausable";
import { store } from "@/store/store";

/** Makes a page a tab that costs nothing while another tab is chosen. */
export function tabScreen(Page: ComponentType) {
  return function TabScreen() {
    return (
      <RestingTab>
        <Page />
      </RestingTab>
    );
  };
}

function RestingTab({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  const navigation = useNavigation();
  const { key, name } = useRoute();

  // A phone's tab bar mounts every tab at start. Trips is needed even unfocused, behind a link.
  const [needed, setNeeded] = useState(name === "index");
  if (focused && !needed) setNeeded(true);

  const [tabStore] = useState(() => pausable(store));
  useLayoutEffect(() => {
    // Under a sheet or a trip the chosen tab has no focus, but can be seen.
    const tabs = navigation.getState();
    tabStore.setPaused(!focused && tabs?.routes[tabs.index]?.key !== key);
  }, [focused, key, navigation, tabStore]);

  return needed && <Provider store={tabStore}>{children}</Provider>;
}
