import type { CurrencyCode, TripYear } from "@leeway/core";
import { StyleSheet, View } from "react-native";

import { daysText, moneyText, numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { Panel } from "@/ui/layout";
import { SectionHeading } from "@/ui/section-heading";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

export function YearTotals({ totals, currency }: { totals: TripYear; currency: CurrencyCode }) {
  const { year, trips, share, leaveDays } = totals;
  const figures = [
    [t("history.trips"), numberText(trips.length)],
    [t("history.share"), share === null ? t("trips.detail.noRate") : moneyText(share, currency)],
    [t("history.leaveUsed"), daysText(leaveDays)],
  ];
  return (
    <View style={styles.year}>
      <SectionHeading title={year} />
      <Panel gap="md" style={styles.panel}>
        {figures.map(([label, value]) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="caption" ink="muted">
              {label}
            </Text>
            <Text variant="heading">{value}</Text>
          </View>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  year: { marginTop: -SPACE.sm, marginBottom: SPACE.lg },
  panel: { flexDirection: "row", flexWrap: "wrap" },
  figure: { flexGrow: 1, maxWidth: "100%" },
});
