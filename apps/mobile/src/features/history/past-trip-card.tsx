import { type CurrencyCode, daysBetween, type TripOutlook } from "@leeway/core";

import { CoverCard } from "@/features/photos/cover-card";
import { priceText, whenText } from "@/features/trips/trip-text";
import { numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { Row } from "@/ui/layout";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

export function PastTripCard({ past, currency }: { past: TripOutlook; currency: CurrencyCode }) {
  const nights = daysBetween(past.start, past.end);
  return (
    <CoverCard
      trip={past.trip}
      tag={t("trips.stays.nights", { count: nights, number: numberText(nights) })}
    >
      <Text variant="heading" numberOfLines={2}>
        {past.trip.title}
      </Text>
      <Row spread wrap style={{ columnGap: SPACE.md, rowGap: SPACE.xs }}>
        <Text variant="caption" ink="muted">
          {whenText(past, past.start)}
        </Text>
        <Text variant="caption">{priceText(past, currency)}</Text>
      </Row>
    </CoverCard>
  );
}
