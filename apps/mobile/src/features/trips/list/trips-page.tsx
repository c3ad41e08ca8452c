import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Settings from "lucide-react-native/icons/settings";
import { StyleSheet, View } from "react-native";

import { Page, PageTitle } from "@/features/shell/page";
import { PageList } from "@/features/shell/page-list";
import { t } from "@/i18n/translate";
import { useOffline, useOutlook } from "@/store/hooks";
import { Button } from "@/ui/button";
import { FLOATING_BUTTON_SIZE, IconButton } from "@/ui/icon-button";
import { SPACE } from "@/ui/tokens";

import { RatesNote } from "../rates-note";
import { NoTrips } from "./no-trips";
import { TripCard } from "./trip-card";

export function TripsPage() {
  const { upcoming, past } = useOutlook();
  const offline = useOffline();
  return (
    <Page
      floating={
        upcoming.length > 0 && (
          <IconButton
            kind="floating"
            glyph={Plus}
            label={t("trips.plan")}
            disabled={offline}
            onPress={() => router.navigate("/new-trip")}
          />
        )
      }
    >
      <PageList
        data={upcoming}
        initialNumToRender={4}
        keyExtractor={({ trip }) => trip.id}
        renderItem={({ item }) => <TripCard figures={item} />}
        ListHeaderComponent={<Masthead />}
        ListEmptyComponent={<NoTrips hasTravelled={past.length > 0} />}
        ListFooterComponent={<View style={styles.underButton} />}
      />
    </Page>
  );
}

function Masthead() {
  const { staleRatesFrom } = useOutlook();
  const offline = useOffline();
  return (
    <View style={staleRatesFrom ? styles.withNote : null}>
      <PageTitle title={t("common.appName")}>
        <Button
          kind="outline"
          label={t("trips.join")}
          disabled={offline}
          onPress={() => router.navigate("/enter-code")}
        />
        <IconButton
          glyph={Settings}
          label={t("trips.settings")}
          onPress={() => router.navigate("/settings")}
          style={styles.gear}
        />
      </PageTitle>
      <RatesNote />
    </View>
  );
}

const styles = StyleSheet.create({
  gear: { marginEnd: -SPACE.md },
  withNote: { marginBottom: SPACE.md },
  underButton: { height: FLOATING_BUTTON_SIZE },
});
