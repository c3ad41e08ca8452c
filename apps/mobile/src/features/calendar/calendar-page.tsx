import { LIMITS, type TripOutlook } from "@leeway/core";
import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { CoverThumb } from "@/features/photos/cover";
import { Page, PageTitle } from "@/features/shell/page";
import { PageList } from "@/features/shell/page-list";
import { spanText } from "@/i18n/dates";
import { t } from "@/i18n/translate";
import { useOutlook } from "@/store/hooks";
import { IconButton } from "@/ui/icon-button";
import { Row } from "@/ui/layout";
import { ListRow } from "@/ui/list-row";
import { Text } from "@/ui/text";
import { hueOf, useColors } from "@/ui/theme";
import { SPACE } from "@/ui/tokens";

import { EmptyYear } from "./empty-year";
import { YearGrid } from "./year-grid";

const showTrip = (tripId: string) => router.navigate(`/trip/${tripId}`);

export function CalendarPage() {
  const outlook = useOutlook();
  const thisYear = Number(outlook.today.slice(0, 4));
  const [chosenYear, setYear] = useState<number>();
  const year = chosenYear ?? thisYear;
  const [first, last] = [`${year}-01-01`, `${year}-12-31`];
  const trips = outlook.trips.filter(({ start, end }) => start <= last && end >= first);
  return (
    <Page>
      <PageList
        data={trips}
        keyExtractor={({ trip }) => trip.id}
        renderItem={({ item }) => <TripLine outlook={item} newYear={first} />}
        initialNumToRender={5}
        windowSize={3}
        // The grid is sized to the window, and a browser's scrollbar would take from that.
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={
          <>
            <PageTitle title={t("shell.tabs.calendar")}>
              <Row gap="xs" style={styles.arrows}>
                <IconButton
                  glyph={ChevronLeft}
                  label={t("calendar.previous")}
                  disabled={first <= LIMITS.firstDay}
                  onPress={() => setYear(year - 1)}
                />
                <Text variant="heading" level={2} aria-live="polite" tabular>
                  {year}
                </Text>
                <IconButton
                  glyph={ChevronRight}
                  label={t("calendar.next")}
                  disabled={last >= LIMITS.lastDay}
                  onPress={() => setYear(year + 1)}
                />
              </Row>
            </PageTitle>
            <YearGrid year={year} trips={trips} today={outlook.today} onOpen={showTrip} />
          </>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={<EmptyYear year={year} over={year < thisYear} />}
      />
    </Page>
  );
}

function TripLine({ outlook, newYear }: { outlook: TripOutlook; newYear: string }) {
  const { hues } = useColors();
  const { trip } = outlook;
  return (
    <ListRow
      leading={<CoverThumb trip={trip} />}
      dot={hueOf(hues, trip.hue)}
      title={trip.title}
      detail={spanText(outlook, newYear)}
      chevron
      onPress={() => showTrip(trip.id)}
    />
  );
}

const styles = StyleSheet.create({
  arrows: { marginEnd: -SPACE.md },
  header: { marginBottom: SPACE.sm },
});
