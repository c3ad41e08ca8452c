import { Image } from "expo-image";
import { StyleSheet } from "react-native";

import { STOCK_PHOTOS } from "@/features/photos/covers";
import { LonePage } from "@/features/shell/lone-page";
import { t } from "@/i18n/translate";
import { useAppState } from "@/store/hooks";
import { Column, Row } from "@/ui/layout";
import { Notice } from "@/ui/notice";
import { Text } from "@/ui/text";
import { RADIUS, SPACE } from "@/ui/tokens";

import { SignInSteps } from "./sign-in-steps";

/** Three photos that climb like the steps of a growing fund. */
const STEPS = [
  { photo: STOCK_PHOTOS["roman-colosseum"], height: "56%" },
  { photo: STOCK_PHOTOS["desert-dunes"], height: "78%" },
  { photo: STOCK_PHOTOS["tropical-beach"], height: "100%" },
] as const;

export function WelcomePage() {
  const lapsed = useAppState((state) => state.connection.session === "lapsed");
  const linkWaiting = useAppState((state) => state.pendingLink !== null);
  return (
    <LonePage>
      <Row gap="sm" align="flex-end" style={styles.photos}>
        {STEPS.map(({ photo, height }) => (
          <Image
            key={height}
            accessibilityLabel=""
            source={photo}
            style={[styles.photo, { height }]}
          />
        ))}
      </Row>
      <Column gap="sm" style={styles.brand}>
        <Row gap="md">
          <Image
            accessibilityLabel=""
            source={require("@/assets/brand/mark.png")}
            style={styles.mark}
          />
          <Text variant="display" level={1}>
            {t("common.appName")}
          </Text>
        </Row>
        <Text ink="muted">{t("signIn.promise")}</Text>
      </Column>
      {lapsed && <Notice tone="caution" title={t("signIn.ended")} />}
      {linkWaiting && <Notice tone="neutral" title={t("signIn.linkWaiting")} />}
      <SignInSteps />
    </LonePage>
  );
}

const styles = StyleSheet.create({
  photos: { aspectRatio: 1.45 },
  photo: { flex: 1, borderRadius: RADIUS.lg },
  brand: { marginVertical: SPACE.sm },
  mark: { width: 36, height: 36 },
});
