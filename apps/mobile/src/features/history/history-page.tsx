import { tripYears } from "@leeway/core";
import { router } from "expo-router";
import History from "lucide-react-native/icons/history";

import { Page, PageTitle } from "@/features/shell/page";
import { PageList } from "@/features/shell/page-list";
import { RatesNote } from "@/features/trips/rates-note";
import { t } from "@/i18n/translate";
import { useOutlook } from "@/store/hooks";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";

import { PastTripCard } from "./past-trip-card";
import { YearTotals } from "./year-totals";

export function HistoryPage() {
  const { past, currency } = useOutlook();
  const rows = tripYears(past).flatMap((year) => [year, ...year.trips]);
  return (
    <Page>
      <PageList
        data={rows}
        keyExtractor={(row) => ("year" in row ? row.year : row.trip.id)}
        renderItem={({ item }) =>
          "year" in item ? (
            <YearTotals totals={item} currency={currency} />
          ) : (
            <PastTripCard past={item} currency={currency} />
          )
        }
        initialNumToRender={5}
        ListHeaderComponent={<PageTitle title={t("shell.tabs.history")} />}
        ListFooterComponent={past.length > 0 ? <RatesNote /> : null}
        ListEmptyComponent={
          <EmptyState
            glyph={History}
            title={t("history.empty.title")}
            message={t("history.empty.message")}
          >
            <Button
              kind="outline"
              label={t("shell.goToTrips")}
              onPress={() => router.navigate("/")}
            />
          </EmptyState>
        }
      />
    </Page>
  );
}
