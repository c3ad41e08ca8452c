import type { TripOutlook } from "@leeway/core";
import Flag from "lucide-react-native/icons/flag";
import { StyleSheet } from "react-native";

import { Cover } from "@/features/photos/cover";
import { t } from "@/i18n/translate";
import { Column, Row } from "@/ui/layout";
import { Badge } from "@/ui/notice";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

import { whenText } from "../trip-text";
import { VerdictBadge } from "../verdict";
import { TripTotals } from "./trip-totals";
import { TripWarnings } from "./trip-warnings";

export const COVER_HEIGHT = 212;

export function TripOverview({ figures }: { figures: TripOutlook }) {
  const { trip, funding } = figures;
  return (
    <Column gap="md">
      <Cover trip={trip} style={styles.cover} />
      <Row gap="sm" spread wrap style={styles.heading}>
        <Column style={styles.words}>
          <Text variant="title" level={1}>
            {trip.title}
          </Text>
          <Text variant="caption" ink="muted">
            {whenText(figures)}
          </Text>
        </Column>
        {funding ? (
          <VerdictBadge verdict={funding.verdict} />
        ) : (
          <Badge tone="neutral" glyph={Flag} title={t("trips.detail.past")} />
        )}
      </Row>
      <TripTotals figures={figures} />
      <TripWarnings figures={figures} />
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { height: COVER_HEIGHT, marginHorizontal: -SPACE.lg },
  heading: { marginVertical: SPACE.xs },
  words: { maxWidth: "100%", gap: 2 },
});
