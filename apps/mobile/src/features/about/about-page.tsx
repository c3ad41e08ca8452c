import Constants from "expo-constants";
import { Image } from "expo-image";
import { openURL } from "expo-linking";
import { router } from "expo-router";
import Coins from "lucide-react-native/icons/coins";
import Scale from "lucide-react-native/icons/scale";
import { StyleSheet } from "react-native";

import { Page, PageTitle } from "@/features/shell/page";
import { PageScroll } from "@/features/shell/page-list";
import { t } from "@/i18n/translate";
import { Icon } from "@/ui/icon";
import { Column, Row } from "@/ui/layout";
import { ListRow } from "@/ui/list-row";
import { SectionHeading } from "@/ui/section-heading";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

import { PhotoCredits } from "./photo-credits";
import { WhoSeesWhat } from "./who-sees-what";

const RATES_SOURCE = "https://github.com/fawazahmed0/exchange-api";

export function AboutPage() {
  return (
    <Page>
      <PageScroll>
        <PageTitle back title={t("about.title")} />
        <Row gap="lg" style={styles.brand}>
          <Image
            accessibilityLabel=""
            source={require("@/assets/brand/mark.png")}
            style={styles.mark}
          />
          <Column grow>
            <Text variant="title">{t("common.appName")}</Text>
            <Text ink="muted" selectable>
              {t("about.version", { version: Constants.expoConfig?.version ?? "" })}
            </Text>
          </Column>
        </Row>
        <WhoSeesWhat />
        <SectionHeading title={t("about.sources")} />
        <ListRow
          chevron
          leading={<Icon glyph={Coins} ink="muted" />}
          title={t("about.rates")}
          detail={t("about.ratesSource")}
          onPress={() => openURL(RATES_SOURCE)}
        />
        <ListRow
          chevron
          leading={<Icon glyph={Scale} ink="muted" />}
          title={t("about.licences.link")}
          onPress={() => router.push("/licences")}
        />
        <PhotoCredits />
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { marginVertical: SPACE.sm },
  mark: { width: 56, height: 56 },
});
