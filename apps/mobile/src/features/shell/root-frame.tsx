import { DarkTheme, DefaultTheme, SplashScreen, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { useColorScheme, View } from "react-native";
import { Provider } from "react-redux";

import { HAS_SERVER } from "@/data/settings";
import { QuestionOutlet } from "@/platform/ask";
import { KeyboardProvider } from "@/platform/keyboard";
import { cacheOpened, store } from "@/store/store";
import { defineStyles, useColors } from "@/ui/theme";
import { COLUMN_WIDTH } from "@/ui/tokens";

import { MissingSettingsPage } from "./dead-ends";
import { RootStack } from "./root-stack";

void SplashScreen.preventAutoHideAsync();

export function RootFrame() {
  const styles = useStyles();
  const theme = useNavigationTheme();
  const [opened, setOpened] = useState(false);
  useEffect(() => {
    if (opened) SplashScreen.hide();
    else void cacheOpened.then(() => setOpened(true));
  }, [opened]);

  if (!HAS_SERVER) return <MissingSettingsPage />;
  return (
    <Provider store={store}>
      <KeyboardProvider>
        <ThemeProvider value={theme}>
          <StatusBar style="auto" />
          <View style={styles.column}>{opened && <RootStack />}</View>
          <QuestionOutlet />
        </ThemeProvider>
      </KeyboardProvider>
    </Provider>
  );
}

function useNavigationTheme() {
  const base = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const { background, border, text } = useColors();
  return {
    ...base,
    colors: { ...base.colors, background, card: background, border, text, primary: text },
  };
}

const useStyles = defineStyles((colors) => ({
  column: {
    flex: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    backgroundColor: colors.background,
    outlineWidth: 1,
    outlineStyle: "solid",
    outlineColor: colors.divider,
  },
}));
