import { useIsFocused } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { t } from "@/i18n/translate";
import { useOffline } from "@/store/hooks";
import { Icon } from "@/ui/icon";
import { FLOATING_BUTTON_SIZE, IconButton } from "@/ui/icon-button";
import { Row } from "@/ui/layout";
import { Snackbar } from "@/ui/snackbar";
import { Text } from "@/ui/text";
import { defineStyles } from "@/ui/theme";
import { SPACE, TOUCH_TARGET } from "@/ui/tokens";

import { useBottomInset } from "./bottom-inset";
import { goBack } from "./go-back";
import { StatusBarWash } from "./status-bar-wash";

interface Props {
  /** A photo at the top runs under the status bar. */
  fullBleed?: boolean;
  /** A floating `IconButton`. */
  floating?: ReactNode;
  /** A `PageList` or a `PageScroll`. */
  children: ReactNode;
}

/** The frame of every tab and stack screen: safe area, offline banner and snackbar. */
export function Page({ fullBleed, floating, children }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const offline = useOffline();
  const focused = useIsFocused();
  // A browser keeps covered pages in its tab order unless they are inert.
  const reach = Platform.OS === "web" && { role: "main" as const, inert: !focused };
  return (
    <View {...reach} style={[styles.page, (offline || !fullBleed) && { paddingTop: top }]}>
      {offline && (
        <Row role="status" gap="sm" style={styles.banner}>
          <Icon glyph={WifiOff} size={14} ink="onPrimary" />
          <Text variant="tag" ink="onPrimary">
            {t("shell.offline")}
          </Text>
        </Row>
      )}
      {children}
      {fullBleed && !offline && top > 0 && <StatusBarWash height={top} />}
      {floating && <View style={[styles.floating, { bottom: bottom + SPACE.lg }]}>{floating}</View>}
      {focused && <Snackbar bottom={bottom + (floating ? FLOATING_BUTTON_SIZE + SPACE.lg : 0)} />}
    </View>
  );
}

interface TitleProps {
  title: string;
  back?: boolean;
  /** Buttons at the far end. */
  children?: ReactNode;
}

export function PageTitle({ title, back, children }: TitleProps) {
  const styles = useStyles();
  return (
    <Row style={styles.title}>
      {back && (
        <IconButton
          glyph={ChevronLeft}
          label={t("common.back")}
          onPress={goBack}
          style={styles.back}
        />
      )}
      <Text variant="display" level={1} style={styles.words}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  banner: { justifyContent: "center", padding: 6, backgroundColor: colors.primary },
  floating: { position: "absolute", right: SPACE.lg },
  title: { minHeight: TOUCH_TARGET, marginTop: SPACE.lg, marginBottom: SPACE.md },
  back: { marginStart: -SPACE.md },
  words: { flexGrow: 1 },
}));
