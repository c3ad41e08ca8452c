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
  return (
    <View style={styles.year}>
      <SectionHeading title={year} />
      <Panel gap="md" style={styles.panel}>
        <Total of="trips" value={numberText(trips.length)} />
        <Total
          of="share"
          value={share === null ? t("trips.detail.noRate") : moneyText(share, currency)}
        />
        <Total of="leaveUsed" value={daysText(leaveDays)} />
      </Panel>
    </View>
  );
}

function Total({ of, value }: { of: "trips" | "share" | "leaveUsed"; value: string }) {
  return (
    <View accessible style={styles[of]}>
      <Text variant="caption" ink="muted">
        {t(`history.${of}`)}
      </Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  year: { marginTop: -SPACE.sm, marginBottom: SPACE.lg },
  panel: { flexDirection: "row", flexWrap: "wrap" },
  // Only the middle grows, so that the columns of all years line up.
  trips: { minWidth: "20%" },
  share: { flexGrow: 1, maxWidth: "100%" },
  leaveUsed: { minWidth: "29%" },
});
