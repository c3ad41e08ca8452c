import CloudOff from "lucide-react-native/icons/cloud-off";
import { useEffect, useState } from "react";
import { ActivityIndicator } from "react-native";

import { Page, PageTitle } from "@/features/shell/page";
import { PageList } from "@/features/shell/page-list";
import { t } from "@/i18n/translate";
import { EmptyState } from "@/ui/empty-state";
import { Text } from "@/ui/text";
import { useColors } from "@/ui/theme";
import { SPACE } from "@/ui/tokens";

import { PackageRow } from "./package-row";

/** Loaded on demand, so that the app starts without reading it. */
const loadLicences = async () => (await import("@/assets/licences.json")).default;

export function LicencesPage() {
  const { muted } = useColors();
  const [licences, setLicences] = useState<Awaited<ReturnType<typeof loadLicences>>>();
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    loadLicences().then(setLicences, () => setFailed(true));
  }, []);

  return (
    <Page>
      <PageList
        data={licences?.packages}
        initialNumToRender={16}
        keyExtractor={({ name, version }) => `${name} ${version}`}
        renderItem={({ item }) => <PackageRow {...item} text={licences?.texts[item.text]} />}
        ListHeaderComponent={
          <>
            <PageTitle back title={t("about.licences.title")} />
            <Text ink="muted">{t("about.licences.intro")}</Text>
          </>
        }
        ListHeaderComponentStyle={{ marginBottom: SPACE.sm }}
        ListEmptyComponent={
          failed ? (
            <EmptyState
              glyph={CloudOff}
              title={t("about.licences.failed")}
              message={t("about.licences.failedWhy")}
            />
          ) : (
            <ActivityIndicator aria-label={t("common.loading")} color={muted} style={{ flex: 1 }} />
          )
        }
      />
    </Page>
  );
}
