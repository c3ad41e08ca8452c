import { type CurrencyCode, daysBetween, type TripOutlook } from "@leeway/core";
import { StyleSheet } from "react-native";

import { CoverCard } from "@/features/photos/cover-card";
import { ownShareText, whenText } from "@/features/trips/trip-text";
import { numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { Column, Row } from "@/ui/layout";
import { Text } from "@/ui/text";
import { TYPE } from "@/ui/tokens";

export function PastTripCard({ past, currency }: { past: TripOutlook; currency: CurrencyCode }) {
  const nights = daysBetween(past.start, past.end);
  return (
    <CoverCard
      trip={past.trip}
      tag={t("trips.stays.nights", { count: nights, number: numberText(nights) })}
    >
      <Row gap="md" align="flex-start">
        <Column grow gap="xs">
          <Text variant="heading" numberOfLines={2}>
            {past.trip.title}
          </Text>
          <Text variant="caption" ink="muted">
            {whenText(past, past.start)}
          </Text>
        </Column>
        <Column gap="xs" style={styles.share}>
          <Text variant="strong" align="right" tabular style={styles.amount}>
            {ownShareText(past, currency)}
          </Text>
          <Text variant="caption" ink="muted" align="right">
            {t("history.share")}
          </Text>
        </Column>
      </Row>
    </CoverCard>
  );
}

const styles = StyleSheet.create({
  share: { maxWidth: "55%" },
  amount: { lineHeight: TYPE.heading.lineHeight },
});
